import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { darkColors } from '@/theme/colors';
import { MOTION_DURATION_MS } from '@/theme/tokens';

const STAGGER_MS = 35;
const FALL_DISTANCE = 40;
// The hero gradient is dark in both themes.
const PIECE_COLORS = [
  darkColors.gold,
  darkColors.like,
  darkColors.success,
  darkColors.onFill,
  darkColors.warning,
];

/** Percentages of the parent. The middle stays free for its text. */
const PIECE_POSITIONS = [
  { left: 6, top: 12 },
  { left: 91, top: 10 },
  { left: 18, top: 28 },
  { left: 79, top: 24 },
  { left: 29, top: 9 },
  { left: 69, top: 7 },
  { left: 8, top: 42 },
  { left: 93, top: 36 },
  { left: 31, top: 33 },
  { left: 67, top: 35 },
  { left: 15, top: 5 },
  { left: 84, top: 46 },
  { left: 3, top: 68 },
  { left: 95, top: 72 },
];

function Piece({ index, left, top }: { index: number; left: number; top: number }) {
  const progress = useSharedValue(0);
  const rotationDegrees = index * 47;
  const fall = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { translateY: (progress.get() - 1) * FALL_DISTANCE },
      { rotate: `${progress.get() * rotationDegrees}deg` },
    ],
  }));
  useEffect(
    () => progress.set(withDelay(index * STAGGER_MS, withTiming(1, { duration: MOTION_DURATION_MS }))),
    [index, progress],
  );

  return (
    <Animated.View
      style={[
        index % 3 === 0 ? styles.dot : styles.strip,
        { left: `${left}%`, top: `${top}%`, backgroundColor: PIECE_COLORS[index % PIECE_COLORS.length] },
        fall,
      ]}
    />
  );
}

/** Animates once on mount, over its parent, and then stays static. */
export function FallingConfetti() {
  return (
    <View aria-hidden style={styles.layer}>
      {PIECE_POSITIONS.map((position, index) => (
        <Piece key={index} index={index} {...position} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  dot: { position: 'absolute', width: 8, height: 8, borderRadius: 4 },
  strip: { position: 'absolute', width: 6, height: 13, borderRadius: 2 },
});
