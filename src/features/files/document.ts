import { t } from 'i18next';
import type { FileItem } from '@/api/files.api';
import { LIMITS } from '@/api/limits';
import type { IconName } from '@/components/ui/Icon';
import type { files } from '@/i18n/en/files';
import { formatFileSize, joinCaption } from '@/lib/format';
import type { Tone } from '@/theme/colors';

const MAX_FILE_NAME_BYTES = 255;
const EXTENSION_PATTERN = /\.[a-z0-9]{1,10}$/i;
// Reserved and control characters, a leading dot, or the empty name.
const UNSAFE_NAME_PATTERN = /[\\/:*?"<>|[\]^\x00-\x1f]|^\.|^$/g;

/** What the app needs of a document to list, open and store it. It holds no link, since links expire. */
export interface Document extends Pick<
  FileItem,
  'id' | 'title' | 'fileName' | 'mimeType' | 'sizeBytes' | 'uploadedAt'
> {
  fileId: string;
}

interface DocumentType {
  name: keyof typeof files.types;
  icon: IconName;
  tone: Tone;
}

const DOCUMENT_TYPES: [mimeTypePattern: RegExp, DocumentType][] = [
  [/pdf$/, { name: 'pdf', icon: 'document-text', tone: 'danger' }],
  [/spreadsheet|ms-excel|csv$/, { name: 'spreadsheet', icon: 'grid', tone: 'success' }],
  [/presentation|ms-powerpoint/, { name: 'presentation', icon: 'easel', tone: 'warning' }],
  [/wordprocessing|msword/, { name: 'word', icon: 'document', tone: 'accent' }],
  [/^text\/|opendocument\.text|rtf$/, { name: 'text', icon: 'reader', tone: 'accent' }],
  [/^image\//, { name: 'image', icon: 'image', tone: 'like' }],
  [/^video\//, { name: 'video', icon: 'videocam', tone: 'like' }],
  [/^audio\//, { name: 'audio', icon: 'musical-notes', tone: 'like' }],
  [/zip$|compressed$|tar$/, { name: 'archive', icon: 'archive', tone: 'points' }],
];
const OTHER_TYPE: DocumentType = { name: 'other', icon: 'document', tone: 'secondary' };

export function getDocumentType(mimeType: string): DocumentType {
  return DOCUMENT_TYPES.find(([pattern]) => pattern.test(mimeType))?.[1] ?? OTHER_TYPE;
}

/** Returns, for example, "PDF · 4.2 MB". */
export function formatTypeAndSize({ mimeType, sizeBytes }: Pick<Document, 'mimeType' | 'sizeBytes'>): string {
  return joinCaption([t(`files.types.${getDocumentType(mimeType).name}`), formatFileSize(sizeBytes)]);
}

export function formatDownloadSummary(downloads: Document[]): string {
  const totalBytes = downloads.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
  return t('files.downloadSummary', { count: downloads.length, size: formatFileSize(totalBytes) });
}

export function buildDocument(item: FileItem): Document {
  const { id, title, fileName, mimeType, sizeBytes, uploadedAt, media } = item;
  if (!media[0]) {
    throw new Error(`file item ${id} has no media, expected one file`);
  }
  return { id, title, fileName, mimeType, sizeBytes, uploadedAt, fileId: media[0].fileId };
}

/** Returns the name for the copy on the phone: the uploaded name, without what a file system or a URI refuses. */
export function getLocalFileName({ fileName, mimeType }: Pick<Document, 'fileName' | 'mimeType'>): string {
  // The server converts every picture to WebP, whatever its name says.
  const extension = mimeType === 'image/webp' ? '.webp' : (EXTENSION_PATTERN.exec(fileName)?.[0] ?? '');
  const characters = [...fileName.replace(EXTENSION_PATTERN, '').replace(UNSAFE_NAME_PATTERN, '_')];
  while (new TextEncoder().encode(characters.join('') + extension).length > MAX_FILE_NAME_BYTES) {
    characters.pop();
  }
  return characters.join('') + extension;
}

/** Suggests a title for a picked file: its name without the extension. */
export function suggestTitle(fileName: string): string {
  const title = fileName.replace(EXTENSION_PATTERN, '').replaceAll('_', ' ').trim() || fileName;
  return [...title].slice(0, LIMITS.titleLength).join('');
}
