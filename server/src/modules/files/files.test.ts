import { describe, expect, it } from 'vitest';
import { createClient, requireSuccess } from '../../../test/client.ts';
import { createDocument, createGallery } from '../../../test/factories/files.ts';
import { PDF_BYTES } from '../../../test/factories/media.ts';
import { createAdmin, createMember, createTag } from '../../../test/factories/members.ts';

async function getAsMember(path: string, memberOptions?: Parameters<typeof createMember>[0]) {
  return (await createMember(memberOptions)).client.get(path);
}

async function createNorthDocument(directoryName = 'Manuals') {
  return createDocument({ directoryName, tagIds: [(await createTag('North')).id] });
}

describe('GET /file-directories', () => {
  it('counts only the items that the member may see', async () => {
    await createDocument();
    await createGallery(2, { directoryName: 'Manuals' });
    await createNorthDocument();

    const response = await getAsMember('/file-directories');

    expect(response.body.items).toEqual([{ name: 'Manuals', itemCount: 2 }]);
  });

  it('counts an item once for a member who holds two of its tags', async () => {
    const tagIds = [(await createTag('North')).id, (await createTag('South')).id];
    await createDocument({ tagIds });

    const response = await getAsMember('/file-directories', { tagIds });

    expect(response.body.items).toEqual([{ name: 'Manuals', itemCount: 1 }]);
  });

  it.each(['member', 'admin'] as const)(
    'omits a directory without a visible item for role %s',
    async (role) => {
      await createNorthDocument('Restructuring');

      const response = await getAsMember('/file-directories', { role });

      expect(response.body.items).toEqual([]);
    },
  );

  it('pages by name', async () => {
    await createDocument({ directoryName: 'Safety' });
    await createDocument({ directoryName: "Drivers' notes?" });
    const firstPage = await getAsMember('/file-directories?limit=1');

    const response = await getAsMember(`/file-directories?cursor=${firstPage.body.nextCursor}`);

    expect(response.body).toEqual({ items: [{ name: 'Safety', itemCount: 1 }], nextCursor: null });
  });
});

describe('GET /file-items', () => {
  it("gives a document's name, type, size and date", async () => {
    await createDocument();

    const response = await getAsMember('/file-items?directoryName=Manuals');

    expect(response.body.items).toMatchObject([
      {
        title: 'Forklift manual',
        fileName: 'Manual.pdf',
        mimeType: 'application/pdf',
        sizeBytes: 15,
        uploadedAt: '2027-03-10T12:00:00.000Z',
      },
    ]);
  });

  it('gives a link that serves the document', async () => {
    await createDocument();
    const { body } = await getAsMember('/file-items');

    const response = await createClient().get(body.items[0].urls[0]);

    expect(response.body).toEqual(PDF_BYTES);
  });

  it('pages through one directory, newest first', async () => {
    await createDocument({ title: 'Older' });
    await createDocument({ title: 'Elsewhere', directoryName: 'Forms' });
    await createDocument({ title: 'Newer' });
    const firstPage = await getAsMember('/file-items?directoryName=Manuals&limit=1');

    const response = await getAsMember(
      `/file-items?directoryName=Manuals&cursor=${firstPage.body.nextCursor}`,
    );

    expect([...firstPage.body.items, ...response.body.items]).toMatchObject([
      { title: 'Newer' },
      { title: 'Older' },
    ]);
  });

  it("omits items outside the member's tags", async () => {
    await createNorthDocument();

    const response = await getAsMember('/file-items?directoryName=Manuals');

    expect(response.body.items).toEqual([]);
  });

  it('omits an employees-only item for a partner', async () => {
    await createDocument({ isEmployeesOnly: true });

    const response = await getAsMember('/file-items', { kind: 'partner' });

    expect(response.body.items).toEqual([]);
  });

  it("gives a gallery's first three images and its full count", async () => {
    await createGallery(5);

    const { body } = await getAsMember('/file-items');

    expect([body.items[0].media.length, body.items[0].fileCount]).toEqual([3, 5]);
  });
});

describe('GET /recent-file-items', () => {
  it('separates the visible documents from the galleries', async () => {
    const document = await createDocument();
    const gallery = await createGallery(1);
    await createNorthDocument();

    const response = await getAsMember('/recent-file-items');

    expect(response.body).toMatchObject({
      documents: [{ id: document.id }],
      galleries: [{ id: gallery.id }],
    });
  });
});

describe('GET /file-items/:id', () => {
  it("returns all of a gallery's images", async () => {
    const gallery = await createGallery(5);

    const response = await getAsMember(`/file-items/${gallery.id}`);

    expect(response.body.media).toHaveLength(5);
  });

  it("answers 404 for an item outside the member's tags", async () => {
    const document = await createNorthDocument();

    const response = await getAsMember(`/file-items/${document.id}`);

    expect(response.status).toBe(404);
  });

  it('names only the tags that the member holds', async () => {
    const [north, south] = [await createTag('North'), await createTag('South')];
    const document = await createDocument({ tagIds: [north.id, south.id] });

    const response = await getAsMember(`/file-items/${document.id}`, { tagIds: [south.id] });

    expect(response.body.tagIds).toEqual([south.id]);
  });
});

describe('POST /file-items/lookup', () => {
  it('omits hidden and deleted items', async () => {
    const visibleDocument = await createDocument();
    const hiddenDocument = await createNorthDocument();
    const deletedDocument = await createDocument();
    await requireSuccess((await createAdmin()).client.delete(`/admin/file-items/${deletedDocument.id}`));
    const member = await createMember();

    const response = await member.client.post('/file-items/lookup', {
      ids: [visibleDocument.id, hiddenDocument.id, deletedDocument.id],
    });

    expect(response.body.items).toMatchObject([{ id: visibleDocument.id }]);
  });
});
