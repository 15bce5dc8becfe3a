import { DAYS_IDLE, serviceResults } from '@lookbook/core/stylists/results';
import { useMemo } from 'react';
import { Card } from '#/components/design-system/Section';
import { Text } from '#/components/design-system/Text';
import type { LookView } from '#/state/lookbook/lookbook';
import { t } from '#/translations';

interface Props {
  serviceId: string;
  /** The client's whole lookbook. */
  looks: readonly LookView[];
}

/** The same for the client and the stylist. It shows from the first wear on. */
export function ServiceResults({ serviceId, looks }: Props) {
  const results = useMemo(() => serviceResults(serviceId, looks), [serviceId, looks]);
  const { looksWorn: worn, piecesBack } = results;
  if (worn === 0) return null;
  const wears = t('common.wears', { count: results.wears });
  return (
    <Card testID="service-results">
      <Text variant="bodyStrong">
        {t('stylist.results.worn', { worn, wears, count: results.looks })}
      </Text>
      {piecesBack.length > 0 && (
        <Text variant="small" tone="muted">
          {t('stylist.results.piecesBack', { names: piecesBack.join(', '), days: DAYS_IDLE })}
        </Text>
      )}
    </Card>
  );
}
