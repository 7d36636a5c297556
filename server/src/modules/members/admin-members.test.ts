import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../../../test/client.ts';
import { signIn } from '../../../test/factories/auth.ts';
import {
  createAdmin,
  createMember,
  createSuperadmin,
  createTag,
  type TestMember,
} from '../../../test/factories/members.ts';
import { createPost } from '../../../test/factories/posts.ts';
import { createId } from '../../lib/ids.ts';

async function listNames(admin: TestMember, query: Record<string, string>): Promise<string[]> {
  const page = await requireSuccess(admin.client.get('/admin/users').query(query));
  return page.items.map((user: { name: string }) => user.name);
}

/** Ana has signed in and holds South, Bruno is a partner, Carl is deactivated and Zoe is the super admin. */
async function createCompany() {
  const south = await createTag('South');
  const superadmin = await createSuperadmin({ name: 'Zoe', email: 'zoe@example.com' });
  await createMember({ name: 'Bruno', email: 'bruno@carrier.example', kind: 'partner' });
  await createMember({ name: 'Ana Conceição', email: 'ana@example.com', tagIds: [south.id] });
  const carl = await createMember({ name: 'Carl', email: 'carl@example.com' });
  await signIn('ana@example.com');
  await requireSuccess(superadmin.client.patch(`/admin/users/${carl.id}`, { active: false }));
  return { superadmin, south };
}

describe('GET /admin/users', () => {
  it.each<[Record<string, string>, string[]]>([
    [{}, ['Ana Conceição', 'Bruno', 'Carl', 'Zoe']],
    [{ search: 'conceicao' }, ['Ana Conceição']],
    [{ search: '@Carrier' }, ['Bruno']],
    [{ search: '%' }, []],
    [{ search: "?' OR 1" }, []],
    [{ role: 'superadmin' }, ['Zoe']],
    [{ kind: 'partner' }, ['Bruno']],
    [{ active: 'false' }, ['Carl']],
    [{ hasSignedIn: 'true' }, ['Ana Conceição']],
    [{ hasSignedIn: 'false', active: 'true' }, ['Bruno', 'Zoe']],
  ])('answers the query %j with %j', async (query, expectedNames) => {
    const { superadmin } = await createCompany();

    expect(await listNames(superadmin, query)).toEqual(expectedNames);
  });

  it('filters by tag', async () => {
    const { superadmin, south } = await createCompany();

    expect(await listNames(superadmin, { tagId: south.id })).toEqual(['Ana Conceição']);
  });

  it('continues after the cursor', async () => {
    const { superadmin } = await createCompany();
    const { nextCursor } = await requireSuccess(superadmin.client.get('/admin/users?limit=2'));

    expect(await listNames(superadmin, { cursor: nextCursor })).toEqual(['Carl', 'Zoe']);
  });
});

describe('GET /admin/user-counts', () => {
  it('counts members by state', async () => {
    const { superadmin } = await createCompany();

    const response = await superadmin.client.get('/admin/user-counts');

    expect(response.body).toEqual({ activeCount: 3, neverSignedInCount: 2, deactivatedCount: 1 });
  });
});

describe('GET /admin/users/:id', () => {
  it('returns the contact details and tags', async () => {
    const south = await createTag('South');
    const { id, email } = await createMember({ tagIds: [south.id] });

    const response = await (await createAdmin()).client.get(`/admin/users/${id}`);

    expect(response.body).toMatchObject({ id, email, tags: [south], tagIds: [south.id] });
  });
});

describe('PATCH /admin/users/:id', () => {
  it('answers 404 for an unknown member', async () => {
    const { client } = await createAdmin();

    expect((await client.patch(`/admin/users/${createId()}`, { tagIds: [] })).status).toBe(404);
  });

  it("applies an admin's tag change from the member's next request", async () => {
    const south = await createTag('South');
    const post = await createPost({ tagIds: [south.id] });
    const member = await createMember({ tagIds: [south.id] });

    await (await createAdmin()).client.patch(`/admin/users/${member.id}`, { tagIds: [] });

    expect((await member.client.get(`/posts/${post.id}`)).status).toBe(404);
  });

  it("applies a role change from the member's next request", async () => {
    const member = await createMember();

    await (await createSuperadmin()).client.patch(`/admin/users/${member.id}`, { role: 'admin' });

    expect((await member.client.get('/admin/users')).status).toBe(200);
  });

  it('keeps the tags when the request omits tagIds', async () => {
    const south = await createTag('South');
    const { id } = await createMember({ tagIds: [south.id] });

    const response = await (await createSuperadmin()).client.patch(`/admin/users/${id}`, { kind: 'partner' });

    expect(response.body).toMatchObject({ kind: 'partner', tagIds: [south.id] });
  });

  it('saves nothing when a tag does not exist', async () => {
    const member = await createMember();
    const { client } = await createSuperadmin();

    const response = await client.patch(`/admin/users/${member.id}`, { role: 'admin', tagIds: [createId()] });

    expect([response.body.code, (await member.client.get('/me')).body.role]).toEqual([
      'unknown_tag',
      'member',
    ]);
  });

  it.each([
    { role: 'member' },
    { active: false },
    { kind: 'partner' },
    { email: 'new@example.com' },
    { name: 'New' },
  ])('answers 403 to an admin who sends %j', async (body) => {
    const { id } = await createMember();

    const response = await (await createAdmin()).client.patch(`/admin/users/${id}`, { ...body, tagIds: [] });

    expect(response.status).toBe(403);
  });

  it('ends the sessions of a deactivated member for good', async () => {
    const member = await createMember();
    const { client } = await createSuperadmin();

    await requireSuccess(client.patch(`/admin/users/${member.id}`, { active: false }));
    await requireSuccess(client.patch(`/admin/users/${member.id}`, { active: true }));

    expect((await member.client.get('/me')).status).toBe(401);
  });

  it.each([
    { email: 'new@example.com', expectedStatus: 401 },
    { email: 'Sam@example.com', expectedStatus: 200 },
  ])(
    'answers $expectedStatus to a session of sam@example.com after saving $email',
    async ({ email, expectedStatus }) => {
      const member = await createMember({ email: 'sam@example.com' });

      await requireSuccess((await createSuperadmin()).client.patch(`/admin/users/${member.id}`, { email }));

      expect((await member.client.get('/me')).status).toBe(expectedStatus);
    },
  );

  it("refuses another member's address", async () => {
    const { id } = await createMember();
    const { client, email } = await createSuperadmin();

    const response = await client.patch(`/admin/users/${id}`, { email });

    expect([response.status, response.body.code]).toEqual([409, 'email_exists']);
  });
});

describe('the last active super admin', () => {
  it.each([{ role: 'admin' }, { active: false }])('cannot be given %j', async (body) => {
    const { id, client } = await createSuperadmin();

    const response = await client.patch(`/admin/users/${id}`, body);

    expect([response.status, response.body.code]).toEqual([409, 'last_superadmin']);
  });

  it('can save their unchanged role', async () => {
    const { id, client } = await createSuperadmin();

    expect((await client.patch(`/admin/users/${id}`, { role: 'superadmin', active: true })).status).toBe(200);
  });

  it('is not replaced by a deactivated one', async () => {
    const [first, second] = [await createSuperadmin(), await createSuperadmin()];
    await requireSuccess(first.client.patch(`/admin/users/${second.id}`, { active: false }));

    expect((await first.client.patch(`/admin/users/${first.id}`, { role: 'admin' })).status).toBe(409);
  });

  it('remains when two super admins demote each other at once', async () => {
    const [first, second] = [await createSuperadmin(), await createSuperadmin()];

    const responses = await Promise.all([
      first.client.patch(`/admin/users/${second.id}`, { role: 'admin' }),
      second.client.patch(`/admin/users/${first.id}`, { role: 'admin' }),
    ]);

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 403]);
  });

  it('remains when two super admins demote themselves at once', async () => {
    const superadmins = [await createSuperadmin(), await createSuperadmin()];

    const responses = await Promise.all(
      superadmins.map(({ id, client }) => client.patch(`/admin/users/${id}`, { role: 'admin' })),
    );

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 409]);
  });
});
