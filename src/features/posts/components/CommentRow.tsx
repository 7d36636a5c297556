import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Comment } from '@/api/posts.api';
import { Avatar } from '@/components/media/Avatar';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/stores/current-user';
import { spacing } from '@/theme/tokens';
import { useDeleteComment } from '../queries';
import { useTimeAgo } from '../use-time-ago';
import { LinkedText } from './LinkedText';

function DeleteCommentButton({ comment }: { comment: Comment }) {
  const { t } = useTranslation();
  const deleteComment = useDeleteComment(comment);

  async function handlePress() {
    const isConfirmed = await requestConfirmation({
      title: t('posts.comments.deleteTitle'),
      message: t('posts.comments.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteComment.submit();
    }
  }

  return (
    <IconButton
      icon="trash-outline"
      tone="muted"
      label={t('posts.comments.delete')}
      isDisabled={deleteComment.isPending}
      onPress={handlePress}
    />
  );
}

export function CommentRow({ comment }: { comment: Comment }) {
  const isOwn = useCurrentUser().id === comment.userId;
  const timeAgo = useTimeAgo(comment.createdAt);
  return (
    <Row align="flex-start" style={styles.row}>
      <Avatar person={comment.author} size={32} />
      <Column gap="none" isFlexible>
        <Text variant="label">
          {comment.author.name}
          <Text variant="caption" tone="muted">{` · ${timeAgo}`}</Text>
        </Text>
        <LinkedText text={comment.text} tone="secondary" />
      </Column>
      {isOwn && <DeleteCommentButton key={comment.id} comment={comment} />}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: spacing.xs } });
