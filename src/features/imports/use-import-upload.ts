import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { checkOnline } from '@/api/use-api-mutation';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { showToast } from '@/lib/toast';
import { useAbortController } from '@/lib/use-abort-controller';
import { useServices } from '@/services/services';
import { describeUploadError } from './descriptions';
import { useUploadImport } from './queries';

/** Picks a file, uploads it and opens its preview. */
export function useImportUpload() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documents } = useServices();
  const [sentFraction, setSentFraction] = useState(0);
  const { createSignal, abortTransfer, isAborted } = useAbortController();
  const uploadImport = useUploadImport();
  useDiscardGuard(uploadImport.isPending, {
    title: t('imports.stop.title'),
    message: t('imports.stop.message'),
    confirmLabel: t('imports.stop.confirm'),
    cancelLabel: t('imports.stop.cancel'),
  });

  async function showUploadError(error: Error): Promise<void> {
    const isRetryRequested = await requestConfirmation({
      title: t('imports.notImported'),
      message: describeUploadError(error),
      confirmLabel: t('imports.chooseAgain'),
      cancelLabel: t('common.close'),
    });
    if (isRetryRequested) {
      await pickFile();
    }
  }

  async function pickFile(): Promise<void> {
    if (!checkOnline()) {
      return;
    }
    const [file] = await documents.pickDocuments({ allowsMultiple: false }).catch(() => {
      showToast('error', t('media.pickFailed'));
      return [];
    });
    if (file) {
      setSentFraction(0);
      uploadImport.submitRequest(
        { file, signal: createSignal(), onProgress: setSentFraction },
        {
          onSuccess: ({ id }) => navigation.navigate('MemberImport', { importId: id }),
          onError: (error) => !isAborted() && showUploadError(error),
        },
      );
    }
  }

  return {
    pickFile,
    cancelUpload: abortTransfer,
    sentFraction,
    /** Undefined unless an upload is in progress. */
    fileName: uploadImport.isPending ? uploadImport.variables?.file.fileName : undefined,
  };
}
