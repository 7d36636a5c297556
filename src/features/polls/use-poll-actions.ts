import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { AdminPoll } from '@/api/polls.api';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { confirmAudience } from '@/features/content/audience';
import { useClosePoll, useDeletePoll, useSetPollStatus } from './queries';

/** What an admin can do with one poll, with the confirmations. */
export function usePollActions(poll: AdminPoll) {
  const { id } = poll;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setPollStatus = useSetPollStatus(id);
  const closePoll = useClosePoll();
  const deletePoll = useDeletePoll();

  return {
    isClosing: closePoll.isPending,

    openEditor: () => navigation.navigate('PollEditor', { pollId: id }),

    archivePoll: () => setPollStatus.submitRequest('archived'),

    async restorePoll() {
      if (await confirmAudience(poll)) {
        setPollStatus.submitRequest('published');
      }
    },

    async confirmClosing() {
      const isConfirmed = await requestConfirmation({
        title: t('polls.closeTitle'),
        message: t('polls.closeMessage'),
        confirmLabel: t('polls.closeConfirm'),
      });
      if (isConfirmed) {
        closePoll.submitRequest(id);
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
        deletePoll.submitRequest(id);
      }
    },
  };
}
