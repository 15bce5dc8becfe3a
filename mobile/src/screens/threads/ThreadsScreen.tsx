import MessageCircle from 'lucide-react-native/icons/message-circle';
import { Button } from '#/components/design-system/Button';
import { EmptyState } from '#/components/design-system/EmptyState';
import { List } from '#/components/design-system/List';
import { LoadFailure } from '#/components/design-system/OnlineData';
import { Screen } from '#/components/design-system/Screen';
import { Skeleton } from '#/components/design-system/Skeleton';
import { SyncLine } from '#/components/sync/SyncLine';
import { HOME, type ScreenProps, useAppNavigation } from '#/navigation/types';
import { useReplicaState } from '#/state/lookbook/replica-state';
import { useUser } from '#/state/session/account';
import { useToday } from '#/state/session/today';
import { serviceAllows, useClient } from '#/state/styling/clients';
import { refreshChats, useChatIndex } from '#/state/threads/chats';
import type { Conversation } from '#/state/threads/conversations';
import { t } from '#/translations';
import { StrandedMessages } from './components/StrandedMessages';
import { ThreadRow } from './components/ThreadRow';
import { useConversations } from './hooks/useConversations';

const keyOf = (conversation: Conversation) => conversation.key;

export function ThreadsScreen({ route }: Pick<ScreenProps<'Threads' | 'ClientThreads'>, 'route'>) {
  const navigation = useAppNavigation();
  const ownerId = route.params?.ownerId;
  const { role } = useUser();
  const today = useToday();
  const index = useChatIndex();
  const chats = useReplicaState(state => state.chats);
  const failure = useReplicaState(state => state.failure) ?? index.failure;
  const isLoading = !index.isKnown || Object.values(chats).some(chat => chat.status === 'loading');

  const all = useConversations().filter(each => !ownerId || each.clientId === ownerId);
  const hasNoPartner = ({ clientId, stylistId }: Conversation) =>
    !stylistId || (role === 'stylist' && (chats[clientId]?.status ?? 'ended') === 'ended');
  const stranded = all.filter(hasNoPartner).flatMap(each => each.unsent);
  const rows = all.filter(each => !hasNoPartner(each) || each.draft);

  const client = useClient(ownerId).data;
  const serviceId = client?.service.id;
  const greeting = serviceId &&
    serviceAllows(client.service, 'discuss') &&
    !all.some(each => each.serviceId === serviceId) && (
      <Button
        testID="threads-write"
        label={t('threads.writeTo', { name: client.displayName })}
        onPress={() => navigation.navigate('ServiceThread', { serviceId, ownerId })}
      />
    );

  function content() {
    if (all.length > 0) {
      return (
        <List
          data={rows}
          keyExtractor={keyOf}
          renderItem={({ item }) => <ThreadRow conversation={item} today={today} />}
          ListHeaderComponent={<StrandedMessages messages={stranded} />}
        />
      );
    }
    if (isLoading && !failure) return <Skeleton shape="list" />;
    if (isLoading) return <LoadFailure error={failure} onRetry={refreshChats} />;
    return (
      <EmptyState
        testID="threads-empty"
        icon={MessageCircle}
        title={t('threads.empty.title')}
        message={t(`threads.empty.${role}`)}
        action={{
          testID: 'threads-empty-action',
          label: t(ownerId ? 'threads.empty.inWorkspace' : `threads.empty.action.${role}`),
          onPress: () =>
            ownerId
              ? navigation.popTo('Workspace', { ownerId, view: 'lookbook' })
              : navigation.popTo(HOME[role]),
        }}
      />
    );
  }

  return (
    <Screen
      testID="threads"
      title={t('menu.Threads')}
      underTitle={<SyncLine screenFailure={index.failure} />}
      scroll={false}
      footer={greeting}
    >
      {content()}
    </Screen>
  );
}
