import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { showToast } from '@/lib/toast';
import type { User } from '@/stores/session-store';
import { useAdjustPoints } from './queries';

export const DIRECTIONS = ['add', 'remove'] as const;

/** The amount is unsigned because the iOS number pad has no minus sign. */
interface AdjustmentValues {
  direction: (typeof DIRECTIONS)[number];
  amount: string;
  note: string;
}

/** Returns 0 while `amount` is not a positive whole number. */
function getSignedAmount(direction: AdjustmentValues['direction'], amount: string): number {
  if (!/^0*[1-9]\d*$/.test(amount.trim())) {
    return 0;
  }
  return direction === 'add' ? Number(amount) : -Number(amount);
}

export function useAdjustmentForm({ id, name, pointBalance }: User) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm<AdjustmentValues>({
    defaultValues: { direction: 'add', amount: '', note: '' },
  });
  const [direction, amount] = useWatch({ control, name: ['direction', 'amount'] });
  const change = getSignedAmount(direction, amount);
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const adjustPoints = useAdjustPoints(id);
  const formatPoints = (count: number) => t('common.pointCount', { count });

  async function submitForm({ note }: AdjustmentValues) {
    const isConfirmed = await requestConfirmation({
      title: t(`points.adjustQuestions.${direction}`, { points: formatPoints(Math.abs(change)) }),
      message: t('points.adjustMessage', { name, balance: formatPoints(pointBalance + change) }),
      confirmLabel: t('common.confirm'),
      isDestructive: direction === 'remove',
    });
    if (isConfirmed) {
      adjustPoints.submitRequest(
        { amount: change, note },
        {
          onSuccess({ memberPointBalance }) {
            showToast('success', t('points.adjusted', { name, balance: formatPoints(memberPointBalance) }));
            leaveScreen();
          },
        },
      );
    }
  }

  return { control, direction, change, isSaving: adjustPoints.isPending, save: handleSubmit(submitForm) };
}
