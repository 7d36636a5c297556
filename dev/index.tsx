import { App } from '@/App';
import { registerRootComponent } from 'expo';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { FontScaleContext, installFontScaling } from './font-scale';
import { installRouteInspector } from './route-inspector';
import { createPreviewServices } from './services/preview-services';

const NOTCH_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const STATUS_BAR_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

// A browser scrolls even a clipped box to reveal a focused control. On a phone only scroll views scroll.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden') {
      target.scrollTo(0, 0);
    }
  },
  { capture: true },
);
document.getElementById('root')?.setAttribute('style', 'position: fixed; inset: 0; overflow: clip');

// On a phone a multiline input grows with its text.
document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content }</style>');

installFontScaling();
installRouteInspector();

const services = createPreviewServices();

/** The app in a browser, with the safe-area insets of a phone of the window's height. */
function Preview() {
  const { width, height, fontScale } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={height > 700 ? NOTCH_INSETS : STATUS_BAR_INSETS}>
        <FontScaleContext value={fontScale}>
          <App services={services} />
        </FontScaleContext>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

registerRootComponent(Preview);
