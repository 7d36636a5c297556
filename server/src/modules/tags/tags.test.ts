import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../../../test/client.ts';
import { createAdmin, createMember, createSuperadmin, createTag } from '../../../test/factories/members.ts';
import { createPost } from '../../../test/factories/posts.ts';
import { createId } from '../../lib/ids.ts';

describe('POST /admin/tags', () => {
  it('creates a tag with a trimmed name', async () => {
    const { client } = await createAdmin();

    const response = await client.post('/admin/tags', { name: ' South ', dimension: 'region' });

    expect([response.status, response.body.name, response.body.dimension]).toEqual([201, 'South', 'region']);
  });

  it.each([
    { name: 'south', dimension: 'region', expectedStatus: 409 },
    { name: 'South', dimension: 'project', expectedStatus: 201 },
    { name: 'Söuth', dimension: 'region', expectedStatus: 201 },
  ])(
    'answers $expectedStatus to the $dimension $name beside the region South',
    async ({ expectedStatus, ...tag }) => {
      await createTag('South', 'region');

      expect((await (await createAdmin()).client.post('/admin/tags', tag)).status).toBe(expectedStatus);
    },
  );
});

describe('GET /admin/tags', () => {
  it('counts only active members', async () => {
    const south = await createTag('South');
    const { client } = await createSuperadmin({ tagIds: [south.id] });
    const { id } = await createMember({ tagIds: [south.id] });
    await requireSuccess(client.patch(`/admin/users/${id}`, { active: false }));

    const response = await client.get('/admin/tags');

    expect(response.body.items).toEqual([{ ...south, memberCount: 1, isUsedByContent: false }]);
  });
});

describe('PATCH /admin/tags/:id', () => {
  it('renames the tag and keeps its dimension', async () => {
    const { id } = await createTag('Sales', 'sector');

    const response = await (await createAdmin()).client.patch(`/admin/tags/${id}`, { name: 'Retail' });

    expect(response.body).toMatchObject({ name: 'Retail', dimension: 'sector' });
  });

  it('refuses the name of another tag', async () => {
    await createTag('North');
    const { id } = await createTag('South');

    const response = await (await createAdmin()).client.patch(`/admin/tags/${id}`, { name: 'North' });

    expect(response.body.code).toBe('tag_exists');
  });
});

describe('DELETE /admin/tags/:id', () => {
  it('removes the tag from its members', async () => {
    const { id } = await createTag('South');
    const { client } = await createAdmin({ tagIds: [id] });

    await client.delete(`/admin/tags/${id}`);

    expect((await client.get('/me')).body.tags).toEqual([]);
  });

  it.each(['draft', 'published', 'archived'] as const)(
    'refuses a tag that a %s post uses',
    async (status) => {
      const { id } = await createTag('South');
      await createPost({ tagIds: [id], status });

      const response = await (await createAdmin()).client.delete(`/admin/tags/${id}`);

      expect([response.status, response.body.code]).toEqual([409, 'tag_in_use']);
    },
  );

  it('answers 404 for an unknown tag', async () => {
    expect((await (await createAdmin()).client.delete(`/admin/tags/${createId()}`)).status).toBe(404);
  });
});
