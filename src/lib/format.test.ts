import { initializeI18n } from '@/i18n/i18n';
import { formatDate, formatFileSize, formatSignedNumber, formatTimeAgo } from './format';

beforeAll(async () => {
  await initializeI18n();
  jest.useFakeTimers({ now: new Date('2027-03-10T12:00:00') });
});

describe('formatTimeAgo', () => {
  it.each([
    ['2027-03-10T12:00:30', 'Just now'],
    ['2027-03-10T11:12:00', '48 min ago'],
    ['2027-03-10T09:30:00', '2 h ago'],
    ['2027-03-09T23:00:00', 'Yesterday'],
    ['2027-03-07T18:00:00', '3 days ago'],
    ['2027-02-14T18:00:00', '14 February'],
  ])('describes %s as "%s"', (instant, expectedText) => {
    expect(formatTimeAgo(instant)).toBe(expectedText);
  });
});

describe('formatDate', () => {
  it('adds the year when it is not the current one', () => {
    expect(formatDate('2026-05-01')).toBe('1 May 2026');
  });
});

describe('formatFileSize', () => {
  it.each([
    [1, '1\u00a0KB'],
    [389_120, '380\u00a0KB'],
    [4_404_019, '4.2\u00a0MB'],
    [209_715_200, '200\u00a0MB'],
  ])('describes %i bytes as "%s"', (sizeBytes, expectedText) => {
    expect(formatFileSize(sizeBytes)).toBe(expectedText);
  });
});

describe('formatSignedNumber', () => {
  it('writes a minus sign and groups the digits', () => {
    expect(formatSignedNumber(-1_600)).toBe('−1,600');
  });

  it('gives zero no sign', () => {
    expect(formatSignedNumber(0)).toBe('0');
  });
});
