import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MediaImage, type ImageMedia } from '@/components/media/MediaImage';
import { MOTION_DURATION_MS } from '@/theme/tokens';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const TIMING = { duration: MOTION_DURATION_MS };

export interface ZoomableImageProps {
  media: ImageMedia;
  label: string;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

export function ZoomableImage({ media, label, isZoomed, onZoomChange }: ZoomableImageProps) {
  const { width, height } = useWindowDimensions();
  const [hasBeenZoomed, setHasBeenZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function reportZoom(isNowZoomed: boolean) {
    setHasBeenZoomed(true);
    onZoomChange(isNowZoomed);
  }

  function limitOffset(offset: number, size: number, atScale: number) {
    'worklet';
    const maxOffset = (size * (atScale - 1)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  }

  /** Scales around the given point of the screen. */
  function zoomTo(newScale: number, focusX: number, focusY: number, isAnimated: boolean) {
    'worklet';
    const ratio = newScale / scale.get();
    const newX = limitOffset(offsetX.get() * ratio + (focusX - width / 2) * (1 - ratio), width, newScale);
    const newY = limitOffset(offsetY.get() * ratio + (focusY - height / 2) * (1 - ratio), height, newScale);
    scale.set(isAnimated ? withTiming(newScale, TIMING) : newScale);
    offsetX.set(isAnimated ? withTiming(newX, TIMING) : newX);
    offsetY.set(isAnimated ? withTiming(newY, TIMING) : newY);
  }

  const pinch = Gesture.Pinch()
    .onChange((event) =>
      zoomTo(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE), event.focalX, event.focalY, false),
    )
    .onEnd(() => scheduleOnRN(reportZoom, scale.get() > 1));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd((event) => {
      zoomTo(isZoomed ? 1 : DOUBLE_TAP_SCALE, event.x, event.y, true);
      scheduleOnRN(reportZoom, !isZoomed);
    });

  // At the normal size a horizontal drag belongs to the pager.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange((event) => {
      offsetX.set(limitOffset(offsetX.get() + event.changeX, width, scale.get()));
      offsetY.set(limitOffset(offsetY.get() + event.changeY, height, scale.get()));
    });

  const zoom = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction="pan-x">
      <Animated.View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.frame, zoom]}>
          <MediaImage media={media} label={label} contentFit="contain" style={StyleSheet.absoluteFill} />
          {/* The display size is already cached. The large one is loaded only for a closer look. */}
          {hasBeenZoomed && (
            <MediaImage
              media={{ ...media, blurhash: null }}
              variant="original"
              contentFit="contain"
              isOverlay
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
