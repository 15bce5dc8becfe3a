import { randomUUID } from 'node:crypto';
import type { CalendarDate } from '@lookbook/core/dates';
import type { Look } from '@lookbook/core/records/look';
import { type Person, succeeded } from '../server/test/support/caller';
import type { TestServer } from '../server/test/support/server';
import type { SampleLook } from './history';
import type { Outfit } from './outfits';
import { photoOf, photoOfPiece } from './photos';
import { WARDROBE } from './wardrobe';

export type SampleServer = Pick<TestServer, 'url' | 'context' | 'clock'>;

/** Does the work with the server's clock turned back to that day, so that records are dated then. */
export async function onDay<Result>(
  { clock }: SampleServer,
  day: CalendarDate,
  work: () => Promise<Result>,
): Promise<Result> {
  const ms = Date.parse(`${day}T08:00:00Z`) - clock.now().getTime();
  clock.advance({ ms });
  return work().finally(() => clock.advance({ ms: -ms }));
}

export async function addOutfit(author: Person, outfit: Outfit, fields = {}): Promise<Look> {
  const { imageKey } = succeeded(await author.upload(await photoOf(outfit)));
  const look = { id: randomUUID(), imageKey, kind: 'flatlay', ...outfit, ...fields };
  return succeeded(await author.post('/looks', look));
}

export async function seedLookbook(server: SampleServer, client: Person, looks: SampleLook[]) {
  const added = await Promise.all(
    looks.map(async ({ outfit, favourite, archived, addedOn, wornOn }, index) => {
      const createdAt = new Date(Date.parse(`${addedOn}T07:00:00Z`) + index * 1000).toISOString();
      const { id } = await addOutfit(client, outfit, { favourite, archived, createdAt });
      return { id, wornOn };
    }),
  );

  const owned = new Set(looks.flatMap(look => look.outfit.pieces));
  await Promise.all(
    WARDROBE.filter(({ name }) => owned.has(name)).map(async ({ name, priceCents }) => {
      const { imageKey } = succeeded(await client.upload(await photoOfPiece(name)));
      const changes = { priceCents, currency: 'USD', picture: { imageKey } };
      succeeded(await client.patch(`/pieces/${encodeURIComponent(name)}`, changes));
    }),
  );

  const wears = added.flatMap(({ id, wornOn }) => wornOn.map(day => ({ id, day })));
  for (const { id, day } of wears.sort((a, b) => a.day.localeCompare(b.day))) {
    await onDay(server, day, () => client.logWear(id, day));
  }
}
