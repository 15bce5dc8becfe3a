import { LIMITS } from '@lookbook/core/limits';
import { isHeic } from '@lookbook/core/photos';
import { heldBlob, holdBlob } from '#/device/storage/blob-urls.web';
import type { EncodedPhoto, PickedPhoto } from '#/device/types';
import { isHeicCutShort } from './heic-length.web';
import type { EncodeRequest } from './jpeg-encoder.worker';
// Inlined, so that a photo can be added without a connection.
import EncoderWorker from './jpeg-encoder.worker?worker&inline';
import { PhotoError } from './photo-error';
import { asText, isDisplayP3 } from './photo-headers.web';
import { askWorker, WorkerError } from './worker-calls.web';

type Picture = Omit<EncodeRequest, 'quality'>;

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

async function decodeHeic(file: Blob): Promise<Picture> {
  if (!isHeic(asText(await file.slice(0, 12).arrayBuffer()))) throw new PhotoError('unreadable');
  const { heicTo } = await import('heic-to/csp').catch((error: unknown) => {
    throw new PhotoError('needsConnection', error);
  });
  return {
    source: await heicTo({ blob: file, type: 'bitmap' }),
    displayP3: await isDisplayP3(file),
  };
}

/** `preparePhoto` sends one photo at a time, so they can share a worker. */
async function encodeInWorker(request: EncodeRequest): Promise<Blob> {
  const { source } = request;
  worker ??= new EncoderWorker();
  try {
    return await askWorker(worker, request, source instanceof Blob ? [] : [source]);
  } catch (error) {
    if (error instanceof WorkerError) worker = undefined;
    throw error;
  }
}

export async function encodeJpeg({ uri }: PickedPhoto, quality: number): Promise<EncodedPhoto> {
  const file = heldBlob(uri);
  if (!file) throw new PhotoError('missing');
  if (await isHeicCutShort(file)) throw new PhotoError('unreadable');
  const pixels = await countPixels(uri);
  if (pixels !== null && pixels > LIMITS.uploadPixels) throw new PhotoError('tooLarge');
  const picture = pixels === null ? await decodeHeic(file) : { source: file };
  const jpeg = await encodeInWorker({ ...picture, quality });
  return { uri: holdBlob(jpeg), bytes: jpeg.size };
}
