import { dateField, idField, type pageQuery, timeField } from '@lookbook/core/api/fields';
import type { WearsPage } from '@lookbook/core/api/wears';
import type { WearEntry } from '@lookbook/core/records/wear';
import * as z from 'zod';
import { requireViewer } from '../access';
import type { Account } from '../accounts/sessions';
import type { Scope } from '../context';
import { decodeCursor, pageOf } from '../cursor';
import type { Db } from '../database/tables';

export const WEAR_COLUMNS = ['id', 'lookId', 'ownerId', 'wornOn', 'createdAt'] as const;

const cursorSchema = z.tuple([dateField, timeField, idField]);

export const findWear = (db: Db, match: Partial<WearEntry>): Promise<WearEntry | undefined> =>
  db
    .selectFrom('wears')
    .select(WEAR_COLUMNS)
    .where(({ and }) => and(match))
    .executeTakeFirst();

export async function wearFigures(db: Db, lookId: string) {
  const { count, lastWornAt } = await db
    .selectFrom('wears')
    .select(({ fn }) => [
      fn.countAll().as('count'),
      fn.max<string | null>('wornOn').as('lastWornAt'),
    ])
    .where('lookId', '=', lookId)
    .executeTakeFirstOrThrow();
  return { wearCount: Number(count), lastWornAt };
}

export async function listWears(
  scope: Scope,
  account: Account,
  { ownerId = account.id, limit, cursor }: z.infer<typeof pageQuery>,
): Promise<WearsPage> {
  await requireViewer(scope, account, ownerId);
  let wears = scope.db.selectFrom('wears').select(WEAR_COLUMNS).where('ownerId', '=', ownerId);
  if (cursor) {
    const after = decodeCursor(cursor, cursorSchema);
    wears = wears.where(({ eb, refTuple, tuple }) =>
      eb(refTuple('wornOn', 'createdAt', 'id'), '<', tuple(...after)),
    );
  }
  const found = await wears
    .orderBy('wornOn', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const { rows, nextCursor } = pageOf(found, limit, row => [row.wornOn, row.createdAt, row.id]);
  return { wears: rows, nextCursor };
}
