import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../../../test/client.ts';
import { createMember, createSuperadmin, createTag } from '../../../test/factories/members.ts';

/** Ana holds both tags, Bruno is a South partner, Carl is deactivated, Dina is in Sales and Zoe has no tag. */
async function createCompany() {
  const [south, sales] = [await createTag('South'), await createTag('Sales', 'sector')];
  const { client } = await createSuperadmin({ name: 'Zoe' });
  await createMember({ name: 'Bruno', kind: 'partner', tagIds: [south.id] });
  await createMember({ name: 'Ana', tagIds: [south.id, sales.id] });
  await createMember({ name: 'Dina', tagIds: [sales.id] });
  const carl = await createMember({ name: 'Carl', tagIds: [south.id] });
  await requireSuccess(client.patch(`/admin/users/${carl.id}`, { active: false }));
  return { client, south, sales };
}

describe('GET /admin/audience/size', () => {
  it('counts every active member when no tag is chosen', async () => {
    const { client } = await createCompany();

    expect((await client.get('/admin/audience/size')).body).toEqual({ memberCount: 4, partnerCount: 1 });
  });

  it('counts a member with two of the chosen tags once', async () => {
    const { client, south, sales } = await createCompany();

    const response = await client.get(`/admin/audience/size?tagIds=${south.id},${sales.id}`);

    expect(response.body).toEqual({ memberCount: 3, partnerCount: 1 });
  });

  it('leaves out partners on request', async () => {
    const { client, south } = await createCompany();

    const response = await client.get(`/admin/audience/size?tagIds=${south.id}&isEmployeesOnly=true`);

    expect(response.body).toEqual({ memberCount: 1, partnerCount: 0 });
  });

  it('counts nobody for a tag without members', async () => {
    const { client } = await createCompany();

    const response = await client.get(`/admin/audience/size?tagIds=${(await createTag('North')).id}`);

    expect(response.body).toEqual({ memberCount: 0, partnerCount: 0 });
  });
});

describe('GET /admin/audience/members', () => {
  it('lists the people whom the tags reach, by name', async () => {
    const { client, south } = await createCompany();

    const response = await client.get(`/admin/audience/members?tagIds=${south.id}`);

    expect(response.body.items).toMatchObject([
      { name: 'Ana', kind: 'employee' },
      { name: 'Bruno', kind: 'partner' },
    ]);
  });
});
