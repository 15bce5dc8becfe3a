import { WEAR, type WearEntry } from '@lookbook/core/records/wear';
import { joinWearNotes } from '@lookbook/core/wears/notes';
import type { Loss, Offer, StoredType } from '#/sync/engine/records';
import { isRecoverable, LOOKS } from './look';
import type { AddWear, NoteWear } from './wear-writes';

export interface WearView extends WearEntry {
  pending?: boolean;
}

const wearRow = (wear: WearEntry) =>
  [wear.id, wear.lookId, wear.wornOn, wear.createdAt, wear.note] as const;

/** It is offered as an addition, since the server's note may have been written after it went back. */
function recoverNote({ note }: WearEntry, standing: WearEntry, loss: Loss): Offer<NoteWear>[] {
  if (!loss.lostAfter || joinWearNotes(standing.note, note) === joinWearNotes(standing.note)) {
    return [];
  }
  const { lookId, wornOn } = standing;
  const editId = loss.newId();
  return [{ write: { type: 'noteWear', lookId, wornOn, note, baseNote: '', editId } }];
}

function recover(wear: WearEntry, loss: Loss): Offer<AddWear | NoteWear>[] {
  const { id: wearId, lookId, wornOn, createdAt, note } = wear;
  const { server } = loss;
  if (loss.ownerId !== loss.userId || loss.isWaiting('removeWear', 'wearId', wearId)) return [];
  const standing =
    server.get(WEARS, wearId) ??
    server.childrenOf(WEARS, lookId).find(other => other.wornOn === wornOn);
  if (standing) return recoverNote(wear, standing, loss);
  if (loss.isDeleted(wearId) || !isRecoverable(lookId, loss)) return [];
  const write: AddWear = { type: 'addWear', wearId, lookId, wornOn, createdAt, note };
  return [{ write, follows: !server.get(LOOKS, lookId) }];
}

export const WEARS: StoredType<WearView> = {
  record: WEAR,
  table: 'wears',
  recordsPerShard: 500,
  rows: {
    write: wearRow,
    read: (row: ReturnType<typeof wearRow>, ownerId) => ({
      id: row[0],
      ownerId,
      lookId: row[1],
      wornOn: row[2],
      createdAt: row[3],
      note: row[4] ?? '',
    }),
  },
  recover,
};
