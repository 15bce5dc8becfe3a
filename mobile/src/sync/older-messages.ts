// Version 0.1 kept unsent messages apart from the queue, without saying whom they were for.
import type { User } from '@lookbook/core/api/accounts';
import { compareText } from '@lookbook/core/text';
import * as z from 'zod';
import type { AccountSpace } from '#/device/storage/account-space';
import { readAll, removeAll } from '#/device/storage/stored-format';
import type { Writer } from './engine/writer';
import type { Queued, Write } from './engine/writes';
import type { SendMessage } from './records/thread-writes';

const olderSchema = z.object({
  id: z.string(),
  lookId: z.string(),
  text: z.string(),
  hasPhoto: z.boolean(),
  writtenAt: z.string(),
});

/** Moves them into the queue. They wait for Retry there, as they did before. */
export async function takeOverOlderMessages(writer: Writer, space: AccountSpace, user: User) {
  const older = Object.values(await readAll(space.unsentMessages))
    .flatMap(text => olderSchema.safeParse(JSON.parse(text)).data ?? [])
    .sort((a, b) => compareText(a.writtenAt, b.writtenAt));
  for (const { id: messageId, hasPhoto, ...message } of older) {
    await writer.write(user.id, async () => {
      // A kill can come between queueing one and removing it here.
      if (writer.queue.some(each => 'messageId' in each && each.messageId === messageId)) return {};
      const uri = hasPhoto && (await space.messagePhotos.uri(messageId));
      const write: SendMessage & Write & Pick<Queued, 'problem'> = {
        type: 'sendMessage',
        messageId,
        ...message,
        stylistId: user.role === 'stylist' ? user.id : undefined,
        photo: uri ? await writer.stagePhoto(uri) : undefined,
        problem: { kind: 'olderMessage' },
      };
      return { added: [write] };
    });
    await removeAll(space.unsentMessages, [messageId]);
    await space.messagePhotos.remove(messageId);
  }
}
