import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Line, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useColors, useThemeName } from '@/theme/theme';

const WIDTH = 390;
const HEIGHT = 844;
// One star lies somewhere in each cell of a grid, which keeps the stars from clustering.
const COLUMN_COUNT = 5;
const ROW_COUNT = 10;
const STARS_PER_LINE = 3;

/** Returns a number from 0 to 1 that looks random and is the same at every launch. */
function getPseudoRandom(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43_758.5453) % 1;
}

const STARS = Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_, index) => {
  const getValue = (offset: number) => getPseudoRandom(index * 6 + offset);
  const x = (((index % COLUMN_COUNT) + getValue(1)) * WIDTH) / COLUMN_COUNT;
  const y = ((Math.floor(index / COLUMN_COUNT) + getValue(2)) * HEIGHT) / ROW_COUNT;
  return {
    x,
    y,
    radius: 0.7 + getValue(3) * 1.3,
    opacity: 0.2 + getValue(4) * 0.45,
    lineEnd: index % STARS_PER_LINE === 0 && {
      x2: x + (getValue(5) - 0.5) * 130,
      y2: y + (getValue(6) - 0.5) * 130,
    },
  };
});

export function StarField() {
  const colors = useColors();
  const isDark = useThemeName() === 'dark';
  const gradientId = useId();
  const starColor = isDark ? colors.secondary : colors.primary;
  return (
    <View aria-hidden style={styles.field}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="xMidYMid slice">
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="42%" r="62%">
            <Stop offset="0" stopColor={colors.primaryPressed} stopOpacity={isDark ? 0.5 : 0.24} />
            <Stop offset="1" stopColor={colors.primaryPressed} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill={`url(#${gradientId})`} />
        {STARS.map(({ x, y, radius, opacity, lineEnd }, index) => (
          <G key={index} opacity={opacity}>
            <Circle cx={x} cy={y} r={radius} fill={starColor} />
            {lineEnd && (
              <Line x1={x} y1={y} {...lineEnd} stroke={starColor} strokeOpacity={0.4} strokeWidth={0.7} />
            )}
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ field: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
