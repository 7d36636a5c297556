/** Rounds to a whole percentage, but gives 0 and 100 only for nobody and everybody. */
export function calculatePercent(part: number, total: number): number {
  if (part === 0) {
    return 0;
  }
  return part >= total ? 100 : Math.min(99, Math.max(1, Math.round((100 * part) / total)));
}
