import { compareLooks } from '../looks/order';
import { hasWords, nameHasWords, searchWords } from '../looks/search';
import { wearHistory, type WornLook } from './worn-look';

/** The Looks with only those wears where each word is in the wear's note or in the Look. */
export function searchWears<L extends WornLook>(looks: readonly L[], query: string): readonly L[] {
  const words = searchWords(query);
  if (words.length === 0) return looks;
  const found = looks.flatMap(look => {
    if (look.wearCount === 0) return [];
    const missing = words.filter(word => !hasWords(look, [word]));
    if (missing.length === 0) return [look];
    const wears = look.wears.filter(({ note }) => note && nameHasWords(note, missing));
    return wears.length > 0 ? [{ ...look, ...wearHistory(wears) }] : [];
  });
  return found.sort(compareLooks.leastRecentlyWorn);
}
