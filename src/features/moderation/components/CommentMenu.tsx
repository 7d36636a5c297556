import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Comment } from '@/api/posts.api';
import { ActionMenu } from '@/components/ui/ActionSheet';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { useCurrentUser } from '@/stores/current-user';
import { useRemoveComment } from '../admin-queries';
import { useBlockCommentAuthor } from '../queries';
import { ReportSheet } from './ReportSheet';

/** The actions on another member's comment. In a list it must be keyed by the comment's id. */
export function CommentMenu({ comment }: { comment: Comment }) {
  const { t } = useTranslation();
  const isAdmin = useCurrentUser().role !== 'member';
  const [isReportOpen, setIsReportOpen] = useState(false);
  const blockAuthor = useBlockCommentAuthor(comment);
  const { confirmAndRemove } = useRemoveComment(comment);
  const { name } = comment.author;

  async function handleBlock() {
    const isConfirmed = await requestConfirmation({
      title: t('moderation.block.title', { name }),
      message: t('moderation.block.message'),
      confirmLabel: t('moderation.block.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      blockAuthor.submitRequest();
    }
  }

  return (
    <>
      <ActionMenu
        label={t('moderation.commentActions', { name })}
        title={t('moderation.commentBy', { name })}
        actions={[
          {
            icon: 'flag-outline',
            label: t('moderation.report.action'),
            onPress: () => setIsReportOpen(true),
          },
          { icon: 'ban-outline', label: t('moderation.block.action', { name }), onPress: handleBlock },
          isAdmin && {
            icon: 'trash-outline',
            tone: 'danger',
            label: t('moderation.removal.action'),
            onPress: confirmAndRemove,
          },
        ]}
      />
      <ReportSheet comment={comment} isOpen={isReportOpen} onClose={() => setIsReportOpen(false)} />
    </>
  );
}
