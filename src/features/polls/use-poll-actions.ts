import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { showToast } from '@/lib/toast';
import { useClosePoll, useDeletePoll, useUpdatePoll } from './queries';

/** What an admin can do with one poll, with the confirmations. */
export function usePollActions(id: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updatePoll = useUpdatePoll();
  const closePoll = useClosePoll();
  const deletePoll = useDeletePoll();

  return {
    isClosing: closePoll.isPending,

    openEditor: () => navigation.navigate('PollEditor', { pollId: id }),

    archivePoll: () =>
      updatePoll.submitRequest(
        { id, status: 'archived' },
        { onSuccess: () => showToast('success', t('polls.archived')) },
      ),

    restorePoll: () =>
      updatePoll.submitRequest(
        { id, status: 'published' },
        { onSuccess: () => showToast('success', t('polls.restored')) },
      ),

    async confirmClosing() {
      const isConfirmed = await requestConfirmation({
        title: t('polls.closeTitle'),
        message: t('polls.closeMessage'),
        confirmLabel: t('polls.closeConfirm'),
      });
      if (isConfirmed) {
        closePoll.submitRequest(id, { onSuccess: () => showToast('success', t('polls.closeDone')) });
      }
    },

    async confirmDeletion() {
      const isConfirmed = await requestConfirmation({
        title: t('polls.deleteTitle'),
        message: t('polls.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        deletePoll.submitRequest(id, { onSuccess: () => showToast('success', t('polls.deleted')) });
      }
    },
  };
}
