import { WEAR, type WearEntry } from '@lookbook/core/records/wear';
import type { Loss, Offer, StoredType } from '#/sync/engine/records';
import { isRecoverable, LOOKS } from './look';
import type { AddWear } from './wear-writes';

export interface WearView extends WearEntry {
  pending?: boolean;
}

const wearRow = (wear: WearEntry) => [wear.id, wear.lookId, wear.wornOn, wear.createdAt] as const;

function recover(wear: WearEntry, loss: Loss): Offer<AddWear>[] {
  const { id: wearId, lookId, wornOn, createdAt } = wear;
  const { server } = loss;
  const isSettled =
    server.get(WEARS, wearId) ??
    server.childrenOf(WEARS, lookId).find(other => other.wornOn === wornOn) ??
    loss.isWaiting('removeWear', 'wearId', wearId);
  if (loss.ownerId !== loss.userId || isSettled || loss.isDeleted(wearId)) return [];
  if (!isRecoverable(lookId, loss)) return [];
  const write: AddWear = { type: 'addWear', wearId, lookId, wornOn, createdAt };
  return [{ write, follows: !server.get(LOOKS, lookId) }];
}

export const WEARS: StoredType<WearView> = {
  record: WEAR,
  table: 'wears',
  recordsPerShard: 1000,
  rows: {
    write: wearRow,
    read: (row: ReturnType<typeof wearRow>, ownerId) => ({
      id: row[0],
      ownerId,
      lookId: row[1],
      wornOn: row[2],
      createdAt: row[3],
    }),
  },
  recover,
};
