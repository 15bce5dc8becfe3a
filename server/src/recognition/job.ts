import { msAfter } from '@lookbook/core/dates';
import type { Context } from '../context';
import { blobName } from '../images/store';
import { catchUp, claim, type Lease, nextDue, postpone, release, saveReading } from './queue';
import { type Reader, startReader } from './reader-process';

/** How often the job looks for new Looks' photos, lapsed leases and an idle reader. */
const TICK_MS = 3000;
/** Long enough to stay warm between two selfies. */
export const IDLE_MS = 2 * 60_000;
/** A photo is attached straight after its upload. A later one is read when it is asked about. */
const RECENT_MS = 3_600_000;

/** Works through the queue with a reader that lives only while there is something to read. */
export function createReadingJob(context: Context, start: () => Reader = startReader) {
  let reader: Reader | undefined;
  let lastReadAt = 0;
  let stopped = false;

  async function readOne(from: Reader, { key, attempt }: Lease): Promise<void> {
    try {
      const photo = await context.blobs.get(blobName(key, 'full'));
      // Its owner may have deleted it a moment ago, which is not worth a line in the log.
      if (!photo) return await postpone(context, key);
      await saveReading(context, key, await from.read(photo));
    } catch (error) {
      if (stopped) return release(context, key, attempt - 1);
      context.log.error(error);
      // The first failure may be the process's and not the photo's.
      await (attempt === 1 ? release(context, key, attempt) : postpone(context, key));
    }
  }

  /** If it cannot be started, no lookbook is left waiting for it. */
  async function readyReader(triesLeft = 1): Promise<Reader | undefined> {
    if (stopped) return undefined;
    if (!reader || reader.hasEnded()) reader = start();
    try {
      await reader.ready;
      return reader;
    } catch (error) {
      if (stopped || triesLeft > 0) return readyReader(0);
      context.log.error(error);
      await postpone(context);
      return undefined;
    }
  }

  return {
    /** Resolves when nothing is due. Not to be called again before that. */
    async readDue(): Promise<void> {
      while (await nextDue(context)) {
        const ready = await readyReader();
        if (!ready) return;
        const lease = await claim(context);
        if (lease) await readOne(ready, lease);
        lastReadAt = context.now().getTime();
      }
      if (context.now().getTime() - lastReadAt >= IDLE_MS) await reader?.end();
    },
    async stop(): Promise<void> {
      stopped = true;
      await reader?.end();
    },
  };
}

/** Reads photos for as long as the server runs. Returns how to stop. */
export function scheduleReading(context: Context): () => Promise<void> {
  const job = createReadingJob(context);
  /** Since when uploads may have joined a Look unseen. At first, since the beginning. */
  let unseenSince: string | undefined = '';
  let wanted = false;
  let running: Promise<void> | undefined;

  async function work(): Promise<void> {
    while (wanted) {
      wanted = false;
      const since = unseenSince;
      unseenSince = undefined;
      if (since !== undefined) await catchUp(context, since);
      await job.readDue();
    }
  }

  function wake(): void {
    wanted = true;
    running ??= work()
      .catch((error: unknown) => context.log.error(error))
      .finally(() => (running = undefined));
  }

  const unsubscribe = context.events.subscribe(event => {
    if (event.type === 'photos_queued') wake();
    if (event.type === 'nudge' && event.nudge.type === 'lookbook_changed') {
      unseenSince ??= msAfter(context.now(), -RECENT_MS);
    }
  });
  const timer = setInterval(wake, TICK_MS).unref();
  return async () => {
    clearInterval(timer);
    unsubscribe();
    await Promise.all([job.stop(), running]);
  };
}
