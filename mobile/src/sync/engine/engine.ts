import type { SyncPage } from '@lookbook/core/api/sync';
import type { AxiosInstance } from 'axios';
import { isNotFound } from '#/api/errors';
import { logError } from '#/device/system/log';
import type { SyncDevice } from '#/device/types';
import type { LocalState } from './local-state';
import type { OpenCopy } from './open-copy';
import { Puller, type PullerParts } from './puller';
import { Sender } from './sender';
import { SyncLoop } from './sync-loop';
import { Uploader, type UploadState } from './uploader';
import type { Queued } from './writes';

export interface EngineState extends UploadState {
  /** Why the last attempt to sync failed, or null if it did not. */
  failure: unknown;
  /** How far a first sync has come, up to 1, if it takes more than one page. */
  reached?: number;
}

export interface EngineParts extends Pick<PullerParts, 'beforeFirstShown'> {
  local: LocalState;
  http: AxiosInstance;
  device: SyncDevice;
  onChange(state: Partial<EngineState>): void;
  onPage(ownerId: string, page: SyncPage): Promise<void>;
  /** The server no longer shows this other person's records. */
  onAccessEnded(ownerId: string): Promise<void>;
  /** A pass is over, and these copies were pulled in it. */
  afterPass(pulled: readonly OpenCopy[], hasFailed: boolean): Promise<void>;
}

/**
 * Pulls and sends by turns, never both at once, so each answer from the server is at least as new
 * as the one before it. Uploads run beside them.
 */
export class Engine {
  readonly sender: Sender;
  readonly uploader: Uploader;
  private readonly puller: Puller;
  private readonly loop: SyncLoop;
  private readonly stale = new Set<OpenCopy>();
  private readonly pulled = new Set<OpenCopy>();

  constructor(private readonly parts: EngineParts) {
    const { local, http, device, onChange, beforeFirstShown } = parts;
    const onPage = ({ saved }: OpenCopy, page: SyncPage) => {
      if (!saved.progress?.complete) onChange({ reached: page.hasMore ? page.reached : undefined });
      return parts.onPage(saved.ownerId, page);
    };
    this.puller = new Puller({ local, http, newId: device.newId, onPage, beforeFirstShown });
    this.sender = new Sender(local, http, device);
    this.loop = new SyncLoop(
      () => this.pass(),
      failure => onChange({ failure }),
    );
    this.uploader = new Uploader({
      local,
      http,
      onChange,
      onSettled: outcome => {
        // A pull tells whether it is this upload or the connection that fails.
        if (outcome === 'failed') this.markStale(local.copies.slice(0, 1));
        this.loop.runUnlessBackingOff();
      },
    });
  }

  /** They are pulled before anything more is sent. */
  markStale(copies: readonly OpenCopy[]): void {
    for (const copy of copies) this.stale.add(copy);
  }

  /** For new work, which is no reason to think that a failing server is back. */
  onQueued(): void {
    this.uploader.update();
    this.loop.runUnlessBackingOff();
  }

  /** Pulls those copies and sends what waits. It never rejects: see `EngineState.failure`. */
  async sync(copies: readonly OpenCopy[]): Promise<void> {
    this.markStale(copies);
    this.uploader.resume();
    await this.loop.run();
    while (this.uploader.isBusy || this.loop.current) {
      await this.uploader.ended();
      await this.loop.current;
    }
  }

  close(): void {
    this.loop.stop();
    this.uploader.close();
  }

  private async pass(): Promise<void> {
    const { sender, parts } = this;
    let hasFailed = true;
    try {
      // Pulling comes first, to notice a server that went back before anything is sent to it.
      await this.pullStale();
      for (let ready; (ready = sender.ready).length > 0;) {
        const refused = await sender.run(ready);
        if (refused) this.markStale(parts.local.copies.filter(copy => copy.holds(refused.write)));
        await this.pullStale();
        if (refused) await sender.settle(refused);
        this.uploader.update();
      }
      hasFailed = false;
    } catch (failure) {
      logError(failure, 'sync.pass');
      const { copies, queue } = parts.local;
      this.markStale(copies.filter(copy => queue.writes.some(write => copy.holds(write))));
      throw failure;
    } finally {
      await parts.afterPass([...this.pulled], hasFailed);
      this.pulled.clear();
    }
  }

  /** Also confirms what has been sent. A copy that is not open learns of that from its next sync. */
  private async pullStale(): Promise<void> {
    const { local } = this.parts;
    const sent = [...this.sender.sent.values()];
    for (const copy of local.copies) {
      const own = sent.filter(write => copy.holds(write));
      if (own.length === 0 && !this.stale.has(copy)) continue;
      this.stale.delete(copy);
      await this.pull(copy, own).catch((failure: unknown) => {
        this.stale.add(copy);
        throw failure;
      });
      this.pulled.add(copy);
    }
    const unwatched = sent.filter(write => !local.copyFor(write) && local.queue.find(write.id));
    if (unwatched.length > 0) await local.change(() => local.dropWrites(unwatched));
    this.sender.sent.clear();
  }

  private async pull(copy: OpenCopy, sent: readonly Queued[]): Promise<void> {
    const { ownerId } = copy.saved;
    try {
      await this.puller.pull(copy, sent);
    } catch (error) {
      // After a failure, what has arrived is better than nothing.
      if (!copy.saved.progress?.complete) await this.parts.local.refresh();
      if (!isNotFound(error) || ownerId === this.parts.local.user.id) throw error;
      await this.parts.onAccessEnded(ownerId);
    }
  }
}
