import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { LIMITS } from '@/api/limits';
import { uploadFile, type Media } from '@/api/media.api';
import { checkOnline, showErrorToast } from '@/api/use-api-mutation';
import { formatFileSize } from '@/lib/format';
import { showToast } from '@/lib/toast';
import type { LocalFile, TransferOptions } from '@/services/file-transfer';
import { useServices, type Services } from '@/services/services';
import { useConvertingFileCount } from './use-media-picker';

export type Upload =
  | { key: string; status: 'ready'; media: Media; file?: LocalFile }
  | { key: string; status: 'uploading'; file: LocalFile; percent: number }
  | { key: string; status: 'failed'; file: LocalFile };

export type Uploads = ReturnType<typeof useUploads>;

function isVideoFile(file: LocalFile): boolean {
  return file.mimeType.startsWith('video/');
}

export function isVideoUpload(upload: Upload): boolean {
  return upload.status === 'ready' ? upload.media.kind === 'video' : isVideoFile(upload.file);
}

/** Shows why a file cannot be sent, and returns false for it. */
function checkFileSize(file: LocalFile): boolean {
  const maxSizeBytes = isVideoFile(file) ? LIMITS.videoBytes : LIMITS.fileBytes;
  const isAllowed = file.sizeBytes > 0 && file.sizeBytes <= maxSizeBytes;
  if (!isAllowed) {
    showToast(
      'error',
      t(file.sizeBytes > 0 ? 'media.tooLarge' : 'media.emptyFile', {
        name: file.fileName,
        limit: formatFileSize(maxSizeBytes),
      }),
    );
  }
  return isAllowed;
}

async function uploadPoster(
  { fileTransfer, createVideoPoster }: Services,
  video: LocalFile,
  signal?: AbortSignal,
): Promise<string> {
  const uri = await createVideoPoster(video.uri);
  const poster = {
    uri,
    fileName: 'poster.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: await fileTransfer.getFileSize(uri),
  };
  return (await uploadFile(fileTransfer, poster, { signal })).fileId;
}

async function uploadWithPoster(
  services: Services,
  file: LocalFile,
  options: TransferOptions,
): Promise<Media> {
  // A video whose first frame cannot be read is still worth sending.
  const posterFileId = isVideoFile(file)
    ? await uploadPoster(services, file, options.signal).catch(() => undefined)
    : undefined;
  return uploadFile(services.fileTransfer, file, { ...options, posterFileId });
}

/** The files of a form. Each added file is checked for size and then sent, one at a time, with progress. */
export function useUploads(initialMedia: Media[] = []) {
  const services = useServices();
  const [items, setItems] = useState<Upload[]>(() =>
    initialMedia.map((media) => ({ key: media.fileId, status: 'ready', media })),
  );
  const abortControllersByKey = useRef(new Map<string, AbortController>());
  const queue = useRef(Promise.resolve());

  useEffect(() => {
    const abortControllers = abortControllersByKey.current;
    return () => abortControllers.forEach((controller) => controller.abort());
  }, []);

  function updateItem(newItem: Upload) {
    setItems((currentItems) => currentItems.map((item) => (item.key === newItem.key ? newItem : item)));
  }

  async function sendFile(key: string, file: LocalFile, signal: AbortSignal) {
    try {
      const onProgress = (fraction: number) =>
        updateItem({ key, file, status: 'uploading', percent: Math.floor(fraction * 100) });
      updateItem({
        key,
        file,
        status: 'ready',
        media: await uploadWithPoster(services, file, { onProgress, signal }),
      });
    } catch (error) {
      if (!signal.aborted) {
        updateItem({ key, file, status: 'failed' });
        showErrorToast(error);
      }
    }
  }

  function enqueueFile(key: string, file: LocalFile): Upload {
    const controller = new AbortController();
    abortControllersByKey.current.set(key, controller);
    queue.current = queue.current.then(() =>
      controller.signal.aborted ? undefined : sendFile(key, file, controller.signal),
    );
    return { key, file, status: 'uploading', percent: 0 };
  }

  /** Also cancels the item's upload. */
  function removeItem(key: string) {
    abortControllersByKey.current.get(key)?.abort();
    setItems((currentItems) => currentItems.filter((item) => item.key !== key));
  }

  function addFiles(files: LocalFile[]): Upload[] {
    const newItems = files.filter(checkFileSize).map((file) => enqueueFile(randomUUID(), file));
    setItems((currentItems) => [...currentItems, ...newItems]);
    return newItems;
  }

  const media = items.flatMap((item) => (item.status === 'ready' ? [item.media] : []));

  return {
    items,
    /** The files that are ready, in order. */
    media,
    fileIds: media.map(({ fileId }) => fileId),
    isDirty: items.map(({ key }) => key).join() !== initialMedia.map(({ fileId }) => fileId).join(),
    addFiles,
    removeItem,

    /** Adds a file that the server already holds. */
    addMedia(newMedia: Media) {
      setItems((currentItems) => [
        ...currentItems,
        { key: newMedia.fileId, status: 'ready', media: newMedia },
      ]);
    },

    /** Keeps the current items when none of `files` is accepted. */
    replaceFiles(files: LocalFile[]) {
      if (addFiles(files).length > 0) {
        items.forEach(({ key }) => removeItem(key));
      }
    },

    retryItem({ key, file }: Upload) {
      if (file && checkOnline()) {
        updateItem(enqueueFile(key, file));
      }
    },

    /** Call it before saving. It shows a toast and returns false while a file is not ready. */
    checkComplete(): boolean {
      const isComplete = media.length === items.length && useConvertingFileCount.getState() === 0;
      if (!isComplete) {
        showToast('error', t('media.waitForUploads'));
      }
      return isComplete;
    },
  };
}
