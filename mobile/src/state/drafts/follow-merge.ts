import { joinNotes } from '@lookbook/core/looks/merge';
import type { LookView } from '#/state/lookbook/lookbook';
import type { Draft, DraftKind } from './draft';
import type { DraftStore } from './draft-store';

const isKind = <Kind extends DraftKind>(draft: Draft, kind: Kind): draft is Draft<Kind> =>
  draft.kind === kind;

/** The survivor's notes hold the old text, so what was typed takes its place there. */
function movedNotes(store: DraftStore, { value }: Draft<'notes'>, survivor: LookView) {
  const { text, base } = store.find({ kind: 'notes', id: survivor.id })?.value ?? {
    text: survivor.notes,
    base: survivor.notes,
  };
  const paragraphs = `\n\n${text}\n\n`;
  const typed =
    value.base && paragraphs.includes(`\n\n${value.base}\n\n`)
      ? paragraphs.replace(`\n\n${value.base}\n\n`, () => `\n\n${value.text}\n\n`).trim()
      : joinNotes([text, value.text]);
  return { value: { text: typed, base } };
}

function movedMessage(store: DraftStore, { value, photos }: Draft<'message'>, id: string) {
  const begun = store.find({ kind: 'message', id });
  return {
    value: [begun?.value, value].filter(Boolean).join('\n'),
    photos: photos.length > 0 ? photos : (begun?.photos ?? []),
  };
}

/** Gives the draft of a Look that was merged away to the survivor, joined with any that it has. */
export function moveToSurvivor(store: DraftStore, draft: Draft, survivor: LookView): void {
  const lookId = survivor.id;
  const id = draft.id.replace(draft.lookId ?? '', lookId);
  const moved = isKind(draft, 'notes')
    ? movedNotes(store, draft, survivor)
    : isKind(draft, 'message') && movedMessage(store, draft, id);
  // An edit keeps its id, by which its open form knows it.
  if (!moved) return store.update(draft, () => ({ lookId }));
  store.replace(draft, { ...draft, ...moved, id, lookId });
}
