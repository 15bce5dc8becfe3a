import pLimit from 'p-limit';
import type { AccountSpace } from '#/device/storage/account-space';
import { logAs } from '#/device/system/log';
import { OpenCopy } from './open-copy';
import type { PhotoStore } from './photo-store';
import type { Author, Feed } from './records';
import { type RecordChanges, SavedCopy } from './saved-copy';
import type { WriteQueue } from './write-queue';
import type { Model, Queued } from './writes';

export interface LocalSnapshot {
  /** By feed, then by owner. */
  views: Readonly<Record<string, Readonly<Record<string, unknown>>>>;
  writes: readonly Queued[];
}

export interface LocalParts {
  user: Author;
  model: Model;
  space: AccountSpace;
  queue: WriteQueue;
  photos: PhotoStore;
  publish(snapshot: LocalSnapshot): void;
}

const imagesOf = (write: Queued) => [write.subject?.imageKey, write.photo?.imageKey];

/** The queue and the open saved copies of one account. Both change only inside `change`. */
export class LocalState {
  readonly user;
  readonly model;
  readonly space;
  readonly queue;
  readonly photos;
  copies: readonly OpenCopy[] = [];
  private readonly views: Record<string, Record<string, unknown>> = {};
  private readonly inTurn = pLimit(1);
  private closed = false;

  constructor(private readonly parts: LocalParts) {
    ({ user: this.user, model: this.model, space: this.space } = parts);
    ({ queue: this.queue, photos: this.photos } = parts);
  }

  copyOf(feed: Feed, ownerId: string): OpenCopy | undefined {
    return this.copies.find(({ saved }) => saved.feed === feed && saved.ownerId === ownerId);
  }

  copyFor(write: Queued): OpenCopy | undefined {
    return this.copies.find(copy => copy.holds(write));
  }

  /** Runs changes one at a time, and shows screens each one's result as a single step. */
  change<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.changeUnseen(async () => {
      try {
        return await work();
      } finally {
        const { writes } = this.queue;
        for (const copy of this.copies) {
          this.show(copy.saved.feed, copy.saved.ownerId, copy.update(writes));
        }
        this.parts.publish({ views: this.views, writes });
      }
    });
  }

  /** Shows screens the present state. */
  refresh(): Promise<void> {
    return this.change(async () => {});
  }

  /** Screens learn of it with the next `change`. */
  changeUnseen<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.inTurn(() => {
      if (this.closed) throw new Error('The account is closed on this device.');
      return work();
    });
  }

  async openCopy(feed: Feed, ownerId: string): Promise<void> {
    if (this.copyOf(feed, ownerId)) return;
    const storage = this.space.copyOf(feed.storageKey(ownerId));
    const saved = await SavedCopy.open(storage, feed, ownerId);
    this.copies = [...this.copies, new OpenCopy(saved, storage, this.model, this.user)];
    this.photos.admit(ownerId);
  }

  /** Takes an owner's records and photos off the device. What the user has not sent stays. */
  async dropOwner(ownerId: string): Promise<void> {
    this.copies = this.copies.filter(copy => copy.saved.ownerId !== ownerId);
    for (const feed of this.model.feeds) this.show(feed, ownerId, feed.ended(ownerId));
    await Promise.all([this.space.clearRecordsOf(ownerId), this.photos.forget(ownerId)]);
  }

  /** Records what the server said. */
  async save(copy: OpenCopy, changes: RecordChanges, progress: SavedCopy['progress']) {
    if (!this.copies.includes(copy)) return;
    // Photos go first: if the app is killed between the two, the records still call for it.
    await copy.save(changes, progress, lost => this.removeImages(copy.saved.ownerId, lost));
  }

  /** Takes writes off the queue for good, with the photos that only they kept on the device. */
  async dropWrites(writes: readonly Queued[]): Promise<void> {
    await this.queue.remove(writes);
    for (const ownerId of new Set(this.copies.map(copy => copy.saved.ownerId))) {
      const owned = this.copies.filter(copy => copy.saved.ownerId === ownerId);
      const images = writes
        .filter(write => owned.some(copy => copy.holds(write)))
        .flatMap(imagesOf);
      const unnamed = images.filter(
        (key): key is string => !!key && !owned.some(copy => copy.saved.namesImage(key)),
      );
      await this.removeImages(ownerId, unnamed).catch(logAs('sync.removeImages'));
    }
    for (const { photo } of writes) if (photo) await this.dropStaged(photo.file);
  }

  /** A file that stays behind is swept at the next start. */
  dropStaged(file: string): Promise<void> {
    return this.space.photoFolders.outbox.remove(file).catch(logAs('sync.dropStaged'));
  }

  /** Resolves once nothing more will be written. */
  async close(): Promise<void> {
    this.closed = true;
    this.photos.close();
    await this.inTurn(() => {});
  }

  private async removeImages(ownerId: string, imageKeys: readonly string[]): Promise<void> {
    if (imageKeys.length === 0) return;
    const shown = new Set(this.queue.writes.flatMap(imagesOf));
    const unshown = [...new Set(imageKeys)].filter(key => !shown.has(key));
    await this.photos.remove(unshown.map(imageKey => ({ ownerId, imageKey })));
  }

  private show({ name }: Feed, ownerId: string, view: unknown): void {
    const shown = this.views[name];
    if (shown?.[ownerId] !== view) this.views[name] = { ...shown, [ownerId]: view };
  }
}
