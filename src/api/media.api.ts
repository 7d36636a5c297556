import type { FileTransfer, LocalFile, TransferOptions } from '@/services/file-transfer';
import { createConnectionError, createResponseError, requestApi, resolveApiUrl } from './client';
import type { Schemas } from './types';

export type Media = Schemas['Media'];
export type MediaVariant = Schemas['MediaVariant'];

export async function getMediaUrl(fileId: string): Promise<string> {
  const { url } = await requestApi('get', '/files/{id}/link', { params: { id: fileId } });
  return url;
}

/** Returns the absolute URL of one variant of a file, given the file's signed path. */
export function resolveMediaUrl(signedPath: string, variant: MediaVariant): string {
  return resolveApiUrl(`${signedPath}&variant=${variant}`);
}

/** Sends a local file to a signed upload link and returns the response body. Rejects with an ApiError. */
export async function sendFile(
  fileTransfer: FileTransfer,
  uri: string,
  uploadUrl: string,
  transferOptions: TransferOptions,
): Promise<string> {
  const { status, body } = await fileTransfer
    .uploadFile(uri, resolveApiUrl(uploadUrl), transferOptions)
    .catch((error: unknown) => {
      throw createConnectionError(error);
    });
  if (status !== 200) {
    throw createResponseError(status, body.startsWith('{') ? JSON.parse(body) : undefined);
  }
  return body;
}

export async function uploadFile(
  fileTransfer: FileTransfer,
  file: LocalFile,
  { posterFileId, ...transferOptions }: TransferOptions & { posterFileId?: string },
): Promise<Media> {
  const { fileName, mimeType, sizeBytes } = file;
  const { uploadUrl } = await requestApi('post', '/files/upload-url', {
    body: { fileName, mimeType, sizeBytes, posterFileId },
  });
  return JSON.parse(await sendFile(fileTransfer, file.uri, uploadUrl, transferOptions));
}
