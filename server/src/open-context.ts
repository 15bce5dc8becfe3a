import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from './context';
import { migrate } from './database/migrate';
import type { EventBus } from './events/bus';
import { openStorage, type StorageOptions } from './storage';

export interface ContextOptions extends StorageOptions {
  now?: () => Date;
  log?: Context['log'];
}

export async function openContext(options: ContextOptions): Promise<Context> {
  const { now = () => new Date(), log = console } = options;
  const incomingDir = join(options.dataDir, 'incoming');
  await mkdir(incomingDir, { recursive: true, mode: 0o700 });
  const { database, blobs } = await openStorage(options);
  const { db } = database;
  let events: EventBus | undefined;
  try {
    events = await database.openEvents(log);
    await database.changeSchema(migrate);
    return { db, database, blobs, events, now, log, incomingDir, beforeAccountDeletion: [] };
  } catch (error) {
    await events?.close();
    await db.destroy();
    throw error;
  }
}

export async function closeContext({ events, db }: Context): Promise<void> {
  await events.close();
  await db.destroy();
}
