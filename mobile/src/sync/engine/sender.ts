import { LIMITS } from '@lookbook/core/limits';
import type { AxiosInstance } from 'axios';
import { PATIENCE_MS } from '#/api/backoff';
import { ApiError } from '#/api/errors';
import { logAs } from '#/device/system/log';
import type { SyncDevice } from '#/device/types';
import type { LocalState } from './local-state';
import { readyWrites } from './order';
import type { Queued } from './writes';

/** Long enough that pulls cost little beside the sending, and short enough to show progress. */
const RUN_MS = 1000;
/** A pull's work grows with the queue, so a long queue goes longer between two of them. */
const RUN_MS_A_WRITE = 0.5;

interface Refused {
  write: Queued;
  error: ApiError;
}

const isRefusal = (error: unknown): error is ApiError => error instanceof ApiError && error.isFinal;

async function isSlow(call: Promise<unknown>): Promise<boolean> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const late = new Promise(done => (timer = setTimeout(() => done('late'), PATIENCE_MS)));
  const first = await Promise.race([Promise.allSettled([call]), late]);
  clearTimeout(timer);
  return first === 'late';
}

/** Sends what is ready, in order. A write stays in the queue until a pull has brought its effect. */
export class Sender {
  /** The server has taken these. After a restart they are sent again, which is harmless. */
  readonly sent = new Map<string, Queued>();
  /** Kept back while the user may still undo them. */
  readonly held = new Set<string>();
  private readonly inFlight = new Set<string>();

  constructor(
    private readonly local: LocalState,
    private readonly http: AxiosInstance,
    private readonly device: SyncDevice,
  ) {}

  get ready(): Queued[] {
    const { queue, model } = this.local;
    const isDelayed = ({ id, photo }: Queued) =>
      this.held.has(id) || this.inFlight.has(id) || (!!photo && !photo.imageKey);
    const unsent = queue.writes.filter(write => !this.sent.has(write.id));
    return readyWrites(unsent, model, isDelayed, queue.stalledIds);
  }

  /** Too late to be discarded. */
  hasLeft(id: string): boolean {
    return this.sent.has(id) || this.inFlight.has(id);
  }

  /** Sends for a moment, or up to the first refusal. It throws when a write must be tried again. */
  async run(writes: readonly Queued[]): Promise<Refused | undefined> {
    const endsAt = this.device.now().getTime() + Math.max(RUN_MS, writes.length * RUN_MS_A_WRITE);
    for (let start = 0; start < writes.length && this.device.now().getTime() <= endsAt;) {
      const batch = this.batchAt(writes, start);
      start += batch.length;
      if (batch.length > 1 && (await this.sendTogether(batch))) continue;
      for (const write of batch) {
        // What follows was found ready on the strength of this one.
        if (!this.isDue(write)) return undefined;
        const error = await this.sendOne(write);
        if (error) return { write, error };
      }
    }
    return undefined;
  }

  /** Call it after a pull, so that the write's type decides on what the server has now. */
  settle({ write, error }: Refused): Promise<void> {
    const { local, device } = this;
    const { queue, model } = local;
    return local.change(async () => {
      if (!this.isCurrent(write)) return;
      if (error.is('image_missing') && write.photo) {
        return queue.put([{ ...write, photo: { file: write.photo.file } }]);
      }
      const saved = local.copyFor(write)?.saved;
      const refusal = { error, saved, queue: queue.writes, newId: device.newId };
      const next = model.afterRefusal(write, refusal);
      await queue.put(next);
      if (!next.some(({ id }) => id === write.id)) await local.dropWrites([write]);
    });
  }

  private isCurrent(write: Queued): boolean {
    return this.local.queue.find(write.id) === write;
  }

  private isDue(write: Queued): boolean {
    return this.isCurrent(write) && !this.sent.has(write.id);
  }

  private batchAt(writes: readonly Queued[], start: number): Queued[] {
    const [first, ...later] = writes.slice(start, start + LIMITS.batch);
    if (!first) return [];
    if (!this.local.model.typeOf(first).sendMany) return [first];
    const end = later.findIndex(each => each.type !== first.type || each.ownerId !== first.ownerId);
    return [first, ...(end < 0 ? later : later.slice(0, end))];
  }

  /** False if they have to go one by one, to find which of them the server refuses. */
  private async sendTogether(batch: Queued[]): Promise<boolean> {
    const [first] = batch;
    if (!first || !batch.every(write => this.isDue(write))) return false;
    const type = this.local.model.typeOf(first);
    return !(await this.call(batch, () => type.sendMany?.(batch, this.http, first.ownerId)));
  }

  private async sendOne(write: Queued): Promise<ApiError | undefined> {
    const type = this.local.model.typeOf(write);
    const error = await this.call([write], () => type.send(write, this.http));
    if (!error || !type.doneOn?.some(code => error.is(code))) return error;
    this.sent.set(write.id, write);
    return undefined;
  }

  private async call(writes: Queued[], send: () => unknown): Promise<ApiError | undefined> {
    const isAlone = this.inFlight.size === 0;
    for (const { id } of writes) this.inFlight.add(id);
    try {
      const answer = Promise.resolve(send());
      if (isAlone) await this.sendOthersDuring(answer).catch(logAs('sync.overtake'));
      await answer;
      for (const write of writes) this.sent.set(write.id, write);
      return undefined;
    } catch (error) {
      if (isRefusal(error)) return error;
      throw error;
    } finally {
      for (const { id } of writes) this.inFlight.delete(id);
    }
  }

  /** It ends at a refusal or a failure, which is met again, and dealt with, in that write's turn. */
  private async sendOthersDuring(answer: Promise<unknown>): Promise<void> {
    while (await isSlow(answer)) if (await this.run(this.ready)) return;
  }
}
