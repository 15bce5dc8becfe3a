import { daysAfter } from '@lookbook/core/dates';
import { DAYS_READABLE_AFTER_CLOSE } from '@lookbook/core/stylists/service-steps';
import { chatKey } from '#/device/storage/account-space';
import { asStorageError } from '#/device/storage/stored-format';
import type { SyncDevice } from '#/device/types';
import type { LocalState } from './engine/local-state';
import type { Queued } from './engine/writes';
import { lookIdOf } from './lookbook-view';
import { MODEL, type QueuedWrite } from './records';

/** What a write remembers of its Look is the client's record. Without the notes, Retry asks first. */
const setAside = (write: Queued): Queued => ({
  ...write,
  ...('baseNotes' in write && { baseNotes: '' }),
  subject: undefined,
  problem: { kind: 'clientGone' },
});

/** The writes to that client, other than those that make up a Look which the server lacks. */
function changesToSentLooks(writes: readonly Queued[], ownerId: string): Queued[] {
  const unsent = new Set(writes.filter(write => write.type === 'addLook').map(lookIdOf));
  return writes.filter(write => write.ownerId === ownerId && !unsent.has(lookIdOf(write)));
}

/** A board or a crop, which is made of the client's photos, with what stays of it. */
function clientsPictureIn(write: QueuedWrite) {
  if (write.type === 'addLook' && write.fromBoard)
    return { ...write, kind: 'boardErased', changes: { notes: write.content.notes } } as const;
  if (write.type === 'addPhoto' && write.isCut)
    return { ...write, kind: 'cropErased', changes: {} } as const;
}

/** It only tells of something that left with a client's lookbook, and has nothing to send. */
export const isErasureNotice = ({ problem }: Queued) =>
  ['draftErased', 'boardErased', 'cropErased'].includes(problem?.kind ?? '');

const isMinor = (write: Queued) => MODEL.typeOf(write).isMinor;

/**
 * The client lookbooks on a stylist's device. Each has a deadline, so that it leaves even if the
 * device never reaches the server again.
 */
export class ClientCopies {
  constructor(
    private readonly local: LocalState,
    private readonly device: SyncDevice,
  ) {}

  /**
   * The server has just shown these clients, each with the end of access if that is known. They
   * could close their services this moment, which caps the deadlines.
   */
  async renew(accessEnds: Readonly<Record<string, string | null>>): Promise<void> {
    const cap = this.latestDeadline;
    const renewed = Object.entries(accessEnds)
      .filter(([ownerId]) => ownerId !== this.local.user.id)
      .map(([ownerId, endsAt]) => [ownerId, endsAt && endsAt < cap ? endsAt : cap] as const);
    if (renewed.length === 0) return;
    await this.local.change(async () => {
      await this.deadlines.setMany(Object.fromEntries(renewed)).catch(asStorageError);
      for (const [ownerId] of renewed) this.local.photos.admit(ownerId);
    });
  }

  trackedIds(): Promise<string[]> {
    return this.deadlines.getAllKeys();
  }

  /** Those whose chats have been opened. Looking into every client's storage would take long. */
  async idsWithChats(): Promise<string[]> {
    const marks = new Set(await this.local.space.preferences.getAllKeys());
    return (await this.trackedIds()).filter(id => marks.has(chatKey(id)));
  }

  /** Threads bring a client's photos to the device even if their lookbook is never opened. */
  track(ownerIds: readonly string[]): Promise<void> {
    return this.local.change(async () => {
      const tracked = new Set(await this.deadlines.getAllKeys());
      const clientIds = ownerIds.filter(id => id !== this.local.user.id);
      const added = clientIds.filter(id => !tracked.has(id));
      for (const ownerId of new Set(added)) {
        await this.deadlines.setMany({ [ownerId]: this.latestDeadline }).catch(asStorageError);
        this.local.photos.admit(ownerId);
      }
      const marks = Object.fromEntries(clientIds.map(id => [chatKey(id), 'saved']));
      if (clientIds.length > 0)
        await this.local.space.preferences.setMany(marks).catch(asStorageError);
    });
  }

  /** What the stylist had not sent is parked with the reason, so that none of it goes unnoticed. */
  drop(ownerId: string): Promise<void> {
    const { queue, space } = this.local;
    return this.local.change(async () => {
      const editedIds = await space.looksBeingEdited(ownerId);
      // First, so that a kill cannot erase a draft without a word.
      await queue.put(editedIds.map((lookId, index) => this.erasedDraft(ownerId, lookId, index)));
      await this.local.dropOwner(ownerId);
      await space.clearEditDraftsOf(ownerId);
      await this.erasePicturesOf(ownerId);
      await queue.remove(changesToSentLooks(queue.writes, ownerId).filter(isMinor));
      await queue.put(
        changesToSentLooks(queue.writes, ownerId)
          .filter(write => !isErasureNotice(write))
          .map(setAside),
      );
      await space.preferences.removeMany([chatKey(ownerId)]);
      await this.deadlines.removeMany([ownerId]);
    });
  }

  async dropExpired(): Promise<void> {
    const now = this.device.now().toISOString();
    const deadlines = await this.deadlines.getMany(await this.deadlines.getAllKeys());
    for (const [ownerId, deadline] of Object.entries(deadlines)) {
      if (!deadline || deadline <= now) await this.drop(ownerId);
    }
  }

  /** Drops every client but those whose lookbooks the server says are still readable. */
  async keepOnly(readableOwnerIds: readonly string[]): Promise<void> {
    for (const ownerId of await this.deadlines.getAllKeys()) {
      if (!readableOwnerIds.includes(ownerId)) await this.drop(ownerId);
    }
  }

  /** Each unsent picture of the client's clothes gives way to an edit that says so. */
  private async erasePicturesOf(ownerId: string): Promise<void> {
    const { queue } = this.local;
    for (const write of queue.writes as QueuedWrite[]) {
      const picture = write.ownerId === ownerId && clientsPictureIn(write);
      if (!picture) continue;
      const { id, position } = write;
      const { lookId, changes, kind } = picture;
      const edit = { type: 'editLook', id, editId: id, position, ownerId, lookId } as const;
      const notice: QueuedWrite = { ...edit, changes, problem: { kind } };
      await queue.put([notice]);
      await this.local.dropStaged(picture.photo.file);
    }
  }

  /** An edit that changes nothing, parked to say that the unsaved one is gone. A Look has one. */
  private erasedDraft(ownerId: string, lookId: string, index: number): QueuedWrite {
    const id = `erased.${lookId}`;
    const position = this.local.queue.nextPosition + index;
    const problem = { kind: 'draftErased' } as const;
    return { type: 'editLook', id, editId: id, position, ownerId, lookId, changes: {}, problem };
  }

  private get latestDeadline(): string {
    return daysAfter(this.device.now(), DAYS_READABLE_AFTER_CLOSE);
  }

  private get deadlines() {
    return this.local.space.clientDeadlines;
  }
}
