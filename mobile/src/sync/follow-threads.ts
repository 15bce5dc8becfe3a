import type { Thread } from '@lookbook/core/records/thread';
import { CHAT, THREADS } from './records/thread';
import type { Replica } from './replica';

/** So that a first sync of many clients' threads holds up nothing else for long. */
const CHATS_A_TURN = 10;

/** Equal for two lists of the same threads in the same state. */
const outline = (threads: readonly Thread[]) =>
  threads
    .map(thread => JSON.stringify(thread, Object.keys(thread).sort()))
    .sort()
    .join();

/** Given all of a stylist's threads, opens and pulls the chats that differ, latest first. */
export async function followThreads(
  replica: Replica,
  index: readonly Thread[],
  isWanted = () => true,
): Promise<void> {
  const open = index.filter(thread => !thread.readOnly);
  await replica.clients.renew(Object.fromEntries(open.map(thread => [thread.clientId, null])));
  const saved = new Map(replica.copiesOf(CHAT).map(copy => [copy.saved.ownerId, copy.saved]));
  const stale = [...new Set([...index.map(each => each.clientId), ...saved.keys()])].filter(id => {
    const copy = saved.get(id);
    const listed = index.filter(thread => thread.clientId === id);
    return !copy?.progress?.complete || outline(copy.all(THREADS)) !== outline(listed);
  });
  for (let at = 0; at < stale.length && isWanted(); at += CHATS_A_TURN) {
    const clientIds = stale.slice(at, at + CHATS_A_TURN);
    await replica.openChats(clientIds.filter(id => !saved.has(id)));
    await replica.syncChats(clientIds);
  }
}
