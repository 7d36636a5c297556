import sharp from 'sharp';
import type { Test } from 'supertest';
import type { Media } from '../../src/modules/media/media.schemas.ts';
import { createClient, requireSuccess } from '../client.ts';
import type { TestMember } from './members.ts';

interface TestFile {
  bytes: Buffer;
  mimeType: string;
  fileName?: string;
  posterFileId?: string;
}

export const PDF_BYTES = Buffer.from('%PDF-1.4\n%%EOF\n');
// The `ftyp` box that identifies an MP4 file, followed by padding.
export const MP4_BYTES = Buffer.concat([
  Buffer.from('\0\0\0\x18ftypmp42\0\0\0\0mp42isom', 'latin1'),
  Buffer.alloc(1_000),
]);

export function createJpeg(width = 80, height = 60) {
  return sharp({ create: { width, height, channels: 3, background: '#5865f2' } }).jpeg();
}

export function requestUpload(member: TestMember, { bytes, ...fields }: TestFile) {
  return requireSuccess<{ fileId: string; uploadUrl: string }>(
    member.client.post('/files/upload-url', { fileName: 'file', sizeBytes: bytes.length, ...fields }),
  );
}

export function sendBytes(uploadUrl: string, bytes: Buffer): Test {
  return createClient().put(uploadUrl).type('application/octet-stream').send(bytes);
}

export async function uploadFile(member: TestMember, file: TestFile): Promise<Media> {
  const { uploadUrl } = await requestUpload(member, file);
  return requireSuccess(sendBytes(uploadUrl, file.bytes));
}

export async function uploadImage(member: TestMember): Promise<Media> {
  return uploadFile(member, { bytes: await createJpeg().toBuffer(), mimeType: 'image/jpeg' });
}

export function uploadVideo(member: TestMember): Promise<Media> {
  return uploadFile(member, { bytes: MP4_BYTES, mimeType: 'video/mp4' });
}

export function uploadPdf(member: TestMember, fileName = 'Manual.pdf'): Promise<Media> {
  return uploadFile(member, { bytes: PDF_BYTES, mimeType: 'application/pdf', fileName });
}
