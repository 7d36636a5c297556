import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, hasErrorStatus } from '@/api/api-error';
import { checkOnline, showErrorToast } from '@/api/use-api-mutation';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { showToast } from '@/lib/toast';
import { useServices } from '@/services/services';
import type { Document } from './document';
import {
  cancelDownload,
  downloadDocument,
  isSameVersion,
  removeDownload,
  useDownloadProgressStore,
  useDownloadStore,
} from './downloads';
import { openDocument } from './open-document';
import { useInvalidateFiles } from './queries';

/** A document's download state and the member's actions on it. */
export function useDocument(document: Document) {
  const { t } = useTranslation();
  const services = useServices();
  const invalidateFiles = useInvalidateFiles();
  // An id instead of a flag, because a list recycles its rows.
  const [openingId, setOpeningId] = useState<string>();
  const downloadPercent = useDownloadProgressStore((percentsById) => percentsById[document.id]);
  const isDownloaded = useDownloadStore(({ documents }) =>
    documents.some((stored) => isSameVersion(stored, document)),
  );

  function showFailure(error: unknown, deviceErrorMessage: string) {
    if (error instanceof ApiError) {
      showErrorToast(error);
    } else {
      showToast('error', deviceErrorMessage);
    }
    if (hasErrorStatus(error, 404)) {
      invalidateFiles();
    }
  }

  async function openInViewer() {
    if (openingId !== document.id && (isDownloaded || checkOnline())) {
      setOpeningId(document.id);
      await openDocument(services, document).catch((error) => showFailure(error, t('files.openFailed')));
      setOpeningId(undefined);
    }
  }

  async function startDownload() {
    if (checkOnline()) {
      await downloadDocument(services.fileStore, document).catch((error) =>
        showFailure(error, t('files.downloadFailed')),
      );
    }
  }

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('files.removeDownloadTitle'),
      message: t('files.removeDownloadMessage', { title: document.title }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeDownload(services.fileStore, document).catch(showErrorToast);
    }
  }

  return {
    isOpening: openingId === document.id,
    isDownloaded,
    downloadPercent,
    openInViewer,
    startDownload,
    cancelDownload: () => cancelDownload(document.id),
    confirmRemoval,
  };
}
