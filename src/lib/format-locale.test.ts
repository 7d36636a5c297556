import { formatDateParts } from './format';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'fa-IR' }] }));

describe('formatDateParts', () => {
  it('uses the Gregorian calendar in a locale whose default is another', () => {
    expect(formatDateParts('2027-03-14', { day: 'numeric' })).toBe('۱۴');
  });
});
