import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet, View } from 'react-native';
import { DraftOffers } from '#/components/capture/DraftOffers';
import { EmptyState } from '#/components/design-system/EmptyState';
import { IconButton } from '#/components/design-system/IconButton';
import { readableColumn, Screen } from '#/components/design-system/Screen';
import { SegmentedControl } from '#/components/design-system/SegmentedControl';
import { TightText } from '#/components/design-system/text-scale';
import { UnreadDot } from '#/components/design-system/UnreadDot';
import { LookBrowser } from '#/components/looks/browser/LookBrowser';
import { FirstSync } from '#/components/sync/FirstSync';
import { SyncLine } from '#/components/sync/SyncLine';
import { useAppNavigation } from '#/navigation/types';
import { useLastVisit } from '#/screens/clients/hooks/useLastVisit';
import { useLookbook } from '#/state/lookbook/lookbook';
import { type KnownClient, serviceAllows } from '#/state/styling/clients';
import { space } from '#/theme';
import { t } from '#/translations';
import { Brief } from './brief/Brief';
import { MyLooks } from './MyLooks';
import { AddLookButton, ServiceBar } from './ServiceBar';

export const WORKSPACE_VIEWS = ['brief', 'lookbook', 'mine'] as const;
type WorkspaceView = (typeof WORKSPACE_VIEWS)[number];

interface Props {
  client: KnownClient;
  view: WorkspaceView;
  onChangeView: (view: WorkspaceView) => void;
}

/** A client whose lookbook the stylist can read. */
export function Workspace({ client, view, onChangeView }: Props) {
  const navigation = useAppNavigation();
  const { clientId: ownerId, unreadThreads: count } = client;
  const lookbook = useLookbook(ownerId);
  const lastVisit = useLastVisit(lookbook);

  // Once styling has started, the grid gives the service's bar up for photos.
  const hidesBar =
    view === 'lookbook' && lookbook.looks.length > 0 && client.service.status !== 'accepted';
  const mayStyle = serviceAllows(client.service, 'style');

  const noLooks = (
    <EmptyState
      testID="lookbook-empty"
      icon={LayoutGrid}
      title={t('lookbook.empty.clientTitle')}
      message={t('lookbook.empty.clientMessage')}
    />
  );

  const content = () => {
    const isEmpty = lookbook.status === 'ready' && lookbook.looks.length === 0;
    if (view === 'lookbook') return isEmpty ? noLooks : <LookBrowser ownerId={ownerId} />;
    if (lookbook.status !== 'ready') return <FirstSync shape="rows" />;
    if (view === 'mine') return <MyLooks looks={lookbook.looks} serviceId={client.service.id} />;
    return <Brief ownerId={ownerId} quizAnswers={client.quizAnswers} lastVisit={lastVisit} />;
  };

  return (
    <Screen
      testID="workspace"
      title={client.displayName}
      underTitle={<SyncLine />}
      scroll={false}
      right={
        <IconButton
          testID="workspace-threads"
          label={t(`clients.workspace.${count > 0 ? 'threadsUnread' : 'threads'}`, { count })}
          icon={MessageCircle}
          variant="raised"
          onPress={() => navigation.navigate('ClientThreads', { ownerId })}
        >
          {count > 0 && <UnreadDot />}
        </IconButton>
      }
      footer={!hidesBar && <ServiceBar client={client} />}
      floating={hidesBar && mayStyle && <AddLookButton ownerId={ownerId} variant="primary" />}
    >
      <View style={[readableColumn, styles.views]}>
        <SegmentedControl
          testID="workspace-view"
          label={t('clients.workspace.views')}
          options={WORKSPACE_VIEWS.map(value => ({
            value,
            label: t(`clients.workspace.${value}`),
          }))}
          value={view}
          onChange={onChangeView}
        />
        <TightText>
          <DraftOffers ownerId={ownerId} most={1} />
        </TightText>
      </View>
      {content()}
    </Screen>
  );
}

const styles = StyleSheet.create({ views: { gap: space.sm, paddingBottom: space.sm } });
