import QuickLRU from 'quick-lru';
import { useEffect, useReducer } from 'react';
import { Image } from 'react-native';
import type { PhotoSize } from '#/device/types';
import { perSignIn } from '#/state/session/lifetime';
import type { PhotoRef } from './lookbook';
import { usePhotoUri } from './photos';

const sizes = perSignIn(() => new QuickLRU<string, PhotoSize | null>({ maxSize: 500 }));

/** Its thumbnail's size, which has its shape: undefined until known, null if it cannot be read. */
export function usePhotoSize(photo: PhotoRef): PhotoSize | null | undefined {
  const uri = usePhotoUri(photo, 'thumb');
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const size = typeof uri === 'string' ? sizes().get(uri) : uri;
  const isUnknown = size === undefined;
  useEffect(() => {
    if (!uri || !isUnknown) return;
    const found = (measured: PhotoSize | null) => {
      sizes().set(uri, measured);
      redraw();
    };
    Image.getSize(
      uri,
      (width, height) => found({ width, height }),
      () => found(null),
    );
  }, [uri, isUnknown]);
  return size;
}
