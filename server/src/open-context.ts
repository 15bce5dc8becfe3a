import type { Context, Policy } from './context';
import { migrate } from './database/migrate';
import type { EventBus } from './events/bus';
import { incomingFolder, openStorage, type StorageOptions } from './storage';

export interface ContextOptions extends Policy, StorageOptions {
  now?: () => Date;
  log?: Context['log'];
}

export async function openContext(options: ContextOptions, open = openStorage): Promise<Context> {
  const { now = () => new Date(), log = console } = options;
  const incomingDir = incomingFolder(options.dataDir);
  const storage = await open(options);
  const { database } = storage;
  const { db } = database;
  let events: EventBus | undefined;
  try {
    events = await database.openEvents(log);
    await database.changeSchema(migrate);
    return { ...storage, db, events, now, log, incomingDir, policy: options };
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
