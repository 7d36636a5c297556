import { t } from 'i18next';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { findOpenDraft } from './draft/open-drafts';

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: t('courseAdmin.builder.discardTitle'),
    message: t('courseAdmin.builder.discardMessage'),
    confirmLabel: t('forms.discard'),
    isDestructive: true,
  });
}

export function confirmRemoval(builderId: string, kind: 'module' | 'lesson' | 'quiz' | 'question') {
  const isProgressAffected = kind !== 'question' && Boolean(findOpenDraft(builderId)?.course?.publishedAt);
  const message = t(`courseAdmin.${kind}.deleteMessage`);
  return requestConfirmation({
    title: t(`courseAdmin.${kind}.deleteTitle`),
    message: isProgressAffected ? `${message} ${t('courseAdmin.progressWarning')}` : message,
    confirmLabel: t('common.delete'),
    isDestructive: true,
  });
}
