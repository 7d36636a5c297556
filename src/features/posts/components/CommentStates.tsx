import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasErrorCode } from '@/api/api-error';
import type { Post } from '@/api/posts.api';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';

export function NoComments({ post }: { post: Post }) {
  const { t } = useTranslation();
  // The count includes the comments of people whom the member has blocked.
  const hasHiddenComments = post.commentCount > 0;
  return (
    <Column gap="xs" align="center" style={styles.empty}>
      <Text variant="label" isCentered>
        {t(hasHiddenComments ? 'moderation.comments.allHidden' : 'posts.comments.emptyTitle')}
      </Text>
      {(hasHiddenComments || post.areCommentsEnabled) && (
        <Text tone="muted" isCentered>
          {t(hasHiddenComments ? 'moderation.comments.allHiddenHint' : 'posts.comments.emptyMessage')}
        </Text>
      )}
    </Column>
  );
}

export function CommentsError({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Column align="center">
      <Text tone="secondary" isCentered>
        {t(hasErrorCode(error, 'offline') ? 'posts.comments.offline' : 'posts.comments.loadFailed')}
      </Text>
      <Button isCompact variant="secondary" label={t('common.tryAgain')} onPress={onRetry} />
    </Column>
  );
}

const styles = StyleSheet.create({ empty: { paddingVertical: spacing.xl } });
