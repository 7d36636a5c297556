import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../../../test/client.ts';
import { createAdmin, createMember, createSuperadmin, createTag } from '../../../test/factories/members.ts';
import { createMemberWithPushToken, getInbox, getPushes } from '../../../test/factories/notifications.ts';
import { createPost, editPost } from '../../../test/factories/posts.ts';
import { confirmMustRead, createMustRead, getSummary } from '../../../test/factories/reach.ts';
import { clock, runDueJobs } from '../../../test/test-server.ts';

const MUST_READ_INPUT = {
  type: 'text',
  body: 'Hello',
  status: 'published',
  title: 'Exits',
  isMustRead: true,
};

async function createMemberInQuietHours() {
  const member = await createMemberWithPushToken();
  const quietHours = { isEnabled: true, startTime: '11:00', endTime: '13:00' };
  await requireSuccess(member.client.patch('/me/notification-settings', { quietHours }));
  return member;
}

describe('publishing a must-read post', () => {
  it.each([
    { changes: { title: ' ' }, expectedField: 'title' },
    { changes: { isMustRead: false, isUrgent: true }, expectedField: 'isMustRead' },
  ])('refuses $changes', async ({ changes, expectedField }) => {
    const admin = await createAdmin();

    const response = await admin.client.post('/admin/posts', { ...MUST_READ_INPUT, ...changes });

    expect(Object.keys(response.body.fieldErrors)).toEqual([expectedField]);
  });

  it('sends one notification, of its own kind', async () => {
    const member = await createMember();
    await createMustRead();

    expect(await getInbox(member)).toMatchObject([{ kind: 'must_read', subject: 'New fire exits' }]);
  });

  it('notifies the audience when a published post becomes must-read', async () => {
    const post = await createPost({ title: 'Exits', shouldNotify: false });
    const member = await createMember();

    await editPost(post, { isMustRead: true });

    expect(await getInbox(member)).toMatchObject([{ kind: 'must_read' }]);
  });

  it('waits for the end of quiet hours', async () => {
    await createMemberInQuietHours();
    await createMustRead();

    expect(await getPushes()).toEqual([]);
  });

  it('sends only the urgent push during quiet hours', async () => {
    await createMemberInQuietHours();
    await createPost();
    await createMustRead({ isUrgent: true });

    expect(await getPushes()).toMatchObject([{ title: 'Urgent: please read', body: 'New fire exits' }]);
  });

  it('releases a waiting push when the post becomes urgent and asks again', async () => {
    await createMemberInQuietHours();
    const post = await createMustRead();
    await runDueJobs();

    await editPost(post, { isUrgent: true, shouldAskAgain: true });

    expect(await getPushes()).toHaveLength(1);
  });
});

describe('confirming a must-read post', () => {
  it('lists and counts only what the member has not confirmed', async () => {
    const member = await createMember();
    await createPost();
    await confirmMustRead(member, await createMustRead());
    await createMustRead({ title: 'Holiday rules' });

    const response = await member.client.get('/me/must-reads');

    expect(response.body.items).toMatchObject([{ title: 'Holiday rules' }]);
    expect(await getSummary(member)).toMatchObject({ mustReadCount: 1 });
  });

  it('shows the confirmation in the feed', async () => {
    const member = await createMember();
    await confirmMustRead(member, await createMustRead());

    const response = await member.client.get('/feed');

    expect(response.body.items[0].mustRead).toEqual({ isUrgent: false, isConfirmed: true, revision: 1 });
  });

  it('marks the notification as read', async () => {
    const member = await createMember();
    const post = await createMustRead();
    await runDueJobs();

    await confirmMustRead(member, post);

    expect(await getInbox(member)).toMatchObject([{ isRead: true }]);
  });

  it('is refused for an ordinary post', async () => {
    const member = await createMember();

    const response = await member.client.post(`/posts/${(await createPost()).id}/confirm`, {});

    expect(response.body.code).toBe('not_must_read');
  });

  it('is owed by someone who joins the audience later', async () => {
    const tag = await createTag('North');
    await createMustRead({ tagIds: [tag.id] });
    clock.setTime('2027-04-01T12:00:00Z');

    expect(await getSummary(await createMember({ tagIds: [tag.id] }))).toMatchObject({ mustReadCount: 1 });
  });

  it.each([
    { shouldAskAgain: false, expectedCount: 0 },
    { shouldAskAgain: true, expectedCount: 1 },
  ])('leaves $expectedCount after an edit with shouldAskAgain $shouldAskAgain', async (row) => {
    const member = await createMember();
    const post = await createMustRead();
    await confirmMustRead(member, post);

    await editPost(post, { body: 'Use door B', shouldAskAgain: row.shouldAskAgain });

    expect(await getSummary(member)).toMatchObject({ mustReadCount: row.expectedCount });
  });

  it('is refused for the text from before the admin asked again', async () => {
    const member = await createMember();
    const post = await createMustRead();
    await editPost(post, { body: 'Use door B', shouldAskAgain: true });

    const response = await member.client.post(`/posts/${post.id}/confirm`, { revision: 1 });

    expect(response.body.code).toBe('must_read_changed');
  });
});

describe('GET /admin/posts/:id/confirmations', () => {
  async function arrangeAudience() {
    const [north, drivers] = [await createTag('North'), await createTag('Driver', 'role')];
    const admin = await createSuperadmin();
    const post = await createMustRead({ tagIds: [north.id] }, admin);
    const ana = await createMember({ name: 'Ana', tagIds: [north.id] });
    await confirmMustRead(ana, post);
    await createMember({ name: 'Ben', tagIds: [north.id, drivers.id] });
    await createMember({ name: 'Cy', tagIds: [north.id] });
    const deactivatedMember = await createMember({ name: 'Di', tagIds: [north.id] });
    await requireSuccess(admin.client.patch(`/admin/users/${deactivatedMember.id}`, { active: false }));
    const getItems = async (query: string) =>
      (await requireSuccess(admin.client.get(`/admin/posts/${post.id}/confirmations?${query}`))).items;
    return { getItems, drivers, ana, post };
  }

  it('lists who confirmed, with the time of their first confirmation', async () => {
    const { getItems, ana, post } = await arrangeAudience();
    clock.setTime('2027-03-11T12:00:00Z');
    await confirmMustRead(ana, post);

    expect(await getItems('isConfirmed=true')).toMatchObject([
      { name: 'Ana', confirmedAt: '2027-03-10T12:00:00.000Z' },
    ]);
  });

  it('lists who has not confirmed, without deactivated people', async () => {
    const { getItems } = await arrangeAudience();

    expect(await getItems('isConfirmed=false')).toMatchObject([{ name: 'Ben' }, { name: 'Cy' }]);
  });

  it('filters by tag', async () => {
    const { getItems, drivers } = await arrangeAudience();

    expect(await getItems(`isConfirmed=false&tagId=${drivers.id}`)).toMatchObject([{ name: 'Ben' }]);
  });

  it('gives no names for an ordinary post', async () => {
    const [admin, post] = [await createAdmin(), await createPost()];

    const response = await admin.client.get(`/admin/posts/${post.id}/confirmations?isConfirmed=false`);

    expect(response.body.code).toBe('not_must_read');
  });
});

describe('POST /admin/posts/:id/remind', () => {
  it('pushes only to those who have not confirmed', async () => {
    const admin = await createAdmin();
    const post = await createMustRead({ shouldNotify: false }, admin);
    await confirmMustRead(await createMemberWithPushToken('token-1'), post);
    const member = await createMemberWithPushToken('token-2');

    await requireSuccess(admin.client.post(`/admin/posts/${post.id}/remind`));

    expect(await getPushes()).toMatchObject([{ title: 'Please read', data: { userId: member.id } }]);
  });

  it.each([
    { time: '2027-03-11T11:59:59Z', expectedStatus: 409 },
    { time: '2027-03-11T12:00:00Z', expectedStatus: 204 },
  ])('answers $expectedStatus to a second reminder at $time', async ({ time, expectedStatus }) => {
    const [admin, post] = [await createAdmin(), await createMustRead()];
    await requireSuccess(admin.client.post(`/admin/posts/${post.id}/remind`));
    clock.setTime(time);

    const response = await admin.client.post(`/admin/posts/${post.id}/remind`);

    expect(response.status).toBe(expectedStatus);
  });

  it('accepts one of two simultaneous reminders', async () => {
    const [admins, post] = [[await createAdmin(), await createAdmin()], await createMustRead()];

    const responses = await Promise.all(
      admins.map(({ client }) => client.post(`/admin/posts/${post.id}/remind`)),
    );

    expect(responses.map((response) => response.status).toSorted()).toEqual([204, 409]);
  });
});
