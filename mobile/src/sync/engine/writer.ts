import { asStorageError } from '#/device/storage/stored-format';
import type { SyncDevice } from '#/device/types';
import type { Engine } from './engine';
import type { LocalState } from './local-state';
import { dependsOn } from './order';
import type { Feed, Records } from './records';
import { SavedCopy } from './saved-copy';
import type { Queued, StagedPhoto, Write } from './writes';

/** One step's changes to the queue, which screens see together. */
export interface QueueChange {
  added?: readonly Write[];
  amended?: readonly Queued[];
  dropped?: readonly Queued[];
}

/** Writes that show, and wait to be sent until one of these is called or the app restarts. */
export interface Undoable {
  /** Resolves with false if it is too late. */
  undo(): Promise<boolean>;
  release(): void;
}

/** Turns what the user does into queued writes. Each call resolves once they are safely stored. */
export class Writer {
  readonly userId: string;
  readonly newId: () => string;
  private readonly stagedFiles = new Set<string>();
  private lastTime = 0;

  constructor(
    private readonly local: LocalState,
    private readonly engine: Engine,
    private readonly device: SyncDevice,
  ) {
    this.userId = local.user.id;
    this.newId = device.newId;
  }

  get queue(): readonly Queued[] {
    return this.local.queue.writes;
  }

  /** What the user sees. It is empty if that copy is not open. */
  records(feed: Feed, ownerId: string): Records {
    return this.local.copyOf(feed, ownerId)?.records ?? new SavedCopy(feed, ownerId);
  }

  /** The waiting writes that alter or need any of these. */
  dependents(names: readonly string[]): Queued[] {
    const wanted = new Set(names);
    return this.queue.filter(write => dependsOn(write, wanted, this.local.model));
  }

  /** `decide` runs in its turn, so two quick taps cannot both see the state before the first. */
  async write(
    ownerId: string,
    decide: () => QueueChange | Promise<QueueChange>,
    held?: Set<string>,
  ): Promise<Queued[]> {
    const { local, engine } = this;
    const { queue } = local;
    const queued = await local.change(async () => {
      const { added = [], amended = [], dropped = [] } = await decide();
      const first = queue.nextPosition;
      const writes = added.map((write, index) => ({
        ...write,
        id: this.newId(),
        position: first + index,
        ownerId,
      }));
      const replacedFiles = amended.flatMap(({ id, photo }) => {
        const file = queue.find(id)?.photo?.file;
        return file && file !== photo?.file ? file : [];
      });
      for (const { id } of writes) held?.add(id);
      await queue.put([...amended, ...writes]);
      await local.dropWrites(dropped);
      for (const file of replacedFiles) await local.dropStaged(file);
      return writes;
    });
    engine.onQueued();
    return queued;
  }

  /** For a change that the server cannot take back. */
  async writeUndoably(ownerId: string, decide: () => QueueChange): Promise<Undoable> {
    const { held } = this.engine.sender;
    const writes = await this.write(ownerId, decide, held);
    let isUndoing = false;
    const release = () => {
      for (const { id } of writes) held.delete(id);
      this.engine.onQueued();
    };
    return {
      release: () => void (isUndoing || release()),
      undo: async () => {
        if (!writes.every(({ id }) => held.has(id))) return false;
        isUndoing = true;
        await this.write(ownerId, () => ({ dropped: writes })).finally(release);
        return true;
      },
    };
  }

  /** Sends writes again at once: parked ones, recovered ones, and those whose upload has stalled. */
  async retry(writeIds: readonly string[]): Promise<void> {
    await this.write(this.userId, () => ({
      amended: writeIds
        .flatMap(id => this.local.queue.find(id) ?? [])
        .filter(write => write.problem)
        .map(write => ({ ...write, problem: undefined })),
    }));
    this.engine.uploader.resume(writeIds);
    void this.engine.sync([]);
  }

  /** Gives a write up, unless it has reached the server or is on its way there. */
  async discard(writeId: string): Promise<'discarded' | 'alreadySent'> {
    let dropped: Queued[] = [];
    await this.write(this.userId, () => {
      const write = this.local.queue.find(writeId);
      if (write && !this.engine.sender.hasLeft(writeId)) dropped = [write];
      return { dropped };
    });
    return dropped.length > 0 ? 'discarded' : 'alreadySent';
  }

  /** Copies a prepared photo to the outbox, where the system cannot purge it. */
  async stagePhoto(uri: string): Promise<StagedPhoto> {
    const file = `${this.newId()}.jpg`;
    this.stagedFiles.add(file);
    await this.local.space.photoFolders.outbox.keep(file, uri).catch(asStorageError);
    return { file };
  }

  /** Removes photos whose Save was cut short before it reached the queue. */
  async sweepOutbox(): Promise<void> {
    const { outbox } = this.local.space.photoFolders;
    const files = await outbox.list();
    await this.local.change(async () => {
      const wanted = new Set(this.queue.map(write => write.photo?.file));
      for (const file of files) {
        if (!wanted.has(file) && !this.stagedFiles.has(file)) await outbox.remove(file);
      }
    });
  }

  /** Strictly increasing, so that a batch saved within one millisecond keeps its order. */
  nextTime(): string {
    this.lastTime = Math.max(this.device.now().getTime(), this.lastTime + 1);
    return new Date(this.lastTime).toISOString();
  }
}
