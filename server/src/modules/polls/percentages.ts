/**
 * Returns whole percentages that add up to 100, by the largest remainder method. Among equal remainders the earlier
 * count is rounded up first. Without any count, all percentages are 0.
 */
export function calculatePercentages(counts: number[]): number[] {
  const totalCount = counts.reduce((sum, count) => sum + count, 0);
  if (totalCount === 0) {
    return counts.map(() => 0);
  }

  const shares = counts.map((count) => ({
    percent: Math.floor((count * 100) / totalCount),
    remainder: (count * 100) % totalCount,
  }));
  const missingPercent = 100 - shares.reduce((sum, share) => sum + share.percent, 0);
  const roundedUpShares = shares
    .toSorted((first, second) => second.remainder - first.remainder)
    .slice(0, missingPercent);
  return shares.map((share) => share.percent + (roundedUpShares.includes(share) ? 1 : 0));
}
