import type { Services } from '@lookbook/core/api/services';
import type { AxiosInstance } from 'axios';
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
  /** A Look or a service, and the stylist, name its thread, which may not exist yet. */
  lookId: z.string().optional(),
  serviceId: z.string().optional(),
  /** Version 0.1 did not store it. */
  stylistId: z.string().optional(),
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

/** Allows for a device's clock that runs ahead: in doubt, the earlier stylist is meant. */
const CLOCK_DOUBT_MS = 60 * 60_000;

async function stylistAt(writtenAt: string, http: AxiosInstance): Promise<string | undefined> {
  const { services } = (await http.get<Services>('/services')).data;
  const taken = services.filter(({ status }) => status !== 'requested' && status !== 'declined');
  const latest = Date.parse(writtenAt) - CLOCK_DOUBT_MS;
  const meant = taken.find(({ createdAt }) => Date.parse(createdAt) <= latest) ?? taken.at(-1);
  return meant?.stylistId;
}

const sendMessage = writeType<SendMessage>({
  schema: sendMessageSchema,
  feed: CHAT,
  // One line between two people, so that text never overtakes a photo.
  changes: ({ ownerId, stylistId }) => [`messages ${ownerId} ${stylistId}`],
  needs: ({ lookId }) => (lookId ? [lookName(lookId)] : []),
  apply() {},
  async send({ messageId: id, lookId, serviceId, text, photo, ...write }, http) {
    const stylistId = write.stylistId ?? (await stylistAt(write.writtenAt, http));
    const subject = lookId ? `/looks/${lookId}` : `/services/${serviceId}`;
    return http.post(`${subject}/messages`, { id, text, stylistId, imageKey: photo?.imageKey });
  },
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

interface WantedMessage extends Pick<SendMessage, 'lookId' | 'serviceId' | 'text'> {
  stylistId: string;
  photoUri?: string;
}

export const threadEdits = (writer: Writer) => ({
  async sendMessage(clientId: string, { photoUri, ...wanted }: WantedMessage): Promise<void> {
    // A photo is copied in this message's turn, so that the next one cannot overtake it.
    await writer.write(clientId, async () => {
      const photo = photoUri ? await writer.stagePhoto(photoUri) : undefined;
      const look = writer.records(LOOKBOOK, clientId).get(LOOKS, wanted.lookId ?? '');
      const subject = subjectOf(look);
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
