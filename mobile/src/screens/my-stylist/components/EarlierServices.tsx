import type { Services } from '@lookbook/core/api/services';
import { accessEndsAt } from '@lookbook/core/stylists/access';
import { View } from 'react-native';
import { ListRow } from '#/components/design-system/ListRow';
import { Section } from '#/components/design-system/Section';
import { formatDeadline, formatProgress } from '#/format/services';
import { serviceAllows } from '#/state/styling/clients';
import { t } from '#/translations';

export function EarlierServices({ services }: Services) {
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
