import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { disk } from './disk';

/** As on iOS: crops the upright picture, and keeps the format unless told otherwise. */
async function cropImage(uri, { offset, size, displaySize = size, format, quality = 0.9 }) {
  const cropped = sharp(fileURLToPath(uri))
    .autoOrient()
    .extract({ left: offset.x, top: offset.y, ...size })
    .resize(displaySize);
  if (format === 'jpeg') {
    cropped.flatten({ background: 'white' }).jpeg({ quality: Math.round(quality * 100) });
  }
  const bytes = await cropped.toBuffer();
  return { uri: disk.writeTemporary(bytes, '.jpg'), size: bytes.length, ...displaySize };
}

export default { cropImage: jest.fn(cropImage) };
