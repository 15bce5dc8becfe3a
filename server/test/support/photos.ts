import sharp from 'sharp';

/** A plain picture, to be encoded as the test needs. */
export const canvas = (width = 60, height = 80, background = '#b5651d') =>
  sharp({ create: { width, height, channels: 3, background } });

export const drawPhoto = (width?: number, height?: number, background?: string) =>
  canvas(width, height, background).jpeg().toBuffer();
