import type { Message } from '@lookbook/core/records/thread';

/**
 * How far a thread has been read, given the messages on screen. Seeing one's own message reads
 * nothing, since a reply may lie just above it.
 */
export function readingOf(
  messages: readonly Message[],
  userId: string,
  readUpTo: string | null,
  isOnScreen: (index: number) => boolean,
) {
  const unread = messages.flatMap(({ senderId, sentAt }, index) =>
    senderId !== userId && sentAt > (readUpTo ?? '') ? index : [],
  );
  const lastSeen = unread.filter(isOnScreen).at(-1) ?? -1;
  const unseen = unread.filter(index => index > lastSeen);
  const upTo = messages[unseen.length > 0 ? lastSeen : messages.length - 1]?.sentAt;
  return { upTo, unseen };
}
