// Runs beside the page in the browser build, so that a large photo never stalls it.
import { fittedSize } from './photo-fit';
import { takeWebpOrientation } from './photo-headers.web';
import { answerRequests } from './worker-calls.web';

export interface EncodeRequest {
  /** A file that the browser can decode, or the pixels of one that it cannot. */
  source: Blob | ImageBitmap;
  /** The pixels are Display P3 although they are labelled sRGB. */
  displayP3?: boolean;
  quality: number;
}

/** The turn about the centre that undoes each EXIF orientation. From 5 on, the sides swap. */
const UPRIGHT: Record<number, [number, number, number, number]> = {
  2: [-1, 0, 0, 1],
  3: [-1, 0, 0, -1],
  4: [1, 0, 0, -1],
  5: [0, 1, 1, 0],
  6: [0, 1, -1, 0],
  7: [0, -1, -1, 0],
  8: [0, -1, 1, 0],
};

async function decode({ source }: EncodeRequest): Promise<[ImageBitmap, number]> {
  if (!(source instanceof Blob)) return [source, 1];
  const [file, ofWebp] = await takeWebpOrientation(source);
  // This applies the orientation and the colour profile of a JPEG or PNG.
  return [await createImageBitmap(file), ofWebp];
}

function drawOnWhite(photo: ImageBitmap, orientation: number): OffscreenCanvasRenderingContext2D {
  const { width, height } = fittedSize(photo);
  const [a, b, c, d] = UPRIGHT[orientation] ?? [1, 0, 0, 1];
  const canvas = a === 0 ? new OffscreenCanvas(height, width) : new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser gave no canvas.');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.setTransform(a, b, c, d, canvas.width / 2, canvas.height / 2);
  context.drawImage(photo, -width / 2, -height / 2, width, height);
  return context;
}

/** The canvas converts the pixels to sRGB once they carry their true label. */
function convertFromP3(context: OffscreenCanvasRenderingContext2D): void {
  const { width, height } = context.canvas;
  const { data } = context.getImageData(0, 0, width, height);
  context.putImageData(new ImageData(data, width, height, { colorSpace: 'display-p3' }), 0, 0);
}

async function encode(request: EncodeRequest): Promise<Blob> {
  const { displayP3, quality } = request;
  const [photo, orientation] = await decode(request);
  try {
    const context = drawOnWhite(photo, orientation);
    if (displayP3) convertFromP3(context);
    return await context.canvas.convertToBlob({ type: 'image/jpeg', quality });
  } finally {
    photo.close();
  }
}

answerRequests(encode);
