import { BOARD, type Place } from '@lookbook/core/boards/board';
import { type Crop, cropInPixels } from '@lookbook/core/crop';
import sharp, { type OverlayOptions } from 'sharp';
import { drawGarment, type Source } from './garment';

const BOARD_PIXELS = 1060;
/** The board as a phone shows it while it is being made. */
const PREVIEW_PIXELS = 700;

export interface Laid {
  source: Source;
  crop: Crop;
  place: Place;
}

/** What would hang below the board is never drawn, so no shape of crop can make the work large. */
function drawPlaced({ source, crop, place }: Laid, boardWidth: number) {
  const part = cropInPixels(crop, source.size);
  const width = Math.max(1, Math.round(place.width * boardWidth));
  const wanted = (width * part.height) / part.width;
  const room = ((1 - place.y) / BOARD.ratio + BOARD.halo) * boardWidth;
  const shown = { ...crop, height: crop.height * Math.min(1, room / wanted) };
  const height = Math.max(1, Math.round(Math.min(wanted, room)));
  return drawGarment(source, shown, { width, height }, boardWidth);
}

/** Later items lie on top. */
export async function drawBoard(items: readonly Laid[]) {
  const [width, height] = [BOARD_PIXELS, Math.round(BOARD_PIXELS / BOARD.ratio)];
  // The ground is drawn larger and trimmed, since a layer must not be larger than what it lies on.
  const margin = 2 * Math.ceil(BOARD.halo * width);
  const layers: OverlayOptions[] = [];
  for (const item of items) {
    const { pixels: input, raw, halo } = await drawPlaced(item, width);
    const [left, top] = [item.place.x * width, item.place.y * height].map(
      at => Math.round(at) + margin - halo,
    );
    layers.push({ input, raw, left, top });
  }
  const raw = { width: width + 2 * margin, height: height + 2 * margin, channels: 4 } as const;
  const ground = sharp({ create: { ...raw, background: BOARD.ground } });
  const pixels = await ground.composite(layers).raw().toBuffer();
  return sharp(pixels, { raw }).extract({ left: margin, top: margin, width, height }).removeAlpha();
}

export async function drawPreview(source: Source, crop: Crop, width: number) {
  const item = { source, crop, place: { x: 0, y: 0, width } };
  const { pixels, raw, isCutOut } = await drawPlaced(item, PREVIEW_PIXELS);
  const webp = await sharp(pixels, { raw }).webp({ quality: 80, effort: 1 }).toBuffer();
  return { uri: `data:image/webp;base64,${webp.toString('base64')}`, isCutOut };
}
