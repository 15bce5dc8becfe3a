import { compareText } from '@lookbook/core/text';
import { useEffect } from 'react';
import type { AccountSpace } from '#/device/storage/account-space';
import { asStorageError, readAll, removeAll, writeAll } from '#/device/storage/stored-format';
import { newId } from '#/device/system/ids';
import type { PreparedPhoto } from '#/device/types';
import { useFolderPhoto } from '#/state/drafts/folder-photo';
import { createForSignIn, onSignInEnd } from '#/state/session/lifetime';
import { session, sessionIfAny } from '#/state/session/session';

/** A message is stored on the device from the tap on Send until the server has it. */
export interface UnsentMessage {
  id: string;
  lookId: string;
  text: string;
  /** The photo is in the account's `messagePhotos`, under the message's id. */
  hasPhoto: boolean;
  writtenAt: string;
  /** These two are not stored: after a restart every message waits for Retry. */
  sending?: boolean;
  failure?: unknown;
}

const useMessages = createForSignIn<readonly UnsentMessage[]>(() => []);
const change = (next: (messages: readonly UnsentMessage[]) => readonly UnsentMessage[]) =>
  useMessages.setState(next, true);

let loadedFrom: AccountSpace | undefined;

async function load(): Promise<void> {
  const { space } = session();
  if (loadedFrom === space) return;
  loadedFrom = space;
  const stored = Object.values(await readAll(space.unsentMessages))
    .map((json): UnsentMessage => JSON.parse(json))
    .sort((a, b) => compareText(a.writtenAt, b.writtenAt));
  if (loadedFrom !== space) return;
  change(newer => [...stored.filter(({ id }) => !newer.some(each => each.id === id)), ...newer]);
}

onSignInEnd(() => (loadedFrom = undefined));

/** Oldest first, of every thread. */
export function useUnsentMessages(): readonly UnsentMessage[] {
  // What cannot be read now stays stored, and the next screen to ask tries again.
  useEffect(() => void load().catch(() => (loadedFrom = undefined)), []);
  return useMessages();
}

/** The photo of an unsent message, by its id. */
export const useUnsentPhoto = (id: string | null | undefined) =>
  useFolderPhoto(sessionIfAny()?.space.messagePhotos, id);

export async function storeMessage(lookId: string, text: string, photo?: PreparedPhoto) {
  const { space } = session();
  const id = newId();
  const message = { id, lookId, text, hasPhoto: !!photo, writtenAt: new Date().toISOString() };
  if (photo) await space.messagePhotos.keep(id, photo.uri).catch(asStorageError);
  await writeAll(space.unsentMessages, { [id]: JSON.stringify(message) });
  change(messages => [...messages, { ...message, sending: true }]);
  return message;
}

export const setProgress = (id: string, progress: Pick<UnsentMessage, 'sending' | 'failure'>) =>
  change(messages => messages.map(each => (each.id === id ? { ...each, ...progress } : each)));

/** For one that has arrived, or that the user gives up. */
export async function dropMessage(id: string): Promise<void> {
  const { space } = session();
  change(messages => messages.filter(message => message.id !== id));
  await removeAll(space.unsentMessages, [id]);
  await space.messagePhotos.remove(id);
}
