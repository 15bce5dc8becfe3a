import type { User } from '@lookbook/core/api/accounts';
import type { CalendarDate } from '@lookbook/core/dates';
import { shallow } from 'zustand/shallow';
import type { Connection } from '#/api/http';
import type { AccountSpace } from '#/device/storage/account-space';
import { logAs } from '#/device/system/log';
import type { SyncDevice } from '#/device/types';
import { ClientCopies } from './client-copies';
import { Engine, type EngineState } from './engine/engine';
import { type LocalSnapshot, LocalState } from './engine/local-state';
import type { OpenCopy } from './engine/open-copy';
import { activeWrites } from './engine/order';
import { PhotoStore } from './engine/photo-store';
import type { Feed } from './engine/records';
import { WriteQueue } from './engine/write-queue';
import { Writer } from './engine/writer';
import { type LookbookView } from './lookbook-view';
import { takeOverOlderMessages } from './older-messages';
import { fetchFirstThumbnails, prefetchThumbnails } from './prefetch-thumbnails';
import { type Editor, editorFor, MODEL, type QueuedWrite } from './records';
import { LOOKBOOK } from './records/lookbook';
import { CHAT, type ChatView } from './records/thread';

export interface ReplicaState extends EngineState {
  /** By owner. */
  lookbooks: Readonly<Record<string, LookbookView>>;
  chats: Readonly<Record<string, ChatView>>;
  /** Everything of the user's making that the server has not confirmed. */
  writes: readonly QueuedWrite[];
  /** Those of them that go by themselves. */
  waiting: readonly QueuedWrite[];
  unreadableWrites: number;
}

export interface ReplicaOptions {
  user: User;
  device: SyncDevice;
  space: AccountSpace;
  connection: Connection;
  today(): CalendarDate;
  onChange(state: Partial<ReplicaState>): void;
}

/** One account's lookbooks and threads on one device. */
export class Replica {
  readonly editor: Editor;
  readonly photos: PhotoStore;
  readonly clients: ClientCopies;
  readonly local: LocalState;
  private readonly engine: Engine;
  private readonly writer: Writer;
  private published?: LocalSnapshot;
  private lookbooks: ReplicaState['lookbooks'] = {};

  private constructor(
    private readonly options: ReplicaOptions,
    queue: WriteQueue,
  ) {
    const { user, device, space, connection, onChange } = options;
    const photos = (this.photos = new PhotoStore(space.photoFolders, connection.request));
    const publish = (snapshot: LocalSnapshot) => this.publish(snapshot);
    this.local = new LocalState({ user, model: MODEL, space, queue, photos, publish });
    this.clients = new ClientCopies(this.local, device);
    this.engine = new Engine({
      local: this.local,
      http: connection.http,
      device,
      onChange,
      onPage: (ownerId, page) => this.clients.renew({ [ownerId]: page.accessEndsAt }),
      beforeFirstShown: copy => this.beforeFirstShown(copy),
      onAccessEnded: ownerId => this.clients.drop(ownerId),
      afterPass: (pulled, hasFailed) => this.afterPass(pulled, hasFailed),
    });
    this.writer = new Writer(this.local, this.engine, device);
    this.editor = editorFor(this.writer);
  }

  /** Reads the queue and a client's own lookbook, without the network. Call `sync` next. */
  static async open(options: ReplicaOptions): Promise<Replica> {
    const { user, space, onChange } = options;
    const queue = await WriteQueue.open(space.queue, MODEL);
    const replica = new Replica(options, queue);
    if (user.role === 'stylist') await replica.clients.dropExpired();
    // A lookbook is pulled before anything is sent to it, so those with waiting writes open too.
    const tracked = user.role === 'stylist' ? await replica.clients.trackedIds() : [];
    const busy = tracked.filter(id => queue.writes.some(write => write.ownerId === id));
    await replica.openLookbooks(user.role === 'client' ? [user.id] : busy);
    onChange({ unreadableWrites: queue.unreadableCount });
    if (!queue.unreadableCount) replica.writer.sweepOutbox().catch(logAs('sync.sweep'));
    return replica;
  }

  /** The server's data epoch as of the last sync of the user's own lookbook. */
  get epoch(): string | undefined {
    return this.local.copyOf(LOOKBOOK, this.options.user.id)?.saved.progress?.epoch;
  }

  /** Something waits to be sent, or a copy has never been fetched whole. */
  get hasUrgentWork(): boolean {
    const { copies, queue } = this.local;
    const unfetched = copies.some(copy => !copy.saved.progress?.complete);
    return unfetched || activeWrites(queue.writes, MODEL).length > 0;
  }

  /** Shows a client's saved lookbook, and starts to bring it up to date. */
  async openClient(ownerId: string): Promise<void> {
    await this.clients.dropExpired();
    await this.openLookbooks([ownerId]);
    void this.sync([ownerId]);
  }

  /** Shows those clients' saved threads, without asking the server. */
  async openChats(clientIds: readonly string[]): Promise<void> {
    await this.clients.track(clientIds);
    await this.local.change(async () => {
      for (const clientId of clientIds) await this.local.openCopy(CHAT, clientId);
    });
  }

  /** Shows every thread and unsent message that the device holds. */
  async openSavedChats(): Promise<void> {
    const { user, space } = this.options;
    await this.openChats(user.role === 'client' ? [user.id] : await this.clients.idsWithChats());
    await takeOverOlderMessages(this.writer, space, user);
  }

  /** Pulls those lookbooks, or all, and sends what waits. It never rejects: see `failure`. */
  sync(ownerIds?: readonly string[]): Promise<void> {
    return this.engine.sync(this.copiesOf(LOOKBOOK, ownerIds));
  }

  /** The same for threads that have been opened. */
  syncChats(clientIds?: readonly string[]): Promise<void> {
    return this.engine.sync(this.copiesOf(CHAT, clientIds));
  }

  /** Call it when the date changes: Looks come back from their rest by the device's own day. */
  showToday(): Promise<void> {
    return this.local.refresh();
  }

  /** Resolves once nothing more will be sent or stored. */
  close(): Promise<void> {
    this.engine.close();
    this.options.connection.close();
    return this.local.close();
  }

  copiesOf(feed: Feed, ownerIds?: readonly string[]): OpenCopy[] {
    return this.local.copies.filter(
      ({ saved }) => saved.feed === feed && (ownerIds?.includes(saved.ownerId) ?? true),
    );
  }

  private openLookbooks(ownerIds: readonly string[]): Promise<void> {
    return this.local.change(async () => {
      for (const ownerId of ownerIds) await this.local.openCopy(LOOKBOOK, ownerId);
      this.engine.markStale(this.copiesOf(LOOKBOOK, ownerIds));
    });
  }

  private publish(snapshot: LocalSnapshot): void {
    const { views, writes: all } = snapshot;
    const listed = (writes: typeof all) =>
      writes.filter(write => !MODEL.typeOf(write).isMinor) as QueuedWrite[];
    const queue = all !== this.published?.writes && {
      writes: listed(all),
      waiting: listed(activeWrites(all, MODEL)),
    };
    this.published = snapshot;
    const today = this.options.today();
    const lookbooks = Object.fromEntries(
      Object.values((views[LOOKBOOK.name] ?? {}) as ReplicaState['lookbooks']).map(view => [
        view.ownerId,
        view.on?.(today) ?? view,
      ]),
    );
    if (!shallow(lookbooks, this.lookbooks)) this.lookbooks = lookbooks;
    this.options.onChange({ ...views, ...queue, lookbooks: this.lookbooks });
  }

  private async beforeFirstShown(copy: OpenCopy): Promise<void> {
    const { local } = this;
    if (copy.saved.feed !== LOOKBOOK) return;
    const view = await local.changeUnseen(async () => copy.update(local.queue.writes));
    await fetchFirstThumbnails(this.photos, (view as LookbookView).looks);
  }

  private async afterPass(pulled: readonly OpenCopy[], hasFailed: boolean): Promise<void> {
    if (hasFailed && this.options.user.role === 'stylist') await this.clients.dropExpired();
    for (const { saved } of hasFailed ? [] : pulled) {
      const view = saved.feed === LOOKBOOK && this.lookbooks[saved.ownerId];
      if (view) prefetchThumbnails(this.photos, saved, view.looks).catch(logAs('photos.prefetch'));
    }
  }
}
