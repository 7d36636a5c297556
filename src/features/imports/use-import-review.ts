import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { hasErrorCode } from '@/api/api-error';
import type { MemberImport } from '@/api/imports.api';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { setDeactivationIds, useDeactivationIds } from './deactivation-selection';
import { useConfirmImport, useDiscardImport, useSetDateOrder } from './queries';

/** The decisions that an admin makes on a preview. */
export function useImportReview({ id, preview }: MemberImport) {
  const navigation = useNavigation();
  const deactivationIds = useDeactivationIds(id);
  const dateOrderMutation = useSetDateOrder(id);
  const confirmMutation = useConfirmImport(id);
  const discardMutation = useDiscardImport(id);
  const { rowCounts, newTags } = preview;

  async function confirmImport(): Promise<void> {
    const counts = [
      ['create', rowCounts.create],
      ['update', rowCounts.update],
      ['deactivate', deactivationIds.length],
      ['newTags', newTags.length],
      ['invalid', rowCounts.invalid],
    ] as const;
    const sentences = counts
      .filter(([, count]) => count > 0)
      .map(([name, count]) => t(`imports.confirm.${name}`, { count }));
    const isConfirmed = await requestConfirmation({
      title: t('imports.confirm.title'),
      message: [...sentences, t('imports.confirm.noMail')].map((sentence) => `• ${sentence}`).join('\n'),
      confirmLabel: t('imports.confirm.apply'),
      isDestructive: deactivationIds.length > 0,
    });
    if (isConfirmed) {
      confirmMutation.submitRequest(deactivationIds, {
        onSuccess: () => setDeactivationIds(id, []),
        onError(error) {
          // The member who caused the refusal is no longer listed, so they could not be deselected.
          if (hasErrorCode(error, 'import_deactivation_refused')) {
            setDeactivationIds(id, []);
          }
        },
      });
    }
  }

  async function discardImport(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('imports.discard.title'),
      message: t('imports.discard.message'),
      confirmLabel: t('forms.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      discardMutation.submitRequest(undefined, {
        onSuccess() {
          setDeactivationIds(id, []);
          navigation.goBack();
        },
      });
    }
  }

  function getPendingRequestName(): 'dateOrder' | 'discard' | 'confirm' | undefined {
    if (dateOrderMutation.isPending) {
      return 'dateOrder';
    }
    if (discardMutation.isPending) {
      return 'discard';
    }
    return confirmMutation.isPending ? 'confirm' : undefined;
  }

  return {
    confirmImport,
    discardImport,
    setDateOrder: dateOrderMutation.submitRequest,
    dateOrder: (dateOrderMutation.isPending ? dateOrderMutation.variables : undefined) ?? preview.dateOrder,
    deactivationCount: deactivationIds.length,
    isDateOrderMissing: preview.ambiguousDate !== null && preview.dateOrder === null,
    hasChanges: rowCounts.create + rowCounts.update + deactivationIds.length > 0,
    pendingRequestName: getPendingRequestName(),
  };
}
