import type { User } from '@lookbook/core/api/accounts';
import type { Message } from '@lookbook/core/records/thread';
import { useEffect } from 'react';
import { logAs } from '#/device/system/log';
import type { AppParams } from '#/navigation/types';
import { lookPhotoOf } from '#/screens/threads/components/LookThumbnail';
import { useLookbook } from '#/state/lookbook/lookbook';
import { useReplicaState } from '#/state/lookbook/replica-state';
import { useFollowedLook } from '#/state/merging/survivor';
import { useUser } from '#/state/session/account';
import { serviceAllows, useClient } from '#/state/styling/clients';
import { useServices } from '#/state/styling/services';
import { openChat } from '#/state/threads/chats';
import { type Conversation, type Topic, topicKey } from '#/state/threads/conversations';
import { useConversations, usePartnerName } from './useConversations';

type Params = Partial<AppParams['Thread'] & AppParams['ServiceThread']>;

type ReadOnlyReason = 'removed' | 'closed' | 'noService';

const NO_MESSAGES: readonly Message[] = [];

/** A Look has one thread with each stylist that its owner has worked with. */
function topicFor(params: Params, user: User, all: readonly Conversation[]): Topic {
  const { lookId, serviceId, threadId } = params;
  const about = all.filter(each => each.lookId === lookId && each.serviceId === serviceId);
  // A merge moves a thread to another Look.
  const named = threadId ? all.find(each => each.thread?.id === threadId) : undefined;
  if (named) return named;
  if (user.role === 'stylist') {
    const clientId = params.ownerId ?? about[0]?.clientId ?? user.id;
    return { clientId, stylistId: user.id, lookId, serviceId };
  }
  const earlier = about.find(each => each.stylistId)?.stylistId;
  const present = user.linkedStylistId ?? undefined;
  const stylistId = params.stylistId ?? (serviceId ? (earlier ?? present) : (present ?? earlier));
  return { clientId: user.id, stylistId, lookId, serviceId };
}

/** Who is talking about what: from the thread, or from the device before there is one. */
export function useDiscussion(params: Params) {
  const user = useUser();
  const all = useConversations();
  const followed = useFollowedLook(useLookbook(params.ownerId), params.lookId);
  const topic = topicFor({ ...params, lookId: followed?.id ?? params.lookId }, user, all);
  const { clientId, stylistId, lookId, serviceId } = topic;
  const { thread, unsent = [] } = all.find(each => each.key === topicKey(topic)) ?? {};
  const chat = useReplicaState(state => state.chats[clientId]);
  const lookbook = useLookbook(clientId);
  const look = lookbook.lookById.get(lookId ?? '');
  const client = useClient(clientId).data;
  const service = useServices(!!serviceId).data?.find(({ id }) => id === serviceId);
  const knownName = usePartnerName(thread ? undefined : topic);

  const isStylist = user.role === 'stylist';
  const isOutOfReach = lookbook.status === 'ended' || (isStylist && clientId === user.id);
  const needsChat = isStylist && !isOutOfReach && (chat?.status ?? 'ended') === 'ended';
  useEffect(() => {
    if (needsChat) openChat(clientId).catch(logAs('chats.open'));
  }, [needsChat, clientId]);

  const isLookGone = lookId && lookbook.status === 'ready' ? null : undefined;
  /** Null once the Look is removed; undefined until that is known, and for a service's thread. */
  const photo = thread?.lookId ? lookPhotoOf(thread) : (look?.photo ?? isLookGone);

  function whyReadOnly(): ReadOnlyReason | undefined {
    if (photo === null) return 'removed';
    if (thread) return thread.readOnly ? 'closed' : undefined;
    if (!stylistId || service?.status === 'requested') return 'noService';
    const isOpen = isStylist
      ? !isOutOfReach && (!client || serviceAllows(client.service, 'discuss'))
      : stylistId === user.linkedStylistId;
    return isOpen && (!service || serviceAllows(service, 'discuss')) ? undefined : 'closed';
  }

  return {
    topic: { clientId, stylistId, lookId, serviceId },
    thread,
    messages: chat?.messages.get(thread?.id ?? '') ?? NO_MESSAGES,
    unsent,
    isLoading: (chat?.status ?? 'loading') === 'loading',
    look,
    photo,
    partnerName: thread ? thread.partnerName : knownName,
    readOnly: whyReadOnly(),
  };
}
