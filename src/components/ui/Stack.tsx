import { View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing } from '@/theme/tokens';

export interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent, and lets its text wrap instead of overflowing. */
  isFlexible?: boolean;
  isWrapping?: boolean;
}

export function Column({ gap = 'md', align, justify, isFlexible, isWrapping, style, ...props }: StackProps) {
  const layout: FlexStyle = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined,
    flexWrap: isWrapping ? 'wrap' : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

export function Row({ align = 'center', style, ...props }: StackProps) {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}
