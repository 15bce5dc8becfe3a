import { dateField, idField, type pageQuery, timeField } from '@lookbook/core/api/fields';
import type { WearsPage } from '@lookbook/core/api/wears';
import * as z from 'zod';
import { requireViewer, wearsSeenBy } from '../access';
import type { Account } from '../accounts/sessions';
import type { Scope } from '../context';
import { decodeCursor, pageOf } from '../cursor';
import { selectWears } from './queries';

const cursorSchema = z.tuple([dateField, timeField, idField]);

/** Newest first. */
export async function listWears(
  scope: Scope,
  account: Account,
  { ownerId = account.id, limit, cursor }: z.infer<typeof pageQuery>,
): Promise<WearsPage> {
  const viewer = await requireViewer(scope, account, ownerId);
  let wears = selectWears(scope.db).where('ownerId', '=', ownerId);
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
  return { wears: wearsSeenBy(viewer, rows), nextCursor };
}
