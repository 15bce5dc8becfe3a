import type { Thread } from '@lookbook/core/records/thread';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#/components/design-system/EmptyState';
import { List } from '#/components/design-system/List';
import { OnlineData } from '#/components/design-system/OnlineData';
import { Screen } from '#/components/design-system/Screen';
import { Skeleton } from '#/components/design-system/Skeleton';
import { HOME, type ScreenProps, useAppNavigation } from '#/navigation/types';
import { useUser } from '#/state/session/account';
import { useToday } from '#/state/session/today';
import { useThreads } from '#/state/threads/threads';
import { useUnsentMessages } from '#/state/threads/unsent-messages';
import { StrandedMessages } from './components/StrandedMessages';
import { ThreadRow } from './components/ThreadRow';

const keyOf = (thread: Thread) => thread.id;

export function ThreadsScreen({ route }: Pick<ScreenProps<'Threads' | 'ClientThreads'>, 'route'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const ownerId = route.params?.ownerId;
  const { role } = useUser();
  const query = useThreads();
  const threads = query.data?.filter(thread => !ownerId || thread.clientId === ownerId) ?? [];
  const today = useToday();
  const unsent = useUnsentMessages();
  const failed = unsent.filter(message => !message.sending);
  const stranded = ownerId
    ? []
    : unsent.filter(({ lookId }) => !threads.some(thread => thread.lookId === lookId));

  const renderItem = ({ item: thread }: { item: Thread }) => (
    <ThreadRow
      thread={thread}
      today={today}
      hasUnsent={failed.some(message => message.lookId === thread.lookId)}
      onPress={() =>
        navigation.navigate('Thread', {
          lookId: thread.lookId,
          threadId: thread.id,
          ownerId: thread.clientId,
        })
      }
    />
  );

  return (
    <Screen testID="threads" title={t('menu.Threads')} scroll={false}>
      <OnlineData query={query} loading={<Skeleton shape="list" />}>
        {() =>
          threads.length + stranded.length > 0 ? (
            <List
              data={threads}
              keyExtractor={keyOf}
              renderItem={renderItem}
              ListHeaderComponent={<StrandedMessages messages={stranded} />}
            />
          ) : (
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
          )
        }
      </OnlineData>
    </Screen>
  );
}
