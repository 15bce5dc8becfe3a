import { useState } from 'react';
import { newId } from '../../device/ids';
import { PhotoError } from '../../device/photo-error';
import { keepPickedPhoto } from '../../device/prepare-photo';
import type { PhotoSource } from '../../device/types';
import { session } from '../../stores/session';
import { useUnsentForm } from '../../stores/unsent-form';
import { dropUnsentPhoto, useUnsentPhoto } from '../../stores/unsent-messages';
import { describePhotoProblem } from '../capture/picking/photo-problem';
import { usePhotoPicking } from '../capture/picking/usePhotoPicking';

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
