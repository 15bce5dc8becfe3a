import { LIMITS } from '@lookbook/core/limits';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { releasePhoto } from './temporary-photos';
import type { PickedPhoto, PickOutcome, PickRequest } from './types';

function launch({ source, limit }: PickRequest): Promise<ImagePickerResponse> {
  const options: OptionsCommon = {
    mediaType: 'photo',
    // On iOS the picker shrinks each photo, since the editor would draw it at full size twice.
    // Android's would turn transparency black, so there the encoder gets the original.
    ...(Platform.OS === 'ios' && { maxWidth: LIMITS.photoEdge, maxHeight: LIMITS.photoEdge }),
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
