import type { User } from '@lookbook/core/api/accounts';
import type { Thread } from '@lookbook/core/records/thread';
import type { AppParams } from '#/navigation/types';
import { lookPhotoOf } from '#/screens/threads/components/LookThumbnail';
import { useLookbook } from '#/state/lookbook/lookbook';
import { useUser } from '#/state/session/account';
import { serviceAllows, useClient } from '#/state/styling/clients';
import { useServices } from '#/state/styling/services';
import { useThreads } from '#/state/threads/threads';

type Params = AppParams['Thread'];

export type ReadOnlyReason = 'removed' | 'closed' | 'noService';

/** A Look has one thread with each stylist that its owner has worked with. */
function findThread(threads: Thread[], { lookId, threadId }: Params, { linkedStylistId }: User) {
  if (threadId) return threads.find(thread => thread.id === threadId);
  return threads.find(
    thread =>
      thread.lookId === lookId && (!linkedStylistId || thread.stylistId === linkedStylistId),
  );
}

/** Who is talking about which Look: from the thread, or from the device before there is one. */
export function useDiscussion(params: Params) {
  const user = useUser();
  const threads = useThreads();
  const thread = findThread(threads.data ?? [], params, user);
  const lookbook = useLookbook(thread?.clientId ?? params.ownerId);
  const { ownerId } = lookbook;
  const look = lookbook.lookById.get(params.lookId);
  const client = useClient(ownerId).data;
  const stylist = useServices().data?.find(
    each => each.stylistId === user.linkedStylistId,
  )?.stylist;

  // A stylist's access ends with the service's last days, or when the client deletes their account.
  const isOutOfReach =
    lookbook.status === 'ended' || (!!params.threadId && !!threads.data && !thread);

  function whyReadOnly(): ReadOnlyReason | undefined {
    if (thread) return thread.readOnly ? (thread.lookImageKey ? 'closed' : 'removed') : undefined;
    if (isOutOfReach) return 'closed';
    if (user.role === 'client' && !user.linkedStylistId) return 'noService';
    if (client && !serviceAllows(client.service, 'discuss')) return 'closed';
    return photo === null ? 'removed' : undefined;
  }

  const isKnown = threads.data !== undefined && lookbook.status === 'ready' && !isOutOfReach;
  /** Null once the Look is removed; undefined until that is known. */
  const photo = thread ? lookPhotoOf(thread) : (look?.photo ?? (isKnown ? null : undefined));
  const partnerName = thread ? thread.partnerName : (client ?? stylist)?.displayName;
  return { threads, thread, ownerId, look, photo, partnerName, readOnly: whyReadOnly() };
}
