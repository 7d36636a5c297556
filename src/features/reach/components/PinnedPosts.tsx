import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PinnedPost } from '@/api/reach.api';
import { Icon } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { RowGroup } from '@/components/ui/RowGroup';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDate } from '@/lib/format';
import { useIsTextLarge } from '@/theme/font-scale';
import { sizes, spacing } from '@/theme/tokens';

export function PinnedPosts({ posts }: { posts: PinnedPost[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  if (posts.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {posts.map(({ id, title, pinnedUntil }) => (
        <Touchable key={id} onPress={() => navigation.navigate('Post', { postId: id })} style={styles.row}>
          <IconCircle name="pin" size={30} />
          <Column gap="none" isFlexible>
            <Text variant="label" numberOfLines={isTextLarge ? 3 : 1}>
              {title}
            </Text>
            <Text variant="caption" tone="muted">
              {t('reach.pin.pinnedUntil', { date: formatDate(pinnedUntil) })}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={16} tone="muted" />
        </Touchable>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
