import { randomUUID } from 'node:crypto';
import { addDays, type CalendarDate } from '@lookbook/core/dates';
import { RECOGNITION_LIMITS } from '@lookbook/core/limits';
import { tagsFromNames } from '@lookbook/core/looks/tags';
import type { Look } from '@lookbook/core/records/look';
import { type Person, succeeded } from '../server/test/support/caller';
import type { Clothes } from './drawing/selfie';
import { selfieOf } from './photos';

interface Selfies extends Clothes {
  tags: string;
  /** A photo and a wear for each. */
  daysAgo: number[];
  /** Its photos are one Look already. The others are twins, for "Same outfit?" to find. */
  isMerged?: boolean;
}

const SELFIES: Selfies[] = [
  {
    top: '#b4613f',
    trousers: '#3f5673',
    tags: 'casual mild',
    daysAgo: [3, 17, 40, 68],
    isMerged: true,
  },
  {
    top: '#f1ebe3',
    trousers: '#24262b',
    tags: 'work polished',
    daysAgo: [6, 27, 55],
    isMerged: true,
  },
  { top: '#76805b', trousers: '#d9c7a9', tags: 'casual relaxed', daysAgo: [9, 33, 81] },
  { top: '#7d2436', trousers: '#8b8d92', tags: 'evening confident', daysAgo: [12, 47] },
  { top: '#e0b23c', trousers: '#5a3b28', tags: 'work cool', daysAgo: [20, 62] },
];

async function addSelfie(client: Person, outfit: Selfies, take: number, takenOn: CalendarDate) {
  const { imageKey } = succeeded(await client.upload(await selfieOf(outfit, take)));
  const tags = tagsFromNames(outfit.tags.split(' '));
  const fields = { id: randomUUID(), imageKey, kind: 'selfie', takenOn, ...tags };
  const look: Look = succeeded(await client.post('/looks', fields));
  await client.logWear(look.id, takenOn);
  return look.id;
}

/** Dated mirror selfies, as a camera roll brings them. Resolves with each outfit's twins. */
export async function seedSelfies(client: Person, today: CalendarDate) {
  const twins: string[][] = [];
  for (const outfit of SELFIES) {
    const ids = [];
    for (const [take, days] of outfit.daysAgo.entries()) {
      ids.push(await addSelfie(client, outfit, take, addDays(today, -days)));
    }
    const [id, ...lookIds] = ids;
    if (outfit.isMerged) succeeded(await client.post(`/looks/${id}/merge`, { lookIds }));
    else twins.push(ids);
  }
  return twins;
}

/**
 * The drawn flat-lays share their layouts and grounds, so some would be offered as repeats. The
 * client has answered "Not the same" for them, which leaves the twins above.
 */
export async function keepFlatLaysApart(client: Person) {
  const { looks }: { looks: Look[] } = succeeded(await client.get('/sync?types=looks'));
  const unsent = looks.flatMap((look, at) =>
    looks
      .slice(0, at)
      .filter(other => [look.kind, other.kind].includes('flatlay'))
      .map(other => [look.imageKey, other.imageKey]),
  );
  while (unsent.length > 0) {
    const pairs = unsent.splice(0, RECOGNITION_LIMITS.pairs);
    succeeded(await client.post('/duplicates/not-the-same', { pairs }));
  }
}
