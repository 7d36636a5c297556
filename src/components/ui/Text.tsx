import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { Tone } from '@/theme/colors';
import { useColors } from '@/theme/theme';
import { fontScaleLimits, textVariants, type TextVariant } from '@/theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  isCentered?: boolean;
}

export function Text({ variant = 'body', tone = 'text', isCentered, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={fontScaleLimits[variant]}
      style={[textVariants[variant], { color: colors[tone] }, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
