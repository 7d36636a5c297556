import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../../../test/client.ts';
import { createCommemorativeDate, createEvent } from '../../../test/factories/calendar.ts';
import { createAdmin, createTag } from '../../../test/factories/members.ts';
import { clock, dependencies, runDueJobs } from '../../../test/test-server.ts';
import { selectRows } from '../../database/sql.ts';
import type { Page } from '../../http/pagination.ts';
import { DAY_MS } from '../../lib/time.ts';
import type { CalendarEvent } from './calendar.schemas.ts';

const PAST_INSTANT = '2027-03-01T10:00:00Z';

async function getQueuedNotifications(): Promise<unknown[]> {
  const rows = await selectRows<{ payload: unknown }>(
    dependencies.pool,
    "SELECT payload FROM jobs WHERE kind = 'notify'",
  );
  return rows.map(({ payload }) => payload);
}

async function patchEvent(event: { id: string }, body: object) {
  return (await createAdmin()).client.patch(`/admin/events/${event.id}`, body);
}

async function deleteEvent(event: { id: string }) {
  return (await createAdmin()).client.delete(`/admin/events/${event.id}`);
}

describe('POST /admin/events', () => {
  it('publishes an event from its required fields', async () => {
    const admin = await createAdmin();

    const response = await admin.client.post('/admin/events', {
      kind: 'event',
      title: 'Open day',
      startsAt: '2027-03-20T10:00:00Z',
    });

    expect([response.status, response.body.status]).toEqual([201, 'published']);
  });

  it.each([
    ['endsAt', { kind: 'event', startsAt: '2027-03-20T10:00:00Z', endsAt: '2027-03-20T10:00:00Z' }],
    ['startsAt', { kind: 'event' }],
    ['location', { kind: 'event', startsAt: '2027-03-20T10:00:00Z', location: 'x'.repeat(121) }],
    ['date', { kind: 'commemorative', date: '2027-02-30' }],
    ['date', { kind: 'commemorative', date: '2027-05-01T00:00:00Z' }],
  ])('names the invalid field %s', async (fieldName, fields) => {
    const admin = await createAdmin();

    const response = await admin.client.post('/admin/events', { title: 'Open day', ...fields });

    expect([response.status, Object.keys(response.body.fieldErrors)]).toEqual([400, [fieldName]]);
  });
});

describe('PATCH /admin/events/:id', () => {
  it('keeps the fields that the edit omits', async () => {
    const tagIds = [(await createTag('North')).id];
    const event = await createEvent({ tagIds, location: 'Depot', endsAt: '2027-03-20T12:00:00Z' });

    const response = await patchEvent(event, { title: 'Family day' });

    expect(response.body).toMatchObject({
      title: 'Family day',
      tagIds,
      location: 'Depot',
      endsAt: '2027-03-20T12:00:00.000Z',
    });
  });

  it('refuses a start after the stored end', async () => {
    const event = await createEvent({ endsAt: '2027-03-20T12:00:00Z' });

    const response = await patchEvent(event, { startsAt: '2027-03-21T10:00:00Z' });

    expect([response.status, Object.keys(response.body.fieldErrors)]).toEqual([400, ['endsAt']]);
  });

  it('refuses a time for a commemorative date', async () => {
    const event = await createCommemorativeDate({ date: '2027-05-01' });

    const response = await patchEvent(event, { startsAt: '2027-05-01T10:00:00Z' });

    expect(response.body.fieldErrors).toEqual({ startsAt: 'does not apply to kind commemorative' });
  });

  it.each([
    ['a future event', {}],
    ['a past event into the future', { startsAt: PAST_INSTANT }],
  ])('queues a notification for moving %s', async (_description, options) => {
    const event = await createEvent(options);

    await patchEvent(event, { startsAt: '2027-03-21T10:00:00Z' });

    expect(await getQueuedNotifications()).toEqual([{ kind: 'event_moved', contentId: event.id }]);
  });

  it.each([
    ['the start stays the same', {}, { title: 'Renamed', startsAt: '2027-03-20T07:00:00-03:00' }],
    ['a past event stays in the past', { startsAt: PAST_INSTANT }, { startsAt: '2027-03-02T10:00:00Z' }],
    ['a draft is moved', { status: 'draft' }, { startsAt: '2027-03-21T10:00:00Z', status: 'published' }],
  ] as const)('queues no notification when %s', async (_description, options, changes) => {
    const event = await createEvent(options);

    const response = await patchEvent(event, changes);

    expect([response.status, await getQueuedNotifications()]).toEqual([200, []]);
  });
});

describe('DELETE /admin/events/:id', () => {
  it('queues a notification for a future event', async () => {
    const event = await createEvent();

    await deleteEvent(event);

    expect(await getQueuedNotifications()).toEqual([{ kind: 'event_cancelled', contentId: event.id }]);
  });

  it.each([
    ['past event', { startsAt: PAST_INSTANT }],
    ['draft', { status: 'draft' }],
  ] as const)('queues no notification for a %s', async (_description, options) => {
    const response = await deleteEvent(await createEvent(options));

    expect([response.status, await getQueuedNotifications()]).toEqual([204, []]);
  });

  it.each(['get', 'patch', 'delete'] as const)('answers 404 to a later %s', async (method) => {
    const event = await createEvent();
    await deleteEvent(event);

    const response = await (await createAdmin()).client[method](`/admin/events/${event.id}`);

    expect(response.status).toBe(404);
  });

  it.each([
    [6, 409],
    [7, 204],
  ])(
    "%i days after a cancellation, deleting the event's tag answers %i",
    async (dayCount, expectedStatus) => {
      const north = await createTag('North');
      await deleteEvent(await createEvent({ tagIds: [north.id] }));
      clock.advanceTime(dayCount * DAY_MS);
      await runDueJobs();

      const response = await (await createAdmin()).client.delete(`/admin/tags/${north.id}`);

      expect(response.status).toBe(expectedStatus);
    },
  );
});

describe('GET /admin/events', () => {
  async function createSchedule(): Promise<void> {
    await createEvent({ title: 'Past', startsAt: PAST_INSTANT });
    await createEvent({ title: 'Ongoing', startsAt: '2027-03-09T10:00:00Z', endsAt: '2027-03-11T10:00:00Z' });
    await createEvent({ title: 'Draft', status: 'draft' });
    await deleteEvent(await createEvent({ title: 'Cancelled' }));
    await createCommemorativeDate({ title: 'Yesterday', date: '2027-03-09' });
    await createCommemorativeDate({ title: 'Yearly today', date: '2010-03-10', isYearly: true });
    await createCommemorativeDate({ title: 'Yearly in January', date: '2010-01-05', isYearly: true });
  }

  async function getAllTitles(query: string): Promise<string[]> {
    const admin = await createAdmin();
    const titles: string[] = [];
    let cursor: string | null = '';
    while (cursor !== null) {
      const page: Page<CalendarEvent> = await requireSuccess(
        admin.client.get(`/admin/events?limit=1&cursor=${cursor}&${query}`),
      );
      titles.push(...page.items.map(({ title }) => title));
      cursor = page.nextCursor;
    }
    return titles;
  }

  it.each([
    ['period=upcoming', ['Ongoing', 'Yearly today', 'Draft', 'Yearly in January']],
    ['period=past', ['Yesterday', 'Past']],
    ['', ['Yearly in January', 'Draft', 'Yearly today', 'Ongoing', 'Yesterday', 'Past']],
  ])('pages through "%s" by the next occurrence', async (query, expectedTitles) => {
    await createSchedule();

    expect(await getAllTitles(query)).toEqual(expectedTitles);
  });
});
