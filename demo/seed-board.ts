import { randomUUID } from 'node:crypto';
import { arrange } from '@lookbook/core/boards/arrange';
import { WHOLE_PHOTO } from '@lookbook/core/crop';
import { guessCategory } from '@lookbook/core/garments/describe';
import type { Look } from '@lookbook/core/records/look';
import sharp from 'sharp';
import { type Person, succeeded } from '../server/test/support/caller';
import type { Outfit } from './outfits';
import { photoOfPiece } from './photos';

/** Gives each of the client's pieces a photo of its own, by name. */
async function photographPieces(client: Person) {
  const { looks }: { looks: Look[] } = succeeded(await client.get('/looks'));
  const photograph = async (name: string) => {
    const photo = await photoOfPiece(name);
    const { imageKey } = succeeded(await client.upload(photo));
    succeeded(await client.patch(`/pieces/${encodeURIComponent(name)}`, { picture: { imageKey } }));
    const { width, height } = await sharp(photo).metadata();
    return [name, { imageKey, category: guessCategory(name), ratio: width / height }] as const;
  };
  return new Map(
    await Promise.all([...new Set(looks.flatMap(look => look.pieces))].map(photograph)),
  );
}

/** The stylist puts that outfit together from the client's own pieces. */
export async function seedBoard(client: Person, stylist: Person, outfit: Outfit) {
  const pictures = await photographPieces(client);
  const garments = outfit.pieces.flatMap(name => pictures.get(name) ?? []);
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
