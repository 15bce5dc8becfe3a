import type { CalendarDate } from '@lookbook/core/dates';
import type { LookContent } from '@lookbook/core/records/look';
import type { Piece } from '@lookbook/core/records/piece';

/** A photo that waits in the outbox folder. It has an `imageKey` once it is uploaded. */
export interface StagedPhoto {
  file: string;
  imageKey?: string;
}

/** A change to a lookbook. Each carries ids made on the device, so sending it twice is harmless. */
export type Write =
  | { type: 'addLook'; lookId: string; content: LookContent; createdAt: string; photo: StagedPhoto }
  | {
      type: 'editLook';
      lookId: string;
      editId: string;
      changes: Partial<LookContent>;
      baseNotes?: string;
      photo?: StagedPhoto;
    }
  | { type: 'deleteLook'; lookId: string }
  | { type: 'addWear'; lookId: string; wearId: string; wornOn: CalendarDate; createdAt: string }
  | { type: 'removeWear'; lookId: string; wearId: string }
  | { type: 'editPiece'; name: string; editId: string; changes: Partial<Piece> };

/** Why a write is parked: it waits for the user, and the queue goes on without it. */
export type Problem =
  | { kind: 'refused'; message: string }
  | { kind: 'notesChanged'; theirNotes: string }
  | { kind: 'lookDeleted' }
  | { kind: 'clientGone' }
  | { kind: 'draftErased' }
  | { kind: 'photoMissing' }
  | { kind: 'photoTooLarge' }
  | { kind: 'recovered' };

export type QueuedWrite<Type extends Write['type'] = Write['type']> = Extract<
  Write,
  { type: Type }
> & {
  id: string;
  /** The place in the queue. It is a counter, so a wrong clock cannot reorder anything. */
  position: number;
  ownerId: string;
  problem?: Problem;
};

export const lookIdOf = (write: Write): string | undefined =>
  'lookId' in write ? write.lookId : undefined;

export const photoOf = (write: Write): StagedPhoto | undefined =>
  'photo' in write ? write.photo : undefined;

/** The writes that can go now: all but the parked ones and those on a Look that is parked. */
export function sendable(writes: readonly QueuedWrite[]): QueuedWrite[] {
  const parkedLooks = new Set(
    writes.filter(write => write.type === 'addLook' && write.problem).map(lookIdOf),
  );
  return writes.filter(write => !write.problem && !parkedLooks.has(lookIdOf(write)));
}

/** The writes to that lookbook, other than those that make up a Look which the server lacks. */
export function changesToSentLooks(writes: readonly QueuedWrite[], ownerId: string): QueuedWrite[] {
  const unsent = new Set(writes.filter(write => write.type === 'addLook').map(lookIdOf));
  return writes.filter(write => write.ownerId === ownerId && !unsent.has(lookIdOf(write)));
}

/** Notes travel in a write of their own, so that a clash over them holds up nothing else. */
export function editWrites(
  edit: Omit<Extract<Write, { type: 'editLook' }>, 'type' | 'editId'>,
  newId: () => string,
): Write[] {
  const { lookId, baseNotes, photo } = edit;
  const { notes, ...changes } = edit.changes;
  const writes: Write[] = [];
  if (photo || Object.keys(changes).length) {
    writes.push({ type: 'editLook', lookId, editId: newId(), changes, photo });
  }
  if (notes !== undefined) {
    writes.push({ type: 'editLook', lookId, editId: newId(), changes: { notes }, baseNotes });
  }
  return writes;
}
