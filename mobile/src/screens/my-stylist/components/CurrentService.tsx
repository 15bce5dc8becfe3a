import type { StylingService } from '@lookbook/core/api/services';
import type { StylistCard } from '@lookbook/core/api/stylists';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet } from 'react-native';
import { Badge } from '#/components/design-system/Badge';
import { Button } from '#/components/design-system/Button';
import { Card } from '#/components/design-system/Section';
import { Text } from '#/components/design-system/Text';
import { EndServiceButton } from '#/components/styling/EndServiceButton';
import { StylistIntro } from '#/components/styling/StylistIntro';
import { formatTerms, statusLabel } from '#/format/services';
import { useAppNavigation } from '#/navigation/types';
import { space } from '#/theme';
import { t } from '#/translations';
import { DeliveredLooks } from './DeliveredLooks';
import { ServiceSteps } from './ServiceSteps';
import { SharingTerms } from './SharingTerms';

interface Props {
  service: StylingService;
  stylist: StylistCard;
}

export function CurrentService({ service, stylist }: Props) {
  const navigation = useAppNavigation();
  const name = stylist.displayName;
  const isRequest = service.status === 'requested';

  return (
    <>
      <DeliveredLooks service={service} name={name} />
      <Card style={styles.card}>
        <StylistIntro
          stylist={stylist}
          subtitle={formatTerms(service)}
          badge={
            <Badge testID="service-status" label={statusLabel(service.status)} variant="strong" />
          }
        />
        <Text variant="caption" tone="muted">
          {t('stylist.service.payment')}
        </Text>
        {!isRequest && (
          <Button
            testID="service-write"
            label={t('threads.writeTo', { name })}
            icon={MessageCircle}
            variant="outline"
            compact
            onPress={() =>
              navigation.navigate('ServiceThread', {
                serviceId: service.id,
                stylistId: service.stylistId,
              })
            }
          />
        )}
      </Card>
      <ServiceSteps service={service} name={name} />
      <SharingTerms />
      <EndServiceButton
        serviceId={service.id}
        ending={isRequest ? 'withdraw' : 'closeAsClient'}
        name={name}
        variant="dangerText"
      />
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md } });
