import { isActive } from '@lookbook/core/stylists/service-steps';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { OnlineData } from '../../components/OnlineData';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useMatches, useServices } from '../../stores/styling';
import { CurrentService } from './CurrentService';
import { EarlierServices } from './EarlierServices';
import { Invitation } from './Invitation';

export function MyStylistScreen() {
  const { t } = useTranslation();
  const query = useServices();
  const matches = useMatches();

  return (
    <Screen testID="my-stylist" title={t('stylist.title')}>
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
