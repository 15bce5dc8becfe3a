import type { LookbookView } from '#/state/lookbook/lookbook';
import type { QueuedWrite } from '#/state/lookbook/replica-state';
import { hasPhoto, survivorOf } from '#/state/merging/survivor';
import { type Draft, outlivesAccess } from './draft';
import type { DraftStore } from './draft-store';
import { moveToSurvivor } from './follow-merge';
import { isLookDraft } from './look-draft';

type Lookbooks = Readonly<Record<string, LookbookView>>;
type Writes = readonly QueuedWrite[];

function isObsolete(draft: Draft, lookbook: LookbookView | undefined): boolean {
  if (!lookbook) return false;
  if (lookbook.status === 'ended') return !outlivesAccess(draft);
  const has = (id = '') => lookbook.lookById.has(id);
  const isSettled = lookbook.status === 'ready' && !lookbook.isPartial;
  const lookIsDeleted = !!draft.lookWasSeen && isSettled && !has(draft.lookId);
  // The app can be killed between queueing a draft's Looks and dropping the draft.
  const wasSaved = isLookDraft(draft) && !draft.value.saving && has(draft.photos[0]?.id);
  return lookIsDeleted || wasSaved;
}

function follow(store: DraftStore, draft: Draft, lookbooks: Lookbooks, writes: Writes): void {
  const { lookId, lookWasSeen, lookPhotoId } = draft;
  const holder =
    lookId && !lookWasSeen && Object.values(lookbooks).find(each => each.lookById.has(lookId));
  if (holder) return store.update(draft, () => ({ ownerId: holder.ownerId, lookWasSeen: true }));

  const lookbook = lookbooks[draft.ownerId];
  const look = lookId && lookWasSeen && lookbook && survivorOf(lookbook, lookId, lookPhotoId);
  if (!look) {
    if (isObsolete(draft, lookbook)) store.discard(draft);
  } else if (look.id !== lookId) {
    // Until it is sent, a merge can still be undone.
    const isUnsent = writes.some(one => one.type === 'mergeLooks' && one.lookIds.includes(lookId));
    if (!isUnsent) moveToSurvivor(store, draft, look);
  } else if (!hasPhoto(look, lookPhotoId)) {
    store.update(draft, () => ({ lookPhotoId: look.photos[0]?.id }));
  }
}

/**
 * Hands a merged Look's drafts to the survivor, and drops those whose Look is deleted or whose
 * lookbook the user may no longer see.
 */
export function followLookbooks(store: DraftStore, lookbooks: Lookbooks, writes: Writes = []) {
  for (const ref of store.drafts) {
    // Each change runs this again, which may already have dealt with the later drafts.
    const draft = store.find(ref);
    if (draft) follow(store, draft, lookbooks, writes);
  }
}
