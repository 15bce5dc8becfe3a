import type { Merge } from '../api/looks';
import type { LookContent } from '../records/look';
import type { LookPhoto } from '../records/photo';
import { type Authored, isByStylist } from '../stylists/access';
import { compareText } from '../text';
import { BLANK_CONTENT, withChanges } from './changes';
import { sharedShelving } from './resting';
import { tidyTags } from './tags';

/** Several texts as one, with each line that an earlier text has left out of the later ones. */
export function joinNotes(texts: readonly string[]): string {
  const seen = new Set<string>();
  const fresh = texts.map(text => {
    const lines = text.split('\n');
    const kept = lines.filter(line => !seen.has(line.trim()));
    for (const line of lines) if (line.trim()) seen.add(line.trim());
    return kept.join('\n').trim();
  });
  return fresh.filter(Boolean).join('\n\n');
}

/** Two edits of one text. If both only added to it, what they began with stands once. */
export function keepBothNotes(theirs: string, mine: string, base = ''): string {
  const added = mine.slice(base.length);
  const bothAdded = theirs.startsWith(base) && mine.startsWith(base) && /^[\s.,;:!]/.test(added);
  return joinNotes([theirs, bothAdded ? added.replace(/^[\s.,;:!]+/, '') : mine]);
}

/** The Looks with the survivor first: a stylist's, or else the first. Two by stylists do not merge. */
export function inMergeOrder<L extends Authored>(looks: readonly L[]): [L, ...L[]] | undefined {
  const byStylists = looks.filter(isByStylist);
  const survivor = byStylists[0] ?? looks[0];
  if (!survivor || byStylists.length > 1) return undefined;
  return [survivor, ...looks.filter(look => look !== survivor)];
}

/** The survivor with all that the others hold. It may be past a limit: see `faultInLook`. */
export function mergedLook<L extends LookContent>(
  looks: readonly [L, ...L[]],
  choices: Pick<Merge, 'remove' | 'notes' | 'baseNotes'> = {},
): L {
  const [survivor, ...others] = looks;
  const joined = others.reduce((look, add) => withChanges(look, { add }), survivor);
  const othersHaveNoNotes = others.every(look => !look.notes);
  const notes = othersHaveNoNotes ? survivor.notes : joinNotes(looks.map(look => look.notes));
  // A choice that was made from other notes would drop words that nobody has seen.
  const chosen = (choices.baseNotes ?? notes) === notes ? choices.notes : undefined;
  return withChanges(joined, {
    notes: chosen ?? notes,
    favourite: looks.some(look => look.favourite),
    ...sharedShelving(looks),
    remove: choices.remove,
  });
}

type Dated = Pick<LookPhoto, 'id' | 'takenOn'>;

/** The order of a Look's photos after its cover, and so the next cover when that one goes. */
export const latestPhotoFirst = (a: Dated, b: Dated): number =>
  compareText(b.takenOn ?? '', a.takenOn ?? '') || compareText(a.id, b.id);

/** What a photo takes along when it becomes a Look: a Look needs a tag, and the rest may not fit. */
export const splitContent = (look: LookContent): LookContent => ({
  ...BLANK_CONTENT,
  ...tidyTags(look),
  kind: look.kind,
});
