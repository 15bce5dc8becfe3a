import { randomUUID } from 'node:crypto';
import { arrange } from '@lookbook/core/boards/arrange';
import { WHOLE_PHOTO } from '@lookbook/core/crop';
import { guessCategory } from '@lookbook/core/garments/describe';
import type { Piece } from '@lookbook/core/records/piece';
import sharp from 'sharp';
import { type Person, succeeded } from '../server/test/support/caller';
import type { Outfit } from './outfits';
import { photoOfPiece } from './photos';

/** The stylist puts that outfit together from the client's own pieces. */
export async function seedBoard(client: Person, stylist: Person, outfit: Outfit) {
  const { pieces }: { pieces: Piece[] } = succeeded(await client.get('/sync?types=pieces'));
  const garments = await Promise.all(
    outfit.pieces.map(async name => {
      const imageKey = pieces.find(piece => piece.name === name)?.imageKey;
      const { width, height } = await sharp(await photoOfPiece(name)).metadata();
      return { imageKey, category: guessCategory(name), ratio: width / height };
    }),
  );
  const places = arrange(garments);
  const items = garments.map(({ imageKey }, at) => ({
    imageKey,
    crop: WHOLE_PHOTO,
    place: places[at],
  }));
  const ownerId = client.id;
  const { imageKey } = succeeded(await stylist.post('/boards', { ownerId, items }));
  const look = { id: randomUUID(), ownerId, imageKey, kind: 'flatlay', ...outfit };
  succeeded(await stylist.post('/looks', look));
}
