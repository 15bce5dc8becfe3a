export const GOLD = '#c9a45c';
export const TAN = '#9a6238';
export const COPPER_THREAD = '#d2a263';

const channels = (hex: string) => [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16));

function mix(from: string, to: string, share: number): string {
  const target = channels(to);
  const mixed = channels(from).map((value, at) => value + ((target[at] ?? 0) - value) * share);
  return `#${mixed.map(value => Math.round(value).toString(16).padStart(2, '0')).join('')}`;
}

export const darker = (colour: string, share: number) => mix(colour, '#17100c', share);
export const lighter = (colour: string, share: number) => mix(colour, '#fffdf8', share);
export const isDark = (colour: string) => channels(colour).reduce((a, b) => a + b) < 230;

/** A colour seen through. Far quicker to render than the `opacity` attribute or a blur. */
export const sheer = (colour: string, opacity: number) =>
  `rgba(${channels(colour).join()},${opacity})`;
