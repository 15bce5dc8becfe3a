import * as z from 'zod';
import { decodeCursor, encodeCursor } from '../cursor';
import type { Db } from '../database/tables';

const THE_BEGINNING = new Date(0).toISOString();

const cursorSchema = z.tuple([
  z.string(),
  z.coerce.number().int().min(0),
  z.string(),
  z.string().optional(),
]);

/** A lookbook as it stands. */
export interface History {
  db: Db;
  ownerId: string;
  epoch: string;
  latest: number;
}

const writesOf = ({ db, ownerId }: History) =>
  db.selectFrom('lookbookWrites').where('ownerId', '=', ownerId);

/**
 * The write that reached a position, until it is forgotten. Data that was copied back by hand and
 * written to again has the same positions under other stamps.
 */
async function writeAt(history: History, position: number) {
  const write = await writesOf(history)
    .select(['firstPosition', 'stamp', 'writtenAt'])
    .where('lastPosition', '>=', position)
    .orderBy('lastPosition')
    .limit(1)
    .executeTakeFirst();
  return write && write.firstPosition <= position ? write : undefined;
}

export async function cursorAt(history: History, position: number): Promise<string> {
  const write = await writeAt(history, position);
  return encodeCursor([history.epoch, position, write?.stamp ?? '', write?.writtenAt ?? '']);
}

/** Where a cursor left off or, if the data has gone back since it was given, how far back. */
export async function resume(history: History, cursor?: string) {
  if (!cursor) return { from: 0, reset: false, lostAfter: null };
  const [epoch, position, stamp, seenAt = ''] = decodeCursor(cursor, cursorSchema);
  const write = await writeAt(history, position);
  const isInHistory = position <= history.latest && (!write || write.stamp === stamp);
  if (isInHistory && epoch === history.epoch)
    return { from: position, reset: false, lostAfter: null };
  if (isInHistory && write) return { from: 0, reset: true, lostAfter: null };

  const { lastKept } = await writesOf(history)
    .select(({ fn }) => fn.max<string | null>('writtenAt').as('lastKept'))
    .where('writtenAt', '<', seenAt)
    .executeTakeFirstOrThrow();
  return { from: 0, reset: true, lostAfter: lastKept ?? THE_BEGINNING };
}
