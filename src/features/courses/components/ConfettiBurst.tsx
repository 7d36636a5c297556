import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useColors } from '@/theme/theme';

const PIECE_COUNT = 28;
const BURST_DURATION_MS = 700;
// Successive multiples of this angle spread evenly around a circle without forming spokes.
const GOLDEN_ANGLE_RADIANS = 2.39996;

function ConfettiPiece({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const { gold, primary, heroEnd, like, success } = useColors();
  const palette = [gold, primary, like, success, heroEnd];
  const angle = index * GOLDEN_ANGLE_RADIANS;
  const distance = 84 + (58 * index) / PIECE_COUNT;
  const motion = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      { translateY: Math.sin(angle) * distance * 0.85 * progress.get() },
      { rotate: `${(angle + index) * progress.get()}rad` },
    ],
  }));
  const shape = index % 3 === 0 ? styles.dot : styles.strip;
  return <Animated.View style={[shape, { backgroundColor: palette[index % palette.length] }, motion]} />;
}

/** Bursts from the middle of its parent and stays. With "reduce motion" Reanimated shows the end state at once. */
export function ConfettiBurst() {
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.cubic) })),
    [progress],
  );
  return (
    <View aria-hidden style={styles.origin}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: '50%', top: '50%', margin: -4, pointerEvents: 'none' },
  dot: { position: 'absolute', width: 7, height: 7, borderRadius: 4 },
  strip: { position: 'absolute', width: 6, height: 13, borderRadius: 2 },
});
