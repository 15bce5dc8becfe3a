import { isActive } from '@lookbook/core/stylists/service-steps';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { IconButton } from '#/components/design-system/IconButton';
import { Notice } from '#/components/design-system/Notice';
import { OnlineData } from '#/components/design-system/OnlineData';
import { Screen } from '#/components/design-system/Screen';
import { Skeleton } from '#/components/design-system/Skeleton';
import { nameWithUnread, UnreadDot } from '#/components/design-system/UnreadDot';
import type { ScreenProps } from '#/navigation/types';
import { useMatches, useServices } from '#/state/styling/services';
import { useHasUnreadThreads } from '#/state/threads/chats';
import { t } from '#/translations';
import { CurrentService } from './components/CurrentService';
import { DeliveredLooks } from './components/DeliveredLooks';
import { EarlierServices } from './components/EarlierServices';
import { Invitation } from './components/Invitation';

export function MyStylistScreen({ navigation }: ScreenProps<'MyStylist'>) {
  const query = useServices();
  const matches = useMatches();
  const hasUnread = useHasUnreadThreads();
  const mayHaveThreads = query.data?.some(
    ({ status }) => status !== 'requested' && status !== 'declined',
  );

  return (
    <Screen
      testID="my-stylist"
      title={t('stylist.title')}
      right={
        mayHaveThreads && (
          <IconButton
            testID="my-stylist-threads"
            label={nameWithUnread(t('stylist.service.threads'), hasUnread)}
            icon={MessageCircle}
            variant="raised"
            onPress={() => navigation.navigate('Threads')}
          >
            {hasUnread && <UnreadDot />}
          </IconButton>
        )
      }
    >
      <OnlineData query={query}>
        {services => {
          const [latest] = services;
          const current = services.find(service => isActive(service.status));
          if (!current && matches.isPending) return <Skeleton />;
          const declinedBy = latest?.status === 'declined' && latest.stylist?.displayName;
          return (
            <>
              {!current && !!declinedBy && (
                <Notice
                  testID="service-declined"
                  message={t('stylist.service.declinedNotice', { name: declinedBy })}
                />
              )}
              {latest?.status === 'closed' && (
                <DeliveredLooks
                  service={latest}
                  name={latest.stylist?.displayName ?? t('stylist.service.formerStylist')}
                />
              )}
              {current?.stylist ? (
                <CurrentService service={current} stylist={current.stylist} />
              ) : (
                <Invitation quizTaken={!!matches.data?.answers} />
              )}
              <EarlierServices services={services.filter(({ status }) => status === 'closed')} />
            </>
          );
        }}
      </OnlineData>
    </Screen>
  );
}
