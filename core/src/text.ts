export const characterCount = (text: string): number => Array.from(text).length;

/** A tag or piece name as it is stored and shown. */
export const tidyName = (name: string): string => name.normalize('NFC').trim().replace(/\s+/g, ' ');

/** The identity of a tag or piece: two names that fold alike are the same thing. */
export const foldName = (name: string): string => tidyName(name.toLowerCase());

/** Drops blanks and repeats, and keeps the first spelling of each name. */
export function distinctNames(names: readonly string[]): string[] {
  const spellings = new Map<string, string>();
  for (const name of names) {
    const identity = foldName(name);
    if (identity && !spellings.has(identity)) spellings.set(identity, tidyName(name));
  }
  return [...spellings.values()];
}

/** By code unit, so that the order is the same on every device and in every locale. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);
