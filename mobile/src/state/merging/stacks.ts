import type { Stack } from '@lookbook/core/api/recognition';
import { imageKeysOf } from '#/state/lookbook/photos';
import type { LookbookView, LookView } from '#/sync/lookbook-view';
import type { PhotoPair } from '#/sync/records/merge';

/** A suggestion of the server's, with the Looks of it that are still in the lookbook. */
export interface StackView {
  key: string;
  /** The sure ones, then the next likeliest. */
  looks: LookView[];
  sureIds: ReadonlySet<string>;
}

export interface Verdict {
  stack: StackView;
  /** Those that are one outfit. Without any, all of them differ. */
  same: readonly LookView[];
}

export const isSure = (stack: StackView): boolean => stack.sureIds.size > 1;

const weightOf = ({ lookIds, maybeLookIds }: Stack) =>
  lookIds.length > 1 ? lookIds.length + maybeLookIds.length : 0;

/** The largest first, since they mend the most. The doubtful come last, the likeliest leading. */
function viewsOf(stacks: readonly Stack[], { lookById }: LookbookView): StackView[] {
  const present = (ids: string[]) => ids.flatMap(id => lookById.get(id) ?? []);
  return [...stacks]
    .sort((a, b) => weightOf(b) - weightOf(a))
    .map(({ lookIds, maybeLookIds }) => {
      const sure = present(lookIds);
      return {
        key: [...lookIds, ...maybeLookIds].sort().join(),
        looks: [...sure, ...present(maybeLookIds)],
        sureIds: new Set(sure.map(look => look.id)),
      };
    })
    .filter(stack => stack.looks.length > 1);
}

const viewed = new WeakMap<readonly Stack[], { looks: unknown; views: readonly StackView[] }>();

/** Worked out once, as the lookbook's line and the screen that it opens ask for the same. */
export function viewStacks(stacks: readonly Stack[], lookbook: LookbookView): readonly StackView[] {
  let known = viewed.get(stacks);
  if (known?.looks !== lookbook.looks) {
    viewed.set(stacks, (known = { looks: lookbook.looks, views: viewsOf(stacks, lookbook) }));
  }
  return known.views;
}

/** What was left unticked differs from what was ticked, but may still be alike among itself. */
export function differentPairs({ stack, same }: Verdict): PhotoPair[] {
  const others = imageKeysOf(stack.looks.filter(look => !same.includes(look)));
  const [kept] = imageKeysOf(same);
  if (kept) return others.map(other => [kept, other]);
  return others.flatMap((one, at) => others.slice(at + 1).map((other): PhotoPair => [one, other]));
}
