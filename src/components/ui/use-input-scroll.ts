import { useEffect, useRef, useState } from 'react';
import { TextInput, type LayoutChangeEvent, type ScrollView, type View } from 'react-native';
import { MOTION_DURATION_MS, spacing } from '@/theme/tokens';

// A sheet undoes any scrolling while it moves to its new height.
const SCROLL_DELAY_MS = MOTION_DURATION_MS + 100;
// For the field's error or hint.
const SPACE_BELOW_INPUT = spacing.xxl;

/**
 * Scrolls a sheet's focused input above the keyboard, when the sheet cannot grow enough to lift it there.
 * `coveredHeight` is the part of the viewport behind the keyboard and the footer, and 0 without a keyboard.
 */
export function useInputScroll(coveredHeight: number) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [changeCount, setChangeCount] = useState(0);

  useEffect(() => {
    if (coveredHeight === 0) {
      return;
    }
    const timeoutId = setTimeout(() => {
      if (contentRef.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          contentRef.current,
          (_x, y, _width, height) => {
            const offset = y + height + SPACE_BELOW_INPUT - (viewportHeight - coveredHeight);
            scrollRef.current?.scrollTo({ y: Math.max(offset, 0) });
          },
        );
      }
    }, SCROLL_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [coveredHeight, viewportHeight, changeCount]);

  return {
    scrollRef,
    contentRef,
    handleViewportLayout: (event: LayoutChangeEvent) => setViewportHeight(event.nativeEvent.layout.height),
    /** Call it when another input takes the focus, and when the content's height changes. */
    handleContentChange: () => setChangeCount((count) => count + 1),
  };
}
