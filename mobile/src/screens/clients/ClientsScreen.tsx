import { useFocusEffect } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useCallback } from 'react';
import { Button } from '#/components/design-system/Button';
import { EmptyState } from '#/components/design-system/EmptyState';
import { Notice } from '#/components/design-system/Notice';
import { OnlineData } from '#/components/design-system/OnlineData';
import { Screen } from '#/components/design-system/Screen';
import { Skeleton } from '#/components/design-system/Skeleton';
import { QuizReminder } from '#/components/styling/QuizReminder';
import { SyncLine } from '#/components/sync/SyncLine';
import type { ScreenProps } from '#/navigation/types';
import { onServerEvent } from '#/state/session/server-events';
import { refetchClients, useClients } from '#/state/styling/clients';
import { useProfile } from '#/state/styling/services';
import { t } from '#/translations';
import { ClientList } from './components/ClientList';
import { FormerClientDrafts } from './components/FormerClientDrafts';

/** A client's import changes their lookbook many times a second. */
const GATHER_CHANGES_MS = 3000;

export function ClientsScreen({ navigation }: ScreenProps<'Clients'>) {
  const { query, saved } = useClients();
  const profile = useProfile().data;
  const needsQuiz = profile?.quizVector === null;

  const { refetch } = query;
  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const refresh = () => {
        timer = undefined;
        void refetchClients();
      };
      const stopListening = onServerEvent(({ type }) => {
        if (type === 'lookbook_changed') timer ??= setTimeout(refresh, GATHER_CHANGES_MS);
      });
      void refetch({ cancelRefetch: false });
      return () => {
        stopListening();
        clearTimeout(timer);
      };
    }, [refetch]),
  );

  const offline = (
    <Notice testID="clients-offline" message={t('clients.list.offline')}>
      <Button
        testID="clients-retry"
        label={t('common.retry')}
        variant="outline"
        compact
        busy={query.isFetching}
        onPress={() => void refetch()}
      />
    </Notice>
  );

  const whyEmpty = needsQuiz
    ? 'clients.profile.needsQuiz'
    : profile?.available === false
      ? 'clients.profile.unavailable'
      : 'clients.list.emptyMessage';
  const empty = (
    <EmptyState
      testID="clients-empty"
      icon={UsersRound}
      title={t('clients.list.emptyTitle')}
      message={t(whyEmpty)}
      action={{
        testID: 'clients-get-started',
        label: t(needsQuiz ? 'stylist.invite.takeQuiz' : 'clients.list.openProfile'),
        onPress: () => (needsQuiz ? navigation.navigate('Quiz') : navigation.navigate('Profile')),
      }}
    />
  );

  return (
    <Screen
      testID="clients"
      title={t('clients.list.title')}
      underTitle={<SyncLine screenFailure={query.error} />}
      scroll={false}
    >
      {query.data && <FormerClientDrafts clients={query.data} />}
      {saved?.length ? (
        <ClientList clients={saved} notice={offline} />
      ) : (
        <OnlineData query={query} loading={<Skeleton shape="list" />}>
          {clients =>
            clients.length === 0 ? (
              empty
            ) : (
              <ClientList clients={clients} notice={needsQuiz && <QuizReminder />} />
            )
          }
        </OnlineData>
      )}
    </Screen>
  );
}
