import { formatTime } from './format';

const mockCalendar: { uses24hourClock: boolean | null } = { uses24hourClock: null };

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: () => [mockCalendar],
}));

describe('formatTime', () => {
  it.each([
    { uses24hourClock: true, expectedTime: /^16:30$/ },
    { uses24hourClock: false, expectedTime: /^4:30\sPM$/ },
    { uses24hourClock: null, expectedTime: /^4:30\sPM$/ },
  ])('follows a 24-hour switch of $uses24hourClock in en-US', ({ uses24hourClock, expectedTime }) => {
    mockCalendar.uses24hourClock = uses24hourClock;

    expect(formatTime('2027-03-14T16:30')).toMatch(expectedTime);
  });
});
