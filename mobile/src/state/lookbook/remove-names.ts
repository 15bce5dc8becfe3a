import { namesAmong } from '@lookbook/core/looks/names';
import { allTags } from '@lookbook/core/looks/tags';
import { attempt, showToast, undoWith } from '#/state/session/toasts';
import { t } from '#/translations';
import type { LookView } from './lookbook';
import { edits } from './lookbook-actions';

export type Names = Record<'tags' | 'pieces', readonly string[]>;

export const NO_NAMES: Names = { tags: [], pieces: [] };

/** What each Look would lose. One that would be left without a tag is spared its tags. */
export function planRemoval(looks: readonly LookView[], { tags, pieces }: Names) {
  const isChosen = tags.length + pieces.length > 0;
  const planned = (isChosen ? looks : []).map(look => {
    const own = allTags(look);
    const lost = namesAmong(own, tags);
    const isSpared = lost.length === own.length;
    const names = { customTags: isSpared ? [] : lost, pieces: namesAmong(look.pieces, pieces) };
    return { lookId: look.id, names, isSpared };
  });
  return {
    changed: planned.filter(({ names }) => names.customTags.length + names.pieces.length > 0),
    spared: planned.filter(({ isSpared }) => isSpared).length,
  };
}

/** With Undo. Resolves with whether that was stored. */
export async function removeNames(ownerId: string, { changed }: ReturnType<typeof planRemoval>) {
  const edit = (action: 'add' | 'remove') =>
    edits().editLooks(
      ownerId,
      changed.map(({ lookId, names }) => ({ lookId, changes: { [action]: names } })),
    );
  if (!(await attempt(edit('remove')))) return false;
  showToast(
    t('lookbook.select.tagged', { count: changed.length }),
    undoWith(() => edit('add')),
  );
  return true;
}
