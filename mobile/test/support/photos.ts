import { waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import { disk } from '../native/disk';

/** A JPEG of one colour. */
export function drawPhoto({ width = 600, height = 800, colour = '#7a5c3e' } = {}) {
  return sharp({ create: { width, height, channels: 3, background: colour } })
    .jpeg()
    .toBuffer();
}

/** Released photos are deleted in the background. */
export function expectTemporaryFiles(count) {
  return waitFor(() => expect(disk.temporaryFiles()).toHaveLength(count));
}
