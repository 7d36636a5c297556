import { t } from 'i18next';
import { useState } from 'react';
import type { BulkAction } from '@/api/members.api';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { joinCaption } from '@/lib/format';
import { showToast } from '@/lib/toast';
import { useBulkAction } from './queries';

export type BulkActions = ReturnType<typeof useBulkActions>;

export function useBulkActions(selectedIds: ReadonlySet<string> | null, onDone: () => void) {
  const mutation = useBulkAction();
  const [tagAction, setTagAction] = useState<'addTag' | 'removeTag'>('addTag');
  const [isTagSheetOpen, setIsTagSheetOpen] = useState(false);
  const [selectedTagId, setSelectedTagId] = useState<string>();
  const userIds = [...(selectedIds ?? [])];

  function submitAction(action: BulkAction) {
    mutation.submitRequest(action, {
      onSuccess({ changedCount, skippedCount }) {
        setIsTagSheetOpen(false);
        if (changedCount === 0) {
          showToast('error', t(`members.bulk.${action.name}.noChange`));
          return;
        }
        showToast(
          'success',
          joinCaption([
            t(`members.bulk.${action.name}.done`, { count: changedCount }),
            skippedCount > 0 && t('members.bulk.skippedCount', { count: skippedCount }),
          ]),
        );
        onDone();
      },
    });
  }

  async function startAction(name: BulkAction['name']) {
    if (name === 'addTag' || name === 'removeTag') {
      setTagAction(name);
      setSelectedTagId(undefined);
      setIsTagSheetOpen(true);
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t(`members.bulk.${name}.title`, { count: userIds.length }),
      message: t(`members.bulk.${name}.message`),
      confirmLabel: t(`members.bulk.${name}.label`),
      isDestructive: name === 'deactivate',
    });
    if (isConfirmed) {
      submitAction({ name, userIds });
    }
  }

  return {
    selectedCount: userIds.length,
    pendingActionName: mutation.isPending ? mutation.variables?.name : undefined,
    startAction,
    tagSheetProps: {
      isOpen: isTagSheetOpen,
      title: t(`members.bulk.${tagAction}.title`, { count: userIds.length }),
      hint: t(`members.bulk.${tagAction}.message`),
      saveLabel: t(`members.bulk.${tagAction}.label`),
      isSaving: mutation.isPending,
      tagId: selectedTagId,
      onChangeTag: setSelectedTagId,
      onSave: (tagId: string) => submitAction({ name: tagAction, userIds, tagId }),
      onClose: () => setIsTagSheetOpen(false),
    },
  };
}
