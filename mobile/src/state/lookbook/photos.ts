import type { ImageSize } from '@lookbook/core/api/images';
import { useEffect, useMemo, useState } from 'react';
import { logError } from '#/device/system/log';
import { session, sessionIfAny } from '#/state/session/session';
import { type PhotoRef, storedPhotosOf } from '#/sync/lookbook-view';
import { useIsOffline } from './sync-status';

const photoKey = (photo: PhotoRef) =>
  'uri' in photo ? photo.uri : 'file' in photo ? photo.file : photo.imageKey;

/** An address for `Image`: undefined while it is fetched, null if there is nothing to show. */
export function usePhotoUri(photo: PhotoRef, size: ImageSize): string | null | undefined {
  const key = `${size} ${photoKey(photo)}`;
  const [found, setFound] = useState<{ key: string; uri: string | null }>();
  const known = size === 'thumb' ? sessionIfAny()?.replica.photos.knownThumbnail(photo) : undefined;
  // The store forgets a thumbnail after many others, while its tile may still be mounted.
  // eslint-disable-next-line react-hooks/exhaustive-deps -- once for each photo
  const knownAtFirst = useMemo(() => known, [key]);
  // A download that failed is tried again when the server is back.
  const offline = useIsOffline();

  useEffect(() => {
    let wanted = true;
    const find = async () => session().replica.photos.uri(photo, size);
    void find()
      .catch((error: unknown) => {
        logError(error, 'photos.find');
        return null;
      })
      .then(uri => wanted && (!known || uri !== knownAtFirst) && setFound({ key, uri }));
    return () => {
      wanted = false;
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `key` stands for `photo` and `size`
  }, [key, offline]);

  // A recycled tile must not show the photo of the Look that it held before.
  return known ?? (found?.key === key ? found.uri : knownAtFirst);
}

/** The keys of those photos that the server has. */
export const imageKeysOf = (shown: readonly { photo: PhotoRef }[]): string[] =>
  storedPhotosOf(shown).map(photo => photo.imageKey);
