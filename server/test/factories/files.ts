import type { z } from 'zod';
import type { createFileItemSchema, FileItem } from '../../src/modules/files/files.schemas.ts';
import { requireSuccess } from '../client.ts';
import { uploadImage, uploadPdf } from './media.ts';
import { createAdmin } from './members.ts';

type FileItemOptions = Partial<z.input<typeof createFileItemSchema>>;
type CreatedFileItem = Pick<FileItem, 'id' | 'media'>;

/** Publishes a PDF in the directory "Manuals" to everyone, unless `options` says otherwise. */
export async function createDocument(options: FileItemOptions = {}): Promise<CreatedFileItem> {
  const admin = await createAdmin();
  const fileIds = options.fileIds ?? [(await uploadPdf(admin)).fileId];
  const defaults = { kind: 'document', title: 'Forklift manual', directoryName: 'Manuals', fileIds };
  return requireSuccess(admin.client.post('/admin/file-items', { ...defaults, ...options }));
}

export async function createGallery(
  imageCount: number,
  options: FileItemOptions = {},
): Promise<CreatedFileItem> {
  const admin = await createAdmin();
  const images = await Promise.all(Array.from({ length: imageCount }, () => uploadImage(admin)));
  const fileIds = images.map(({ fileId }) => fileId);
  const defaults = { kind: 'gallery', title: 'Summer party', directoryName: 'Photos', fileIds };
  return requireSuccess(admin.client.post('/admin/file-items', { ...defaults, ...options }));
}
