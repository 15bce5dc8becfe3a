import type { AccountSpace } from '#/device/storage/account-space';
import type { Author } from './apply-writes';
import { emptyView, type LookbookView, type StoredPhoto } from './lookbook-view';
import type { PhotoStore } from './photo-store';
import { Projection } from './projection';
import { type RecordChanges, SavedCopy, type SyncProgress } from './saved-copy';
import type { WriteQueue } from './write-queue';
import { photoOf, type QueuedWrite } from './writes';

export interface LocalSnapshot {
  lookbooks: Readonly<Record<string, LookbookView>>;
  writes: readonly QueuedWrite[];
}

/** The queue and the open saved copies of one account. Both change only inside `change`. */
export class LocalState {
  private readonly projections = new Map<string, Projection>();
  private lookbooks: Record<string, LookbookView> = {};
  private lastChange: Promise<unknown> = Promise.resolve();
  private closed = false;

  constructor(
    readonly user: Author,
    readonly space: AccountSpace,
    readonly queue: WriteQueue,
    readonly photos: PhotoStore,
    private readonly publish: (snapshot: LocalSnapshot) => void,
  ) {}

  get openOwnerIds(): string[] {
    return [...this.projections.keys()];
  }

  copyOf(ownerId: string): SavedCopy | undefined {
    return this.projections.get(ownerId)?.copy;
  }

  viewOf(ownerId: string): LookbookView | undefined {
    return this.lookbooks[ownerId];
  }

  /** Runs changes one at a time, and shows screens each one's result as a single step. */
  change<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.lastChange.then(async () => {
      if (this.closed) throw new Error('The account is closed on this device.');
      try {
        return await work();
      } finally {
        for (const projection of this.projections.values()) {
          this.show(projection.update(this.queue.writes));
        }
        this.publish({ lookbooks: this.lookbooks, writes: this.queue.writes });
      }
    });
    this.lastChange = result.catch(() => {});
    return result;
  }

  async openCopy(ownerId: string): Promise<void> {
    if (this.copyOf(ownerId)) return;
    const copy = await SavedCopy.open(this.space.copyOf(ownerId), ownerId);
    this.projections.set(ownerId, new Projection(copy, this.user));
    this.photos.admit(ownerId);
  }

  /** Takes a client's records and photos off the device. What the stylist has not sent stays. */
  async dropCopy(ownerId: string): Promise<void> {
    this.projections.delete(ownerId);
    this.show(emptyView(ownerId, 'ended'));
    await Promise.all([
      this.space.clearRecordsOf(ownerId),
      this.space.clearEditDraftsOf(ownerId),
      this.photos.forget(ownerId),
    ]);
  }

  /** Records what the server said. A copy that is not open learns it from its next sync. */
  async save(ownerId: string, changes: RecordChanges, progress?: SyncProgress): Promise<void> {
    const copy = this.copyOf(ownerId);
    if (!copy) return;
    const outdated: StoredPhoto[] = [
      ...(changes.deletedLookIds ?? []).flatMap(id => copy.look(id) ?? []),
      ...(changes.looks ?? []).flatMap(({ id, imageKey }) => {
        const saved = copy.look(id);
        return saved && saved.imageKey !== imageKey ? saved : [];
      }),
    ];
    // Photos go first: if the app is killed between the two, the records still call for it.
    await this.photos.remove(outdated);
    await copy.apply(changes, progress);
  }

  /** Takes writes off the queue for good, with their photos. */
  async dropWrites(writes: readonly QueuedWrite[]): Promise<void> {
    await this.queue.remove(writes);
    for (const photo of writes.flatMap(write => photoOf(write) ?? [])) {
      // A file that stays behind is swept at the next start.
      await this.space.photoFolders.outbox.remove(photo.file).catch(() => {});
    }
  }

  /** Resolves once nothing more will be written. */
  async close(): Promise<void> {
    this.closed = true;
    this.photos.close();
    await this.lastChange;
  }

  private show(view: LookbookView): void {
    const { ownerId } = view;
    if (this.lookbooks[ownerId] !== view) this.lookbooks = { ...this.lookbooks, [ownerId]: view };
  }
}
