import type { User } from '@lookbook/core/api/accounts';
import type { Connection } from '#/api/http';
import { lookbookApi } from '#/api/lookbook';
import type { AccountSpace } from '#/device/storage/account-space';
import type { SyncDevice } from '#/device/types';
import { ClientCopies } from './client-copies';
import { Editor } from './editor';
import { type LocalSnapshot, LocalState } from './local-state';
import { storedPhotosOf } from './lookbook-view';
import { PhotoStore } from './photo-store';
import { Puller } from './puller';
import { Sender } from './sender';
import { SyncLoop } from './sync-loop';
import { WriteQueue } from './write-queue';
import { photoOf, sendable } from './writes';

export interface ReplicaState extends LocalSnapshot {
  /** Why the last attempt to sync failed, or null if it did not. */
  failure: unknown;
  upload: { writeId: string; fraction: number } | null;
  unreadableWrites: number;
}

export interface ReplicaOptions {
  user: User;
  device: SyncDevice;
  space: AccountSpace;
  connection: Connection;
  onChange(state: Partial<ReplicaState>): void;
}

/**
 * One account's lookbooks on one device. Pulls and sends take turns and never overlap, so each
 * answer from the server is at least as new as the one before it.
 */
export class Replica {
  readonly editor: Editor;
  readonly photos: PhotoStore;
  readonly clients: ClientCopies;
  private readonly local: LocalState;
  private readonly puller: Puller;
  private readonly sender: Sender;
  private readonly loop: SyncLoop;
  private readonly stale = new Set<string>();
  private readonly pulled = new Set<string>();
  private ownCopyRead = Promise.resolve();

  private constructor(
    private readonly options: ReplicaOptions,
    queue: WriteQueue,
  ) {
    const { user, device, space, connection, onChange } = options;
    const api = lookbookApi(connection.http);
    this.photos = new PhotoStore(space.photoFolders, connection.request);
    this.local = new LocalState(user, space, queue, this.photos, onChange);
    this.loop = new SyncLoop(
      () => this.pass(),
      failure => onChange({ failure, upload: null }),
    );
    this.editor = new Editor(this.local, device, () => this.loop.runUnlessBackingOff());
    this.clients = new ClientCopies(this.local, device);
    this.puller = new Puller(this.local, api, this.clients, device);
    this.sender = new Sender(this.local, api, {
      pull: ownerId => this.puller.pull(ownerId),
      onProgress: (writeId, fraction) => onChange({ upload: { writeId, fraction } }),
    });
  }

  /** Reads the queue, without the network. Call `readOwnCopy` next, and then `sync`. */
  static async open(options: ReplicaOptions): Promise<Replica> {
    const queue = await WriteQueue.open(options.space.queue);
    const replica = new Replica(options, queue);
    if (options.user.role === 'stylist') await replica.clients.dropExpired();
    options.onChange({ writes: queue.writes, unreadableWrites: queue.unreadableCount });
    if (!queue.unreadableCount) replica.sweepOutbox(queue).catch(() => {});
    return replica;
  }

  /** Starts when `after` resolves. From this call on, edits and syncs wait for it. */
  readOwnCopy(after?: Promise<void>): Promise<void> {
    const { role, id } = this.options.user;
    if (role === 'stylist') return this.ownCopyRead;
    this.stale.add(id);
    return (this.ownCopyRead = this.local.change(async () => {
      await after;
      await this.local.openCopy(id);
    }));
  }

  /** The server's data epoch as of the last sync of the user's own lookbook. */
  get epoch(): string | undefined {
    return this.local.copyOf(this.options.user.id)?.progress?.epoch;
  }

  /** Something waits to be sent, or a lookbook has never been fetched whole. */
  get hasUrgentWork(): boolean {
    const { local } = this;
    const unfetched = local.openOwnerIds.some(id => !local.copyOf(id)?.progress?.complete);
    return unfetched || sendable(local.queue.writes).length > 0;
  }

  /** Shows a client's saved lookbook, and starts to bring it up to date. */
  async openClient(ownerId: string): Promise<void> {
    await this.clients.dropExpired();
    await this.local.change(() => this.local.openCopy(ownerId));
    void this.sync([ownerId]);
  }

  /** Pulls those lookbooks and sends what waits. It never rejects: see `ReplicaState.failure`. */
  sync(ownerIds: readonly string[] = this.local.openOwnerIds): Promise<void> {
    for (const ownerId of ownerIds) this.stale.add(ownerId);
    return this.loop.run();
  }

  /** Resolves once nothing more will be sent or stored. */
  close(): Promise<void> {
    this.loop.stop();
    this.options.connection.close();
    return this.local.close();
  }

  private async pass(): Promise<void> {
    await this.ownCopyRead;
    try {
      // Pulling comes first, to notice a server that went back before anything is sent to it.
      await this.pullStale();
      for (let write; (write = sendable(this.local.queue.writes)[0]);) {
        await this.sender.send(write);
        await this.pullStale();
      }
    } catch (failure) {
      for (const ownerId of this.local.openOwnerIds) this.stale.add(ownerId);
      if (this.options.user.role === 'stylist') await this.clients.dropExpired();
      throw failure;
    }
    this.prefetchThumbnails();
  }

  private async pullStale(): Promise<void> {
    for (const ownerId of [...this.stale]) {
      this.stale.delete(ownerId);
      await this.puller.pull(ownerId);
      this.pulled.add(ownerId);
    }
  }

  private prefetchThumbnails(): void {
    for (const ownerId of this.pulled) {
      const photos = storedPhotosOf(this.local.viewOf(ownerId)?.looks ?? []);
      this.photos.prefetch(ownerId, photos).catch(() => {});
    }
    this.pulled.clear();
  }

  /** Removes photos whose Save was cut short before it reached the queue. */
  private async sweepOutbox(queue: WriteQueue): Promise<void> {
    const { outbox } = this.options.space.photoFolders;
    const wanted = new Set(queue.writes.map(write => photoOf(write)?.file));
    for (const file of await outbox.list()) {
      if (!wanted.has(file) && !this.editor.stagedFiles.has(file)) await outbox.remove(file);
    }
  }
}
