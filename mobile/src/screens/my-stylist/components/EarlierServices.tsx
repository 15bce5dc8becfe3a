import type { Services } from '@lookbook/core/api/services';
import { accessEndsAt } from '@lookbook/core/stylists/access';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '#/components/design-system/ListRow';
import { Section } from '#/components/design-system/Section';
import { formatDeadline, formatProgress } from '#/format/services';
import { serviceAllows } from '#/state/styling/clients';

export function EarlierServices({ services }: Services) {
  const { t } = useTranslation();
  if (services.length === 0) return null;
  return (
    <Section title={t('stylist.service.earlier')}>
      <View>
        {services.map((service, index) => (
          <ListRow
            key={service.id}
            testID={`earlier-service-${service.id}`}
            title={service.stylist?.displayName ?? t('stylist.service.formerStylist')}
            subtitle={
              service.stylist && serviceAllows(service, 'read')
                ? t('stylist.service.stillReads', { date: formatDeadline(accessEndsAt(service)) })
                : t('stylist.service.closedOn', { date: formatDeadline(service.endedAt) })
            }
            value={formatProgress(service)}
            last={index === services.length - 1}
          />
        ))}
      </View>
    </Section>
  );
}
