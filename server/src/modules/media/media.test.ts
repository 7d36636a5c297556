import { describe, expect, it } from 'vitest';
import { createClient } from '../../../test/client.ts';
import { uploadFile, uploadImage, uploadPdf, uploadVideo } from '../../../test/factories/media.ts';
import { createAdmin, createMember, createTag } from '../../../test/factories/members.ts';
import { createPost } from '../../../test/factories/posts.ts';
import { clock, logLines, runDueJobs } from '../../../test/test-server.ts';
import { DAY_MS, MINUTE_MS } from '../../lib/time.ts';

async function createPhotoPost(tagIds: string[] = []) {
  const admin = await createAdmin();
  const image = await uploadImage(admin);
  await createPost({ type: 'photo', fileIds: [image.fileId], tagIds }, admin);
  return { admin, image };
}

describe('GET /media/:id', () => {
  it('serves a byte range', async () => {
    const video = await uploadVideo(await createAdmin());

    const response = await createClient().get(video.url).set('Range', 'bytes=4-7').responseType('blob');

    expect([response.status, String(response.body)]).toEqual([206, 'ftyp']);
  });

  it.each([
    { ageMinutes: 9.9, expectedStatus: 200 },
    { ageMinutes: 15, expectedStatus: 403 },
  ])(
    'answers $expectedStatus for a link that is $ageMinutes minutes old',
    async ({ ageMinutes, expectedStatus }) => {
      const image = await uploadImage(await createMember());
      clock.advanceTime(ageMinutes * MINUTE_MS);

      const response = await createClient().get(image.url);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it("refuses another file's signature", async () => {
    const member = await createMember();
    const [image, otherImage] = [await uploadImage(member), await uploadImage(member)];

    const response = await createClient().get(image.url.replace(image.fileId, otherImage.fileId));

    expect(response.body.code).toBe('invalid_signature');
  });

  it.each(['text/html', 'image/svg+xml'])('serves %s as an attachment', async (mimeType) => {
    const bytes = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"><script>alert(1)</script></svg>');
    const file = await uploadFile(await createAdmin(), { bytes, mimeType, fileName: 'page' });

    const response = await createClient().get(file.url);

    expect(response.headers).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': 'attachment; filename=page',
    });
  });

  it('encodes a file name that holds quotes, a line break and other scripts', async () => {
    const file = await uploadPdf(await createAdmin(), '手册 "a"\r\nb.pdf');

    const response = await createClient().get(file.url);

    expect(response.headers['content-disposition']).toContain(
      "filename*=UTF-8''%E6%89%8B%E5%86%8C%20%22a%22%0D%0Ab.pdf",
    );
  });

  it('keeps the signature out of the log', async () => {
    const image = await uploadImage(await createMember());

    await createClient().get(image.url);

    expect(logLines.join()).not.toContain('signature');
  });
});

describe('GET /files/:id/link', () => {
  it('gives a link to the picture of a visible post', async () => {
    const { image } = await createPhotoPost();
    const member = await createMember();

    const response = await member.client.get(`/files/${image.fileId}/link`);

    expect(response.body).toEqual({ url: image.url, expiresAt: '2027-03-10T12:10:00.000Z' });
  });

  it('answers 404 for the picture of a hidden post', async () => {
    const { image } = await createPhotoPost([(await createTag('North')).id]);
    const member = await createMember();

    const response = await member.client.get(`/files/${image.fileId}/link`);

    expect(response.status).toBe(404);
  });

  it("answers 404 for another member's unattached upload", async () => {
    const image = await uploadImage(await createMember());
    const member = await createMember();

    const response = await member.client.get(`/files/${image.fileId}/link`);

    expect(response.status).toBe(404);
  });
});

describe('clean-up of uploads', () => {
  it.each([
    { ageDays: 13, expectedStatus: 200 },
    { ageDays: 15, expectedStatus: 404 },
  ])(
    'answers $expectedStatus for an unused upload after $ageDays days',
    async ({ ageDays, expectedStatus }) => {
      const admin = await createAdmin();
      const image = await uploadImage(admin);
      clock.advanceTime(ageDays * DAY_MS);

      await runDueJobs();

      expect((await admin.client.get(`/files/${image.fileId}/link`)).status).toBe(expectedStatus);
    },
  );

  it('keeps a file that a post uses', async () => {
    const { admin, image } = await createPhotoPost();
    clock.advanceTime(15 * DAY_MS);

    await runDueJobs();

    expect((await admin.client.get(`/files/${image.fileId}/link`)).status).toBe(200);
  });
});
