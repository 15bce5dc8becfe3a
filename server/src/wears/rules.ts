import type { NewWear } from '@lookbook/core/api/wears';
import { latestDateOnEarth } from '@lookbook/core/dates';
import type { Look } from '@lookbook/core/records/look';
import { requireViewer, requireWearer } from '../access';
import type { Account } from '../accounts/sessions';
import type { Context } from '../context';
import { writeAtLook } from '../looks/locate';
import { findLook, saveLook } from '../looks/queries';
import { conflict, idTaken, invalid } from '../refusal';
import { type LookbookWrite, writeLookbook } from '../sync/lookbook-write';
import { deleted, leaveTombstone, refuseIfDeleted } from '../sync/tombstones';
import { findWear, wearFigures } from './queries';

const recountWears = async (lookbook: LookbookWrite, look: Look) =>
  saveLook(lookbook, { ...look, ...(await wearFigures(lookbook.db, look.id)) });

export const logWear = (context: Context, account: Account, { id, lookId, wornOn }: NewWear) =>
  writeAtLook(context, account, { id: lookId }, async (lookbook, viewer, look) => {
    const { db, now, ownerId } = lookbook;
    requireWearer(account, viewer);
    if (!look) throw deleted('look');
    await refuseIfDeleted(lookbook, 'wear', id);
    const replayed = await findWear(db, { id, lookId });
    if (replayed) return { wear: replayed, look, isNew: false };

    if (wornOn > latestDateOnEarth(now)) throw invalid('That day has not come yet.', 'wornOn');
    const standing = await findWear(db, { lookId, wornOn });
    if (standing) throw conflict('already_logged', 'Already logged today', { wear: standing });
    const wear = { id, lookId, ownerId, wornOn, createdAt: now.toISOString() };
    await db
      .insertInto('wears')
      .values({ ...wear, position: lookbook.nextPosition() })
      .onConflict(clash => clash.column('id').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(idTaken);
    return { wear, look: await recountWears(lookbook, look), isNew: true };
  });

/** An entry that has not arrived yet is removed in advance. */
export const removeWear = (context: Context, account: Account, id: string) =>
  writeLookbook(context, account.id, async lookbook => {
    const wear = await findWear(lookbook.db, { id });
    const viewer = await requireViewer(lookbook, account, wear?.ownerId ?? account.id, 'entry');
    requireWearer(account, viewer);
    await leaveTombstone(lookbook, 'wear', id);
    const look = wear && (await findLook(lookbook.db, account.id, wear.lookId));
    if (!look) return;
    await lookbook.db.deleteFrom('wears').where('id', '=', id).execute();
    await recountWears(lookbook, look);
  });
