import type { Regions } from '@lookbook/core/api/recognition';
import { type Client, NO_WEAR } from '@lookbook/core/api/services';
import type { Visit } from '@lookbook/core/stylists/visits';
import { logAs, logError } from '#/device/system/log';
import type { Cut } from '#/state/boards/board-draft';
import { lookbookNow } from '#/state/lookbook/replica-state';
import { session, sessionIfAny } from '#/state/session/session';

/** What the device remembers beside a lookbook, above all a client's. It is erased with that. */
interface Notes {
  client: Client;
  visit: Visit;
  regions: Record<string, Regions>;
  cuts: Record<string, Cut>;
}

/** Null when there is none. A note is a convenience, so one that cannot be read is no error. */
export async function readNote<Name extends keyof Notes>(
  ownerId: string,
  name: Name,
): Promise<Notes[Name] | null> {
  try {
    const stored = await session().space.clientNotes(ownerId).getMany([name]);
    return JSON.parse(stored[name] ?? 'null');
  } catch (error) {
    logError(error, 'clientNotes.read');
    return null;
  }
}

export function writeNote<Name extends keyof Notes>(
  ownerId: string,
  name: Name,
  note: Notes[Name],
) {
  // Written at any other time, a note would have no deadline and could outstay the access.
  if (lookbookNow(ownerId)?.status !== 'ready') return;
  sessionIfAny()
    ?.space.clientNotes(ownerId)
    .setMany({ [name]: JSON.stringify(note) })
    .catch(logAs('clientNotes.store'));
}

/** Those whose deadline has passed are erased first. */
async function savedOwnerIds(): Promise<string[]> {
  try {
    const { replica } = session();
    await replica.clients.dropExpired();
    return await replica.clients.trackedIds();
  } catch (error) {
    logError(error, 'clientNotes.list');
    return [];
  }
}

/** Version 0.1 noted nothing of wear. */
async function readClientNote(ownerId: string): Promise<Client | null> {
  const client = await readNote(ownerId, 'client');
  return client && { ...NO_WEAR, ...client };
}

export const readSavedClient = async (ownerId: string): Promise<Client | null> =>
  (await savedOwnerIds()).includes(ownerId) ? readClientNote(ownerId) : null;

/** The clients whose workspaces open without a connection. */
export async function readSavedClients(): Promise<Client[]> {
  const notes = (await savedOwnerIds()).map(readClientNote);
  return (await Promise.all(notes)).flatMap(client => client ?? []);
}
