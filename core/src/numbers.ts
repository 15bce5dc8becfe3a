export const clamp = (value: number, least: number, most: number): number =>
  Math.min(Math.max(value, least), most);

export const sum = (values: readonly number[]): number =>
  values.reduce((total, value) => total + value, 0);

/** Of whole numbers, at least one, rounded up. */
export function median(values: readonly number[]): number {
  const sorted = new Int32Array(values).sort();
  return Math.ceil((sorted[(sorted.length - 1) >> 1]! + sorted[sorted.length >> 1]!) / 2);
}

export const percent = (share: number): number => Math.round(share * 100);
