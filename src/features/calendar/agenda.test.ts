import type { EventSummary } from '@/api/calendar.api';
import { initializeI18n } from '@/i18n/i18n';
import { buildEvent } from '../../../test/fixtures/calendar';
import { buildAgendas, getEntryKinds, getLaterEvents } from './agenda';
import { formatCountdown, formatTimeOnDate } from './event-format';

const THREE_DAY_EVENT = buildEvent({ startsAt: '2027-03-20T10:00', endsAt: '2027-03-22T17:00' });

function buildCalendar(events: EventSummary[]) {
  return { events, birthdayDates: [], birthdays: [], birthdayCounts: [] };
}

function getCoveredDates(event: EventSummary): string[] {
  return [...buildAgendas(buildCalendar([event]), '2027-03')]
    .filter(([, agenda]) => agenda.events.length > 0)
    .map(([date]) => date);
}

beforeAll(initializeI18n);

describe('buildAgendas', () => {
  it('lists an event on every day that it covers', () => {
    expect(getCoveredDates(THREE_DAY_EVENT)).toEqual(['2027-03-20', '2027-03-21', '2027-03-22']);
  });

  it('does not list an event on the day at whose midnight it ends', () => {
    expect(getCoveredDates(buildEvent({ endsAt: '2027-03-21T00:00' }))).toEqual(['2027-03-20']);
  });

  it('lists the part of an event that began in the previous month', () => {
    const event = buildEvent({ startsAt: '2027-02-27T10:00', endsAt: '2027-03-01T12:00' });

    expect(getCoveredDates(event)).toEqual(['2027-03-01']);
  });

  it('drops an event that is in the month only in another time zone', () => {
    expect(getCoveredDates(buildEvent({ startsAt: '2027-04-01T01:00' }))).toEqual([]);
  });
});

describe('birthdays in buildAgendas', () => {
  const birthday = { date: '2027-03-10', userId: 'ana', name: 'Ana', photoFileId: null, photoUrl: null };
  const calendar = {
    events: [],
    birthdayDates: ['2027-03-10', '2027-03-14'],
    birthdays: [birthday],
    birthdayCounts: [{ date: '2027-03-10', count: 30 }],
  };

  it.each([
    ['listed', '2027-03-10', { hasBirthdays: true, birthdays: { items: [birthday], totalCount: 30 } }],
    ['omitted', '2027-03-14', { hasBirthdays: true, birthdays: undefined }],
    ['absent', '2027-03-15', { hasBirthdays: false, birthdays: { items: [], totalCount: 0 } }],
  ])('describes a day whose birthdays are %s', (_description, date, expectedFields) => {
    expect(buildAgendas(calendar, '2027-03').get(date)).toEqual({ events: [], ...expectedFields });
  });
});

describe('getEntryKinds', () => {
  it('gives one dot for several events', () => {
    expect(
      getEntryKinds({ events: [buildEvent(), buildEvent()], hasBirthdays: false, birthdays: undefined }),
    ).toEqual(['event']);
  });
});

describe('getLaterEvents', () => {
  it("orders the month's remaining events and dates by their day", () => {
    const calendar = buildCalendar([
      buildEvent({ id: 'earlier', startsAt: '2027-03-02T10:00' }),
      buildEvent({ id: 'event' }),
      buildEvent({ id: 'next-month', startsAt: '2027-04-01T01:00' }),
      buildEvent({ id: 'date', kind: 'commemorative', startsAt: null, date: '2027-03-14' }),
    ]);

    expect(getLaterEvents(calendar, '2027-03-10').map(({ id }) => id)).toEqual(['date', 'event']);
  });
});

describe('formatCountdown', () => {
  afterEach(() => jest.useRealTimers());

  it.each([
    ['2027-03-16T12:00', 'In 4 days'],
    ['2027-03-20T10:01', 'Started'],
    ['2027-03-21T00:01', 'Ended'],
  ])('describes an event without an end at %s as "%s"', (now, expectedText) => {
    jest.useFakeTimers({ now: new Date(now) });

    expect(formatCountdown(buildEvent({ startsAt: '2027-03-20T10:00', endsAt: null }))).toBe(expectedText);
  });
});

describe('formatTimeOnDate', () => {
  it.each([
    ['2027-03-20', 'From 10:00'],
    ['2027-03-21', 'All day'],
    ['2027-03-22', 'Until 17:00'],
  ])('describes a three-day event on %s as "%s"', (date, expectedText) => {
    expect(formatTimeOnDate(THREE_DAY_EVENT, date)).toBe(expectedText);
  });
});
