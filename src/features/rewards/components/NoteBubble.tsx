import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

export function NoteBubble({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.bubble}>
      <Icon name="chatbubble-ellipses-outline" size={15} tone="secondary" />
      <Text selectable tone="secondary" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.track,
  },
  text: { flex: 1, fontSize: 13, lineHeight: 18 },
}));
