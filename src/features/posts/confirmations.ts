import { t } from 'i18next';
import { requestConfirmation } from '@/components/ui/Confirmation';

export function confirmArchiving(): Promise<boolean> {
  return requestConfirmation({
    title: t('posts.admin.archiveTitle'),
    message: t('posts.admin.archiveMessage'),
    confirmLabel: t('posts.admin.archive'),
  });
}

export function confirmPostDeletion(): Promise<boolean> {
  return requestConfirmation({
    title: t('posts.admin.deleteTitle'),
    message: t('posts.admin.deleteMessage'),
    confirmLabel: t('common.delete'),
    isDestructive: true,
  });
}
