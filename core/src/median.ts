/** Of whole numbers, at least one, rounded up. */
export function median(values: readonly number[]): number {
  const sorted = new Int32Array(values).sort();
  return Math.ceil((sorted[(sorted.length - 1) >> 1]! + sorted[sorted.length >> 1]!) / 2);
}
