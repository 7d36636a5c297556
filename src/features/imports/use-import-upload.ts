import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useRef, useState } from 'react';
import { uploadImport } from '@/api/imports.api';
import { checkOnline, useApiMutation } from '@/api/use-api-mutation';
import { showToast } from '@/lib/toast';
import type { LocalFile } from '@/services/file-transfer';
import { useServices } from '@/services/services';
import { storeImport } from './queries';

export type ImportUpload = ReturnType<typeof useImportUpload>;

/** Picks a file, uploads it and opens its preview. */
export function useImportUpload() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { documents, fileTransfer } = useServices();
  const [fraction, setFraction] = useState(0);
  const [isCancelled, setIsCancelled] = useState(false);
  const abortController = useRef<AbortController>(null);

  const mutation = useApiMutation({
    mutationFn(file: LocalFile) {
      abortController.current = new AbortController();
      return uploadImport(fileTransfer, file, {
        onProgress: setFraction,
        signal: abortController.current.signal,
      });
    },
    isErrorShownInline: () => true,
    onSuccess: (memberImport) => storeImport(queryClient, memberImport),
  });

  async function pickFile(): Promise<void> {
    if (!checkOnline()) {
      return;
    }
    const [file] = await documents.pickDocuments({ allowsMultiple: false }).catch(() => {
      showToast('error', t('media.pickFailed'));
      return [];
    });
    if (file) {
      setFraction(0);
      setIsCancelled(false);
      mutation.submitRequest(file, {
        onSuccess: ({ id }) => navigation.navigate('MemberImport', { importId: id }),
      });
    }
  }

  function cancelUpload(): void {
    setIsCancelled(true);
    abortController.current?.abort();
  }

  return {
    pickFile,
    cancelUpload,
    fraction,
    fileName: mutation.variables?.fileName ?? '',
    isPending: mutation.isPending,
    error: isCancelled ? null : mutation.error,
  };
}
