import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { flatLay } from './drawing/flat-lay';
import { type Clothes, selfie } from './drawing/selfie';
import { idOf, type Svg } from './drawing/svg';
import type { Outfit } from './outfits';
import { pieceNamed } from './wardrobe';

const CACHE = fileURLToPath(new URL('build', import.meta.url));

/** Rendering is most of the demo's start-up, so each picture is rendered once and kept. */
async function jpegOf(picture: Svg): Promise<Buffer> {
  const file = join(CACHE, `${idOf(picture)}.jpg`);
  if (!existsSync(file)) {
    const unfinished = join(CACHE, randomUUID());
    await mkdir(CACHE, { recursive: true });
    await sharp(Buffer.from(picture)).jpeg({ quality: 90 }).toFile(unfinished);
    await rename(unfinished, file);
  }
  return readFile(file);
}

export const photoOf = ({ pieces }: Outfit): Promise<Buffer> =>
  jpegOf(flatLay(pieces.map(pieceNamed), pieces.join().length));

export const selfieOf = (clothes: Clothes, take: number): Promise<Buffer> =>
  jpegOf(selfie(clothes, take));
