import { dateField, idField, timeField } from '@lookbook/core/api/fields';
import type { looksQuery } from '@lookbook/core/api/looks';
import { utcDate } from '@lookbook/core/dates';
import { asOn } from '@lookbook/core/looks/resting';
import { TAG_CATEGORIES } from '@lookbook/core/looks/tags';
import { distinctNames } from '@lookbook/core/text';
import * as z from 'zod';
import { requireViewer } from '../access';
import type { Account } from '../accounts/sessions';
import type { Scope } from '../context';
import { decodeCursor, pageOf } from '../cursor';
import { invalid } from '../refusal';
import { indexHas, selectLooks, toLook } from './queries';

const MOST_TAGS_A_FILTER = 100;

const cursorSchema = z.tuple([dateField.or(z.literal('')), timeField, idField]);

/**
 * Least recently worn first. Tags combine as AND across categories and OR within one.
 * The page is joined from the stored JSON, which spares parsing each Look only to write it again.
 */
export async function listLooksAsJson(
  scope: Scope,
  account: Account,
  query: z.infer<typeof looksQuery>,
): Promise<string> {
  const { ownerId = account.id, limit, cursor, archived } = query;
  const today = query.today ?? utcDate(scope.now.getTime());
  await requireViewer(scope, account, ownerId);
  let looks = selectLooks(scope.db, ownerId).select('restsUntil');
  if (archived !== 'all') {
    looks = looks.where(({ eb, not }) => {
      const isAway = eb('restsUntil', 'is', null).or('restsUntil', '>', today);
      const isArchived = eb('archived', '=', 1).and(isAway);
      return archived === 'true' ? isArchived : not(isArchived);
    });
  }
  for (const category of TAG_CATEGORIES) {
    const tags = distinctNames(query[category]);
    if (tags.length > MOST_TAGS_A_FILTER) {
      throw invalid(`A filter can have at most ${MOST_TAGS_A_FILTER} tags.`, category);
    }
    if (tags.length === 0) continue;
    looks = looks.where(({ or }) => or(tags.map(tag => indexHas('tagIndex', tag))));
  }
  if (cursor) {
    const after = decodeCursor(cursor, cursorSchema);
    looks = looks.where(({ eb, refTuple, tuple }) =>
      eb(refTuple('lastWornAt', 'createdAt', 'id'), '>', tuple(...after)),
    );
  }
  const found = await looks
    .orderBy('lastWornAt')
    .orderBy('createdAt')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  const { rows, nextCursor } = pageOf(found, limit, row => {
    const { lastWornAt, createdAt, id } = toLook(row);
    return [lastWornAt ?? '', createdAt, id];
  });
  const records = rows
    .map(row => (row.restsUntil ? JSON.stringify(asOn(toLook(row), today)) : row.record))
    .join(',');
  return `{"looks":[${records}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
