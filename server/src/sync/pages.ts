import type { SyncPage } from '@lookbook/core/api/sync';
import { sql } from 'kysely';
import * as z from 'zod';
import { maySeePrices, requireViewer, viewEndsAt } from '../access';
import type { Account } from '../accounts/sessions';
import type { Scope } from '../context';
import { decodeCursor, encodeCursor } from '../cursor';
import { currentEpoch } from '../database/epoch';
import type { Db } from '../database/tables';
import { toLook } from '../looks/queries';
import { PIECE_COLUMNS } from '../pieces/queries';
import { notFound } from '../refusal';
import { WEAR_COLUMNS } from '../wears/queries';

export const SYNC_PAGE_RECORDS = 2000;

const cursorSchema = z.tuple([z.string(), z.coerce.number().int().min(0), z.string()]);

/** The positions after `from`, up to and including `to`, in one lookbook. */
interface Span {
  ownerId: string;
  from: number;
  to: number;
}

const within = ({ ownerId, from, to }: Span) =>
  sql<boolean>`"ownerId" = ${ownerId} and "position" > ${from} and "position" <= ${to}`;

/** Where a page that starts the span must end. */
async function pageEnd(db: Db, span: Span): Promise<number> {
  if (span.to - span.from <= SYNC_PAGE_RECORDS) return span.to;
  const positionsIn = (table: 'looks' | 'wears' | 'pieces' | 'tombstones') =>
    db.selectFrom(table).select('position').where(within(span));
  const last = await positionsIn('looks')
    .unionAll([positionsIn('wears'), positionsIn('pieces'), positionsIn('tombstones')])
    .orderBy('position')
    .limit(1)
    .offset(SYNC_PAGE_RECORDS - 1)
    .executeTakeFirst();
  return last?.position ?? span.to;
}

/**
 * The random mark of the write that reached a position; empty once that is forgotten. Data that
 * was copied back by hand and written to again has the same positions under other marks.
 */
async function stampAt(db: Db, ownerId: string, position: number): Promise<string> {
  const write = await db
    .selectFrom('lookbookWrites')
    .select(['firstPosition', 'stamp'])
    .where('ownerId', '=', ownerId)
    .where('lastPosition', '>=', position)
    .orderBy('lastPosition')
    .limit(1)
    .executeTakeFirst();
  return write && write.firstPosition <= position ? write.stamp : '';
}

/** Where a cursor left off, or nothing if the data has gone back since it was given. */
async function resumeAt(db: Db, cursor: string, epoch: string, ownerId: string, latest: number) {
  const [cursorEpoch, position, cursorStamp] = decodeCursor(cursor, cursorSchema);
  if (cursorEpoch !== epoch || position > latest) return undefined;
  const stamp = await stampAt(db, ownerId, position);
  return stamp === '' || stamp === cursorStamp ? position : undefined;
}

async function changesIn(db: Db, span: Span, withPrices: boolean) {
  const looks = await db.selectFrom('looks').where(within(span)).select('record').execute();
  const wears = await db.selectFrom('wears').where(within(span)).select(WEAR_COLUMNS).execute();
  const pieces = withPrices
    ? await db.selectFrom('pieces').where(within(span)).select(PIECE_COLUMNS).execute()
    : [];
  const tombstones = await db
    .selectFrom('tombstones')
    .where(within(span))
    .select(['kind', 'id'])
    .execute();
  const deletedIds = (kind: string) => tombstones.filter(t => t.kind === kind).map(t => t.id);
  return {
    looks: looks.map(toLook),
    wears,
    pieces,
    deletedLookIds: deletedIds('look'),
    deletedWearIds: deletedIds('wear'),
  };
}

/** The counter is read first: a row that changes meanwhile moves past it, into the next page. */
export async function syncPage(
  scope: Scope,
  account: Account,
  { ownerId = account.id, cursor }: { ownerId?: string; cursor?: string },
): Promise<SyncPage> {
  const { db } = scope;
  const viewer = await requireViewer(scope, account, ownerId);
  const epoch = await currentEpoch(db);
  const { position: latest } = await db
    .selectFrom('lookbooks')
    .select('position')
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow(() => notFound('lookbook'));
  const resumed = cursor ? await resumeAt(db, cursor, epoch, ownerId, latest) : 0;
  const from = resumed ?? 0;
  const to = await pageEnd(db, { ownerId, from, to: latest });
  return {
    ...(await changesIn(db, { ownerId, from, to }, maySeePrices(viewer))),
    cursor: encodeCursor([epoch, to, await stampAt(db, ownerId, to)]),
    hasMore: to < latest,
    epoch,
    reset: resumed === undefined,
    accessEndsAt: viewEndsAt(viewer),
  };
}
