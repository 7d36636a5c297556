import { calculateAxisRange, calculatePercent, calculateRunningTotals } from './figures';

describe('calculatePercent', () => {
  it.each([
    [1_014, 1_236, 82],
    [0, 0, 0],
    [1, 1_000, 1],
    [999, 1_000, 99],
    [40, 40, 100],
  ])('gives %i of %i as %i', (part, total, expectedPercent) => {
    expect(calculatePercent(part, total)).toBe(expectedPercent);
  });
});

describe('calculateRunningTotals', () => {
  it('adds each value to those before it', () => {
    expect(calculateRunningTotals([5, 0, -2, 10])).toEqual([5, 5, 3, 13]);
  });
});

describe('calculateAxisRange', () => {
  it.each([
    { values: [0, 0], expectedRange: { min: 0, max: 2 } },
    { values: [3, 1], expectedRange: { min: 0, max: 4 } },
    { values: [1_240, 90], expectedRange: { min: 0, max: 2_000 } },
    { values: [-180, 45], expectedRange: { min: -200, max: 50 } },
  ])('covers $values', ({ values, expectedRange }) => {
    expect(calculateAxisRange(values)).toEqual(expectedRange);
  });
});
