import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../../../test/client.ts';
import { createAdmin, createMember, type TestMember } from '../../../test/factories/members.ts';
import { createMemberWithPushToken, getInbox, getPushes } from '../../../test/factories/notifications.ts';
import { createPoll, POLL_INPUT } from '../../../test/factories/polls.ts';
import { createPost, editPost } from '../../../test/factories/posts.ts';
import { createMustRead } from '../../../test/factories/reach.ts';
import { clock, dependencies, runDueJobs } from '../../../test/test-server.ts';
import { createContext } from '../../context.ts';
import { publishScheduledItem } from './scheduling.service.ts';

const scheduledAt = '2027-03-11T09:00:00.000Z';

async function getFeedAt(member: TestMember, time: string) {
  clock.setTime(time);
  await runDueJobs();
  return (await requireSuccess(member.client.get('/feed'))).items;
}

describe.each([
  { kind: 'post' as const, createItem: createPost },
  { kind: 'poll' as const, createItem: createPoll },
])('a scheduled $kind', ({ kind, createItem }) => {
  async function editItem(item: { id: string }, changes: object) {
    return (await createAdmin()).client.patch(`/admin/${kind}s/${item.id}`, changes);
  }

  it('is hidden until it is due', async () => {
    await createItem({ scheduledAt });

    expect(await getFeedAt(await createMember(), '2027-03-11T08:59:59Z')).toEqual([]);
  });

  it('is dated when it is really published, also after downtime', async () => {
    await createItem({ scheduledAt });

    const items = await getFeedAt(await createMember(), '2027-03-11T15:30:00Z');

    expect(items).toMatchObject([{ publishedAt: '2027-03-11T15:30:00.000Z' }]);
  });

  it('is pushed once when several servers run its job', async () => {
    await createMemberWithPushToken();
    const { id } = await createItem({ scheduledAt });
    clock.setTime(scheduledAt);
    const publishItem = () => publishScheduledItem(createContext(dependencies), { kind, contentId: id });

    await Promise.all([publishItem(), publishItem(), runDueJobs()]);

    expect(await getPushes()).toHaveLength(1);
  });

  it('notifies nobody when it was scheduled with shouldNotify false', async () => {
    const member = await createMember();
    await createItem({ scheduledAt, shouldNotify: false });
    clock.setTime(scheduledAt);

    expect(await getInbox(member)).toEqual([]);
  });

  it('does nothing at the old time after it is postponed', async () => {
    const member = await createMember();
    await editItem(await createItem({ scheduledAt }), { scheduledAt: '2027-03-11T18:00:00Z' });

    expect(await getFeedAt(member, scheduledAt)).toEqual([]);
    expect(await getFeedAt(member, '2027-03-11T18:00:00Z')).toHaveLength(1);
  });

  it.each([{ scheduledAt: null }, { status: 'archived' }])(
    'stays hidden after the edit %j',
    async (changes) => {
      await editItem(await createItem({ scheduledAt }), changes);

      expect(await getFeedAt(await createMember(), scheduledAt)).toEqual([]);
    },
  );

  it('keeps its date when it was published early by hand', async () => {
    await editItem(await createItem({ scheduledAt }), { status: 'published' });

    const items = await getFeedAt(await createMember(), scheduledAt);

    expect(items).toMatchObject([{ publishedAt: '2027-03-10T12:00:00.000Z' }]);
  });

  it.each([
    { status: 'draft' as const, time: '2027-03-10T11:00:00Z', expectedCode: 'time_in_past' },
    { status: 'published' as const, time: scheduledAt, expectedCode: 'not_schedulable' },
  ])('refuses $time for status $status', async ({ status, time, expectedCode }) => {
    const response = await editItem(await createItem({ status }), { scheduledAt: time });

    expect(response.body.code).toBe(expectedCode);
  });

  it.each([
    { status: 'scheduled', expectedSchedule: { publishAt: scheduledAt, shouldNotify: true } },
    { status: 'draft', expectedSchedule: null },
  ])('has its own admin filter: status=$status', async ({ status, expectedSchedule }) => {
    await createItem({ scheduledAt });
    await createItem({ status: 'draft' });

    const response = await (await createAdmin()).client.get(`/admin/${kind}s?status=${status}`);

    expect(response.body.items).toMatchObject([{ schedule: expectedSchedule }]);
  });
});

describe('a scheduled post', () => {
  it('keeps its schedule when only its text is edited', async () => {
    await editPost(await createPost({ scheduledAt }), { body: 'Corrected' });

    expect(await getFeedAt(await createMember(), scheduledAt)).toMatchObject([{ body: 'Corrected' }]);
  });

  it('notifies as must-read when it is one', async () => {
    const member = await createMember();
    await createMustRead({ scheduledAt });
    clock.setTime(scheduledAt);

    expect(await getInbox(member)).toMatchObject([{ kind: 'must_read', createdAt: scheduledAt }]);
  });
});

describe("a scheduled poll's closing time", () => {
  it('must follow the publication', async () => {
    const admin = await createAdmin();

    const response = await admin.client.post('/admin/polls', {
      ...POLL_INPUT,
      scheduledAt: POLL_INPUT.closesAt,
    });

    expect(Object.keys(response.body.fieldErrors)).toEqual(['closesAt']);
  });

  it('moves by the delay when downtime outlasted it', async () => {
    await createPoll({ scheduledAt, closesAt: '2027-03-11T11:00:00Z' });

    const items = await getFeedAt(await createMember(), '2027-03-12T09:00:00Z');

    expect(items).toMatchObject([{ isClosed: false, closesAt: '2027-03-12T11:00:00.000Z' }]);
  });
});
