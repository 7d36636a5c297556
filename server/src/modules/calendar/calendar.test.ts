import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../../../test/client.ts';
import { createCommemorativeDate, createEvent } from '../../../test/factories/calendar.ts';
import { createAdmin, createMember, createTag } from '../../../test/factories/members.ts';
import { createId } from '../../lib/ids.ts';
import type { Calendar } from './calendar.schemas.ts';

async function getEvents(month: string, memberOptions?: Parameters<typeof createMember>[0]) {
  const member = await createMember(memberOptions);
  const calendar = await requireSuccess<Calendar>(member.client.get(`/calendar?month=${month}`));
  return calendar.events;
}

describe('GET /calendar', () => {
  it("lists a month's events by their start", async () => {
    await createEvent({ title: 'Second', startsAt: '2027-03-20T10:00:00Z' });
    await createEvent({ title: 'First', startsAt: '2027-03-02T10:00:00Z' });

    expect(await getEvents('2027-03')).toMatchObject([{ title: 'First' }, { title: 'Second' }]);
  });

  it.each([
    ['2027-02-28T09:59:59Z', 0],
    ['2027-02-28T10:00:00Z', 1],
    ['2027-04-01T11:59:59Z', 1],
    ['2027-04-01T12:00:00Z', 0],
  ])("covers every time zone's March: an event at %s is listed %i times", async (startsAt, expectedCount) => {
    await createEvent({ startsAt });

    expect(await getEvents('2027-03')).toHaveLength(expectedCount);
  });

  it.each(['2027-02', '2027-03', '2027-04'])('lists an event from February to April in %s', async (month) => {
    await createEvent({ startsAt: '2027-02-20T10:00:00Z', endsAt: '2027-04-10T10:00:00Z' });

    expect(await getEvents(month)).toHaveLength(1);
  });

  it('returns a commemorative date without a time', async () => {
    await createCommemorativeDate({ date: '2027-05-01' });

    expect(await getEvents('2027-05')).toMatchObject([{ date: '2027-05-01', startsAt: null }]);
  });

  it.each(['2027-04', '2028-05'])('leaves the single date 2027-05-01 out of %s', async (month) => {
    await createCommemorativeDate({ date: '2027-05-01' });

    expect(await getEvents(month)).toEqual([]);
  });

  it.each([
    ['2024-05-01', '2031-05', '2031-05-01'],
    ['2024-02-29', '2027-02', '2027-02-28'],
    ['2024-02-29', '2028-02', '2028-02-29'],
  ])('repeats the yearly date %s in %s on %s', async (date, month, expectedDate) => {
    await createCommemorativeDate({ date, isYearly: true });

    expect(await getEvents(month)).toMatchObject([{ date: expectedDate }]);
  });

  it('does not repeat a yearly date before its first year', async () => {
    await createCommemorativeDate({ date: '2027-05-01', isYearly: true });

    expect(await getEvents('2026-05')).toEqual([]);
  });

  it("leaves out events and dates outside the member's tags", async () => {
    const north = await createTag('North');
    await createEvent({ tagIds: [north.id] });
    await createCommemorativeDate({ date: '2027-03-14', tagIds: [north.id] });

    expect(await getEvents('2027-03')).toEqual([]);
  });

  it('leaves out an employees-only event for a partner', async () => {
    await createEvent({ isEmployeesOnly: true });

    expect(await getEvents('2027-03', { kind: 'partner' })).toEqual([]);
  });

  it('leaves out drafts, also for an admin', async () => {
    await createEvent({ status: 'draft' });

    expect(await getEvents('2027-03', { role: 'admin' })).toEqual([]);
  });

  it('names only the tags that the member holds', async () => {
    const [north, south] = [await createTag('North'), await createTag('South')];
    await createEvent({ tagIds: [north.id, south.id] });

    expect(await getEvents('2027-03', { tagIds: [south.id] })).toMatchObject([{ tagIds: [south.id] }]);
  });

  it.each(['', '2027-13', '2027-3', '2027-03-01', '0001-01'])('refuses the month "%s"', async (month) => {
    const member = await createMember();

    const response = await member.client.get(`/calendar?month=${month}`);

    expect([response.status, Object.keys(response.body.fieldErrors)]).toEqual([400, ['month']]);
  });
});

describe('GET /events/:id', () => {
  it('returns the time, location and description', async () => {
    const event = await createEvent({
      endsAt: '2027-03-20T11:00:00-03:00',
      location: 'South depot',
      description: 'Bring the family',
    });
    const member = await createMember();

    const response = await member.client.get(`/events/${event.id}`);

    expect(response.body).toMatchObject({
      startsAt: '2027-03-20T10:00:00.000Z',
      endsAt: '2027-03-20T14:00:00.000Z',
      location: 'South depot',
      description: 'Bring the family',
    });
  });

  it("answers 404 for an event outside the member's tags", async () => {
    const event = await createEvent({ tagIds: [(await createTag('North')).id] });
    const member = await createMember();

    const response = await member.client.get(`/events/${event.id}`);

    expect(response.status).toBe(404);
  });
});

describe('POST /events/lookup', () => {
  it('omits hidden, deleted and unknown events', async () => {
    const visibleEvent = await createEvent();
    const hiddenEvent = await createEvent({ tagIds: [(await createTag('North')).id] });
    const deletedEvent = await createEvent();
    await requireSuccess((await createAdmin()).client.delete(`/admin/events/${deletedEvent.id}`));
    const member = await createMember();

    const response = await member.client.post('/events/lookup', {
      ids: [visibleEvent.id, hiddenEvent.id, deletedEvent.id, createId()],
    });

    expect(response.body.items).toMatchObject([{ id: visibleEvent.id }]);
  });

  it('refuses more than 200 ids', async () => {
    const member = await createMember();

    const response = await member.client.post('/events/lookup', {
      ids: Array.from({ length: 201 }, () => createId()),
    });

    expect(response.status).toBe(400);
  });
});
