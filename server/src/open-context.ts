import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from './context';
import { openDatabase } from './database/connection';
import { migrate } from './database/migrate';
import { localEventBus } from './events/bus';
import { diskBlobStore } from './media/disk-blob-store';

export interface ContextOptions {
  dataDir: string;
  now?: () => Date;
  log?: Context['log'];
}

export async function openContext(options: ContextOptions): Promise<Context> {
  const { dataDir, now = () => new Date(), log = console } = options;
  const incomingDir = join(dataDir, 'incoming');
  await mkdir(incomingDir, { recursive: true, mode: 0o700 });
  const db = openDatabase(dataDir);
  await migrate(db);
  const blobs = await diskBlobStore(join(dataDir, 'images'));
  return { db, blobs, events: localEventBus(), now, log, incomingDir, beforeAccountDeletion: [] };
}

export const closeContext = (context: Context): Promise<void> => context.db.destroy();
