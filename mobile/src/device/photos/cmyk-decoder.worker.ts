// Chromium ignores the profile of a CMYK JPEG and offers no way to its inks, so the browser build
// decodes these itself.
import { eIntent, Profile, Transform } from 'jscolorengine';
import pressProfileUrl from 'pdfjs-dist/iccs/CGATS001Compat-v2-micro.icc?url&inline';
import { JpegImage } from 'pdfjs-dist/legacy/image_decoders/pdf.image_decoders.mjs';
import { fittedSize } from './photo-fit';
import { answerRequests } from './worker-calls.web';

export interface CmykRequest {
  file: Blob;
  profile: Blob;
}

/** The decoder shrinks by dropping pixels, so it leaves this much for the canvas to smooth. */
const OVERSAMPLING = 2;

async function readProfile(file: Blob): Promise<Profile> {
  const profile = new Profile();
  if (file.size > 0) profile.loadBinary(new Uint8Array(await file.arrayBuffer()));
  return profile;
}

async function inksToSrgb(embedded: Blob): Promise<Transform> {
  const own = await readProfile(embedded);
  // Without a usable profile, the convention is to assume the common American press.
  const profile =
    own.loaded && own.outputChannels === 4
      ? own
      : await readProfile(await (await fetch(pressProfileUrl)).blob());
  const transform = new Transform({ buildLut: true, dataFormat: 'int8' });
  transform.create(profile, '*srgb', eIntent.perceptual);
  return transform;
}

answerRequests(async ({ file, profile }: CmykRequest): Promise<ImageBitmap> => {
  // The browser refuses a file that is cut short, which this decoder would pad.
  (await createImageBitmap(file)).close();
  const jpeg = new JpegImage();
  jpeg.parse(new Uint8Array(await file.arrayBuffer()));
  const fitted = fittedSize(jpeg);
  const width = Math.min(jpeg.width, fitted.width * OVERSAMPLING);
  const height = Math.min(jpeg.height, fitted.height * OVERSAMPLING);
  // `isSourcePDF` leaves the values as stored, where 255 means no ink.
  const inks = jpeg.getData({ width, height, isSourcePDF: true }).map(level => 255 - level);
  const pixels = (await inksToSrgb(profile)).array(inks, false, true);
  return createImageBitmap(new ImageData(pixels, width, height));
});
