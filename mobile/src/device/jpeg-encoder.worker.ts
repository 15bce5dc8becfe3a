// Runs beside the page in the browser build, so that a large photo never stalls it.
import { fittedSize } from './photo-fit';

export interface EncodeRequest {
  source: Blob | ImageBitmap;
  quality: number;
}

export type EncodeAnswer = { jpeg: Blob } | { failure: string };

async function encode({ source, quality }: EncodeRequest): Promise<Blob> {
  // Decoding applies the EXIF orientation, and the canvas converts to sRGB.
  const photo = source instanceof Blob ? await createImageBitmap(source) : source;
  try {
    const { width, height } = fittedSize(photo);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!context) throw new Error('The browser gave no canvas.');
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(photo, 0, 0, width, height);
    return await canvas.convertToBlob({ type: 'image/jpeg', quality });
  } finally {
    photo.close();
  }
}

self.onmessage = async ({ data }: MessageEvent<EncodeRequest>) => {
  const answer: EncodeAnswer = await encode(data).then(
    jpeg => ({ jpeg }),
    (error: unknown) => ({ failure: String(error) }),
  );
  self.postMessage(answer);
};
