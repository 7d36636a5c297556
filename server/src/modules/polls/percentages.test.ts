import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculatePercentages } from './percentages.ts';

describe('calculatePercentages', () => {
  it.each([
    { counts: [0, 0], expected: [0, 0] },
    { counts: [1, 0, 0], expected: [100, 0, 0] },
    { counts: [1, 1, 1], expected: [34, 33, 33] },
    { counts: [1, 2], expected: [33, 67] },
    { counts: [0, 1, 7], expected: [0, 13, 87] },
  ])('returns $expected for $counts', ({ counts, expected }) => {
    expect(calculatePercentages(counts)).toEqual(expected);
  });

  it('adds up to 100 for any votes', () => {
    const countsArbitrary = fc
      .array(fc.nat(50_000), { minLength: 2, maxLength: 6 })
      .filter((counts) => counts.some((count) => count > 0));

    fc.assert(
      fc.property(countsArbitrary, (counts) => {
        expect(calculatePercentages(counts).reduce((sum, percent) => sum + percent)).toBe(100);
      }),
      { seed: 1 },
    );
  });
});
