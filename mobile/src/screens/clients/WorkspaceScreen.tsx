import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { OnlineData } from '../../components/OnlineData';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/types';
import { useClient } from '../../stores/clients';
import { RequestView } from './RequestView';
import { Workspace, WORKSPACE_VIEWS } from './Workspace';

export function WorkspaceScreen({ navigation, route }: ScreenProps<'Workspace'>) {
  const { t } = useTranslation();
  const query = useClient(route.params.ownerId);
  const client = query.data;

  if (client?.service.status === 'requested') return <RequestView client={client} />;
  if (client && client.service.status !== 'declined') {
    return (
      <Workspace
        key={client.clientId}
        client={client}
        view={WORKSPACE_VIEWS.find(view => view === route.params.view) ?? 'brief'}
        onChangeView={view => navigation.setParams({ view })}
      />
    );
  }

  return (
    <Screen testID="workspace-unavailable" title={t('clients.workspace.title')}>
      <OnlineData query={query}>
        {() => (
          <EmptyState
            testID="workspace-ended"
            icon={Lock}
            title={t('clients.workspace.endedTitle')}
            message={t('clients.workspace.endedMessage')}
            action={{
              testID: 'workspace-leave',
              label: t('clients.workspace.backToClients'),
              onPress: () => navigation.popTo('Clients'),
            }}
          />
        )}
      </OnlineData>
    </Screen>
  );
}
