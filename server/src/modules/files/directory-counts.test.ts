import { describe, expect, it } from 'vitest';
import { runWithBlockedRequest } from '../../../test/blocked-request.ts';
import { requireSuccess } from '../../../test/client.ts';
import { createDocument } from '../../../test/factories/files.ts';
import { createAdmin, createMember, createTag } from '../../../test/factories/members.ts';
import { updateContent } from '../content/content.service.ts';
import { updateFileItemRow } from './files.repository.ts';

async function getDirectories(memberOptions?: Parameters<typeof createMember>[0]): Promise<unknown> {
  const page = await requireSuccess((await createMember(memberOptions)).client.get('/file-directories'));
  return page.items;
}

async function editDocument(document: { id: string }, changes: object): Promise<void> {
  await requireSuccess((await createAdmin()).client.patch(`/admin/file-items/${document.id}`, changes));
}

async function renameDirectory(name: string, newName: string): Promise<void> {
  await requireSuccess(
    (await createAdmin()).client.post('/admin/file-directories/rename', { name, newName }),
  );
}

describe("a member's directory counts", () => {
  it('count each item once when audiences overlap', async () => {
    const [north, south, east] = [
      await createTag('North'),
      await createTag('South'),
      await createTag('East'),
    ];
    for (const tags of [[], [north], [south], [east], [north, south], [south, north], [north, east]]) {
      await createDocument({ tagIds: tags.map(({ id }) => id) });
    }

    expect(await getDirectories({ tagIds: [north.id, south.id] })).toEqual([
      { name: 'Manuals', itemCount: 6 },
    ]);
  });

  it.each([
    ['employee', 2],
    ['partner', 1],
  ] as const)('with an employees-only item give kind %s the count %i', async (kind, expectedCount) => {
    await createDocument();
    await createDocument({ isEmployeesOnly: true });

    expect(await getDirectories({ kind })).toEqual([{ name: 'Manuals', itemCount: expectedCount }]);
  });

  it('follow an item to another directory', async () => {
    const document = await createDocument();

    await editDocument(document, { directoryName: 'Fleet' });

    expect(await getDirectories()).toEqual([{ name: 'Fleet', itemCount: 1 }]);
  });

  it('lose an item that gets a tag which the member lacks', async () => {
    await createDocument();
    const document = await createDocument();

    await editDocument(document, { tagIds: [(await createTag('North')).id] });

    expect(await getDirectories()).toEqual([{ name: 'Manuals', itemCount: 1 }]);
  });

  it('lose a directory whose last item is deleted', async () => {
    const document = await createDocument();

    await requireSuccess((await createAdmin()).client.delete(`/admin/file-items/${document.id}`));

    expect(await getDirectories()).toEqual([]);
  });

  it('add up under the new spelling when directories are merged', async () => {
    await createDocument({ directoryName: 'Guides' });
    await createDocument({ directoryName: 'Manuals' });

    await renameDirectory('Guides', 'MANUALS');

    expect(await getDirectories()).toEqual([{ name: 'MANUALS', itemCount: 2 }]);
  });

  it('include every item that is added at the same time', async () => {
    await Promise.all(Array.from({ length: 8 }, () => createDocument()));

    expect(await getDirectories()).toEqual([{ name: 'Manuals', itemCount: 8 }]);
  });

  it('keep an item in the directory to which it is moved during a rename', async () => {
    const [document] = [await createDocument(), await createDocument()];

    await runWithBlockedRequest({
      takeLocks: async (scope) => {
        await updateContent(scope, 'file_item', document.id, {});
        await updateFileItemRow(scope.database, document.id, { directoryName: 'Fleet' });
      },
      sendRequest: () => renameDirectory('Manuals', 'Guides'),
      blockedSqlPattern: 'SELECT%FOR UPDATE',
    });

    expect(await getDirectories()).toEqual([
      { name: 'Fleet', itemCount: 1 },
      { name: 'Guides', itemCount: 1 },
    ]);
  });

  it('stay exact when items are edited while their directory is renamed', async () => {
    const documents = await Promise.all(Array.from({ length: 6 }, () => createDocument()));

    await Promise.all([
      ...documents.map((document) => editDocument(document, { isEmployeesOnly: true })),
      renameDirectory('Manuals', 'Guides'),
    ]);

    expect(await getDirectories()).toEqual([{ name: 'Guides', itemCount: 6 }]);
  });
});
