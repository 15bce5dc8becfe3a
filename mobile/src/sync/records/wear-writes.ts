import type { CalendarDate } from '@lookbook/core/dates';
import * as z from 'zod';
import { formatDate } from '#/format/dates';
import type { Writer } from '#/sync/engine/writer';
import { type Write, writeType } from '#/sync/engine/writes';
import { t } from '#/translations';
import { LOOKS, subjectOf } from './look';
import { LOOKBOOK } from './lookbook';
import { lookName, parkIfLookDeleted } from './parts';
import { WEARS } from './wear';

const addWearSchema = z.object({
  type: z.literal('addWear'),
  lookId: z.string(),
  wearId: z.string(),
  wornOn: z.string(),
  createdAt: z.string(),
});

const removeWearSchema = z.object({
  type: z.literal('removeWear'),
  lookId: z.string(),
  wearId: z.string(),
  isUndo: z.boolean().optional(),
});

export type AddWear = z.infer<typeof addWearSchema>;
export type RemoveWear = z.infer<typeof removeWearSchema>;

const ofItsLook = {
  feed: LOOKBOOK,
  changes: (write: { lookId: string }) => [lookName(write.lookId, 'wears')],
  needs: (write: { lookId: string }) => [lookName(write.lookId)],
};

const addWear = writeType<AddWear>({
  ...ofItsLook,
  schema: addWearSchema,
  apply({ wearId: id, lookId, ownerId, wornOn, createdAt }, draft) {
    if (!draft.get(LOOKS, lookId) || draft.get(WEARS, id)) return;
    draft.put(WEARS, { id, lookId, ownerId, wornOn, createdAt, pending: true });
  },
  send: ({ wearId: id, lookId, wornOn }, http) => http.post('/wears', { id, lookId, wornOn }),
  doneOn: ['already_logged', 'wear_deleted'],
  refused: parkIfLookDeleted,
  describe: write => ({ title: t('sync.writes.addWear', { date: formatDate(write.wornOn) }) }),
});

const removeWear = writeType<RemoveWear>({
  ...ofItsLook,
  schema: removeWearSchema,
  apply: (write, draft) => draft.remove(WEARS, write.wearId),
  send: ({ wearId, isUndo }, http) => http.delete(`/wears/${wearId}`, { params: { undo: isUndo } }),
  describe: () => ({ title: t('sync.writes.removeWear') }),
});

export const WEAR_WRITES = { addWear, removeWear };

export const newWear = (writer: Writer, lookId: string, wornOn: CalendarDate): AddWear => ({
  type: 'addWear',
  lookId,
  wornOn,
  wearId: writer.newId(),
  createdAt: writer.nextTime(),
});

export function wearEdits(writer: Writer) {
  const { userId } = writer;
  /** By Look and day, the entries that this device has logged since the app started. */
  const ownWearIds = new Map<string, string>();
  const records = () => writer.records(LOOKBOOK, userId);
  const subjectFor = (lookId: string) => subjectOf(records().get(LOOKS, lookId));
  const wearsOn = (lookId: string, day: CalendarDate) =>
    records()
      .childrenOf(WEARS, lookId)
      .filter(wear => wear.wornOn === day);
  const removal = (lookId: string, wearId: string, isUndo?: true): RemoveWear & Write => ({
    type: 'removeWear',
    ...{ lookId, wearId, isUndo, subject: subjectFor(lookId) },
  });

  return {
    async logWear(lookId: string, wornOn: CalendarDate): Promise<'logged' | 'alreadyLogged'> {
      const queued = await writer.write(userId, () => {
        if (wearsOn(lookId, wornOn).length > 0) return {};
        const wear = newWear(writer, lookId, wornOn);
        ownWearIds.set(`${lookId} ${wornOn}`, wear.wearId);
        return { added: [{ ...wear, subject: subjectFor(lookId) }] };
      });
      return queued.length ? 'logged' : 'alreadyLogged';
    },

    /** Takes back this device's `logWear`. If another device logged that day too, it stays. */
    async undoWear(lookId: string, wornOn: CalendarDate): Promise<void> {
      await writer.write(userId, () => {
        const wearId = ownWearIds.get(`${lookId} ${wornOn}`);
        return { added: wearId ? [removal(lookId, wearId, true)] : [] };
      });
    },

    /** Removes that day as the user sees it, whoever logged it. */
    async removeWear(lookId: string, wornOn: CalendarDate): Promise<void> {
      await writer.write(userId, () => ({
        added: wearsOn(lookId, wornOn).map(wear => removal(lookId, wear.id)),
      }));
    },
  };
}
