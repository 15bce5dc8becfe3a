import type { SyncPage, syncQuery } from '@lookbook/core/api/sync';
import { deletionsField } from '@lookbook/core/records/record-type';
import type * as z from 'zod';
import { requireViewer, viewEndsAt } from '../access';
import type { Account } from '../accounts/sessions';
import type { Scope } from '../context';
import { currentEpoch } from '../database/epoch';
import type { SyncedTable } from '../database/tables';
import { notFound } from '../refusal';
import { cursorAt, resume } from './cursors';
import { type Span, type SyncedType, within } from './synced-type';
import { SYNCED_TYPES } from './types';

export const SYNC_PAGE_RECORDS = 2000;

/** Where a page that starts the span must end. */
async function pageEnd(span: Span, types: readonly SyncedType[]): Promise<number> {
  if (span.to - span.from <= SYNC_PAGE_RECORDS) return span.to;
  const positionsIn = (table: SyncedTable) =>
    span.db.selectFrom(table).select('position').where(within(span, table));
  const last = await types
    .reduce((all, { table }) => all.unionAll(positionsIn(table)), positionsIn('tombstones'))
    .orderBy('position')
    .limit(1)
    .offset(SYNC_PAGE_RECORDS - 1)
    .executeTakeFirst();
  return last?.position ?? span.to;
}

async function listsIn(span: Span, types: readonly SyncedType[]) {
  const { db, account, viewer } = span;
  const lists: Record<string, unknown[]> = {};
  const isSeen = (type: SyncedType) => viewer.isOwner || !type.isOwnersAlone;
  for (const type of types) lists[type.record.name] = isSeen(type) ? await type.read(span) : [];

  const tombstones = await db
    .selectFrom('tombstones')
    .where(within(span, 'tombstones'))
    .select(['kind', 'id', 'stylistId'])
    .execute();
  const visible = tombstones.filter(
    ({ stylistId }) => viewer.isOwner || stylistId === null || stylistId === account.id,
  );
  for (const type of types) {
    const { kind } = type.record;
    if (!kind) continue;
    const deleted = isSeen(type) ? visible.filter(tombstone => tombstone.kind === kind) : [];
    lists[deletionsField(kind)] = deleted.map(tombstone => tombstone.id);
  }
  return lists;
}

/** The counter is read first: a row that changes meanwhile moves past it, into the next page. */
export async function syncPage(
  scope: Scope,
  account: Account,
  { ownerId = account.id, cursor, types: wanted }: z.infer<typeof syncQuery>,
): Promise<SyncPage> {
  const { db } = scope;
  const viewer = await requireViewer(scope, account, ownerId);
  const epoch = await currentEpoch(db);
  const { position: latest } = await db
    .selectFrom('lookbooks')
    .select('position')
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow(() => notFound('lookbook'));
  const history = { db, ownerId, epoch, latest };
  const { from, reset, lostAfter } = await resume(history, cursor);

  const types = SYNCED_TYPES.filter(type => wanted?.split(',').includes(type.record.name) ?? true);
  const rest = { ...scope, account, viewer, ownerId, from, to: latest };
  const to = await pageEnd(rest, types);
  return {
    ...(await listsIn({ ...rest, to }, types)),
    cursor: await cursorAt(history, to),
    hasMore: to < latest,
    reached: to < latest ? to / latest : 1,
    epoch,
    reset,
    lostAfter,
    accessEndsAt: viewEndsAt(viewer),
  };
}
