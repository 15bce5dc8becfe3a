import {
  type AlikeQuery,
  type Duplicates,
  type NotTheSame,
  type PhotoRegions,
  type RankedLooks,
  type Regions,
  type RegionsQuery,
  type SimilarLooks,
} from '@lookbook/core/api/recognition';
import { RECOGNITION_LIMITS } from '@lookbook/core/limits';
import { requireViewer } from '../access';
import { lockCaller } from '../accounts/lock';
import type { Account } from '../accounts/sessions';
import { type Context, reading } from '../context';
import { transact } from '../database/transaction';
import { notFound } from '../refusal';
import { rememberedLinks } from './matching/links';
import { rankByOutfit, rankByPart } from './matching/ranking';
import { stackLooks } from './matching/stacks';
import { findPhotos, hurry, notTheSamePairs, readLookbook, signatureOf } from './queries';
import { PRIORITY } from './queue';

/** While the rest of the lookbook waits, the ranking is of what has been read so far. */
export async function similarLooks(
  context: Context,
  { id }: Account,
  key: string,
): Promise<SimilarLooks> {
  const [photo] = await findPhotos(context.db, id, id, [key]);
  if (!photo) throw notFound('photo');
  const itselfWaits = await hurry(context, [photo], PRIORITY.capture);
  const lookbook = await readLookbook(context, id);
  // A Look's photo is counted with its lookbook, unless it was read between the two queries.
  const waiting = photo.lookId ? lookbook.waiting || itselfWaits : lookbook.waiting + itselfWaits;
  const signature = signatureOf(photo);
  if (!signature) return { looks: [], hasPerson: null, waiting };
  const others = lookbook.photos.filter(other => other.lookId !== photo.lookId);
  const looks = rankByOutfit(signature, others).slice(0, RECOGNITION_LIMITS.similar);
  return { looks, hasPerson: signature.hasPerson, waiting };
}

export async function findDuplicates(context: Context, { id }: Account): Promise<Duplicates> {
  const { photos, waiting } = await readLookbook(context, id);
  if (waiting > 0) return { groups: [], stacks: [], waiting };
  const different = await notTheSamePairs(context.db, id);
  const stacks = stackLooks(photos, await rememberedLinks(id, photos), different);
  const groups = stacks
    .filter(stack => stack.lookIds.length > 1)
    .map(({ lookIds }) => ({ lookIds }));
  return { groups, stacks, waiting };
}

/** A photo that is not in the caller's lookbook, or no longer, is passed over. */
export async function markNotTheSame(context: Context, { id }: Account, { pairs }: NotTheSame) {
  if (pairs.length === 0) return;
  await transact(context, async write => {
    await lockCaller(write, id);
    const photos = await findPhotos(write.db, id, id, pairs.flat());
    const own = new Set(photos.filter(photo => photo.lookId).map(photo => photo.key));
    const rows = pairs
      .filter(pair => pair[0] !== pair[1] && pair.every(key => own.has(key)))
      .map(pair => pair.toSorted() as [string, string])
      .map(([imageKey, otherKey]) => ({ ownerId: id, imageKey, otherKey }));
    if (rows.length === 0) return;
    await write.db
      .insertInto('differentOutfits')
      .values(rows)
      .onConflict(clash => clash.doNothing())
      .execute();
  });
}

async function photosFor(context: Context, account: Account, query: RegionsQuery) {
  const ownerId = query.ownerId ?? account.id;
  await requireViewer(reading(context), account, ownerId);
  const rows = await findPhotos(context.db, account.id, ownerId, query.imageKeys);
  return { ownerId, rows, waiting: await hurry(context, rows) };
}

export async function photoRegions(
  context: Context,
  account: Account,
  query: RegionsQuery,
): Promise<PhotoRegions> {
  const { rows, waiting } = await photosFor(context, account, query);
  const photos = rows.flatMap(({ key, state, regions }) =>
    regions
      ? [{ imageKey: key, hasPerson: state === 'person', regions: JSON.parse(regions) as Regions }]
      : [],
  );
  return { photos, waiting };
}

export async function alikeLooks(
  context: Context,
  account: Account,
  query: AlikeQuery,
): Promise<RankedLooks> {
  const { ownerId, rows, waiting } = await photosFor(context, account, query);
  const lookbook = await readLookbook(context, ownerId);
  const examples = rows.flatMap(row => signatureOf(row) ?? []);
  const looks = await rankByPart(query.part, examples, lookbook.photos);
  return {
    looks: looks.slice(0, RECOGNITION_LIMITS.alike),
    waiting: Math.max(waiting, lookbook.waiting),
  };
}
