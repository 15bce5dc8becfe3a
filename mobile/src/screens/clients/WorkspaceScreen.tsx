import Lock from 'lucide-react-native/icons/lock';
import { EmptyState } from '#/components/design-system/EmptyState';
import { OnlineData } from '#/components/design-system/OnlineData';
import { Screen } from '#/components/design-system/Screen';
import type { ScreenProps } from '#/navigation/types';
import { useClient } from '#/state/styling/clients';
import { t } from '#/translations';
import { RequestView } from './components/RequestView';
import { Workspace, WORKSPACE_VIEWS } from './components/Workspace';

export function WorkspaceScreen({ navigation, route }: ScreenProps<'Workspace'>) {
  const query = useClient(route.params.ownerId);
  const client = query.data;

  // Beside a new request, the workspace of the earlier service is one step further.
  const service = (route.params.view && client?.earlierService) || client?.service;
  if (client && service?.status === 'requested') return <RequestView client={client} />;
  if (client && service && service.status !== 'declined') {
    return (
      <Workspace
        key={client.clientId}
        client={{ ...client, service }}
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
