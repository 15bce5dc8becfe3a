import { useMemo } from 'react';
import { useDrafts } from '#/state/drafts/useDrafts';
import { useReplicaState } from '#/state/lookbook/replica-state';
import { useUser } from '#/state/session/account';
import { useClient } from '#/state/styling/clients';
import { useServices } from '#/state/styling/services';
import { type Conversation, conversationsIn, type Topic } from '#/state/threads/conversations';

export function useConversations(): Conversation[] {
  const user = useUser();
  const chats = useReplicaState(state => state.chats);
  const writes = useReplicaState(state => state.writes);
  const { drafts } = useDrafts();
  return useMemo(
    () => conversationsIn({ user, chats, writes, drafts }),
    [user, chats, writes, drafts],
  );
}

/** The other side's name where no thread gives it. Without a topic it asks nobody. */
export function usePartnerName(topic: Topic | undefined): string | undefined {
  const { role } = useUser();
  const client = useClient(topic?.clientId).data;
  const services = useServices(!!topic && role === 'client').data;
  const stylist = services?.find(service => service.stylistId === topic?.stylistId)?.stylist;
  return (role === 'client' ? stylist : client)?.displayName;
}
