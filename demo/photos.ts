import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp, { type Sharp } from 'sharp';
import { flatLay } from './drawing/flat-lay';
import { type Clothes, selfie } from './drawing/selfie';
import { group, idOf, type Svg } from './drawing/svg';
import type { Outfit } from './outfits';
import { pieceNamed } from './wardrobe';

const CACHE = fileURLToPath(new URL('build', import.meta.url));

/** Rendering is most of the demo's start-up, so each picture is rendered once and kept. */
async function jpegOf(picture: Svg, frame = (image: Sharp) => image): Promise<Buffer> {
  const file = join(CACHE, `${idOf(picture)}.jpg`);
  if (!existsSync(file)) {
    const unfinished = join(CACHE, randomUUID());
    await mkdir(CACHE, { recursive: true });
    await frame(sharp(Buffer.from(picture)))
      .jpeg({ quality: 90 })
      .toFile(unfinished);
    await rename(unfinished, file);
  }
  return readFile(file);
}

export const photoOf = ({ pieces }: Outfit): Promise<Buffer> =>
  jpegOf(flatLay(pieces.map(pieceNamed), pieces.join().length));

/** The app's tile colour, so that a picture shown whole has no bands around it. */
const BACKDROP = '#eee6df';
const AROUND = { top: 30, bottom: 30, left: 30, right: 30, background: BACKDROP };

/** One garment alone, framed closely. */
export const photoOfPiece = (name: string): Promise<Buffer> =>
  jpegOf(
    `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="900">
      <rect width="600" height="900" fill="${BACKDROP}"/>
      ${group('translate(300 150)', pieceNamed(name).drawing)}
    </svg>`,
    image => image.trim({ threshold: 4 }).extend(AROUND),
  );

export const selfieOf = (clothes: Clothes, take: number): Promise<Buffer> =>
  jpegOf(selfie(clothes, take));
