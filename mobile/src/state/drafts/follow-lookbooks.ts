import type { LookbookView } from '#/state/lookbook/lookbook';
import { type Draft, outlivesAccess } from './draft';
import type { DraftStore } from './draft-store';
import { isLookDraft } from './look-draft';

type Lookbooks = Readonly<Record<string, LookbookView>>;

function isObsolete(draft: Draft, lookbook: LookbookView | undefined): boolean {
  if (!lookbook) return false;
  if (lookbook.status === 'ended') return !outlivesAccess(draft);
  const has = (id = '') => lookbook.lookById.has(id);
  const lookIsDeleted = !!draft.lookWasSeen && lookbook.status === 'ready' && !has(draft.lookId);
  // The app can be killed between queueing a draft's Looks and dropping the draft.
  const wasSaved = isLookDraft(draft) && !draft.value.saving && has(draft.photos[0]?.id);
  return lookIsDeleted || wasSaved;
}

/** Drops the drafts whose Look is deleted or whose lookbook the user may no longer see. */
export function followLookbooks(store: DraftStore, lookbooks: Lookbooks): void {
  for (const draft of store.drafts) {
    const { lookId, lookWasSeen } = draft;
    const holder =
      lookId && !lookWasSeen && Object.values(lookbooks).find(each => each.lookById.has(lookId));
    if (holder) store.update(draft, () => ({ ownerId: holder.ownerId, lookWasSeen: true }));
    else if (isObsolete(draft, lookbooks[draft.ownerId])) store.discard(draft);
  }
}
