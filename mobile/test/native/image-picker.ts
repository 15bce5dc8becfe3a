import path from 'node:path';
import { Platform } from 'react-native';
import sharp from 'sharp';
import { disk } from './disk';

const answers = [];

const ANDROID_PREFIX = 'rn_image_picker_lib_temp_';
const ANDROID_MOST_PHOTOS = 100;

/** The format stays, resizing drops the metadata, and a broken file has no size. */
async function toAsset(photo, { maxWidth, maxHeight, cameraType }) {
  const { bytes = photo, name = '1000000042.jpg' } = photo;
  const metadata = await sharp(bytes)
    .metadata()
    .catch(() => null);
  const size = metadata?.autoOrient ?? { width: 0, height: 0 };
  if (maxWidth && maxHeight && (size.width > maxWidth || size.height > maxHeight)) {
    const shrunk = sharp(bytes).autoOrient().resize(maxWidth, maxHeight, { fit: 'inside' });
    return toAsset(await shrunk.toBuffer(), { cameraType });
  }
  const isAndroid = Platform.OS === 'android';
  const copy = () => disk.writeTemporary(bytes, '.jpg', isAndroid ? ANDROID_PREFIX : '');
  const uri = copy();
  if (!isAndroid || cameraType) return { uri, fileName: path.basename(uri), ...size };
  // Android's library gives the photo's own name, and leaves a second copy that it never mentions.
  copy();
  return { uri, fileName: name, ...size };
}

/** Says what the user does in the next picker that opens. Untold, they cancel. */
export const picker = {
  /** Each is bytes, or `{ bytes, name }`. `selectionLimit` is not enforced. */
  choose(...photos) {
    answers.push(async options => ({
      assets: await Promise.all(photos.map(photo => toAsset(photo, options))),
    }));
  },
  /** 'camera_unavailable', 'permission' or 'others'. Errors resolve; they never reject. */
  fail: (errorCode, errorMessage) => answers.push(async () => ({ errorCode, errorMessage })),
  reset: () => answers.splice(0),
};

async function launch(options) {
  if (Platform.OS === 'android' && options.selectionLimit > ANDROID_MOST_PHOTOS) {
    throw new Error('Max items must be less or equals MediaStore.getPickImagesMaxLimit()');
  }
  return (await answers.shift()?.(options)) ?? { didCancel: true };
}

export const launchCamera = jest.fn(launch);
export const launchImageLibrary = jest.fn(launch);
