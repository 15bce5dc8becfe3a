import type { NewWear, WearNote } from '@lookbook/core/api/wears';
import { latestDateOnEarth } from '@lookbook/core/dates';
import type { WearEntry } from '@lookbook/core/records/wear';
import { joinWearNotes, noteAfter } from '@lookbook/core/wears/notes';
import { requireViewer, requireWearer } from '../access';
import type { Account } from '../accounts/sessions';
import type { Context } from '../context';
import { type Act, actAtLook, requireLook } from '../looks/locate';
import { conflict, invalid } from '../refusal';
import { type LookbookWrite, writeLookbook } from '../sync/lookbook-write';
import { deleted, leaveTombstones, refuseIfDeleted } from '../sync/tombstones';
import {
  addEchoes,
  deleteEcho,
  deleteWear,
  eraseWear,
  findWear,
  insertWear,
  recountWears,
  saveNote,
} from './queries';

async function addWear(act: Act, { id, lookId, wornOn, ...given }: NewWear) {
  const note = given.note ?? '';
  const { db, now, ownerId } = act;
  requireWearer(act.account, act.viewer);
  const look = await requireLook(act, lookId);
  await refuseIfDeleted(act, 'wear', id);
  const replayed = await findWear(db, { id, ownerId });
  if (replayed?.lookId === look.id) return { wear: replayed, look, isNew: false };

  if (wornOn > latestDateOnEarth(now)) throw invalid('That day has not come yet.', 'wornOn');
  const standing = await findWear(db, { lookId: look.id, wornOn });
  if (standing) {
    const [isFirstTry] = await addEchoes(act, standing.id, [id]);
    if (!isFirstTry || !note) return { standing };
    return { standing: await saveNote(act, standing, joinWearNotes(standing.note, note)) };
  }
  const wear = { id, lookId: look.id, ownerId, wornOn, createdAt: now.toISOString(), note };
  await insertWear(act, wear);
  return { wear, look: await recountWears(act, look), isNew: true };
}

export async function logWear(context: Context, account: Account, wear: NewWear) {
  const logged = await actAtLook(context, account, wear.lookId, act => addWear(act, wear));
  // Refused only now, as the echo must be kept.
  if (logged.standing) {
    throw conflict('already_logged', 'Already logged today', { wear: logged.standing });
  }
  return logged;
}

/** By Look and day, since a merge or another device's Undo can give the day's entry another id. */
export async function noteWear(act: Act, lookId: string, wornOn: string, edit: WearNote) {
  requireWearer(act.account, act.viewer);
  const look = await requireLook(act, lookId);
  const wear = await findWear(act.db, { lookId: look.id, wornOn });
  if (!wear) throw deleted('wear');
  if (await act.isRepeat(edit.editId)) return wear;
  return saveNote(act, wear, noteAfter(wear.note, edit.note, edit.baseNote));
}

/** Whoever else logged the day keeps it. */
async function undoWear(lookbook: LookbookWrite, wear: WearEntry): Promise<void> {
  const [heir, ...echoes] = await deleteWear(lookbook, wear.id);
  if (!heir) return;
  await insertWear(lookbook, { ...wear, id: heir });
  await addEchoes(lookbook, heir, echoes);
}

/** An entry that has not arrived yet is removed in advance. */
export const removeWear = (context: Context, account: Account, id: string, isUndo: boolean) =>
  writeLookbook(context, account.id, async lookbook => {
    const { db } = lookbook;
    const wear = await findWear(db, { id });
    const viewer = await requireViewer(lookbook, account, wear?.ownerId ?? account.id, 'entry');
    requireWearer(account, viewer);
    await leaveTombstones(lookbook, 'wear', [id]);
    if (wear) {
      await (isUndo ? undoWear(lookbook, wear) : eraseWear(lookbook, id));
      await recountWears(lookbook, await requireLook(lookbook, wear.lookId));
    } else {
      await deleteEcho(lookbook, id);
    }
  });
