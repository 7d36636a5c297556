export function calculateRunningTotals(values: number[]): number[] {
  let total = 0;
  return values.map((value) => {
    total += value;
    return total;
  });
}

/** Returns the smallest round number that is at least `value` and whose half is an integer. */
function roundUpLimit(value: number): number {
  const step = Math.max(2, 10 ** Math.floor(Math.log10(value)));
  return Math.ceil(value / step) * step;
}

/** Returns the range of a chart's value axis. It includes 0, and goes below it after a day of refunds. */
export function calculateAxisRange(values: number[]): { min: number; max: number } {
  const lowestValue = Math.min(0, ...values);
  return {
    min: lowestValue < 0 ? -roundUpLimit(-lowestValue) : 0,
    max: roundUpLimit(Math.max(1, ...values)),
  };
}
