import { LIMITS } from '@lookbook/core/limits';
import { Platform } from 'react-native';
import {
  type Asset,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import type { PickedPhoto, PickOutcome, PickRequest } from '#/device/types';
import { pickerFiles, releasePhoto, sweepPickerFiles } from './temporary-photos';

/** The iOS editor would otherwise draw the camera's photo at full size. */
const SHRUNK = { maxWidth: LIMITS.photoEdge, maxHeight: LIMITS.photoEdge };
/** Resizing or converting in the picker drops a photo's date, and decodes them all at once. */
const UNTOUCHED = { assetRepresentationMode: 'current' } as const;
/** Android throws at a limit above its own, which is usually 100. */
const SYSTEM_LIMIT = 0;

function launch({ source, limit }: PickRequest): Promise<ImagePickerResponse> {
  const isIos = Platform.OS === 'ios';
  if (source === 'library') {
    const selectionLimit = isIos || limit === 1 ? limit : SYSTEM_LIMIT;
    return launchImageLibrary({ mediaType: 'photo', ...UNTOUCHED, selectionLimit });
  }
  const cameraType = source === 'selfie' ? 'front' : 'back';
  return launchCamera({ mediaType: 'photo', ...(isIos ? SHRUNK : UNTOUCHED), cameraType });
}

function toPhoto({ uri = '', fileName = '', width = 0, height = 0 }: Asset): PickedPhoto {
  // Only Android's library tells a photo's own name. Otherwise it is the temporary file's.
  return { uri, name: uri.endsWith(fileName) ? '' : fileName, size: { width, height } };
}

export async function pickPhotos(request: PickRequest): Promise<PickOutcome> {
  const earlier = await pickerFiles();
  const { errorCode, errorMessage, assets = [] } = await launch(request);
  await sweepPickerFiles([...earlier, ...assets.flatMap(asset => asset.uri ?? [])]);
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
