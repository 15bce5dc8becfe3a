import type { WearEntry } from '@lookbook/core/records/wear';
import { ApiError, UnreachableError } from '#/api/errors';
import type { LookbookApi } from '#/api/lookbook';
import { asStorageError } from '#/device/storage/stored-format';
import type { LocalState } from './local-state';
import type { RecordChanges } from './saved-copy';
import { photoOf, type Problem, type QueuedWrite, type StagedPhoto } from './writes';

export interface SenderHooks {
  pull(ownerId: string): Promise<void>;
  onProgress(writeId: string, fraction: number): void;
}

/** Sends one write and records how it went. It throws when the same write must be tried again. */
export class Sender {
  constructor(
    private readonly local: LocalState,
    private readonly api: LookbookApi,
    private readonly hooks: SenderHooks,
  ) {}

  async send(write: QueuedWrite): Promise<void> {
    const photo = photoOf(write);
    try {
      if (photo && !photo.imageKey) await this.upload(write, photo);
      else await this.confirm(write, await this.call(write, photo?.imageKey));
    } catch (error) {
      if (error instanceof ApiError && error.isFinal) await this.onRefused(write, error);
      // A proxy in front of the server refuses a large upload in words of its own.
      else if (photo && error instanceof UnreachableError && error.status === 413) {
        await this.park(write, { kind: 'photoTooLarge' });
      } else throw error;
    }
  }

  private async upload(write: QueuedWrite, photo: StagedPhoto): Promise<void> {
    const { outbox } = this.local.space.photoFolders;
    const form = await outbox.uploadForm(photo.file).catch(asStorageError);
    if (!form) return this.park(write, { kind: 'photoMissing' });
    const imageKey = await this.api.uploadImage(form, done =>
      this.hooks.onProgress(write.id, done),
    );
    await this.amend(write, { photo: { ...photo, imageKey } });
  }

  private async call(write: QueuedWrite, imageKey?: string): Promise<RecordChanges> {
    const { api } = this;
    const { ownerId } = write;
    switch (write.type) {
      case 'addLook': {
        const { content, lookId: id, createdAt } = write;
        const look = { ...content, id, ownerId, createdAt, imageKey: imageKey ?? '' };
        return { looks: [await api.addLook(look)] };
      }
      case 'editLook': {
        const { changes, lookId, editId, baseNotes } = write;
        return { looks: [await api.editLook(lookId, { ...changes, editId, baseNotes, imageKey })] };
      }
      case 'deleteLook':
        await api.deleteLook(write.lookId, ownerId);
        return { deletedLookIds: [write.lookId] };
      case 'addWear': {
        const { wearId: id, lookId, wornOn } = write;
        return { wears: [(await api.addWear({ id, lookId, wornOn })).wear] };
      }
      case 'removeWear':
        await api.removeWear(write.wearId);
        return { deletedWearIds: [write.wearId] };
      case 'editPiece':
        await api.editPiece(write.name, { ...write.changes, editId: write.editId });
        // A rename changes Looks that the answer does not list.
        await this.hooks.pull(ownerId);
        return {};
    }
  }

  private async confirm(write: QueuedWrite, changes: RecordChanges): Promise<void> {
    const { local } = this;
    const photo = photoOf(write);
    const look = changes.looks?.[0];
    if (photo && look && look.imageKey === photo.imageKey) {
      // This only saves a download, so its failure must not hold up the queue.
      await local.photos.keepUploaded(photo.file, look).catch(() => {});
    }
    await local.change(async () => {
      await local.save(write.ownerId, changes);
      await local.dropWrites([write]);
    });
  }

  private async onRefused(write: QueuedWrite, error: ApiError): Promise<void> {
    const photo = photoOf(write);
    const { wear, notes } = error.answer;
    if (write.type === 'addLook' && this.local.copyOf(write.ownerId)?.look(write.lookId)) {
      // An earlier attempt got through, and the service has ended since.
      await this.confirm(write, {});
    } else if (error.is('image_missing') && photo?.imageKey) {
      await this.amend(write, { photo: { file: photo.file } });
    } else if (error.is('already_logged') && write.type === 'addWear' && wear) {
      await this.adopt(write, wear);
    } else if (error.is('wear_deleted') && write.type === 'addWear') {
      await this.confirm(write, { deletedWearIds: [write.wearId] });
    } else if (error.is('look_deleted') && 'lookId' in write) {
      const deleted = { deletedLookIds: [write.lookId] };
      if (write.type === 'addLook') return this.confirm(write, deleted);
      await this.local.change(() => this.local.save(write.ownerId, deleted));
      await this.park(write, { kind: 'lookDeleted' });
    } else if (error.is('notes_changed') && write.type === 'editLook' && notes !== undefined) {
      await this.hooks.pull(write.ownerId);
      if (this.hasLaterNotes(write)) await this.confirm(write, {});
      else await this.park(write, { kind: 'notesChanged', theirNotes: notes });
    } else {
      await this.park(write, { kind: 'refused', message: error.message });
    }
  }

  /** Another device logged that day first. Its entry takes this one's place, also for an Undo. */
  private adopt(write: QueuedWrite<'addWear'>, standing: WearEntry): Promise<void> {
    const { local } = this;
    return local.change(async () => {
      await local.save(write.ownerId, { wears: [standing] });
      if (!local.queue.find(write.id)) return;
      const { id, position, ownerId, lookId, wearId } = write;
      const undos = local.queue.writes.filter(
        (other): other is QueuedWrite<'removeWear'> =>
          other.type === 'removeWear' && other.wearId === wearId,
      );
      await local.queue.put([
        // Retiring our own id keeps a delayed copy of the call from bringing the wear back.
        { type: 'removeWear', id, position, ownerId, lookId, wearId },
        ...undos.map(undo => ({ ...undo, wearId: standing.id })),
      ]);
    });
  }

  private hasLaterNotes(write: QueuedWrite<'editLook'>): boolean {
    return this.local.queue.writes.some(
      other =>
        other.type === 'editLook' &&
        other.lookId === write.lookId &&
        other.position > write.position &&
        other.baseNotes === write.changes.notes,
    );
  }

  private park(write: QueuedWrite, problem: Problem): Promise<void> {
    return this.amend(write, { problem });
  }

  /** Does nothing if the user has discarded the write while it was in flight. */
  private amend(write: QueuedWrite, fields: { problem?: Problem; photo?: StagedPhoto }) {
    const { queue } = this.local;
    return this.local.change(async () => {
      const current = queue.find(write.id);
      if (current) await queue.put([{ ...current, ...fields }]);
    });
  }
}
