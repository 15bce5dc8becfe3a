import { useState } from 'react';
import { describePhotoProblem } from '#/components/capture/photo-problem';
import { usePhotoPicking } from '#/components/capture/usePhotoPicking';
import { PhotoError } from '#/device/photos/photo-error';
import { keepPickedPhoto } from '#/device/photos/prepare-photo';
import { newId } from '#/device/system/ids';
import type { PhotoSource } from '#/device/types';
import { useUnsentForm } from '#/state/drafts/unsent-form';
import { session } from '#/state/session/session';
import { dropUnsentPhoto, useUnsentPhoto } from '#/state/threads/unsent-messages';

export const useMessageText = (lookId: string) => useUnsentForm<string>(`message.${lookId}`);

/** The photo that waits in the composer, kept like its text, or why the one picked could not be used. */
export function useAttachment(lookId: string) {
  const picking = usePhotoPicking();
  const [photoId, setPhotoId] = useUnsentForm<string>(`attachment.${lookId}`);
  const photo = useUnsentPhoto(photoId);
  const [preparing, setPreparing] = useState(false);
  const [unusable, setUnusable] = useState<string>();

  function replaceWith(id: string | null) {
    setPhotoId(id);
    // A file that stays behind goes at sign-out.
    if (photoId) dropUnsentPhoto(photoId).catch(() => undefined);
  }

  async function pick(source: PhotoSource) {
    setUnusable(undefined);
    const [picked] = await picking.pick(source, 1);
    if (!picked) return;
    setPreparing(true);
    try {
      const id = newId();
      await keepPickedPhoto(session().space.messagePhotos, id, picked);
      replaceWith(id);
    } catch (error) {
      const problem = error instanceof PhotoError ? error.problem : 'storage';
      setUnusable(describePhotoProblem({ problem, name: picked.name }));
    } finally {
      setPreparing(false);
    }
  }

  function clear() {
    replaceWith(null);
    setUnusable(undefined);
    picking.dismissProblem();
  }

  const problem = unusable ? { message: unusable, inSettings: false } : picking.problem;
  return { photo, preparing, problem, pick, clear };
}
