import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createClient } from '../../../test/client.ts';
import {
  createJpeg,
  MP4_BYTES,
  PDF_BYTES,
  requestUpload,
  sendBytes,
  uploadFile,
  uploadImage,
} from '../../../test/factories/media.ts';
import { createAdmin, createMember } from '../../../test/factories/members.ts';
import { clock } from '../../../test/test-server.ts';
import { MINUTE_MS } from '../../lib/time.ts';

const PDF_FILE = { bytes: PDF_BYTES, mimeType: 'application/pdf' };

async function downloadBytes(url: string): Promise<Buffer> {
  return (await createClient().get(url).responseType('blob')).body;
}

describe('POST /files/upload-url', () => {
  it.each([
    { mimeType: 'video/mp4', sizeBytes: 209_715_200, expectedStatus: 200 },
    { mimeType: 'video/mp4', sizeBytes: 209_715_201, expectedStatus: 413 },
    { mimeType: 'application/pdf', sizeBytes: 20_971_520, expectedStatus: 200 },
    { mimeType: 'application/pdf', sizeBytes: 20_971_521, expectedStatus: 413 },
  ])('answers $expectedStatus for $sizeBytes bytes of $mimeType', async ({ expectedStatus, ...file }) => {
    const admin = await createAdmin();

    const response = await admin.client.post('/files/upload-url', { fileName: 'file', ...file });

    expect(response.status).toBe(expectedStatus);
  });

  it('refuses a document from a member', async () => {
    const member = await createMember();

    const response = await member.client.post('/files/upload-url', {
      fileName: 'a.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 10,
    });

    expect(response.status).toBe(403);
  });
});

describe('PUT /uploads/:id', () => {
  it('accepts an upload link once', async () => {
    const { uploadUrl } = await requestUpload(await createAdmin(), PDF_FILE);
    await sendBytes(uploadUrl, PDF_BYTES);

    const response = await sendBytes(uploadUrl, PDF_BYTES);

    expect(response.status).toBe(409);
  });

  it('refuses an expired upload link', async () => {
    const { uploadUrl } = await requestUpload(await createAdmin(), PDF_FILE);
    clock.advanceTime(15 * MINUTE_MS);

    const response = await sendBytes(uploadUrl, PDF_BYTES);

    expect(response.body.code).toBe('link_expired');
  });

  it.each([5, 5_000])('refuses %i bytes when 15 were declared', async (sizeBytes) => {
    const { uploadUrl } = await requestUpload(await createAdmin(), PDF_FILE);

    const response = await sendBytes(uploadUrl, Buffer.alloc(sizeBytes));

    expect(response.body.code).toBe('size_mismatch');
  });

  it('accepts the upload again after a failed attempt', async () => {
    const { uploadUrl } = await requestUpload(await createAdmin(), PDF_FILE);
    await sendBytes(uploadUrl, Buffer.alloc(5));

    const response = await sendBytes(uploadUrl, PDF_BYTES);

    expect(response.status).toBe(200);
  });

  it('accepts one of two concurrent uploads to the same link', async () => {
    const { uploadUrl } = await requestUpload(await createAdmin(), PDF_FILE);

    const responses = await Promise.all([sendBytes(uploadUrl, PDF_BYTES), sendBytes(uploadUrl, PDF_BYTES)]);

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 409]);
  });

  it.each(['image/jpeg', 'video/mp4'])('refuses a PDF that was declared as %s', async (mimeType) => {
    const { uploadUrl } = await requestUpload(await createAdmin(), { bytes: PDF_BYTES, mimeType });

    const response = await sendBytes(uploadUrl, PDF_BYTES);

    expect(response.body.code).toBe('wrong_file_kind');
  });

  it('refuses a truncated image', async () => {
    const bytes = (await createJpeg().toBuffer()).subarray(0, 100);
    const { uploadUrl } = await requestUpload(await createMember(), { bytes, mimeType: 'image/jpeg' });

    const response = await sendBytes(uploadUrl, bytes);

    expect(response.body.code).toBe('unsupported_image');
  });

  it('refuses an image over 50 megapixels', async () => {
    const bytes = await createJpeg(8_000, 6_300).toBuffer();
    const { uploadUrl } = await requestUpload(await createMember(), { bytes, mimeType: 'image/jpeg' });

    const response = await sendBytes(uploadUrl, bytes);

    expect(response.status).toBe(413);
  });

  it('turns a photo with EXIF orientation 6 upright', async () => {
    const bytes = await createJpeg(80, 60).withMetadata({ orientation: 6 }).toBuffer();

    const media = await uploadFile(await createMember(), { bytes, mimeType: 'image/jpeg' });

    expect(await sharp(await downloadBytes(media.url)).metadata()).toMatchObject({ width: 60, height: 80 });
  });

  it.each(['thumbnail', 'display', 'original'])('removes GPS tags from the %s variant', async (variant) => {
    const bytes = await createJpeg()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .toBuffer();

    const media = await uploadFile(await createMember(), { bytes, mimeType: 'image/jpeg' });

    const { exif } = await sharp(await downloadBytes(`${media.url}&variant=${variant}`)).metadata();
    expect(exif).toBeUndefined();
  });

  it.each([
    { variant: 'thumbnail', maxSizeBytes: 25_000 },
    { variant: 'display', maxSizeBytes: 200_000 },
  ])('keeps the $variant of a noisy photo within $maxSizeBytes bytes', async ({ variant, maxSizeBytes }) => {
    const raw = { width: 1_280, height: 960, channels: 3 } as const;
    const bytes = await sharp(randomBytes(1_280 * 960 * 3), { raw })
      .jpeg()
      .toBuffer();

    const media = await uploadFile(await createMember(), { bytes, mimeType: 'image/jpeg' });

    expect((await downloadBytes(`${media.url}&variant=${variant}`)).length).toBeLessThanOrEqual(maxSizeBytes);
  });

  it("serves a video's poster as its display variant", async () => {
    const admin = await createAdmin();
    const poster = await uploadImage(admin);

    const video = await uploadFile(admin, {
      bytes: MP4_BYTES,
      mimeType: 'video/mp4',
      posterFileId: poster.fileId,
    });

    expect(await downloadBytes(`${video.url}&variant=display`)).toEqual(await downloadBytes(poster.url));
  });
});
