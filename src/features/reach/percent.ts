/** Rounds down, so that 100% means everyone. */
export function calculatePercent(count: number, total: number): number {
  return total === 0 ? 0 : Math.floor((count * 100) / total);
}
