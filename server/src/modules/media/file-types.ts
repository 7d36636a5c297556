import { fileTypeFromFile } from 'file-type';
import { HttpError } from '../../http/errors.ts';
import { LIMITS } from '../../limits.ts';
import type { FileKind } from './media.schemas.ts';

// HEIC is listed so that it fails with "cannot be decoded" instead of being stored, with its GPS tags, as a document.
const IMAGE_MIME_TYPES = [
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/gif',
  'image/avif',
  'image/tiff',
  'image/heic',
  'image/heif',
];
const VIDEO_MIME_TYPES = ['video/mp4', 'video/quicktime', 'video/x-m4v', 'video/webm', 'video/3gpp'];

/** Types that bytes do not identify: plain text has no signature, and the old Office formats share one. */
const UNDETECTABLE_MIME_TYPES = [
  'text/plain',
  'text/csv',
  'application/msword',
  'application/vnd.ms-excel',
  'application/vnd.ms-powerpoint',
];

export function getFileKind(mimeType: string): FileKind {
  if (IMAGE_MIME_TYPES.includes(mimeType)) {
    return 'image';
  }
  return VIDEO_MIME_TYPES.includes(mimeType) ? 'video' : 'document';
}

export async function detectMimeType(filePath: string, declaredMimeType: string): Promise<string> {
  const detectedMimeType = (await fileTypeFromFile(filePath))?.mime;
  if (detectedMimeType && detectedMimeType !== 'application/x-cfb') {
    return detectedMimeType;
  }
  return UNDETECTABLE_MIME_TYPES.includes(declaredMimeType) ? declaredMimeType : 'application/octet-stream';
}

export function assertSizeAllowed(mimeType: string, sizeBytes: number): void {
  const maxSizeBytes = getFileKind(mimeType) === 'video' ? LIMITS.videoBytes : LIMITS.fileBytes;
  if (sizeBytes > maxSizeBytes) {
    throw new HttpError(
      413,
      'too_large',
      `sizeBytes ${sizeBytes} exceeds maxSizeBytes ${maxSizeBytes} for ${mimeType}`,
    );
  }
}
