import type { Message } from '../records/thread';
import { compareText } from '../text';

/** Oldest first and each once, however often and in whatever order they arrive. */
export function mergeMessages(known: readonly Message[], arrived: readonly Message[]): Message[] {
  const byId = new Map([...arrived, ...known].map(message => [message.id, message]));
  return [...byId.values()].sort(
    (a, b) => compareText(a.sentAt, b.sentAt) || compareText(a.id, b.id),
  );
}
