import { photoDay } from '@lookbook/core/photo-day';
import { inspectPhoto } from '#/device/photos/inspect-photo';
import { problemBehind } from '#/device/photos/photo-error';
import { withPreparedPhoto } from '#/device/photos/prepare-photo';
import { newId } from '#/device/system/ids';
import { logAs } from '#/device/system/log';
import { today } from '#/state/session/today';
import type { DraftPhoto, Original } from './draft';
import type { DraftStore } from './draft-store';

type Step = (store: DraftStore, original: Original) => Promise<Partial<DraftPhoto>>;

/** Where the device had no room to keep it, the picker's own file serves while it lasts. */
const uriOf = async (store: DraftStore, { file, uri }: Original) =>
  (await store.folder.uri(file).catch(logAs('drafts.findOriginal'))) ?? uri;

/** Out of the picker's temporary place, so that it outlasts a restart. */
const keep: Step = async (store, original) => {
  const { file, uri } = original;
  const take = async () => (await store.folder.has(file)) || store.folder.take(file, uri);
  await take().catch(logAs('drafts.keepOriginal'));
  store.own(file);
  return { picked: { ...original, next: 'read' } };
};

const read: Step = async (store, original) => {
  const { dateTimeOriginal, fingerprint } = await inspectPhoto(await uriOf(store, original));
  const takenOn = photoDay({ dateTimeOriginal, fileName: original.name }, today());
  return { picked: { ...original, takenOn, fingerprint, next: 'convert' } };
};

const convert: Step = async (store, original) => {
  const { takenOn, fingerprint } = original;
  const file = `${newId()}.jpg`;
  const picked = { ...original, uri: await uriOf(store, original) };
  await withPreparedPhoto(picked, uri => store.folder.keep(file, uri));
  return { picked: undefined, file, takenOn, fingerprint };
};

const failed = (error: unknown): Partial<DraftPhoto> => ({
  picked: undefined,
  problem: problemBehind(error),
});

/** Each turn redraws the screen, so a step takes as many photos as its use of memory allows. */
const STEPS = [
  { name: 'keep', step: keep, atOnce: 50 },
  { name: 'read', step: read, atOnce: 6 },
  { name: 'convert', step: convert, atOnce: 1 },
] as const;

/** The ids of the photos that a screen is waiting to show. */
export const photosInView = new Set<string>();

/** What is in view goes first, and a single photo never waits behind an import. */
function waitingFor(store: DraftStore, step: Original['next'], most: number) {
  const drafts = [...store.drafts].sort((a, b) => a.photos.length - b.photos.length);
  const waiting = drafts.flatMap(draft => draft.photos).filter(one => one.picked?.next === step);
  const inView = step === 'convert' ? waiting.filter(({ id }) => photosInView.has(id)) : [];
  const next = (inView.length > 0 ? inView : waiting).slice(0, most);
  return next.length > 0 ? next.flatMap(({ picked }) => picked ?? []) : undefined;
}

/** Each step goes through the picked photos in order at its own pace. */
export function preparePhotos(store: DraftStore): void {
  for (const { name, step, atOnce } of STEPS) {
    store.workThrough(
      () => waitingFor(store, name, atOnce),
      async originals => {
        const run = async (original: Original) =>
          [original, await step(store, original).catch(failed)] as const;
        const outcomes = new Map<Original | undefined, Partial<DraftPhoto>>(
          await Promise.all(originals.map(run)),
        );
        for (const { file } of outcomes.values()) if (file) store.own(file);
        // A photo that was replaced or removed meanwhile finds no outcome, and its files are swept.
        store.updatePhotos(({ picked }) => outcomes.get(picked));
      },
    );
  }
}
