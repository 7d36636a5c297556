import { calculatePercent } from './percent';

describe('calculatePercent', () => {
  it.each([
    [1_014, 1_236, 82],
    [2, 3, 67],
    [0, 0, 0],
    [1, 1_000, 1],
    [999, 1_000, 99],
    [40, 40, 100],
  ])('gives %i of %i as %i', (part, total, expectedPercent) => {
    expect(calculatePercent(part, total)).toBe(expectedPercent);
  });
});
