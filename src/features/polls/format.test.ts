import { initializeI18n } from '@/i18n/i18n';
import { formatClosingTime } from './format';

beforeAll(initializeI18n);
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-10T12:00') }));
afterEach(() => jest.useRealTimers());

describe('formatClosingTime', () => {
  it.each([
    ['2027-03-10T17:00', 'Closes today, 17:00'],
    ['2027-03-11T10:30', 'Closes tomorrow, 10:30'],
    ['2027-03-16T17:00', 'Closes Tuesday, 17:00'],
    ['2027-03-17T17:00', 'Closes 17 March, 17:00'],
  ])('describes %s as "%s"', (closesAt, expectedText) => {
    expect(formatClosingTime({ closesAt, isClosed: false })).toBe(expectedText);
  });

  it('gives only the date of a closed poll', () => {
    expect(formatClosingTime({ closesAt: '2027-03-08T17:00', isClosed: true })).toBe('Closed 8 March');
  });
});
