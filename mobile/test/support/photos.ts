import { waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import { disk } from '../native/disk';

/** A JPEG of one colour. `taken` is written as a camera does: `2025:01:03 08:15:00`. */
export function drawPhoto({ width = 600, height = 800, colour = '#7a5c3e', taken = '' } = {}) {
  return sharp({ create: { width, height, channels: 3, background: colour } })
    .withExif(taken ? { IFD2: { DateTimeOriginal: taken } } : {})
    .jpeg()
    .toBuffer();
}

/** Released photos are deleted in the background. */
export function expectTemporaryFiles(count) {
  return waitFor(() => expect(disk.temporaryFiles()).toHaveLength(count));
}
