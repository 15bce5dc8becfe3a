import * as z from 'zod';
import type { Writer } from '#/sync/engine/writer';
import { type Write, writeType } from '#/sync/engine/writes';
import { t } from '#/translations';
import { LOOKS, subjectOf } from './look';
import { LOOKBOOK } from './lookbook';
import { lookName, stagedPhotoSchema } from './parts';
import { CHAT, MESSAGES, THREADS } from './thread';

const sendMessageSchema = z.object({
  type: z.literal('sendMessage'),
  messageId: z.string(),
  /** With the write's owner, these two name its thread, which may not exist yet. */
  lookId: z.string(),
  stylistId: z.string(),
  text: z.string(),
  photo: stagedPhotoSchema.optional(),
  writtenAt: z.string(),
});

const markReadSchema = z.object({
  type: z.literal('markRead'),
  threadId: z.string(),
  upTo: z.string(),
});

export type SendMessage = z.infer<typeof sendMessageSchema>;
type MarkRead = z.infer<typeof markReadSchema>;

const sendMessage = writeType<SendMessage>({
  schema: sendMessageSchema,
  feed: CHAT,
  // One line between two people, so that text never overtakes a photo.
  changes: ({ ownerId, stylistId }) => [`messages ${ownerId} ${stylistId}`],
  needs: write => [lookName(write.lookId)],
  apply() {},
  send: ({ messageId: id, lookId, stylistId, text, photo }, http) =>
    http.post(`/looks/${lookId}/messages`, { id, text, stylistId, imageKey: photo?.imageKey }),
  refused: (write, { saved }) => (saved?.get(MESSAGES, write.messageId) ? [] : undefined),
  describe: write => ({ title: t('sync.writes.sendMessage'), text: write.text }),
});

const markRead = writeType<MarkRead>({
  schema: markReadSchema,
  feed: CHAT,
  isMinor: true,
  changes: write => [`read ${write.threadId}`],
  apply({ threadId, upTo }, draft) {
    const thread = draft.get(THREADS, threadId);
    if (!thread || upTo <= (thread.readUpTo ?? '')) return;
    draft.put(THREADS, {
      ...thread,
      readUpTo: upTo,
      unread: thread.unread && thread.lastMessageAt > upTo,
    });
  },
  send: ({ threadId, upTo }, http) => http.post(`/threads/${threadId}/read`, { upTo }),
  refused: () => [],
  describe: () => ({ title: t('sync.writes.markRead') }),
});

export const THREAD_WRITES = { sendMessage, markRead };

export interface WantedMessage extends Pick<SendMessage, 'lookId' | 'stylistId' | 'text'> {
  photoUri?: string;
}

export const threadEdits = (writer: Writer) => ({
  /** `clientId` is the owner of the Look. */
  async sendMessage(clientId: string, { photoUri, ...wanted }: WantedMessage): Promise<void> {
    // A photo is copied in this message's turn, so that the next one cannot overtake it.
    await writer.write(clientId, async () => {
      const photo = photoUri ? await writer.stagePhoto(photoUri) : undefined;
      const subject = subjectOf(writer.records(LOOKBOOK, clientId).get(LOOKS, wanted.lookId));
      const ids = { messageId: writer.newId(), writtenAt: writer.nextTime() };
      const write: SendMessage & Write = { type: 'sendMessage', ...wanted, ...ids, photo, subject };
      return { added: [write] };
    });
  },

  /** For the latest message that has been on screen. */
  async markRead(clientId: string, threadId: string, upTo: string): Promise<void> {
    await writer.write(clientId, () => {
      const thread = writer.records(CHAT, clientId).get(THREADS, threadId);
      const write: MarkRead = { type: 'markRead', threadId, upTo };
      return thread && upTo > (thread.readUpTo ?? '') ? { added: [write] } : {};
    });
  },
});
