import path from 'node:path';
import sharp from 'sharp';
import { disk } from './disk';

const answers = [];

/** As on iOS: the format stays, `selectionLimit` is ignored, and a broken file has no size. */
async function toAsset(bytes, { maxWidth, maxHeight }) {
  const metadata = await sharp(bytes)
    .metadata()
    .catch(() => null);
  const size = metadata?.autoOrient ?? { width: 0, height: 0 };
  if (maxWidth && maxHeight && (size.width > maxWidth || size.height > maxHeight)) {
    const shrunk = sharp(bytes).autoOrient().resize(maxWidth, maxHeight, { fit: 'inside' });
    return toAsset(await shrunk.toBuffer(), {});
  }
  const uri = disk.writeTemporary(bytes, '.jpg');
  return { uri, fileName: path.basename(uri), type: 'image/jpg', ...size };
}

/** Says what the user does in the next picker that opens. Untold, they cancel. */
export const picker = {
  choose(...photos) {
    answers.push(async options => ({
      assets: await Promise.all(photos.map(bytes => toAsset(bytes, options))),
    }));
  },
  /** 'camera_unavailable', 'permission' or 'others'. Errors resolve; they never reject. */
  fail: (errorCode, errorMessage) => answers.push(async () => ({ errorCode, errorMessage })),
  reset: () => answers.splice(0),
};

const launch = async options => (await answers.shift()?.(options)) ?? { didCancel: true };

export const launchCamera = jest.fn(launch);
export const launchImageLibrary = jest.fn(launch);
