import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../../../test/client.ts';
import { createMember, type TestMember } from '../../../test/factories/members.ts';
import {
  createMemberWithPushToken,
  getInbox,
  getPushes,
  publishContent,
} from '../../../test/factories/notifications.ts';
import { createPost } from '../../../test/factories/posts.ts';
import { clock, dependencies, runDueJobs } from '../../../test/test-server.ts';
import { updateRow } from '../../database/sql.ts';
import type { UpdateNotificationSettingsInput } from './notifications.schemas.ts';
import { getQuietPeriodEnd } from './quiet-hours.ts';

const NIGHT = { isEnabled: true, startTime: '22:00', endTime: '07:00' };

function updateSettings(member: TestMember, changes: UpdateNotificationSettingsInput) {
  return requireSuccess(member.client.patch('/me/notification-settings', changes));
}

describe('push switches', () => {
  it('stop the pushes of their topic only', async () => {
    const member = await createMemberWithPushToken();
    await updateSettings(member, { topics: [{ topic: 'post', isEnabled: false }] });

    await createPost();
    await publishContent('poll', { title: 'Team day' });

    expect(await getPushes()).toMatchObject([{ title: 'New poll' }]);
  });

  it('do not affect the inbox', async () => {
    const member = await createMember();
    await updateSettings(member, { topics: [{ topic: 'post', isEnabled: false }] });

    await createPost();

    expect(await getInbox(member)).toHaveLength(1);
  });

  it('can be switched on again', async () => {
    const member = await createMemberWithPushToken();
    await updateSettings(member, { topics: [{ topic: 'post', isEnabled: false }] });
    await updateSettings(member, { topics: [{ topic: 'post', isEnabled: true }] });

    await createPost();

    expect(await getPushes()).toHaveLength(1);
  });

  it('keep their values when an edit omits them', async () => {
    const member = await createMember();
    await updateSettings(member, { topics: [{ topic: 'poll', isEnabled: false }] });

    const settings = await updateSettings(member, { quietHours: NIGHT });

    expect(settings.topics).toContainEqual({ topic: 'poll', isEnabled: false });
  });
});

describe('quiet hours', () => {
  /** The member is in Tokyo, where it is 23:00, and the posts' jobs have run. */
  async function publishDuringQuietHours(titles: string[]): Promise<TestMember> {
    clock.setTime('2027-03-10T14:00:00Z');
    const member = await createMemberWithPushToken();
    await updateRow(dependencies.pool, 'users', member.id, { time_zone: 'Asia/Tokyo' });
    await updateSettings(member, { quietHours: NIGHT });
    for (const title of titles) {
      await createPost({ title });
      await runDueJobs();
    }
    return member;
  }

  it("hold pushes until they end in the member's time zone", async () => {
    await publishDuringQuietHours(['First']);

    clock.setTime('2027-03-10T21:59:00Z');

    expect(await getPushes()).toEqual([]);
  });

  it('send a single held push as it is', async () => {
    await publishDuringQuietHours(['First']);

    clock.setTime('2027-03-10T22:00:00Z');

    expect(await getPushes()).toMatchObject([{ title: 'New post', body: 'First' }]);
  });

  it('send several held pushes as one', async () => {
    await publishDuringQuietHours(['First', 'Second', 'Third', 'Fourth']);

    clock.setTime('2027-03-10T22:00:00Z');

    expect(await getPushes()).toMatchObject([
      {
        title: '4 new notifications',
        body: 'New post: Fourth\nNew post: Third\nNew post: Second\nand 1 more',
        data: { url: 'crewglow://notifications' },
      },
    ]);
  });

  it('drop a held push that the member has read in the inbox', async () => {
    const member = await publishDuringQuietHours(['First']);
    await member.client.post('/notifications/read');

    clock.setTime('2027-03-10T22:00:00Z');

    expect(await getPushes()).toEqual([]);
  });

  it('release held pushes when switched off', async () => {
    const member = await publishDuringQuietHours(['First']);

    await updateSettings(member, { quietHours: { ...NIGHT, isEnabled: false } });

    expect(await getPushes()).toHaveLength(1);
  });

  it.each(['22:00', '24:00', '7:00'])(
    'refuse the end time %s after the start time 22:00',
    async (endTime) => {
      const member = await createMember();

      const response = await member.client.patch('/me/notification-settings', {
        quietHours: { ...NIGHT, endTime },
      });

      expect(Object.keys(response.body.fieldErrors)).toEqual(['quietHours.endTime']);
    },
  );
});

describe('getQuietPeriodEnd', () => {
  it.each([
    ['before the start', '2027-03-10T21:59:00Z', 'UTC', '22:00', '07:00', undefined],
    ['at the start', '2027-03-10T22:00:00Z', 'UTC', '22:00', '07:00', '2027-03-11T07:00:00.000Z'],
    ['after midnight', '2027-03-11T00:30:00Z', 'UTC', '22:00', '07:00', '2027-03-11T07:00:00.000Z'],
    ['at the end', '2027-03-11T07:00:00Z', 'UTC', '22:00', '07:00', undefined],
    ['within one day', '2027-03-10T08:00:00Z', 'Asia/Kolkata', '09:00', '17:00', '2027-03-10T11:30:00.000Z'],
    [
      'as clocks go forward',
      '2027-03-27T22:00:00Z',
      'Europe/Berlin',
      '22:00',
      '07:00',
      '2027-03-28T05:00:00.000Z',
    ],
    [
      'as clocks go back',
      '2027-10-30T22:00:00Z',
      'Europe/Berlin',
      '22:00',
      '07:00',
      '2027-10-31T06:00:00.000Z',
    ],
  ])('%s', (_description, now, timeZone, startTime, endTime, expectedEnd) => {
    expect(getQuietPeriodEnd(new Date(now), timeZone, { startTime, endTime })?.toISOString()).toBe(
      expectedEnd,
    );
  });
});
