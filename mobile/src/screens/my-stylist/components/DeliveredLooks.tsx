import type { StylingService } from '@lookbook/core/api/services';
import { YES } from '@lookbook/core/looks/facets';
import { NO_FILTER } from '@lookbook/core/looks/filter';
import { compareLooks } from '@lookbook/core/looks/order';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#/components/design-system/Button';
import { ProgressBar } from '#/components/design-system/ProgressBar';
import { Section } from '#/components/design-system/Section';
import { Text } from '#/components/design-system/Text';
import { LookStrip } from '#/components/looks/LookStrip';
import { formatProgress } from '#/format/services';
import { useAppNavigation } from '#/navigation/types';
import { changeFilter } from '#/state/lookbook/filters';
import { useLookbook } from '#/state/lookbook/lookbook';

const PLACES = 5;

/** Looks delivered against Looks promised, with the newest of them. */
export function DeliveredLooks({ service }: { service: StylingService }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { ownerId, looks } = useLookbook();
  const delivered = useMemo(
    () => looks.filter(look => look.serviceId === service.id).sort(compareLooks.newest),
    [looks, service.id],
  );
  const progress = formatProgress(service);

  const showInLookbook = () => {
    changeFilter(ownerId, () => ({ ...NO_FILTER, byStylist: [YES] }));
    navigation.popTo('Lookbook');
  };

  return (
    <Section
      title={t('stylist.service.delivery')}
      action={
        <Text testID="service-progress" variant="small" tone="muted">
          {progress}
        </Text>
      }
    >
      <ProgressBar label={progress} value={service.looksDelivered} max={service.looksPromised} />
      {delivered.length > 0 && (
        <>
          <LookStrip
            testIDPrefix="delivered"
            items={delivered.map(look => ({ look }))}
            places={PLACES}
            onPress={look => navigation.navigate('LookDetail', { lookId: look.id })}
          />
          <Button
            testID="service-see-looks"
            label={t('stylist.service.seeLooks')}
            variant="outline"
            compact
            onPress={showInLookbook}
          />
        </>
      )}
    </Section>
  );
}
