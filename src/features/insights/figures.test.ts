import { calculateAxisRange, calculateRunningTotals } from './figures';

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
