import { LIMITS } from '@lookbook/core/limits';
import { heldBlob, holdBlob } from './blob-urls.web';
import type { EncodeAnswer, EncodeRequest } from './jpeg-encoder.worker';
// Inlined, so that a photo can be added without a connection.
import EncoderWorker from './jpeg-encoder.worker?worker&inline';
import { PhotoError } from './photo-error';
import { isDisplayP3 } from './photo-headers.web';
import type { EncodedPhoto, PickedPhoto } from './types';

const HEIC_SIGNATURE = /^ftyp(hei[cxms]|hev[cx]|mif1|msf1)$/;

let worker: Worker | undefined;

/** Reads only the header. Null when the browser does not know the format. */
function countPixels(uri: string): Promise<number | null> {
  return new Promise(resolve => {
    const image = new Image();
    image.onload = () => resolve(image.naturalWidth * image.naturalHeight);
    image.onerror = () => resolve(null);
    image.src = uri;
  });
}

async function decodeHeic(file: Blob): Promise<Omit<EncodeRequest, 'quality'>> {
  if (!HEIC_SIGNATURE.test(await file.slice(4, 12).text())) throw new PhotoError('unreadable');
  const { heicTo } = await import('heic-to/csp').catch((error: unknown) => {
    throw new PhotoError('needsConnection', error);
  });
  return {
    source: await heicTo({ blob: file, type: 'bitmap' }),
    displayP3: await isDisplayP3(file),
  };
}

/** `preparePhoto` sends one photo at a time, so the next answer is this request's. */
function encodeInWorker(request: EncodeRequest): Promise<Blob> {
  const encoder = (worker ??= new EncoderWorker());
  return new Promise((resolve, reject) => {
    encoder.onmessage = ({ data }: MessageEvent<EncodeAnswer>) =>
      'jpeg' in data ? resolve(data.jpeg) : reject(new Error(data.failure));
    encoder.onerror = event => {
      worker = undefined;
      reject(new Error(event.message));
    };
    encoder.postMessage(request, request.source instanceof Blob ? [] : [request.source]);
  });
}

export async function encodeJpeg({ uri }: PickedPhoto, quality: number): Promise<EncodedPhoto> {
  const file = heldBlob(uri);
  if (!file) throw new PhotoError('missing');
  const pixels = await countPixels(uri);
  if (pixels !== null && pixels > LIMITS.uploadPixels) throw new PhotoError('tooLarge');
  const picture = pixels === null ? await decodeHeic(file) : { source: file };
  const jpeg = await encodeInWorker({ ...picture, quality });
  return { uri: holdBlob(jpeg), bytes: jpeg.size };
}
