import { create } from 'zustand';
import { lookUpFileItems } from '@/api/files.api';
import { LIMITS } from '@/api/limits';
import { getMediaUrl, resolveMediaUrl } from '@/api/media.api';
import type { FileStore } from '@/services/file-store';
import { createAccountStore } from '@/stores/account-store';
import { buildDocument, getLocalFileName, type Document } from './document';

/** The documents that have a complete copy on this phone, the newest download first. */
export const useDownloadStore = createAccountStore<{ documents: Document[] }>('downloads', { documents: [] });

/** The progress of each running download, by the document's id. */
export const useDownloadProgressStore = create<Record<string, number | undefined>>(() => ({}));

const abortControllersById = new Map<string, AbortController>();

/** A replaced document keeps its id, so a copy is current only if its file is the same too. */
export function isSameVersion(first: Document, second: Document): boolean {
  return first.id === second.id && first.fileId === second.fileId;
}

function getDirectoryPath({ id, fileId }: Document): string[] {
  return ['downloads', `${id}-${fileId}`];
}

function getFilePath(document: Document): string[] {
  return [...getDirectoryPath(document), getLocalFileName(document)];
}

/** Requests a new link, which also checks that the member still has access. */
export async function getDocumentUrl({ fileId }: Document): Promise<string> {
  return resolveMediaUrl(await getMediaUrl(fileId), 'original');
}

export async function removeDownload(fileStore: FileStore, document: Document): Promise<void> {
  await fileStore.deleteDirectory(getDirectoryPath(document));
  useDownloadStore.setState(({ documents }) => ({
    documents: documents.filter((stored) => !isSameVersion(stored, document)),
  }));
}

/** Returns the URI of the document's copy, or null when the phone has none of this version. */
export async function findDownloadUri(fileStore: FileStore, document: Document): Promise<string | null> {
  const uri = await fileStore.getFileUri(getFilePath(document));
  if (!uri && useDownloadStore.getState().documents.some((stored) => isSameVersion(stored, document))) {
    await removeDownload(fileStore, document);
  }
  return uri;
}

async function recordDownload(fileStore: FileStore, document: Document): Promise<void> {
  const { documents } = useDownloadStore.getState();
  const previousVersion = documents.find(({ id }) => id === document.id);
  useDownloadStore.setState({ documents: [document, ...documents.filter(({ id }) => id !== document.id)] });
  if (previousVersion && !isSameVersion(previousVersion, document)) {
    await fileStore.deleteDirectory(getDirectoryPath(previousVersion));
  }
}

/** Resolves without a copy when the download is cancelled, and at once when it is already running. */
export async function downloadDocument(fileStore: FileStore, document: Document): Promise<void> {
  if (abortControllersById.has(document.id)) {
    return;
  }
  const controller = new AbortController();
  const { signal } = controller;
  const setPercent = (percent?: number) => useDownloadProgressStore.setState({ [document.id]: percent });
  abortControllersById.set(document.id, controller);
  setPercent(0);
  try {
    await fileStore.downloadFile(await getDocumentUrl(document), getFilePath(document), {
      signal,
      onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
    });
    // A cancellation can arrive after the last byte.
    await (signal.aborted ? removeDownload(fileStore, document) : recordDownload(fileStore, document));
  } catch (error) {
    if (!signal.aborted) {
      throw error;
    }
  } finally {
    abortControllersById.delete(document.id);
    setPercent(undefined);
  }
}

export function cancelDownload(id: string): void {
  abortControllersById.get(id)?.abort();
}

export function cancelAllDownloads(): void {
  abortControllersById.forEach((controller) => controller.abort());
}

async function syncBatch(fileStore: FileStore, batch: Document[]): Promise<void> {
  const { items } = await lookUpFileItems(batch.map(({ id }) => id));
  const currentDocuments = items.map(buildDocument);
  const findCurrent = (stored: Document) =>
    currentDocuments.find((current) => isSameVersion(current, stored));

  useDownloadStore.setState(({ documents }) => ({
    documents: documents.map((stored) => findCurrent(stored) ?? stored),
  }));
  await Promise.all(
    batch.filter((stored) => !findCurrent(stored)).map((stored) => removeDownload(fileStore, stored)),
  );
}

/** Deletes the copies of documents that were replaced, deleted or hidden, and updates the titles of the others. */
export async function syncDownloads(fileStore: FileStore): Promise<void> {
  const { documents } = useDownloadStore.getState();
  for (let index = 0; index < documents.length; index += LIMITS.lookupIdCount) {
    await syncBatch(fileStore, documents.slice(index, index + LIMITS.lookupIdCount));
  }
}
