import { DeviceEventEmitter } from 'react-native';
import sharp from 'sharp';
import { disk } from './disk';

/** What only an Android phone has. */
export const android = {
  /** Set when nothing took Back, so that the system left the app. */
  hasLeftApp: false,
  pressBack: () => DeviceEventEmitter.emit('hardwareBackPress'),
  reset: () => (android.hasLeftApp = false),
};

/** As PhotoEncoderModule.kt, which takes a path and no file address. */
async function encodeJpeg(path, longEdge, quality) {
  const bytes = await sharp(path)
    .autoOrient()
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: Math.round(quality * 100) })
    .toBuffer();
  return { uri: disk.writeTemporary(bytes, '.jpg'), bytes: bytes.length };
}

async function cutJpeg(path, quarterTurns, left, top, width, height) {
  const turned = sharp(path).rotate(90 * quarterTurns);
  const bytes = await turned.extract({ left, top, width, height }).jpeg().toBuffer();
  return { uri: disk.writeTemporary(bytes, '.jpg'), bytes: bytes.length };
}

export const androidModules = {
  DeviceEventManager: { invokeDefaultBackPressHandler: () => (android.hasLeftApp = true) },
  // Untold, the user has allowed nothing.
  PermissionsAndroid: { checkPermission: async () => false },
  PhotoEncoderAndroid: { encodeJpeg, cutJpeg },
};
