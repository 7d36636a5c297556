import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { AdminRaffle } from '@/api/raffles.api';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { showToast } from '@/lib/toast';
import { useCancelRaffle, useDeleteRaffle, useDrawRaffle } from './queries';

/** What an admin can do with one raffle, with the confirmations. */
export function useRaffleActions(
  { id, title, entryCount }: AdminRaffle,
  showWinner: (raffle: AdminRaffle) => void,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drawRaffle = useDrawRaffle(showDrawResult);
  const cancelRaffle = useCancelRaffle();
  const deleteRaffle = useDeleteRaffle();

  function showDrawResult(raffle: AdminRaffle) {
    if (raffle.winner) {
      showWinner(raffle);
    } else {
      showToast('error', t('raffles.cancellationReasons.no_entries'));
    }
  }

  return {
    isDrawPending: drawRaffle.isPending,

    openEditor: () => navigation.navigate('RaffleEditor', { raffleId: id }),

    async confirmDraw() {
      const isConfirmed = await requestConfirmation({
        title: t('raffles.drawTitle'),
        message:
          entryCount > 0
            ? t('raffles.drawMessage', { title, count: entryCount })
            : t('raffles.drawEmptyMessage', { title }),
        confirmLabel: t('raffles.drawConfirm'),
      });
      if (isConfirmed) {
        drawRaffle.submitRequest(id);
      }
    },

    async confirmCancellation() {
      const isConfirmed = await requestConfirmation({
        title: t('raffles.cancelTitle'),
        message: t('raffles.cancelMessage'),
        confirmLabel: t('raffles.cancelRaffle'),
        cancelLabel: t('raffles.keepRaffle'),
        isDestructive: true,
      });
      if (isConfirmed) {
        cancelRaffle.submitRequest(id);
      }
    },

    async confirmDeletion() {
      const isConfirmed = await requestConfirmation({
        title: t('raffles.deleteTitle'),
        message: t('raffles.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        deleteRaffle.submitRequest(id);
      }
    },
  };
}
