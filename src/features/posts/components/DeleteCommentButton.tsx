import { useTranslation } from 'react-i18next';
import type { Comment } from '@/api/posts.api';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { IconButton } from '@/components/ui/IconButton';
import { useDeleteComment } from '../queries';

/** In a list it must be keyed by the comment's id. */
export function DeleteCommentButton({ comment }: { comment: Comment }) {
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
      deleteComment.submitRequest();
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
