import type { CalendarDate } from '@lookbook/core/dates';
import { changedFields, contentOf, withChanges } from '@lookbook/core/looks/changes';
import type { LookContent } from '@lookbook/core/records/look';
import type { Piece } from '@lookbook/core/records/piece';
import { isWornOn } from '@lookbook/core/wears/worn-look';
import { asStorageError } from '#/device/storage/stored-format';
import type { SyncDevice } from '#/device/types';
import { wearsAfter } from './apply-writes';
import type { LocalState } from './local-state';
import type { LookView } from './lookbook-view';
import { editWrites, lookIdOf, type QueuedWrite, type StagedPhoto, type Write } from './writes';

export interface LookDraft {
  /** Made when the draft begins, so that saving it again after a crash adds no second Look. */
  id: string;
  photoUri: string;
  content: LookContent;
  wornOn?: CalendarDate;
}

export interface LookEdit {
  lookId: string;
  changes: Partial<LookContent>;
  /** The notes as they were when the user began to type. The default is the notes as shown now. */
  baseNotes?: string;
  photoUri?: string;
}

/** Turns what the user does into queued writes. Each call resolves once they are safely stored. */
export class Editor {
  /** The outbox files made since the app started. */
  readonly stagedFiles = new Set<string>();
  private lastCreatedAt = 0;

  constructor(
    private readonly local: LocalState,
    private readonly device: SyncDevice,
    private readonly onQueued: () => void,
  ) {}

  /** The Looks keep the order given. Nothing is saved unless all of them are. */
  async addLooks(ownerId: string, drafts: readonly LookDraft[]): Promise<void> {
    const staged: [LookDraft, StagedPhoto][] = [];
    for (const draft of drafts) staged.push([draft, await this.stagePhoto(draft.photoUri)]);
    await this.enqueue(ownerId, () =>
      staged
        .filter(([{ id }]) => !this.look(ownerId, id) && !this.writesOn(id).length)
        .flatMap(([{ id: lookId, content, wornOn }, photo]): Write[] => [
          {
            type: 'addLook',
            lookId,
            content: contentOf(withChanges(content)),
            createdAt: this.createdAt(),
            photo,
          },
          ...(wornOn ? [this.wear(lookId, wornOn)] : []),
        ]),
    );
  }

  async editLooks(ownerId: string, edits: readonly LookEdit[]): Promise<void> {
    const photos = await Promise.all(
      edits.map(({ photoUri }) => (photoUri ? this.stagePhoto(photoUri) : undefined)),
    );
    await this.change(async () => {
      const mended: QueuedWrite[] = [];
      const writes = edits.flatMap(({ lookId, changes, baseNotes }, index) => {
        const look = this.look(ownerId, lookId);
        const edited = look && withChanges(look, changes);
        const [first] = look?.syncState === 'parked' ? this.writesOn(lookId) : [];
        // A new Look that was refused is tried again as it now stands.
        if (edited && first?.type === 'addLook') {
          mended.push({ ...first, content: contentOf(edited), problem: undefined });
        }
        // An edit of a Look that has just been deleted elsewhere still goes, so the user is told.
        const changed = look && edited ? changedFields(look, edited) : changes;
        const edit = { lookId, changes: changed, baseNotes: baseNotes ?? look?.notes };
        return editWrites({ ...edit, photo: photos[index] }, this.device.newId);
      });
      await this.local.queue.put([...mended, ...this.queued(ownerId, writes)]);
    });
  }

  async deleteLooks(ownerId: string, lookIds: readonly string[]): Promise<void> {
    await this.change(async () => {
      const ids = new Set<string | undefined>(lookIds);
      const pointless = this.local.queue.writes.filter(write => ids.has(lookIdOf(write)));
      for (const write of pointless) {
        if (write.type === 'addLook' && write.problem) ids.delete(write.lookId);
      }
      // Even a Look that seems unsent is deleted on the server: its answer may have been lost.
      const deletes = lookIds
        .filter(id => ids.has(id))
        .map((lookId): Write => ({ type: 'deleteLook', lookId }));
      await this.local.queue.put(this.queued(ownerId, deletes));
      await this.local.dropWrites(pointless);
    });
  }

  async logWear(lookId: string, wornOn: CalendarDate): Promise<'logged' | 'alreadyLogged'> {
    const { id: ownerId } = this.local.user;
    const queued = await this.enqueue(ownerId, () => {
      const look = this.look(ownerId, lookId);
      return look && isWornOn(look, wornOn) ? [] : [this.wear(lookId, wornOn)];
    });
    return queued.length ? 'logged' : 'alreadyLogged';
  }

  /** By Look and day, since the entry's id changes if another device logged that day first. */
  async removeWear(lookId: string, wornOn: CalendarDate): Promise<void> {
    const { id: ownerId } = this.local.user;
    await this.enqueue(ownerId, () => {
      const saved = this.local.copyOf(ownerId)?.wearsByLook.get(lookId) ?? [];
      const thatDay = wearsAfter(saved, this.writesOn(lookId)).filter(w => w.wornOn === wornOn);
      const wearIds = [...new Set(thatDay.map(wear => wear.id))];
      return wearIds.map(wearId => ({ type: 'removeWear', lookId, wearId }));
    });
  }

  /** A new `name` renames the piece in every Look, or merges it into the piece of that name. */
  async editPiece(name: string, changes: Partial<Piece>): Promise<void> {
    await this.enqueue(this.local.user.id, () => [
      { type: 'editPiece', name, changes, editId: this.device.newId() },
    ]);
  }

  /** Sends parked writes again. This also restores recovered ones. */
  retry(writeIds: readonly string[]): Promise<void> {
    const ids = new Set(writeIds);
    const { queue } = this.local;
    return this.change(() =>
      queue.put(
        queue.writes
          .filter(({ id }) => ids.has(id))
          .map(write => ({ ...write, problem: undefined })),
      ),
    );
  }

  /** Gives a write up. A new Look takes its wears and edits with it. */
  async discard(writeId: string): Promise<void> {
    const write = this.local.queue.find(writeId);
    if (write?.type === 'addLook') await this.deleteLooks(write.ownerId, [write.lookId]);
    else if (write) await this.change(() => this.local.dropWrites([write]));
  }

  /** Settles a clash over notes with the text that the user chose. */
  chooseNotes(writeId: string, notes: string): Promise<void> {
    return this.change(async () => {
      const write = this.local.queue.find(writeId);
      if (write?.type !== 'editLook' || write.problem?.kind !== 'notesChanged') return;
      const baseNotes = write.problem.theirNotes;
      if (notes === baseNotes) return this.local.dropWrites([write]);
      const chosen = { editId: this.device.newId(), changes: { notes }, baseNotes };
      await this.local.queue.put([{ ...write, ...chosen, problem: undefined }]);
    });
  }

  /** `decide` runs in its turn, so two quick taps cannot both see the state before the first. */
  private enqueue(ownerId: string, decide: () => Write[]): Promise<Write[]> {
    return this.change(async () => {
      const writes = decide();
      await this.local.queue.put(this.queued(ownerId, writes));
      return writes;
    });
  }

  private async change<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = await this.local.change(work);
    this.onQueued();
    return result;
  }

  private queued(ownerId: string, writes: readonly Write[]): QueuedWrite[] {
    const first = this.local.queue.nextPosition;
    return writes.map((write, index) => ({
      ...write,
      id: this.device.newId(),
      position: first + index,
      ownerId,
    }));
  }

  private async stagePhoto(uri: string): Promise<StagedPhoto> {
    const file = `${this.device.newId()}.jpg`;
    this.stagedFiles.add(file);
    await this.local.space.photoFolders.outbox.keep(file, uri).catch(asStorageError);
    return { file };
  }

  private wear(lookId: string, wornOn: CalendarDate): Write {
    return {
      type: 'addWear',
      lookId,
      wornOn,
      wearId: this.device.newId(),
      createdAt: this.createdAt(),
    };
  }

  /** Strictly increasing, so that a batch saved within one millisecond keeps its order. */
  private createdAt(): string {
    this.lastCreatedAt = Math.max(this.device.now().getTime(), this.lastCreatedAt + 1);
    return new Date(this.lastCreatedAt).toISOString();
  }

  private look(ownerId: string, lookId: string): LookView | undefined {
    return this.local.viewOf(ownerId)?.lookById.get(lookId);
  }

  private writesOn(lookId: string): QueuedWrite[] {
    return this.local.queue.writes.filter(write => lookIdOf(write) === lookId);
  }
}
