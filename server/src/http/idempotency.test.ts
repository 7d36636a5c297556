import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../../test/client.ts';
import { createAdmin, type TestMember } from '../../test/factories/members.ts';

const SOUTH = { name: 'South', dimension: 'region' };
const NORTH = { name: 'North', dimension: 'region' };

function postTag({ client }: TestMember, tag: object, key = 'first-key') {
  return client.post('/admin/tags', tag).set('Idempotency-Key', key);
}

describe('Idempotency-Key', () => {
  it('returns the first result to a repeated request', async () => {
    const admin = await createAdmin();
    const firstResponse = await postTag(admin, SOUTH);

    const response = await postTag(admin, SOUTH);

    expect([response.status, response.body]).toEqual([201, firstResponse.body]);
  });

  it('writes once for ten concurrent requests', async () => {
    const admin = await createAdmin();

    const tags = await Promise.all(Array.from({ length: 10 }, () => requireSuccess(postTag(admin, SOUTH))));

    expect(new Set(tags.map((tag) => tag.id)).size).toBe(1);
  });

  it('repeats a response without a body', async () => {
    const admin = await createAdmin();
    const { id } = await requireSuccess(postTag(admin, SOUTH));
    const deleteTag = () => admin.client.delete(`/admin/tags/${id}`).set('Idempotency-Key', 'second-key');
    await deleteTag();

    expect((await deleteTag()).status).toBe(204);
  });

  it('refuses the same key with another body', async () => {
    const admin = await createAdmin();
    await postTag(admin, SOUTH);

    const response = await postTag(admin, NORTH);

    expect([response.status, response.body.code]).toEqual([400, 'idempotency_key_reused']);
  });

  it("does not share one user's key with another", async () => {
    await postTag(await createAdmin(), SOUTH);

    expect((await postTag(await createAdmin(), NORTH)).body.name).toBe('North');
  });

  it('is not stored for a failed request', async () => {
    const admin = await createAdmin();
    await postTag(admin, SOUTH);
    await postTag(admin, SOUTH, 'second-key').expect(409);

    expect((await postTag(admin, NORTH, 'second-key')).status).toBe(201);
  });

  it('refuses a key of 129 characters', async () => {
    expect((await postTag(await createAdmin(), SOUTH, 'k'.repeat(129))).status).toBe(400);
  });
});
