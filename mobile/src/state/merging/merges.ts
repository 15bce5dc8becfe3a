import { faultInLook } from '@lookbook/core/looks/changes';
import { inMergeOrder, mergedLook } from '@lookbook/core/looks/merge';
import { compareLooks } from '@lookbook/core/looks/order';
import type { LookView } from '#/state/lookbook/lookbook';
import { edits } from '#/state/lookbook/lookbook-actions';
import { showHeld } from '#/state/session/held-toast';
import { showErrorToast } from '#/state/session/toasts';
import type { PhotoPair, WantedMerge } from '#/sync/records/merge';
import { t } from '#/translations';

export type MergeChoices = Omit<WantedMerge, 'lookIds'>;

export interface PlannedMerge {
  /** The survivor first. */
  looks: [LookView, ...LookView[]];
  choices?: MergeChoices;
}

const bestKnownFirst = (a: LookView, b: LookView) =>
  b.wearCount - a.wearCount || compareLooks.newest(b, a);

/** The most worn keeps its cover, or else the oldest. Undefined if two are by stylists. */
export function planMerge(given: readonly LookView[]): PlannedMerge | undefined {
  const looks = inMergeOrder([...given].sort(bestKnownFirst));
  return looks && { looks };
}

export const isPastLimit = ({ looks, choices }: PlannedMerge): boolean =>
  !!faultInLook(mergedLook(looks, choices));

/** With one Undo for all of it. Resolves with whether that was stored. */
export async function mergeLooks(
  merges: readonly PlannedMerge[],
  different: readonly PhotoPair[] = [],
  onUndone?: () => void,
): Promise<boolean> {
  const wanted = merges.map(({ looks, choices }) => ({
    ...choices,
    lookIds: looks.map(look => look.id),
  }));
  const held = await edits().mergeLooks(wanted, different).catch(showErrorToast);
  if (!held) return false;
  const looks = wanted.flatMap(merge => merge.lookIds).length;
  const count = merges.length;
  showHeld(count ? t('merging.merged', { looks, count }) : t('merging.keptApart'), held, onUndone);
  return true;
}
