import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './database/database';
import type { Db } from './database/tables';
import type { EventBus } from './events/bus';
import type { BlobStore } from './media/blob-store';

/** Everything that the rules need from outside. Routes, jobs and commands all work through one. */
export interface Context {
  db: Db;
  database: Database;
  blobs: BlobStore;
  events: EventBus;
  now: () => Date;
  log: Pick<FastifyBaseLogger, 'error'>;
  dataDir: string;
  /** A private folder where an upload waits for its turn to be decoded. */
  incomingDir: string;
  /** Each runs while the account's rows still exist. A failure does not stop the deletion. */
  beforeAccountDeletion: ((userId: string) => Promise<void>)[];
}

/** One moment's view of the data, inside or outside a transaction. */
export interface Scope {
  db: Db;
  now: Date;
}

export const reading = (context: Context): Scope => ({ db: context.db, now: context.now() });
