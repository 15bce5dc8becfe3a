import { useQuery } from '@tanstack/react-query';
import { Image } from 'react-native';
import { UnreachableError } from '#/api/errors';
import type { PhotoSize } from '#/device/types';
import { queryClient } from '#/state/session/queries';
import { session } from '#/state/session/session';
import type { PhotoRef } from './lookbook';

interface WholePhoto {
  uri: string;
  size: PhotoSize;
}

async function openWhole(photo: PhotoRef): Promise<WholePhoto> {
  const { photos } = session().replica;
  const uri = await photos.uri(photo, 'full');
  // Offline the store answers with the thumbnail, which must never take the photo's place.
  const thumbnails = 'imageKey' in photo ? await photos.findThumbnails([photo]) : [];
  if (!uri || thumbnails.includes(uri)) throw new UnreachableError();
  const size = await new Promise<PhotoSize>((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve({ width, height }), reject),
  );
  return { uri, size };
}

/** A photo at its full size, to crop. */
export const useWholePhoto = (photo: PhotoRef) =>
  useQuery(
    { queryKey: ['other', 'wholePhoto', photo], queryFn: () => openWhole(photo), gcTime: 0 },
    queryClient,
  );
