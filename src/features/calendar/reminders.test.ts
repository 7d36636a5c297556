import type { EventSummary } from '@/api/calendar.api';
import { initializeI18n } from '@/i18n/i18n';
import { resetAccountStores } from '@/stores/account-store';
import { getRequests, mockApi, mockNetworkError } from '../../../test/api-mock';
import { createFakeReminders } from '../../../test/fakes/reminders';
import { buildEvent } from '../../../test/fixtures/calendar';
import { addReminder, getReminderTime, removeReminder, syncReminders, useReminderStore } from './reminders';

async function createScheduledReminder() {
  const reminders = createFakeReminders();
  await addReminder(reminders, buildEvent({ location: 'South depot' }));
  return reminders;
}

function mockLookup(items: EventSummary[]) {
  mockApi('post', '/events/lookup', { items, nextCursor: null });
}

beforeAll(initializeI18n);
beforeEach(() => {
  resetAccountStores();
  jest.useFakeTimers({ now: new Date('2027-03-10T12:00') });
});
afterEach(() => jest.useRealTimers());

describe('getReminderTime', () => {
  it.each([
    ['2027-03-10T13:01', new Date('2027-03-10T12:01')],
    ['2027-03-10T13:00', null],
    [null, null],
  ])('at 12:00, for a start at %s, is %s', (startsAt, expectedTime) => {
    expect(getReminderTime(buildEvent({ startsAt }))).toEqual(expectedTime);
  });
});

describe('addReminder', () => {
  it('schedules a notification one hour before the event', async () => {
    const reminders = await createScheduledReminder();

    expect(reminders.scheduledById.get('open-day')).toEqual({
      id: 'open-day',
      title: 'Open day',
      body: 'Starts at 10:00 · South depot',
      triggerAt: new Date('2027-03-20T09:00'),
      url: 'crewglow://events/open-day',
    });
  });
});

describe('syncReminders', () => {
  it('sends no request without reminders', async () => {
    await syncReminders(createFakeReminders());

    expect(getRequests('post', '/events/lookup')).toEqual([]);
  });

  it('follows a moved event', async () => {
    const reminders = await createScheduledReminder();
    mockLookup([buildEvent({ startsAt: '2027-03-25T15:00' })]);

    await syncReminders(reminders);

    expect(reminders.scheduledById.get('open-day')?.triggerAt).toEqual(new Date('2027-03-25T14:00'));
  });

  it('cancels the notification of an event that moved to within the hour', async () => {
    const reminders = await createScheduledReminder();
    mockLookup([buildEvent({ startsAt: '2027-03-10T12:30' })]);

    await syncReminders(reminders);

    expect(reminders.scheduledById.size).toBe(0);
  });

  it.each([
    ['is no longer visible', []],
    ['has begun', [buildEvent({ startsAt: '2027-03-10T11:00' })]],
  ])('removes the reminder of an event that %s', async (_description, items) => {
    const reminders = await createScheduledReminder();
    mockLookup(items);

    await syncReminders(reminders);

    expect([reminders.scheduledById.size, useReminderStore.getState().eventIds]).toEqual([0, []]);
  });

  it('keeps the reminders when the request fails', async () => {
    const reminders = await createScheduledReminder();
    mockNetworkError('post', '/events/lookup');

    await expect(syncReminders(reminders)).rejects.toMatchObject({ code: 'network' });

    expect(reminders.scheduledById.size).toBe(1);
  });

  it('does not restore a reminder that was switched off during the request', async () => {
    const reminders = await createScheduledReminder();
    mockApi('post', '/events/lookup', async () => {
      await removeReminder(reminders, 'open-day');
      return { items: [buildEvent()], nextCursor: null };
    });

    await syncReminders(reminders);

    expect(reminders.scheduledById.size).toBe(0);
  });
});
