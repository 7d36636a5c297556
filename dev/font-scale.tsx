import {
  createContext,
  use,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

const DEFAULT_ROOT_FONT_SIZE = 16;

type RenderText = (props: TextProps, ref: Ref<HTMLElement | null>) => ReactNode;

export const FontScaleContext = createContext(1);

function updateFontScale(): void {
  const rootFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
  Dimensions.get('window').fontScale = rootFontSize / DEFAULT_ROOT_FONT_SIZE;
}

/** Implements `adjustsFontSizeToFit` for one line of text. Returns the function that stops it. */
function fitText(element: HTMLElement, fontSize: number, minimumFontScale: number): () => void {
  function updateFontSize() {
    element.style.fontSize = `${fontSize}px`;
    if (element.scrollWidth > element.clientWidth) {
      const fitRatio = (element.clientWidth - 1) / element.scrollWidth;
      element.style.fontSize = `${fontSize * Math.max(fitRatio, minimumFontScale)}px`;
    }
  }
  const observer = new ResizeObserver(() => requestAnimationFrame(updateFontSize));
  observer.observe(element);
  observer.observe(document.body);
  return () => observer.disconnect();
}

function createScaledRenderer(renderText: RenderText): RenderText {
  return function ScaledText(props, ref) {
    const { allowFontScaling = true, maxFontSizeMultiplier, minimumFontScale = 0, children } = props;
    const inheritedScale = use(FontScaleContext);
    const scale = allowFontScaling ? Math.min(inheritedScale, maxFontSizeMultiplier || Infinity) : 1;
    const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
    const isFitted = props.adjustsFontSizeToFit && props.numberOfLines === 1;
    const elementRef = useRef<HTMLElement>(null);

    useImperativeHandle<HTMLElement | null, HTMLElement | null>(ref, () => elementRef.current, []);
    useLayoutEffect(() => {
      if (isFitted && fontSize && elementRef.current) {
        return fitText(elementRef.current, fontSize * scale, minimumFontScale);
      }
    }, [isFitted, fontSize, scale, minimumFontScale, children]);

    const scaledStyle = scale !== 1 && [
      fontSize ? { fontSize: fontSize * scale } : null,
      lineHeight ? { lineHeight: lineHeight * scale } : null,
    ];
    return (
      <FontScaleContext value={scale}>
        {renderText({ ...props, style: [props.style, scaledStyle] }, elementRef)}
      </FontScaleContext>
    );
  };
}

/**
 * react-native-web ignores the font scale and its props. This makes the browser's font size act as a phone's text size
 * setting, for `useWindowDimensions` and for every `Text` and `TextInput`, those of libraries included.
 */
export function installFontScaling(): void {
  updateFontScale();
  // The first listener, so the others read the corrected value.
  Dimensions.addEventListener('change', updateFontScale);
  // On the web both are forwardRef objects, while React Native's types declare classes.
  for (const component of [Text, TextInput] as unknown as { render: RenderText }[]) {
    component.render = createScaledRenderer(component.render);
  }
}
