import { useEffect, useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Audience } from '@/api/audience.api';
import type { FileItem, FileItemInput, FileItemKind } from '@/api/files.api';
import { checkOnline } from '@/api/use-api-mutation';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { confirmAudience, getAudience } from '@/features/content/audience';
import { useChangedFields } from '@/features/content/use-changed-fields';
import { useUploads, type Upload } from '@/features/media/use-uploads';
import { showToast } from '@/lib/toast';
import type { LocalFile } from '@/services/file-transfer';
import { useServices } from '@/services/services';
import { suggestTitle } from './document';
import { useCreateFileItem, useDeleteFileItem, useUpdateFileItem } from './queries';

export interface FileFormValues {
  title: string;
  directoryName: string;
  audience: Audience;
}

export interface FileEditorOptions {
  kind: FileItemKind;
  /** The item to edit. */
  item?: FileItem;
  /** The directory that a new item starts in. */
  directoryName?: string;
}

/** Keeps a new document's title equal to its file's name until the admin types another. */
function useSuggestedTitle(
  { getValues, setValue }: UseFormReturn<FileFormValues>,
  file: LocalFile | undefined,
) {
  const suggestion = file ? suggestTitle(file.fileName) : '';
  const previousSuggestion = useRef('');
  useEffect(() => {
    if (['', previousSuggestion.current].includes(getValues('title'))) {
      setValue('title', suggestion, { shouldValidate: suggestion !== '' });
    }
    previousSuggestion.current = suggestion;
  }, [suggestion, getValues, setValue]);
}

export function useFileEditor({ kind, item, directoryName = '' }: FileEditorOptions) {
  const { t } = useTranslation();
  const { documents } = useServices();
  const initialFields = { title: item?.title ?? '', directoryName: item?.directoryName ?? directoryName };
  const form = useForm<FileFormValues>({ defaultValues: { ...initialFields, audience: getAudience(item) } });
  const { control, handleSubmit, setValue, formState } = form;
  // An existing document starts without uploads: it keeps its file unless a replacement is added.
  const uploads = useUploads(kind === 'gallery' ? item?.media : []);
  const leaveScreen = useDiscardGuard(formState.isDirty || uploads.isDirty);
  const getChangedFields = useChangedFields({ ...initialFields, ...getAudience(item) });
  const createItem = useCreateFileItem();
  const updateItem = useUpdateFileItem();
  const deleteItem = useDeleteFileItem();
  useSuggestedTitle(form, kind === 'document' && !item ? uploads.items[0]?.file : undefined);

  const isBatch = kind === 'document' && uploads.items.length > 1;
  const isFileMissing = uploads.items.length === 0 && item?.kind !== 'document';

  function finishEditing(message: string) {
    showToast('success', message);
    leaveScreen();
  }

  async function pickDocuments() {
    try {
      const files = checkOnline() ? await documents.pickDocuments({ allowsMultiple: !item }) : [];
      if (item) {
        uploads.replaceFiles(files);
      } else {
        uploads.addFiles(files);
      }
    } catch {
      showToast('error', t('media.pickFailed'));
    }
  }

  /** Each published file leaves the form, so that a retry after a failure sends only the rest. */
  function publishBatch(fields: Omit<FileItemInput, 'fileIds'>, [upload, ...remainingUploads]: Upload[]) {
    if (upload?.status !== 'ready' || !upload.file) {
      finishEditing(t('files.published'));
      return;
    }
    createItem.submitRequest(
      { ...fields, title: suggestTitle(upload.file.fileName), fileIds: [upload.media.fileId] },
      {
        onSuccess() {
          uploads.removeItem(upload.key);
          publishBatch(fields, remainingUploads);
        },
      },
    );
  }

  async function saveItem({ audience, ...fields }: FileFormValues) {
    if (isFileMissing) {
      // The file field cannot take the focus, so the form does not scroll to its error.
      showToast('error', t(`files.missingFiles.${kind}`));
      return;
    }
    if (!uploads.checkComplete() || !(await confirmAudience(audience, item))) {
      return;
    }
    if (item) {
      const fileIds = uploads.isDirty ? uploads.fileIds : undefined;
      updateItem.submitRequest(
        { id: item.id, ...getChangedFields({ ...fields, ...audience }), fileIds },
        { onSuccess: () => finishEditing(t('common.saved')) },
      );
    } else if (isBatch) {
      publishBatch({ ...fields, ...audience, kind }, uploads.items);
    } else {
      createItem.submitRequest(
        { ...fields, ...audience, kind, fileIds: uploads.fileIds },
        { onSuccess: () => finishEditing(t('files.published')) },
      );
    }
  }

  async function confirmDeletion({ id, title }: FileItem) {
    const isConfirmed = await requestConfirmation({
      title: t('files.deleteTitle', { title }),
      message: t('files.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteItem.submitRequest(id, { onSuccess: () => finishEditing(t('files.deleted')) });
    }
  }

  return {
    control,
    uploads,
    /** Several documents are added at once, each titled after its file. */
    isBatch,
    fileError: formState.isSubmitted && isFileMissing ? t(`files.missingFiles.${kind}`) : undefined,
    isSaving: createItem.isPending || updateItem.isPending,
    isDeleting: deleteItem.isPending,
    pickDocuments,
    chooseDirectory: (name: string) =>
      setValue('directoryName', name, { shouldDirty: true, shouldValidate: true }),
    saveItem: handleSubmit(saveItem),
    confirmDeletion,
  };
}
