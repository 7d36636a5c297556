import Ionicons from '@expo/vector-icons/Ionicons';
import type { Tone } from '@/theme/colors';
import { useColors } from '@/theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative: the control or text beside an icon carries the label. */
export function Icon({ name, size = 20, tone = 'text' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[tone]} />;
}
