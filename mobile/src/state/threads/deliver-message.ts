import type { NewMessage } from '@lookbook/core/api/threads';
import type { Message } from '@lookbook/core/records/thread';
import { postMessage } from '#/api/threads';
import { isOffline } from '#/state/lookbook/sync-status';
import { onServerEvent } from '#/state/session/server-events';
import { session } from '#/state/session/session';

const ACKNOWLEDGEMENT_WAIT_MS = 5000;

/** Resolves with null when the socket is down, stays silent or refuses. */
function sendOverSocket(lookId: string, message: NewMessage): Promise<Message | null> {
  const { socket } = session();
  // A socket that has died unnoticed could deliver the message long after it showed as not sent.
  if (isOffline() || !socket.send({ type: 'send_message', lookId, message })) {
    return Promise.resolve(null);
  }
  return new Promise(resolve => {
    const finish = (acknowledged: Message | null) => {
      clearTimeout(deadline);
      stopListening();
      resolve(acknowledged);
    };
    // Silence means a dead socket, and dropping it announces `disconnected`.
    const deadline = setTimeout(() => socket.reconnect(), ACKNOWLEDGEMENT_WAIT_MS);
    const stopListening = onServerEvent(event => {
      if (event.type === 'disconnected') finish(null);
      if (event.type === 'refused' && event.about === message.id) finish(null);
      if (event.type === 'message_acknowledged' && event.message.id === message.id) {
        finish(event.message);
      }
    });
  });
}

/**
 * Sending twice is harmless, since the device made the id. So anything but an acknowledgement is
 * settled over HTTP, and a refusal rejects like that of any other call.
 */
export const deliverMessage = async (lookId: string, message: NewMessage): Promise<Message> =>
  (await sendOverSocket(lookId, message)) ?? postMessage(lookId, message);
