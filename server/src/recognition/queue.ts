// A photo's row in `readings` is its place in the queue until it holds the reading. `dueAt` is when
// an instance may next take it, which makes it the lease too.
import { msAfter } from '@lookbook/core/dates';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../database/tables';
import { inBatches } from '../lists';
import type { Reading } from './reader/read-photo';
import { READ_LIMIT_MS } from './reader-process';

/**
 * The lowest is read first. Between the two, a lookbook that someone waits for goes by the size of
 * its backlog, so that another person's import holds up no short wait.
 */
export const PRIORITY = { capture: 0, background: 1_000_000 };

const LEASE_MS = READ_LIMIT_MS + 5000;
export const RETRY_AFTER_MS = 10 * 60_000;
const MOST_ATTEMPTS = 3;
/** Before any time, so that no instance's clock matters. */
const AT_ONCE = '';
const KEYS_A_STATEMENT = 500;

const imagesAsRows = ({ db }: Context, priority: number) =>
  db
    .selectFrom('images')
    .select(['key', sql.lit(priority).as('priority'), sql.lit(AT_ONCE).as('dueAt')])
    // Two instances that lock rows in one order cannot deadlock.
    .orderBy('key');

const newRows = (db: Db) => db.insertInto('readings').columns(['imageKey', 'priority', 'dueAt']);

/** Queues these photos, or moves them forward, and wakes whichever instances read photos. */
export async function enqueue(context: Context, keys: string[], priority: number): Promise<void> {
  for (const some of inBatches(keys, KEYS_A_STATEMENT)) {
    await newRows(context.db)
      .expression(imagesAsRows(context, priority).where('key', 'in', some))
      .onConflict(clash =>
        clash
          .column('imageKey')
          .doUpdateSet({ priority })
          .where('readings.priority', '>', priority),
      )
      .execute();
  }
  await context.events.publish({ type: 'photos_queued' });
}

/** Queues the photos of Looks that nobody has asked about yet. */
export async function catchUp(context: Context, uploadedSince = ''): Promise<void> {
  const { db } = context;
  const queued = db
    .selectFrom('readings')
    .select('imageKey')
    .where('imageKey', '=', sql.ref<string>('images.key'));
  const unread = imagesAsRows(context, PRIORITY.background)
    .where('state', '=', 'look')
    .where('createdAt', '>=', uploadedSince)
    .where(({ not, exists }) => not(exists(queued)));
  await newRows(db)
    .expression(unread)
    .onConflict(clash => clash.doNothing())
    .execute();
}

export const nextDue = ({ db, now }: Context) =>
  db
    .selectFrom('readings')
    .select(['imageKey', 'attempts'])
    .where('dueAt', 'is not', null)
    .where('dueAt', '<=', now().toISOString())
    .orderBy('priority')
    .orderBy('dueAt')
    .limit(1)
    .executeTakeFirst();

const rowOf = ({ db }: Context, key: string) =>
  db.updateTable('readings').where('imageKey', '=', key);

export interface Lease {
  key: string;
  attempt: number;
}

/** Leases the most urgent photo. The attempt counts from now, in case it takes the server down. */
export async function claim(context: Context): Promise<Lease | undefined> {
  for (let due = await nextDue(context); due; due = await nextDue(context)) {
    const { imageKey, attempts } = due;
    const givingUp = attempts >= MOST_ATTEMPTS;
    const lease = { attempts: attempts + 1, dueAt: msAfter(context.now(), LEASE_MS) };
    const { numUpdatedRows } = await rowOf(context, imageKey)
      .set(givingUp ? { state: 'failed', dueAt: null } : lease)
      .where('attempts', '=', attempts)
      .where('dueAt', 'is not', null)
      .executeTakeFirst();
    if (numUpdatedRows > 0 && !givingUp) return { key: imageKey, attempt: lease.attempts };
  }
  return undefined;
}

const base64 = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64');

export async function saveReading(context: Context, key: string, reading: Reading): Promise<void> {
  await rowOf(context, key)
    .set({
      state: reading.hasPerson ? 'person' : 'no_person',
      dueAt: null,
      signature: base64(reading.cells),
      regions: JSON.stringify(reading.regions),
      mask: reading.mask && base64(reading.mask),
    })
    .execute();
}

/** Puts a photo back in the queue, with this many attempts counted against it. */
export async function release(context: Context, key: string, attempts: number): Promise<void> {
  await rowOf(context, key)
    .set({ attempts, dueAt: AT_ONCE })
    .where('dueAt', 'is not', null)
    .execute();
}

/** Nobody waits for a failed photo, and it is tried again later. With no key, all that are due. */
export async function postpone(context: Context, key?: string): Promise<void> {
  const rows = context.db
    .updateTable('readings')
    .set({ state: 'failed', dueAt: msAfter(context.now(), RETRY_AFTER_MS) })
    .where('dueAt', 'is not', null);
  const due = rows.where('dueAt', '<=', context.now().toISOString());
  await (key ? rows.where('imageKey', '=', key) : due).execute();
}
