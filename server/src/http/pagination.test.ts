import { describe, expect, it } from 'vitest';
import { requireSuccess, type Client } from '../../test/client.ts';
import { createAdmin, createMembers, createTag } from '../../test/factories/members.ts';
import { createPosts } from '../../test/factories/posts.ts';

async function getIdsByPage(client: Client, path: string, limit: number): Promise<string[][]> {
  const pages = [];
  let cursor: string | null = '';
  while (cursor !== null) {
    const page: { items: { id: string }[]; nextCursor: string | null } = await requireSuccess(
      client.get(path).query({ cursor, limit }),
    );
    pages.push(page.items.map((item) => item.id));
    cursor = page.nextCursor;
  }
  return pages;
}

describe('pagination', () => {
  it('lists rows with one name exactly once each', async () => {
    const members = await createMembers(4, { name: 'Sam Ito' });
    const admin = await createAdmin({ name: 'Zoe' });

    const pages = await getIdsByPage(admin.client, '/admin/users', 2);

    expect(pages.flat()).toEqual([...members, admin].map(({ id }) => id));
  });

  it('lists rows with one instant exactly once each, newest first', async () => {
    const posts = await createPosts(5);

    const pages = await getIdsByPage((await createAdmin()).client, '/admin/posts', 2);

    expect(pages.flat()).toEqual(posts.map(({ id }) => id).toReversed());
  });

  it('continues after a name with quotes and placeholders', async () => {
    const tags = [await createTag(`A ' " \\ ? ??`), await createTag('B')];

    const pages = await getIdsByPage((await createAdmin()).client, '/admin/tags', 1);

    expect(pages.flat()).toEqual(tags.map(({ id }) => id));
  });

  it('ends on a full last page without an empty one', async () => {
    await createPosts(4);

    const pages = await getIdsByPage((await createAdmin()).client, '/admin/posts', 2);

    expect(pages.map((page) => page.length)).toEqual([2, 2]);
  });

  it('returns 20 rows by default', async () => {
    await createMembers(21);

    expect((await (await createAdmin()).client.get('/admin/users')).body.items).toHaveLength(20);
  });

  it.each([
    ['cursor', 'not-a-cursor'],
    ['cursor', Buffer.from('[1,2]').toString('base64url')],
    ['limit', '0'],
    ['limit', '51'],
  ])('refuses the %s %s', async (name, value) => {
    const response = await (await createAdmin()).client.get('/admin/posts').query({ [name]: value });

    expect([response.status, Object.keys(response.body.fieldErrors)]).toEqual([400, [name]]);
  });
});
