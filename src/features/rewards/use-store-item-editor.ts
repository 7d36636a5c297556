import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/api-error';
import { getAdminStoreItem, type AdminStoreItem } from '@/api/rewards.api';
import { showErrorToast } from '@/api/use-api-mutation';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { useChangedFields } from '@/features/content/use-changed-fields';
import { useUploads } from '@/features/media/use-uploads';
import { showToast } from '@/lib/toast';
import { useCreateStoreItem, useDeleteStoreItem, useUpdateStoreItem } from './queries';
import { buildFormValues, buildStoreItemInput, type StoreItemFormValues } from './store-item-form';

export function useStoreItemEditor(initialItem: AdminStoreItem | undefined) {
  const { t } = useTranslation();
  // A reload in the background does not change what the admin saw.
  const [seenItem, setSeenItem] = useState(initialItem);
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: buildFormValues(initialItem),
  });
  const uploads = useUploads(seenItem?.image ? [seenItem.image] : []);
  const leaveScreen = useDiscardGuard(formState.isDirty || uploads.isDirty);
  const getChangedFields = useChangedFields(
    buildStoreItemInput(buildFormValues(seenItem), seenItem?.image?.fileId ?? null),
  );
  const createItem = useCreateStoreItem();
  const updateItem = useUpdateStoreItem();
  const deleteItem = useDeleteStoreItem();

  function finishEditing(message: string) {
    showToast('success', message);
    leaveScreen();
  }

  /** Once the admin has been told the current stock, the next save expects it. */
  async function showCurrentStock(item: AdminStoreItem) {
    const { stock } = await getAdminStoreItem(item.id);
    setSeenItem({ ...item, stock });
    setError('stock', { message: t('rewards.editor.stockChanged', { count: stock }) }, { shouldFocus: true });
  }

  function submitForm(values: StoreItemFormValues) {
    if (!uploads.checkComplete()) {
      return;
    }
    const input = buildStoreItemInput(values, uploads.fileIds[0] ?? null);
    if (!seenItem) {
      createItem.submitRequest(input, { onSuccess: () => finishEditing(t('rewards.editor.created')) });
      return;
    }
    const stockChange =
      input.stock === seenItem.stock
        ? { stock: undefined }
        : { stock: input.stock, expectedStock: seenItem.stock };
    updateItem.submitRequest(
      { id: seenItem.id, ...getChangedFields(input), ...stockChange },
      {
        onSuccess: () => finishEditing(t('common.saved')),
        onError: (error) =>
          hasErrorCode(error, 'stock_changed') && showCurrentStock(seenItem).catch(showErrorToast),
      },
    );
  }

  async function confirmDeletion({ id, name }: AdminStoreItem) {
    const isConfirmed = await requestConfirmation({
      title: t('rewards.editor.deleteTitle', { name }),
      message: t('rewards.editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteItem.submitRequest(id, { onSuccess: () => finishEditing(t('rewards.editor.deleted')) });
    }
  }

  return {
    control,
    uploads,
    isSaving: createItem.isPending || updateItem.isPending,
    isDeleting: deleteItem.isPending,
    save: handleSubmit(submitForm),
    confirmDeletion,
  };
}
