import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../../../test/client.ts';
import { signIn } from '../../../test/factories/auth.ts';
import {
  createAdmin,
  createMember,
  createMembers,
  createSuperadmin,
  createTag,
  type TestMember,
} from '../../../test/factories/members.ts';
import { createMemberWithPushToken } from '../../../test/factories/notifications.ts';
import { dependencies, runDueJobs } from '../../../test/test-server.ts';
import { selectRows } from '../../database/sql.ts';
import { createId } from '../../lib/ids.ts';
import { LIMITS } from '../../limits.ts';

function postBulkAction(admin: TestMember, action: string, members: { id: string }[], tagId?: string) {
  return admin.client.post(`/admin/bulk-actions/${action}`, { userIds: members.map(({ id }) => id), tagId });
}

async function getTagNames(member: TestMember): Promise<string[]> {
  const { tags } = await requireSuccess(member.client.get('/me'));
  return tags.map((tag: { name: string }) => tag.name);
}

describe('GET /admin/user-ids', () => {
  it('returns every match, beyond the size of a page', async () => {
    await createMembers(LIMITS.pageSize + 1, { kind: 'partner' });

    const response = await (await createAdmin()).client.get('/admin/user-ids?kind=partner');

    expect(response.body.ids).toHaveLength(51);
  });
});

describe('adding a tag in bulk', () => {
  it("keeps the members' other tags", async () => {
    const [south, north] = [await createTag('South'), await createTag('North')];
    const member = await createMember({ tagIds: [south.id] });

    await requireSuccess(postBulkAction(await createAdmin(), 'add-tag', [member], north.id));

    expect(await getTagNames(member)).toEqual(['North', 'South']);
  });

  it('skips a member who has the tag and an unknown id', async () => {
    const south = await createTag('South');
    const members = [await createMember(), await createMember({ tagIds: [south.id] }), { id: createId() }];

    const response = await postBulkAction(await createAdmin(), 'add-tag', members, south.id);

    expect(response.body).toEqual({ changedCount: 1, skippedCount: 2 });
  });

  it('skips a member who has 50 tags', async () => {
    const tags = await Promise.all(Array.from({ length: 50 }, (_, index) => createTag(`Tag ${index}`)));
    const member = await createMember({ tagIds: tags.map(({ id }) => id) });

    const response = await postBulkAction(
      await createAdmin(),
      'add-tag',
      [member],
      (await createTag('South')).id,
    );

    expect(response.body).toEqual({ changedCount: 0, skippedCount: 1 });
  });

  it('refuses an unknown tag', async () => {
    const response = await postBulkAction(await createAdmin(), 'add-tag', [await createMember()], createId());

    expect(response.body.code).toBe('unknown_tag');
  });
});

describe('removing a tag in bulk', () => {
  it('changes only the selected members', async () => {
    const south = await createTag('South');
    const selectedMember = await createMember({ tagIds: [south.id] });
    const otherMember = await createMember({ tagIds: [south.id] });

    await requireSuccess(postBulkAction(await createAdmin(), 'remove-tag', [selectedMember], south.id));

    expect([await getTagNames(selectedMember), await getTagNames(otherMember)]).toEqual([[], ['South']]);
  });
});

describe('inviting in bulk', () => {
  it('mails only those who have never signed in', async () => {
    const members = [
      await createMember({ email: 'ana@example.com' }),
      await createMember({ email: 'new@example.com' }),
    ];
    await signIn('ana@example.com');

    await requireSuccess(postBulkAction(await createSuperadmin(), 'invite', members));
    await runDueJobs();

    const invitations = dependencies.mailer.mails.filter((mail) => mail.subject.startsWith('Join'));
    expect(invitations.map((mail) => mail.to)).toEqual(['new@example.com']);
  });
});

describe('deactivating in bulk', () => {
  it("ends the members' sessions", async () => {
    const member = await createMember();

    await requireSuccess(postBulkAction(await createSuperadmin(), 'deactivate', [member]));

    expect((await member.client.get('/me')).status).toBe(401);
  });

  it('skips the caller', async () => {
    const superadmin = await createSuperadmin();

    const response = await postBulkAction(superadmin, 'deactivate', [superadmin, await createMember()]);

    expect(response.body).toEqual({ changedCount: 1, skippedCount: 1 });
  });

  it('leaves one of two super admins who deactivate each other at once', async () => {
    const [first, second] = [await createSuperadmin(), await createSuperadmin()];

    const responses = await Promise.all([
      postBulkAction(first, 'deactivate', [second]),
      postBulkAction(second, 'deactivate', [first]),
    ]);

    expect(responses.filter((response) => response.ok)).toHaveLength(1);
  });
});

describe('push tokens', () => {
  it.each([
    {
      name: 'in bulk',
      deactivate: (admin: TestMember, id: string) => postBulkAction(admin, 'deactivate', [{ id }]),
    },
    {
      name: 'individually',
      deactivate: (admin: TestMember, id: string) =>
        admin.client.patch(`/admin/users/${id}`, { active: false }),
    },
  ])('are removed when their member is deactivated $name', async ({ deactivate }) => {
    const member = await createMemberWithPushToken('deactivated-token');
    await createMemberWithPushToken('other-token');

    await requireSuccess(deactivate(await createSuperadmin(), member.id));

    expect(await selectRows(dependencies.pool, 'SELECT token FROM push_tokens')).toEqual([
      { token: 'other-token' },
    ]);
  });
});
