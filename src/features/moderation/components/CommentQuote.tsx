import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

export interface CommentQuoteProps {
  text: string;
  maxLineCount?: number;
}

/** A comment under review. Its links are plain text, since they may be what was reported. */
export function CommentQuote({ text, maxLineCount }: CommentQuoteProps) {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      <Text numberOfLines={maxLineCount}>{text}</Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  quote: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.track },
}));
