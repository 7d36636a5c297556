import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../../../test/client.ts';
import { createDocument, createGallery } from '../../../test/factories/files.ts';
import { PDF_BYTES, requestUpload, uploadPdf, uploadVideo } from '../../../test/factories/media.ts';
import { createAdmin, createMember, createTag } from '../../../test/factories/members.ts';
import { clock } from '../../../test/test-server.ts';
import { createId } from '../../lib/ids.ts';

async function postFileItem(kind: string, fileIds: string[]) {
  const { client } = await createAdmin();
  return client.post('/admin/file-items', { kind, title: 'Guide', directoryName: 'Manuals', fileIds });
}

async function patchFileItem(item: { id: string }, body: object) {
  return (await createAdmin()).client.patch(`/admin/file-items/${item.id}`, body);
}

async function renameDirectory(name: string, newName: string) {
  return (await createAdmin()).client.post('/admin/file-directories/rename', { name, newName });
}

async function getDirectories(): Promise<unknown> {
  const page = await requireSuccess((await createAdmin()).client.get('/admin/file-directories'));
  return page.items;
}

describe('POST /admin/file-items', () => {
  it('accepts a video as a document', async () => {
    const video = await uploadVideo(await createAdmin());

    const response = await postFileItem('document', [video.fileId]);

    expect([response.status, response.body.mimeType]).toEqual([201, 'video/mp4']);
  });

  it.each([0, 2])('refuses a document with %i files', async (fileCount) => {
    const admin = await createAdmin();
    const files = await Promise.all(Array.from({ length: fileCount }, () => uploadPdf(admin)));

    const response = await postFileItem(
      'document',
      files.map(({ fileId }) => fileId),
    );

    expect(response.body.fieldErrors).toEqual({
      fileIds: `count ${fileCount} is outside the range 1 to 1 for kind document`,
    });
  });

  it('refuses a gallery with 201 images', async () => {
    const response = await postFileItem(
      'gallery',
      Array.from({ length: 201 }, () => createId()),
    );

    expect(response.body.fieldErrors.fileIds).toContain('200');
  });

  it('refuses a PDF in a gallery', async () => {
    const pdf = await uploadPdf(await createAdmin());

    const response = await postFileItem('gallery', [pdf.fileId]);

    expect(response.body.code).toBe('wrong_file_kind');
  });

  it('refuses a file whose bytes have not arrived', async () => {
    const upload = await requestUpload(await createAdmin(), {
      bytes: PDF_BYTES,
      mimeType: 'application/pdf',
    });

    const response = await postFileItem('document', [upload.fileId]);

    expect(response.body.code).toBe('file_unavailable');
  });

  it('uses the existing directory for a name in another case', async () => {
    await createDocument({ directoryName: 'HR policies' });

    const document = await createDocument({ directoryName: ' hr POLICIES ' });

    expect(document).toMatchObject({ directoryName: 'HR policies' });
  });
});

describe('PATCH /admin/file-items/:id', () => {
  it('renames and moves an item without changing its audience, file or date', async () => {
    const tagIds = [(await createTag('North')).id];
    const document = await createDocument({ tagIds });
    clock.setTime('2027-03-11T12:00:00Z');

    const response = await patchFileItem(document, { title: 'Truck manual', directoryName: 'Fleet' });

    expect(response.body).toMatchObject({
      title: 'Truck manual',
      directoryName: 'Fleet',
      tagIds,
      media: [{ fileId: document.media[0]?.fileId }],
      uploadedAt: '2027-03-10T12:00:00.000Z',
    });
  });

  it("takes the name and date of a document's replacement", async () => {
    const document = await createDocument();
    clock.setTime('2027-03-11T12:00:00Z');
    const { fileId } = await uploadPdf(await createAdmin(), 'Manual v2.pdf');

    const response = await patchFileItem(document, { fileIds: [fileId] });

    expect(response.body).toMatchObject({
      fileName: 'Manual v2.pdf',
      uploadedAt: '2027-03-11T12:00:00.000Z',
    });
  });

  it("ends members' access to a replaced file", async () => {
    const document = await createDocument();
    await patchFileItem(document, { fileIds: [(await uploadPdf(await createAdmin())).fileId] });
    const member = await createMember();

    const response = await member.client.get(`/files/${document.media[0]?.fileId}/link`);

    expect(response.status).toBe(404);
  });

  it("reorders and removes a gallery's images without changing its date", async () => {
    const gallery = await createGallery(3);
    const [firstId, , thirdId] = gallery.media.map(({ fileId }) => fileId);
    clock.setTime('2027-03-11T12:00:00Z');

    const response = await patchFileItem(gallery, { fileIds: [thirdId, firstId] });

    expect(response.body).toMatchObject({
      media: [{ fileId: thirdId }, { fileId: firstId }],
      fileCount: 2,
      uploadedAt: '2027-03-10T12:00:00.000Z',
    });
  });

  it('refuses to empty a gallery', async () => {
    const response = await patchFileItem(await createGallery(1), { fileIds: [] });

    expect(response.status).toBe(400);
  });
});

describe('DELETE /admin/file-items/:id', () => {
  it('removes a directory with its last item', async () => {
    const document = await createDocument();

    await requireSuccess((await createAdmin()).client.delete(`/admin/file-items/${document.id}`));

    expect(await getDirectories()).toEqual([]);
  });
});

describe('GET /admin/file-items', () => {
  it("lists an item outside the admin's tags with its whole audience", async () => {
    const tagIds = [(await createTag('North')).id];
    await createDocument({ tagIds });

    const response = await (await createAdmin()).client.get('/admin/file-items');

    expect(response.body.items).toMatchObject([{ tagIds }]);
  });
});

describe('POST /admin/file-directories/rename', () => {
  it('changes the case of a name', async () => {
    await createDocument({ directoryName: 'Hr' });

    await renameDirectory('Hr', 'HR');

    expect(await getDirectories()).toEqual([{ name: 'HR', itemCount: 1 }]);
  });

  it('merges a directory into an existing one', async () => {
    await createDocument({ directoryName: 'Guides' });
    await createDocument({ directoryName: 'Manuals' });

    await renameDirectory('Guides', 'Manuals');

    expect(await getDirectories()).toEqual([{ name: 'Manuals', itemCount: 2 }]);
  });

  it('answers 404 for an unknown directory', async () => {
    const response = await renameDirectory('Guides', 'Manuals');

    expect(response.status).toBe(404);
  });
});
