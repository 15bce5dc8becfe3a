import { session } from '#/state/session/session';
import type { Editor } from '#/sync/records';

/**
 * Every change to a lookbook, online or not: `edits().logWear(lookId, today)`. A call resolves once
 * the change is stored and shown, and rejects only when the device cannot store it.
 */
export const edits = (): Editor => session().replica.editor;

/** For pull-to-refresh and Retry. */
export const syncNow = (): Promise<void> => session().replica.sync();
