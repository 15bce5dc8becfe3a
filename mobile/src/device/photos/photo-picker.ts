import { LIMITS } from '@lookbook/core/limits';
import { Platform } from 'react-native';
import {
  type Asset,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import type { PickedPhoto, PickOutcome, PickRequest } from '#/device/types';
import { releasePhoto } from './temporary-photos';

/** The iOS editor would otherwise draw each photo at full size. */
const SHRUNK = { maxWidth: LIMITS.photoEdge, maxHeight: LIMITS.photoEdge };
/** Android's picker would turn transparency black, and convert every HEIC before it returns. */
const UNTOUCHED = { assetRepresentationMode: 'current' } as const;

function launch({ source, limit }: PickRequest): Promise<ImagePickerResponse> {
  const options: OptionsCommon = {
    mediaType: 'photo',
    ...(Platform.OS === 'ios' ? SHRUNK : UNTOUCHED),
  };
  return source === 'library'
    ? launchImageLibrary({ ...options, selectionLimit: limit })
    : launchCamera({ ...options, cameraType: source === 'selfie' ? 'front' : 'back' });
}

function toPhoto({ uri = '', fileName = '', width = 0, height = 0 }: Asset): PickedPhoto {
  return { uri, name: fileName, size: { width, height } };
}

export async function pickPhotos(request: PickRequest): Promise<PickOutcome> {
  const { errorCode, errorMessage, assets = [] } = await launch(request);
  if (errorCode === 'permission') return { status: 'denied' };
  if (errorCode === 'camera_unavailable') return { status: 'unavailable' };
  if (errorCode) return { status: 'failed', message: errorMessage ?? errorCode };

  const [first, ...rest] = assets.map(toPhoto);
  if (!first) {
    const mayBeDenied = Platform.OS === 'ios' && request.source !== 'library';
    return { status: 'cancelled', mayBeDenied };
  }
  // Not every system picker enforces `selectionLimit`.
  const surplus = rest.splice(request.limit - 1);
  surplus.forEach(releasePhoto);
  return { status: 'picked', photos: [first, ...rest], leftOut: surplus.length };
}
