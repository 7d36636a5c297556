import { useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useColors } from '@/theme/theme';

export function Logo({ size }: { size: number }) {
  const colors = useColors();
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={colors.heroStart} />
          <Stop offset="1" stopColor={colors.heroEnd} />
        </LinearGradient>
      </Defs>
      <Rect width="100" height="100" rx="26" fill={`url(#${gradientId})`} />
      <Path
        d="M66 31A25 25 0 1 0 66 69"
        fill="none"
        stroke={colors.onFill}
        strokeWidth="11"
        strokeLinecap="round"
      />
      <Circle cx="70" cy="50" r="8" fill={colors.gold} />
    </Svg>
  );
}
