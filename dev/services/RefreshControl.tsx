import { useRef, type MouseEvent } from 'react';
import { ActivityIndicator, StyleSheet, View, type RefreshControlProps } from 'react-native';

const MIN_DRAG_DISTANCE = 80;
const INDICATOR_HEIGHT = 56;

function isScrolledToTop({ currentTarget }: MouseEvent): boolean {
  return [...currentTarget.querySelectorAll('div')].every(({ scrollTop }) => scrollTop === 0);
}

/**
 * react-native-web's control has no gesture and no indicator. This one refreshes on a downward mouse drag at the top of
 * the scroll view, which it receives as `children`, and moves the content below its indicator as iOS does.
 */
export function RefreshControl({
  refreshing,
  onRefresh,
  progressViewOffset,
  tintColor,
  style,
  children,
}: RefreshControlProps) {
  const dragStartY = useRef(Infinity);

  function startDrag(event: MouseEvent) {
    dragStartY.current = isScrolledToTop(event) ? event.clientY : Infinity;
  }

  // A browser ends a drag with a click, which must not press the element under the pointer.
  function endDrag(event: MouseEvent) {
    if (event.clientY - dragStartY.current >= MIN_DRAG_DISTANCE) {
      event.stopPropagation();
      getSelection()?.removeAllRanges();
      onRefresh?.();
    }
    dragStartY.current = Infinity;
  }

  return (
    <View style={[style, refreshing && styles.refreshing]}>
      <div style={{ display: 'contents' }} onMouseDownCapture={startDrag} onClickCapture={endDrag}>
        {children}
      </div>
      {refreshing && (
        <ActivityIndicator
          aria-label="Refreshing"
          color={tintColor}
          style={[styles.indicator, { top: progressViewOffset }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  refreshing: { paddingTop: INDICATOR_HEIGHT },
  indicator: { position: 'absolute', alignSelf: 'center', height: INDICATOR_HEIGHT },
});
