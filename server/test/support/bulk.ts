import { randomUUID } from 'node:crypto';
import type { Look } from '@lookbook/core/records/look';
import type { Context } from '../../src/context';
import { toLookRow } from '../../src/looks/queries';
import { writeLookbook } from '../../src/sync/lookbook-write';

const ROWS_AN_INSERT = 500;

/** Stores copies of a Look in one transaction, for tests that need more than HTTP adds quickly. */
export const copyLook = ({ context }: { context: Context }, look: Look, copies: number) =>
  writeLookbook(context, look.ownerId, async lookbook => {
    const rows = Array.from({ length: copies }, () =>
      toLookRow({ ...look, id: randomUUID() }, lookbook.nextPosition()),
    );
    while (rows.length > 0) {
      await lookbook.db.insertInto('looks').values(rows.splice(0, ROWS_AN_INSERT)).execute();
    }
  });
