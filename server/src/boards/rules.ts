import type { Board, Preview, PreviewQuery } from '@lookbook/core/api/boards';
import { LIMITS } from '@lookbook/core/limits';
import pLimit, { type LimitFunction } from 'p-limit';
import sharp from 'sharp';
import { requireLookWriter, requireViewer } from '../access';
import type { Account } from '../accounts/sessions';
import { type Context, reading } from '../context';
import { withRoomFor } from '../disk';
import { selectImages } from '../images/holders';
import { requireRoomFor } from '../images/quota';
import { blobName, storeImage } from '../images/store';
import { prepareDrawing } from '../media/prepare-photo';
import { personMask } from '../recognition/queries';
import { notFound } from '../refusal';
import { drawBoard, drawPreview, type Laid } from './draw';
import type { Source } from './garment';

type Item = Pick<PreviewQuery, 'imageKey' | 'keepBackground'>;

/** sharp has four threads, which files and passwords need too. */
const serverTurn = pLimit(2);
const accountTurns = new Map<string, LimitFunction>();

/** One at a time for each account, so that nobody's drawings hold up everyone else's. */
async function inTurn<Result>({ id }: Account, work: () => Promise<Result>): Promise<Result> {
  const turn = accountTurns.get(id) ?? pLimit(1);
  accountTurns.set(id, turn);
  return turn(async () => {
    try {
      return await serverTurn(work);
    } finally {
      if (turn.pendingCount === 0) accountTurns.delete(id);
    }
  });
}

/** Seeing a photo is not enough: one client's clothes must not end up in another's lookbook. */
async function requireSources(context: Context, account: Account, ownerId: string, items: Item[]) {
  const scope = reading(context);
  requireLookWriter(scope, account, await requireViewer(scope, account, ownerId));
  const keys = [...new Set(items.map(item => item.imageKey))];
  const found = (await selectImages(context.db, keys).execute()).filter(
    image => (image.heldAs === 'piece' ? image.holderId : image.lookOwnerId) === ownerId,
  );
  if (found.length < keys.length) throw notFound('photo');
}

async function openSource(context: Context, { imageKey, keepBackground }: Item): Promise<Source> {
  const photo = await context.blobs.get(blobName(imageKey, 'full'));
  if (!photo) throw notFound('photo');
  const mask = keepBackground ? null : await personMask(context.db, imageKey);
  return { photo, mask, size: await sharp(photo).metadata() };
}

export async function createBoard(context: Context, account: Account, { ownerId, items }: Board) {
  await requireSources(context, account, ownerId ?? account.id, items);
  return inTurn(account, async () => {
    // Storing checks this again, with the picture's size and under the lock.
    await requireRoomFor(context, context.db, account.id, 0);
    return withRoomFor(LIMITS.photoBytes, context.incomingDir, async () => {
      const laid: Laid[] = [];
      for (const item of items) laid.push({ ...item, source: await openSource(context, item) });
      return storeImage(context, account.id, await prepareDrawing(await drawBoard(laid)));
    });
  });
}

export async function previewItem(
  context: Context,
  account: Account,
  { ownerId, crop, width, ...item }: PreviewQuery,
): Promise<Preview> {
  await requireSources(context, account, ownerId ?? account.id, [item]);
  return inTurn(account, async () => drawPreview(await openSource(context, item), crop, width));
}
