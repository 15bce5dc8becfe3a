import { PhotoError } from '#/device/photos/photo-error';
import { keepPickedPhoto } from '#/device/photos/prepare-photo';
import { newId } from '#/device/system/ids';
import type { PickedPhoto } from '#/device/types';
import type { DraftPhoto } from './draft';
import type { DraftStore } from './draft-store';

async function prepare(store: DraftStore, picked: PickedPhoto): Promise<Partial<DraftPhoto>> {
  try {
    const file = `${newId()}.jpg`;
    await keepPickedPhoto(store.folder, file, picked);
    return { file };
  } catch (error) {
    return { problem: error instanceof PhotoError ? error.problem : 'storage' };
  }
}

/** Prepares picked photos in the background. The newest draft's go first. */
export function preparePhotos(store: DraftStore): void {
  store.workThrough(
    () => store.photos.find(photo => photo.picked),
    async ({ id, picked }) => {
      if (!picked) return;
      const outcome = await prepare(store, picked);
      if (outcome.file) store.own(outcome.file);
      const done = { ...outcome, picked: undefined };
      store.updatePhoto(id, current => (current.picked === picked ? done : {}));
    },
  );
}
