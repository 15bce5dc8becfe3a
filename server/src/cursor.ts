import { LIMITS } from '@lookbook/core/limits';
import type * as z from 'zod';
import { invalid } from './refusal';

export const encodeCursor = (place: readonly (string | number)[]): string =>
  Buffer.from(place.join(' ')).toString('base64url');

export function decodeCursor<Place>(cursor: string, schema: z.ZodType<Place>): Place {
  const parsed = schema.safeParse(Buffer.from(cursor, 'base64url').toString().split(' '));
  if (!parsed.success) throw invalid('That cursor did not come from this call.', 'cursor');
  return parsed.data;
}

/** Splits `limit + 1` rows into a page and the cursor of the next one. */
export function pageOf<Row>(rows: Row[], limit: number, placeOf: (row: Row) => string[]) {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { rows: rows.slice(0, limit), nextCursor: last ? encodeCursor(placeOf(last)) : null };
}

/**
 * Reads a page at a time, so that neither memory nor a database connection is held for long. The
 * order must be one that no edit changes, or a row could be missed or repeated.
 */
export async function* paged<Row>(pageAfter: (last?: Row) => Promise<Row[]>): AsyncGenerator<Row> {
  let page: Row[] = [];
  do {
    page = await pageAfter(page.at(-1));
    yield* page;
  } while (page.length === LIMITS.page);
}
