import type { AxiosInstance } from 'axios';
import { backoffDelay } from '#/api/backoff';
import { ApiError, UnreachableError } from '#/api/errors';
import { uploadImage } from '#/api/images';
import { asStorageError } from '#/device/storage/stored-format';
import { logAs, logError } from '#/device/system/log';
import type { LocalState } from './local-state';
import { activeWrites } from './order';
import type { Problem, Queued, StagedPhoto } from './writes';

const AT_ONCE = 3;
/** How far uploads run ahead of their writes: the server keeps few that nothing holds. */
const AHEAD = 12;

export interface UploadState {
  /** How far each write's photo has got, from 0 to 1. */
  uploads: Readonly<Record<string, number>>;
  /** Why an upload failed, until it is tried again. */
  uploadFailure: unknown;
}

interface UploaderParts {
  local: LocalState;
  http: AxiosInstance;
  onChange(state: UploadState): void;
  /** An upload has ended. `failed` ones are tried again later. */
  onSettled(outcome: 'done' | 'failed'): void;
}

interface Upload {
  file: string;
  fraction: number;
  stop: AbortController;
  ended?: Promise<void>;
}

function problemWith(error: unknown): Problem | undefined {
  if (error instanceof ApiError && error.isFinal)
    return { kind: 'refused', message: error.message };
  // A proxy in front of the server refuses a large upload in words of its own.
  const isTooLarge = error instanceof UnreachableError && error.status === 413;
  return isTooLarge ? { kind: 'photoTooLarge' } : undefined;
}

/** Uploads the queue's photos beside everything else, so that a slow one holds up only its write. */
export class Uploader {
  private readonly running = new Map<string, Upload>();
  private readonly failed = new Map<string, unknown>();
  /** By file: how often it was sent whole and then met silence. */
  private readonly stalls = new Map<string, number>();
  private failedRounds = 0;
  private timer?: ReturnType<typeof setTimeout>;
  private closed = false;

  constructor(private readonly parts: UploaderParts) {}

  get isBusy(): boolean {
    return this.running.size > 0;
  }

  /** Resolves once the uploads that are under way have ended. */
  async ended(): Promise<void> {
    await Promise.all([...this.running.values()].map(upload => upload.ended));
  }

  /** Follows the queue: stops what it no longer wants, and starts what comes next. */
  update(): void {
    const { queue, model } = this.parts.local;
    for (const [id, { file }] of this.running) {
      if (this.closed || queue.find(id)?.photo?.file !== file) this.stop(id);
    }
    for (const id of this.failed.keys()) if (!queue.find(id)) this.failed.delete(id);
    if (!this.closed && queue.writes.some(({ photo }) => photo && !photo.imageKey)) {
      const next = activeWrites(queue.writes, model).filter(write => write.photo);
      for (const write of next.slice(0, AHEAD)) this.startIfDue(write);
    }
    this.report();
  }

  /** Tries the failed ones at once. Those named begin again even if they are under way. */
  resume(restartedIds: readonly string[] = []): void {
    for (const id of restartedIds) this.stop(id);
    clearTimeout(this.timer);
    this.timer = undefined;
    this.failed.clear();
    this.update();
  }

  close(): void {
    this.closed = true;
    this.resume();
  }

  private stop(id: string): void {
    this.running.get(id)?.stop.abort();
    this.running.delete(id);
  }

  private startIfDue(write: Queued): void {
    const { id, photo } = write;
    if (!photo || photo.imageKey || this.running.size >= AT_ONCE) return;
    if (this.running.has(id) || this.failed.has(id)) return;
    const upload: Upload = { file: photo.file, fraction: 0, stop: new AbortController() };
    const end = (outcome: 'done' | 'failed', error?: unknown) => {
      if (upload.stop.signal.aborted) return;
      this.running.delete(id);
      if (outcome === 'failed') this.retryLater(id, error);
      else this.failedRounds = 0;
      this.update();
      this.parts.onSettled(outcome);
    };
    this.running.set(id, upload);
    upload.ended = this.upload(write, upload).then(
      () => end('done'),
      (error: unknown) => end('failed', error),
    );
  }

  private async upload({ id, ownerId }: Queued, upload: Upload): Promise<void> {
    const { local, http } = this.parts;
    const { file, stop } = upload;
    const amend = (fields: { problem: Problem } | { photo: StagedPhoto }) =>
      local.change(async () => {
        const current = local.queue.find(id);
        if (current && !stop.signal.aborted) await local.queue.put([{ ...current, ...fields }]);
      });

    const form = await local.space.photoFolders.outbox.uploadForm(file).catch(asStorageError);
    if (!form) return amend({ problem: { kind: 'photoMissing' } });
    try {
      const imageKey = await uploadImage(http, form, {
        signal: stop.signal,
        earlierStalls: this.stalls.get(file),
        onProgress: fraction => {
          upload.fraction = fraction;
          this.report();
        },
      });
      // This only saves a download, so its failure must not hold up the write.
      await local.photos
        .keepUploaded(file, { ownerId, imageKey })
        .catch(logAs('sync.keepUploaded'));
      await amend({ photo: { file, imageKey } });
    } catch (error) {
      const problem = problemWith(error);
      if (upload.fraction === 1) this.stalls.set(file, (this.stalls.get(file) ?? 0) + 1);
      if (!problem) throw error;
      await amend({ problem });
    }
  }

  private retryLater(id: string, error: unknown): void {
    logError(error, 'sync.upload');
    this.failed.set(id, error);
    const { writes, stalledIds } = this.parts.local.queue;
    const later = writes.slice(writes.findIndex(write => write.id === id) + 1);
    if (later.some(write => write.photo?.imageKey)) stalledIds.add(id);
    this.timer ??= setTimeout(() => this.resume(), backoffDelay(++this.failedRounds));
  }

  private report(): void {
    const [uploadFailure = null] = this.failed.values();
    const uploads = [...this.running].map(([id, { fraction }]) => [id, fraction]);
    if (!this.closed) this.parts.onChange({ uploads: Object.fromEntries(uploads), uploadFailure });
  }
}
