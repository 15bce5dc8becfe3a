import type { About } from '@lookbook/core/api/about';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './database/database';
import type { Db } from './database/tables';
import type { EventBus } from './events/bus';
import type { BlobStore } from './media/blob-store';
import type { PlatformSignInOptions } from './platform-sign-in/settings';

/** The operator's settings that rules and jobs go by. */
export interface Policy extends Pick<PlatformSignInOptions, 'apple'> {
  /** Open unless set. */
  signUp?: About['signUp'];
  storagePerAccountMb?: number;
}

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
  policy: Policy;
}

/** One moment's view of the data, inside or outside a transaction. */
export interface Scope {
  db: Db;
  now: Date;
}

export const reading = (context: Context): Scope => ({ db: context.db, now: context.now() });
