import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Context } from '../context';
import { inBatches } from '../lists';
import { type BusEvent, type EventBus, GAP, localEventBus } from './bus';

const CHANNEL = 'lookbook_events';
/** A notification holds at most 8,000 bytes. */
const USERS_A_NOTIFICATION = 150;
const RECONNECT_AFTER_MS = 1000;
/** A connection that died in silence is noticed only by using it. */
const PROBE_EVERY_MS = 15_000;

interface Options {
  pool: pg.Pool;
  config: pg.ClientConfig;
  /** An advisory lock that is held for as long as this instance listens. */
  sharedLock: number;
  log: Context['log'];
}

/** Events reach this instance directly, and the others through LISTEN and NOTIFY. */
export async function postgresEventBus({
  pool,
  config,
  sharedLock,
  log,
}: Options): Promise<EventBus> {
  const local = localEventBus();
  const instanceId = randomUUID();
  const closing = new AbortController();

  function hear({ payload = '' }: pg.Notification) {
    try {
      const { from, event } = JSON.parse(payload) as { from: string; event: BusEvent };
      if (from !== instanceId) void local.publish(event);
    } catch (error) {
      log.error(error);
    }
  }

  async function listen() {
    const client = new pg.Client({ ...config, query_timeout: PROBE_EVERY_MS });
    const lost = new AbortController();
    client.on('notification', hear).on('error', error => lost.abort(error));
    try {
      await client.connect();
      await client.query(`select pg_advisory_lock_shared(${sharedLock}); listen ${CHANNEL}`);
      return { client, ended: AbortSignal.any([lost.signal, closing.signal]) };
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  type Listener = Awaited<ReturnType<typeof listen>>;

  async function watch({ client, ended }: Listener): Promise<void> {
    try {
      for (;;) await sleep(PROBE_EVERY_MS, null, { signal: ended }).then(() => client.query(''));
    } catch (cause) {
      if (!closing.signal.aborted)
        log.error(new Error('Lost the connection for events', { cause }));
    }
    await client.end();
  }

  async function keepListening(first: Listener): Promise<void> {
    await watch(first);
    const { signal } = closing;
    while (!signal.aborted) {
      const next = await sleep(RECONNECT_AFTER_MS, null, { signal })
        .then(listen)
        .catch(() => null);
      if (!next) continue;
      await local.publish(GAP);
      await watch(next);
    }
  }

  const listening = keepListening(await listen());

  return {
    subscribe: local.subscribe,
    async publish(event) {
      await local.publish(event);
      const notify = (part: object) =>
        pool.query('select pg_notify($1, $2)', [
          CHANNEL,
          JSON.stringify({ from: instanceId, event: part }),
        ]);
      if (!('userIds' in event)) return void (await notify(event));
      for (const userIds of inBatches(event.userIds, USERS_A_NOTIFICATION)) {
        await notify({ ...event, userIds });
      }
    },
    close() {
      closing.abort();
      return listening;
    },
  };
}
