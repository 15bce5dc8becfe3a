import type { Db } from '../database/tables';

/**
 * These images, with what holds each. Sort them out afterwards: given a condition on their state,
 * SQLite reads every image on the server that is in that state.
 */
export const selectImages = (db: Db, keys: readonly string[]) =>
  db
    .selectFrom('images')
    .leftJoin('looks', join =>
      join.onRef('looks.id', '=', 'images.holderId').on('images.state', '=', 'look'),
    )
    .select(['images.key', 'images.state as heldAs', 'holderId', 'uploaderId'])
    .select(['looks.id as lookId', 'looks.ownerId as lookOwnerId'])
    .where('images.key', 'in', keys);
