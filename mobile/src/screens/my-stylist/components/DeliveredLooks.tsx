import type { StylingService } from '@lookbook/core/api/services';
import { compareLooks } from '@lookbook/core/looks/order';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Carousel } from '#/components/design-system/Carousel';
import { Section } from '#/components/design-system/Section';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { Photo } from '#/components/looks/Photo';
import { ServiceResults } from '#/components/styling/ServiceResults';
import { lookName } from '#/format/looks';
import { formatProgress } from '#/format/services';
import { useAppNavigation } from '#/navigation/types';
import { type LookView, useLookbook } from '#/state/lookbook/lookbook';
import { grid, radii, sizes, space } from '#/theme';
import { t } from '#/translations';

/** Of the page's width, so that the next Look shows at its edge. */
const CARD_SHARE = 0.7;
const NOTE_LINES = 4;
/** The rest show their thumbnails, so that a long service does not download every photo. */
const IN_FULL = 6;

/** A service's Looks, newest first, each with its notes. */
export function DeliveredLooks({ service, name }: { service: StylingService; name: string }) {
  const navigation = useAppNavigation();
  const { looks } = useLookbook();
  const width = Math.min(useWindowDimensions().width, sizes.readable) * CARD_SHARE;
  const delivered = useMemo(
    () => looks.filter(look => look.serviceId === service.id).sort(compareLooks.newest),
    [looks, service.id],
  );
  if (delivered.length === 0) return null;

  const renderLook = (look: LookView, index: number) => (
    <Tappable
      key={look.id}
      testID={`delivered-${look.id}`}
      label={`${lookName(look)}. ${look.notes}`}
      onPress={() => navigation.navigate('LookDetail', { lookId: look.id })}
      style={[styles.card, { width }]}
    >
      <Photo photo={look.photo} size={index < IN_FULL ? 'full' : 'thumb'} style={styles.photo} />
      <Text variant="smallStrong" numberOfLines={1}>
        {lookName(look)}
      </Text>
      <Text variant="small" tone="muted" numberOfLines={NOTE_LINES}>
        {look.notes}
      </Text>
    </Tappable>
  );

  return (
    <Section
      title={t('stylist.service.looksBy', { name })}
      action={
        <Text testID="service-progress" variant="small" tone="muted">
          {formatProgress(service)}
        </Text>
      }
    >
      <Carousel gap={space.md}>{delivered.map(renderLook)}</Carousel>
      <ServiceResults serviceId={service.id} looks={looks} />
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xxs },
  photo: { aspectRatio: grid.tileRatio, borderRadius: radii.tile, marginBottom: space.xs },
});
