import type { LookEdit } from '@lookbook/core/api/looks';
import type { CalendarDate } from '@lookbook/core/dates';
import { contentOf, editBetween, withChanges } from '@lookbook/core/looks/changes';
import type { LookContent } from '@lookbook/core/records/look';
import type { Records } from '#/sync/engine/records';
import type { Writer } from '#/sync/engine/writer';
import type { Queued, StagedPhoto, Write } from '#/sync/engine/writes';
import { lookIdOf } from '#/sync/lookbook-view';
import { LOOKS, subjectOf } from './look';
import type { AddLook, DeleteLook, EditLook } from './look-writes';
import { LOOKBOOK } from './lookbook';
import { lookName } from './parts';
import { coverOf, type PhotoFacts, photosOf } from './photo';
import { type AddPhoto, replacePhoto } from './photo-writes';
import { renamedAway } from './piece';
import { newWear } from './wear-writes';

interface WantedLook extends PhotoFacts, Pick<AddLook, 'fromBoard'> {
  /** Made when the draft begins, so that saving it again after a crash adds no second Look. */
  id: string;
  photoUri: string;
  content: LookContent;
  wornOn?: CalendarDate;
}

export interface WantedEdit extends PhotoFacts {
  lookId: string;
  /** Only what differs from `from` is sent, so whatever changed meanwhile stands. */
  changes: LookEdit;
  /** The Look as it was when the user began. The default is the Look as shown now. */
  from?: LookContent;
  /** The notes as they were when the user began to type, if not those of `from`. */
  baseNotes?: string;
  /** Takes the place of the cover, or of the photo with the id `replaces`. */
  photoUri?: string;
  replaces?: string;
}

const isAddLook = (write: Queued): write is Queued<AddLook> => write.type === 'addLook';
const isAddPhoto = (write: Queued): write is Queued<AddPhoto> => write.type === 'addPhoto';

const sharedLookIds = (write: Queued): string[] => {
  const {
    type,
    lookId = '',
    lookIds = [],
  } = write as Queued & { lookId?: string; lookIds?: string[] };
  return type === 'splitPhoto' ? [lookId] : lookIds;
};

/** Notes travel in a write of their own, so that a clash over them holds up nothing else. */
function editWrites(wanted: WantedEdit, records: Records, newId: () => string) {
  const { lookId } = wanted;
  const look = records.get(LOOKS, lookId);
  // An edit of a Look that has just been deleted elsewhere still goes, so the user is told.
  const seen = wanted.from ?? look;
  const baseNotes = wanted.baseNotes ?? seen?.notes;
  const edit = seen
    ? editBetween({ ...seen, notes: baseNotes ?? '' }, wanted.changes)
    : wanted.changes;
  const { notes, ...changes } = edit;
  const newPieces = renamedAway(changes.add?.pieces ?? [], records);
  const parts = [
    Object.keys(changes).length > 0 && {
      changes: newPieces.length ? { ...changes, newPieces } : changes,
    },
    notes !== undefined && { changes: { notes }, baseNotes },
  ];
  const subject = subjectOf(look);
  const writes = parts.flatMap((part): (EditLook & Write)[] =>
    part ? [{ type: 'editLook', lookId, editId: newId(), subject, ...part }] : [],
  );
  return { edit, writes };
}

export const lookEdits = (writer: Writer) => ({
  /** The Looks keep the order given. Nothing is saved unless all of them are. */
  async addLooks(ownerId: string, drafts: readonly WantedLook[]): Promise<void> {
    const staged: [WantedLook, StagedPhoto][] = [];
    for (const draft of drafts) staged.push([draft, await writer.stagePhoto(draft.photoUri)]);
    await writer.write(ownerId, () => {
      const records = writer.records(LOOKBOOK, ownerId);
      const queued = new Set(writer.queue.map(write => 'lookId' in write && write.lookId));
      const added = staged
        .filter(([{ id }]) => !records.get(LOOKS, id) && !queued.has(id))
        .flatMap(([{ id: lookId, content, wornOn, takenOn, fingerprint, fromBoard }, photo]) => {
          const look: AddLook = {
            type: 'addLook',
            lookId,
            content: contentOf(withChanges(content)),
            newPieces: renamedAway(content.pieces, records),
            createdAt: writer.nextTime(),
            savedWith: drafts[0]?.id,
            ...{ photo, takenOn, fingerprint, fromBoard },
          };
          return wornOn ? [look, newWear(writer, lookId, wornOn)] : [look];
        });
      return { added };
    });
  },

  async editLooks(ownerId: string, edits: readonly WantedEdit[]): Promise<void> {
    const photos = await Promise.all(
      edits.map(({ photoUri: uri }) => uri && writer.stagePhoto(uri)),
    );
    await writer.write(ownerId, () => {
      const records = writer.records(LOOKBOOK, ownerId);
      const refused = writer.queue.filter(isAddLook).filter(write => write.problem);
      const amended = new Map<string, Queued>();
      const added = edits.flatMap((wanted, index): Write[] => {
        const { edit, writes } = editWrites(wanted, records, writer.newId);
        const [photo, look] = [photos[index], records.get(LOOKS, wanted.lookId)];
        const replaces = wanted.replaces ?? (look && coverOf(look, records).id);
        const swap = photo ? replacePhoto(writer, ownerId, { ...wanted, photo, replaces }) : {};
        for (const write of swap.amended ?? []) amended.set(write.id, write);
        // A new Look that was refused is tried again as it now stands.
        for (const write of refused.filter(({ lookId }) => lookId === wanted.lookId)) {
          const content = withChanges(write.content, edit);
          const mended = { ...write, ...amended.get(write.id), content, problem: undefined };
          amended.set(write.id, mended);
        }
        return [...writes, ...(swap.added ?? [])];
      });
      return { added, amended: [...amended.values()] };
    });
  },

  /** Deletes them with the photos that the user can see. One that has others asks first. */
  async deleteLooks(ownerId: string, lookIds: readonly string[]): Promise<void> {
    await writer.write(ownerId, () => {
      const records = writer.records(LOOKBOOK, ownerId);
      const waiting = writer.dependents(lookIds.map(id => lookName(id)));
      const unsent = new Map(waiting.filter(isAddLook).map(write => [write.lookId, write]));
      // A merge or split that waits has given some of the Look to another, or taken some of it.
      const shared = new Set(waiting.flatMap(sharedLookIds));
      // Once its photo is uploaded, a Look that seems unsent may only have lost its answer.
      const mayBeOnServer = (lookId: string) => {
        const write = unsent.get(lookId);
        return !write || (!write.problem && (!!write.photo.imageKey || shared.has(lookId)));
      };
      // Edits go ahead of the deletion, since the server may ask first and the user think again.
      const isPointless = (write: Queued) => {
        const id = lookIdOf(write);
        if (!id || (shared.has(id) && !unsent.get(id)?.problem)) return false;
        return Boolean(write.problem ?? write.photo ?? !mayBeOnServer(id));
      };
      const replacements = waiting.filter(isAddPhoto);
      const added = lookIds.filter(mayBeOnServer).map((lookId): DeleteLook & Write => {
        const look = records.get(LOOKS, lookId);
        const seenPhotoIds = look && [
          ...photosOf(look, records).map(photo => photo.id),
          ...replacements.flatMap(write => (write.lookId === lookId && write.replaces) || []),
        ];
        return { type: 'deleteLook', lookId, seenPhotoIds, subject: subjectOf(look) };
      });
      return { added, dropped: waiting.filter(isPointless) };
    });
  },

  /** Settles a clash over notes with the text that the user chose. */
  async chooseNotes(writeId: string, notes: string): Promise<void> {
    await writer.write(writer.userId, () => {
      const write = writer.queue.find(({ id }) => id === writeId);
      const baseNotes = write?.problem?.theirNotes;
      if (!write || baseNotes === undefined) return {};
      if (notes === baseNotes) return { dropped: [write] };
      const chosen = { editId: writer.newId(), changes: { notes }, baseNotes };
      return { amended: [{ ...write, ...chosen, problem: undefined }] };
    });
  },
});
