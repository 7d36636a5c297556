import { Text as NativeText } from 'react-native';
import type { TextSegment } from '@/api/search.api';
import { Text, type TextProps } from '@/components/ui/Text';
import { applyOpacity } from '@/theme/colors';
import { createThemedStyles } from '@/theme/theme';
import { fontFamilies } from '@/theme/tokens';

export interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  segments: TextSegment[];
}

export function HighlightedText({ segments, ...textProps }: HighlightedTextProps) {
  const styles = useStyles();
  if (segments.length === 0) {
    return null;
  }
  return (
    <Text {...textProps}>
      {segments.map(({ text, isMatch }, index) => (
        <NativeText key={index} style={isMatch && styles.match}>
          {text}
        </NativeText>
      ))}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  match: {
    fontFamily: fontFamilies.bold,
    color: colors.accent,
    backgroundColor: applyOpacity(colors.accent),
  },
}));
