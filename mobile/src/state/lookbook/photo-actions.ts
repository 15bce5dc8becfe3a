import { photoDay } from '@lookbook/core/photo-day';
import { cutPhoto } from '#/device/photos/cut-photo';
import { inspectPhoto } from '#/device/photos/inspect-photo';
import { withPreparedPhoto } from '#/device/photos/prepare-photo';
import { releasePhoto } from '#/device/photos/temporary-photos';
import type { PhotoCut, PickedPhoto } from '#/device/types';
import { formatDay } from '#/format/dates';
import { hasPhoto } from '#/state/merging/survivor';
import { showHeld } from '#/state/session/held-toast';
import { session } from '#/state/session/session';
import { attempt, showErrorToast, showToast, undoWith } from '#/state/session/toasts';
import { today } from '#/state/session/today';
import type { WantedPhoto } from '#/sync/records/photo-writes';
import { t } from '#/translations';
import type { LookView, PhotoView } from './lookbook';
import { edits } from './lookbook-actions';
import { lookbookNow } from './replica-state';

type Facts = Omit<WantedPhoto, 'photoUri'>;

async function keepPhoto({ ownerId, id }: LookView, picked: PickedPhoto, facts: Facts) {
  // Taken first, so that slow work cannot end in the next person's queue.
  const editor = edits();
  await withPreparedPhoto(picked, photoUri => editor.addPhoto(ownerId, id, { ...facts, photoUri }));
}

/** A dated photo of one's own selfie Look is a wear on its day. Rejects if it cannot be used. */
export async function addPhoto(look: LookView, picked: PickedPhoto, fromCamera: boolean) {
  try {
    const { dateTimeOriginal, fingerprint } = await inspectPhoto(picked.uri);
    if (fingerprint && look.photos.some(photo => photo.fingerprint === fingerprint)) {
      return showToast(t('photos.alreadyHas'));
    }
    const takenOn = fromCamera
      ? today()
      : photoDay({ dateTimeOriginal, fileName: picked.name }, today());
    const isWear =
      look.kind === 'selfie' &&
      look.ownerId === session().space.userId &&
      !look.wears.some(wear => wear.wornOn === takenOn);
    const wornOn = isWear ? takenOn : undefined;
    await keepPhoto(look, picked, { takenOn, fingerprint, wornOn });
    if (!wornOn) return showToast(t('photos.added'));
    showToast(t('photos.addedAndLogged', { date: formatDay(wornOn, today()) }), {
      ...undoWith(() => edits().undoWear(look.id, wornOn)),
      testID: 'toast-remove',
      label: t('photos.dontLog'),
    });
  } finally {
    releasePhoto(picked);
  }
}

/** The cut takes the photo's place and day, and the original is erased. Resolves with its id. */
export async function replaceWithCut(look: LookView, photo: PhotoView, uri: string, cut: PhotoCut) {
  const size = { width: cut.width, height: cut.height };
  const picked = { uri: await cutPhoto(uri, cut), name: '', size };
  const { id: replaces, takenOn, fingerprint } = photo;
  await keepPhoto(look, picked, { replaces, takenOn, fingerprint, isCut: true }).finally(() =>
    releasePhoto(picked),
  );
  const now = lookbookNow(look.ownerId)?.lookById.get(look.id);
  return now?.photos.find(({ id }) => !hasPhoto(look, id))?.id ?? replaces;
}

export async function chooseCover(look: LookView, photo: PhotoView) {
  const choose = (photoId: string) => edits().chooseCover(look.ownerId, look.id, photoId);
  const before = look.photos[0]!.id;
  if (!(await attempt(choose(photo.id)))) return;
  showToast(
    t('photos.coverChosen'),
    undoWith(() => choose(before)),
  );
}

export async function removePhoto(look: LookView, photo: PhotoView) {
  const held = await edits().removePhoto(look.ownerId, look.id, photo.id).catch(showErrorToast);
  if (held) showHeld(t('photos.removed'), held);
}

/** Undo merges the new Look back. */
export async function splitPhoto(look: LookView, photo: PhotoView, open: (lookId: string) => void) {
  const lookId = await edits().splitPhoto(look.id, photo.id).catch(showErrorToast);
  if (!lookId) return;
  const putBack = async () => {
    (await edits().mergeLooks([{ lookIds: [look.id, lookId] }])).release();
    if (photo === look.photos[0]) await edits().chooseCover(look.ownerId, look.id, photo.id);
  };
  showToast(
    t('photos.splitDone'),
    { testID: 'toast-open', label: t('photos.openSplit'), onPress: () => open(lookId) },
    undoWith(putBack),
  );
}
