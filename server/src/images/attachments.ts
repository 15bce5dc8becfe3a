import type { Context } from '../context';
import type { Db, Tables } from '../database/tables';
import type { Write } from '../database/transaction';
import { notFound, Refusal } from '../refusal';
import { eraseImages } from './store';

type Place = Pick<Tables['images'], 'state' | 'holderId'>;

interface Holder {
  kind: 'look' | 'piece' | 'message' | 'profile';
  id: string;
}

export const DISCARDED = { state: 'discarded', holderId: null } as const;

/** One statement decides, so an upload is attached once, or discarded, and only by its uploader. */
const takeUpload = (db: Db, uploaderId: string, key: string, place: Place) =>
  db
    .updateTable('images')
    .set(place)
    .where('key', '=', key)
    .where('uploaderId', '=', uploaderId)
    .where('state', '=', 'uploaded')
    .returning('key')
    .executeTakeFirst();

/** Hands a new upload to what will hold it. */
export async function attachImage(write: Write, uploaderId: string, key: string, holder: Holder) {
  const place = { state: holder.kind, holderId: holder.id };
  if (await takeUpload(write.db, uploaderId, key, place)) return;
  throw new Refusal(404, 'image_missing', 'That photo could not be found. Upload it again.');
}

export async function discardUpload(context: Context, uploaderId: string, key: string) {
  if (!(await takeUpload(context.db, uploaderId, key, DISCARDED))) throw notFound('upload');
  await eraseImages(context, [key]);
}

export async function discardImages(write: Write, keys: readonly string[]): Promise<void> {
  if (keys.length === 0) return;
  await write.db.updateTable('images').set(DISCARDED).where('key', 'in', keys).execute();
  write.afterCommit(context => eraseImages(context, keys));
}

/** Marks every image that goes with an account, for the sweep to erase. */
export async function discardImagesOf({ db }: Write, userId: string): Promise<void> {
  const ownThreads = db.selectFrom('threads').select('id').where('clientId', '=', userId);
  const holders = [
    db.selectFrom('photos').select('imageKey as key').where('ownerId', '=', userId),
    db.selectFrom('pieces').select('imageKey as key').where('ownerId', '=', userId),
    db.selectFrom('messages').select('imageKey as key').where('senderId', '=', userId),
    db.selectFrom('messages').select('imageKey as key').where('threadId', 'in', ownThreads),
    db.selectFrom('stylistProfiles').select('photoKey as key').where('userId', '=', userId),
    db
      .selectFrom('images')
      .select('key')
      .where('uploaderId', '=', userId)
      .where('state', '=', 'uploaded'),
  ];
  for (const keys of holders) {
    await db
      .updateTable('images')
      .set(DISCARDED)
      .where('key', 'in', keys)
      .where('state', '!=', 'discarded')
      .execute();
  }
}
