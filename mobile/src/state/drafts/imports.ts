import type { LookbookView } from '#/state/lookbook/lookbook';
import { edits } from '#/state/lookbook/lookbook-actions';
import { lookbookNow } from '#/state/lookbook/replica-state';
import { createForSignIn } from '#/state/session/lifetime';
import { attempt, showToast } from '#/state/session/toasts';
import { t } from '#/translations';
import { type Draft, type DraftPhoto, isUnusable, sourceOf } from './draft';
import type { DraftStore } from './draft-store';
import { lookToAdd } from './save-draft';

type Import = Draft<'import'>;

/** Each batch redraws the lookbook, so all but the first wait for a few photos. */
const SMALLEST_BATCH = 5;
const LARGEST_BATCH = 20;

const importsIn = (drafts: readonly Draft[]) =>
  drafts.filter((draft): draft is Import => draft.kind === 'import');

/** How many Looks the last finished import queued. They may still be uploading. */
export const useImportedCount = createForSignIn(() => 0);

/** The saved imports whose Looks are still being handed to the queue. */
export const importsUnderWay = (drafts: readonly Draft[]): Import[] =>
  importsIn(drafts).filter(draft => draft.value.saving);

const holdersByLooks = new WeakMap<LookbookView['looks'], Map<string | null, string>>();

/** The id of the Look that already has a photo made from the same file. */
export function lookWithPhoto({ looks }: LookbookView, photo: DraftPhoto): string | undefined {
  const { fingerprint } = sourceOf(photo);
  if (!fingerprint) return undefined;
  const holders =
    holdersByLooks.get(looks) ??
    new Map(looks.flatMap(look => look.photos.map(one => [one.fingerprint, look.id] as const)));
  holdersByLooks.set(looks, holders);
  return holders.get(fingerprint);
}

function withoutRepeats({ ownerId, photos }: Import): DraftPhoto[] {
  const lookbook = lookbookNow(ownerId);
  const seen = new Set<string>();
  return photos.filter(photo => {
    const { fingerprint } = sourceOf(photo);
    if (!fingerprint) return true;
    const holder = lookbook && lookWithPhoto(lookbook, photo);
    const isRepeat = seen.has(fingerprint) || (!!holder && holder !== photo.id);
    // Files that are broken in the same way, such as empty ones, are each to be named.
    if (photo.file) seen.add(fingerprint);
    return !isRepeat;
  });
}

/** Takes out, and counts, the photos that the lookbook or the import itself has already. */
export function leaveOutRepeats(store: DraftStore): void {
  for (const { id } of importsIn(store.drafts)) {
    const draft = store.find({ kind: 'import', id });
    const photos = draft ? withoutRepeats(draft) : [];
    if (!draft || photos.length === draft.photos.length) continue;
    const repeats = (draft.value.repeats ?? 0) + draft.photos.length - photos.length;
    store.update(draft, ({ value }) => ({ photos, value: { ...value, repeats } }));
  }
}

/** From here the import goes on by itself, also after a restart. */
export async function saveImport(store: DraftStore, id: string): Promise<void> {
  store.update({ kind: 'import', id }, ({ value, photos }) => ({
    photos: photos.filter(photo => !isUnusable(photo)),
    value: { ...value, saving: { added: 0 }, isRemainder: false },
  }));
  await store.stored;
}

/** The prepared photos that are next in the order picked, or none once only failed ones are left. */
function nextBatch(store: DraftStore) {
  // The oldest import goes first.
  for (const draft of importsUnderWay(store.drafts).reverse()) {
    const waitingAt = draft.photos.findIndex(photo => photo.picked);
    const ready = draft.photos
      .slice(0, waitingAt < 0 ? undefined : waitingAt)
      .filter(one => one.file);
    const wanted = draft.value.saving?.added ? SMALLEST_BATCH : 1;
    if (waitingAt < 0 || ready.length >= wanted) {
      return { draft, batch: ready.slice(0, LARGEST_BATCH) };
    }
  }
  return undefined;
}

/** Photos that were not added stay as a draft, where each says why. */
function end(store: DraftStore, { id, kind }: Import): void {
  const draft = store.find({ id, kind });
  if (draft?.photos.length === 0) return store.discard(draft);
  store.update({ id, kind }, ({ value }) => ({
    value: { ...value, saving: undefined, repeats: 0, isRemainder: true },
  }));
}

function finish(store: DraftStore, draft: Import): void {
  const { photos, value } = draft;
  const added = value.saving?.added ?? 0;
  const report = [
    t('capture.import.saved', { count: added }),
    !!value.repeats && t('capture.import.repeats', { count: value.repeats }),
    photos.length > 0 && t('capture.import.failed', { count: photos.length }),
  ];
  showToast(report.filter(Boolean).join(' '));
  end(store, draft);
  useImportedCount.setState(added);
}

async function queueBatch(store: DraftStore, draft: Import, batch: DraftPhoto[]): Promise<void> {
  const found = await Promise.all(batch.map(photo => lookToAdd(store, draft, photo)));
  const looks = found.filter(look => look !== undefined);
  if (store.closed) return;
  await edits().addLooks(draft.ownerId, looks);
  const queued = new Set(looks.map(look => look.id));
  store.update(draft, ({ value, photos }) => ({
    photos: photos.filter(photo => !queued.has(photo.id)),
    value: { ...value, saving: { added: (value.saving?.added ?? 0) + queued.size } },
  }));
}

export function handOverImports(store: DraftStore): void {
  store.workThrough(
    () => nextBatch(store),
    async ({ draft, batch }) => {
      if (batch.length === 0) return finish(store, draft);
      const handing = queueBatch(store, draft, batch).catch((error: unknown) => {
        // The end of a sign-in is no failure: the import goes on at the next.
        if (!store.closed) throw error;
      });
      if (!(await attempt(handing))) end(store, draft);
    },
  );
}
