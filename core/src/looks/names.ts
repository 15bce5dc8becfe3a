import { compareNames, distinctNames, foldName, LIST_SEPARATOR } from '../text';
import { nameHasWords, searchWords } from './search';

/** Tags or pieces as a form holds them: the chips, and text that is not a chip yet. */
export interface NameEntry {
  names: readonly string[];
  typed: string;
}

export const nameEntry = (names: readonly string[] = []): NameEntry => ({ names, typed: '' });

export const splitNames = (text: string): string[] => text.split(LIST_SEPARATOR);

/** Everything that the user has given, including what they typed last and did not confirm. */
export const enteredNames = ({ names, typed }: NameEntry): string[] =>
  distinctNames([...names, ...splitNames(typed)]);

export function namesWithout(names: readonly string[], unwanted: readonly string[]): string[] {
  const identities = new Set(unwanted.map(foldName));
  return names.filter(name => !identities.has(foldName(name)));
}

export function namesAmong(names: readonly string[], wanted: readonly string[]): string[] {
  const identities = new Set(wanted.map(foldName));
  return names.filter(name => identities.has(foldName(name)));
}

/** Each name once, in its first spelling, the most used first. */
export function namesByUse(names: readonly string[]): string[] {
  const usesBySpelling = new Map<string, number>();
  for (const name of names) usesBySpelling.set(name, (usesBySpelling.get(name) ?? 0) + 1);

  const totals = new Map<string, { name: string; uses: number }>();
  for (const [name, uses] of usesBySpelling) {
    const identity = foldName(name);
    const total = totals.get(identity) ?? { name, uses: 0 };
    totals.set(identity, { name: total.name, uses: total.uses + uses });
  }
  return [...totals.values()]
    .sort((a, b) => b.uses - a.uses || compareNames(a.name, b.name))
    .map(({ name }) => name);
}

/** The known names that search would find for what is being typed, its own words first. */
export function suggestNames(known: readonly string[], entry: NameEntry, most: number): string[] {
  const words = searchWords(splitNames(entry.typed).pop() ?? '');
  const chosen = new Set(entry.names.map(foldName));
  const direct: string[] = [];
  const compounds: string[] = [];
  for (const name of known) {
    if (direct.length === most) break;
    if (!nameHasWords(name, words) || chosen.has(foldName(name))) continue;
    const asTyped = words.map(word => ({ ...word, forms: word.forms.slice(0, 1) }));
    (nameHasWords(name, asTyped) ? direct : compounds).push(name);
  }
  return [...direct, ...compounds].slice(0, most);
}

/** Puts a suggestion in place of the name that was being typed. */
export const withSuggestion = (entry: NameEntry, suggestion: string): NameEntry =>
  nameEntry(distinctNames([...entry.names, ...splitNames(entry.typed).slice(0, -1), suggestion]));
