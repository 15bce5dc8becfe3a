import { syncNow } from '#/state/lookbook/lookbook-actions';
import { useReplicaState } from '#/state/lookbook/replica-state';
import { uploadStoredPhoto } from '#/state/lookbook/upload-photo';
import { refetchAll } from '#/state/session/queries';
import { type Session, session } from '#/state/session/session';
import { deliverMessage } from './deliver-message';
import { showMessage } from './threads';
import { dropMessage, setProgress, type UnsentMessage } from './unsent-messages';

let previous = Promise.resolve();

const isWaitingLook = (lookId: string) =>
  Object.values(useReplicaState.getState().lookbooks).some(
    lookbook => lookbook.lookById.get(lookId)?.syncState === 'pending',
  );

async function send(sender: Session, { id, lookId, text, hasPhoto }: UnsentMessage) {
  // A thread needs its Look, which may have been added a moment ago.
  if (isWaitingLook(lookId)) await syncNow();
  // A message that waited its turn must never go out in the name of whoever signed in next.
  if (session() !== sender) return;
  const imageKey = hasPhoto ? await uploadStoredPhoto(sender.space.messagePhotos, id) : null;
  showMessage(await deliverMessage(lookId, { id, text, imageKey }));
  // A first message opens the thread, and stays on show as unsent until the screen knows of it.
  await refetchAll('threads');
  await dropMessage(id);
}

/** Also for Retry. Messages leave one at a time, so that text never overtakes a photo. */
export function sendMessage(message: UnsentMessage): void {
  const sender = session();
  setProgress(message.id, { sending: true, failure: undefined });
  previous = previous
    .then(() => send(sender, message))
    .catch((failure: unknown) => setProgress(message.id, { sending: false, failure }));
}
