import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { Tone } from '@/theme/colors';
import { useColors } from '@/theme/theme';

const HEIGHT = 6;

export interface ProgressBarProps {
  percent: number;
  label: string;
  tone?: Tone;
}

export function ProgressBar({ percent, label, tone = 'accent' }: ProgressBarProps) {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
    >
      <Svg width="100%" height={HEIGHT}>
        <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={colors.track} />
        <Rect width={`${percent}%`} height={HEIGHT} rx={HEIGHT / 2} fill={colors[tone]} />
      </Svg>
    </View>
  );
}
