import type { CalendarDate } from '@lookbook/core/dates';
import { joinWearNotes, noteAfter } from '@lookbook/core/wears/notes';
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
  note: z.string().optional(),
});

const noteWearSchema = z.object({
  type: z.literal('noteWear'),
  lookId: z.string(),
  wornOn: z.string(),
  note: z.string(),
  baseNote: z.string(),
  editId: z.string(),
});

const removeWearSchema = z.object({
  type: z.literal('removeWear'),
  lookId: z.string(),
  wearId: z.string(),
  isUndo: z.boolean().optional(),
});

export type AddWear = z.infer<typeof addWearSchema>;
export type NoteWear = z.infer<typeof noteWearSchema>;
type RemoveWear = z.infer<typeof removeWearSchema>;

const ofItsLook = {
  feed: LOOKBOOK,
  changes: (write: { lookId: string }) => [lookName(write.lookId, 'wears')],
  needs: (write: { lookId: string }) => [lookName(write.lookId)],
};

const addWear = writeType<AddWear>({
  ...ofItsLook,
  schema: addWearSchema,
  apply({ wearId: id, lookId, ownerId, wornOn, createdAt, note = '' }, draft) {
    if (!draft.get(LOOKS, lookId) || draft.get(WEARS, id)) return;
    draft.put(WEARS, { id, lookId, ownerId, wornOn, createdAt, note, pending: true });
  },
  send: ({ wearId: id, lookId, wornOn, note }, http) =>
    http.post('/wears', { id, lookId, wornOn, note }),
  doneOn: ['already_logged', 'wear_deleted'],
  refused: parkIfLookDeleted,
  describe: write => ({
    title: t('sync.writes.addWear', { date: formatDate(write.wornOn) }),
    text: write.note,
  }),
});

const noteWear = writeType<NoteWear>({
  ...ofItsLook,
  schema: noteWearSchema,
  apply({ lookId, wornOn, note, baseNote }, draft) {
    for (const wear of draft.childrenOf(WEARS, lookId)) {
      if (wear.wornOn !== wornOn) continue;
      draft.put(WEARS, { ...wear, note: noteAfter(wear.note, note, baseNote) });
    }
  },
  send: ({ lookId, wornOn, note, baseNote, editId }, http) =>
    http.patch(`/looks/${lookId}/wears/${wornOn}`, { note, baseNote, editId }),
  refused: (write, refusal) =>
    !write.note && refusal.error.is('wear_deleted') ? [] : parkIfLookDeleted(write, refusal),
  describe: write => ({
    title: t('sync.writes.noteWear', { date: formatDate(write.wornOn) }),
    text: write.note,
  }),
});

const removeWear = writeType<RemoveWear>({
  ...ofItsLook,
  schema: removeWearSchema,
  apply: (write, draft) => draft.remove(WEARS, write.wearId),
  send: ({ wearId, isUndo }, http) => http.delete(`/wears/${wearId}`, { params: { undo: isUndo } }),
  describe: () => ({ title: t('sync.writes.removeWear') }),
});

export const WEAR_WRITES = { addWear, noteWear, removeWear };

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

  const noting = (edit: Omit<NoteWear, 'type' | 'editId'>): (NoteWear & Write)[] =>
    edit.note === edit.baseNote
      ? []
      : [{ type: 'noteWear', ...edit, editId: writer.newId(), subject: subjectFor(edit.lookId) }];

  return {
    /** If the day is logged already, the note joins the one that it has. */
    async logWear(
      lookId: string,
      wornOn: CalendarDate,
      note = '',
    ): Promise<'logged' | 'alreadyLogged'> {
      const [queued] = await writer.write(userId, () => {
        if (wearsOn(lookId, wornOn).length > 0) {
          return { added: noting({ lookId, wornOn, note, baseNote: '' }) };
        }
        const wear = newWear(writer, lookId, wornOn);
        ownWearIds.set(`${lookId} ${wornOn}`, wear.wearId);
        return { added: [{ ...wear, note, subject: subjectFor(lookId) }] };
      });
      return queued?.type === 'addWear' ? 'logged' : 'alreadyLogged';
    },

    /** `baseNote` is the note as it was when the user began to type; by default, as it is now. */
    async noteWear(lookId: string, wornOn: CalendarDate, note: string, baseNote?: string) {
      await writer.write(userId, () => {
        baseNote ??= joinWearNotes(...wearsOn(lookId, wornOn).map(wear => wear.note));
        return { added: noting({ lookId, wornOn, note, baseNote }) };
      });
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
