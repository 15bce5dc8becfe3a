import type { ClientSummary } from '@lookbook/core/api/services';
import type { CalendarDate } from '@lookbook/core/dates';
import type { ServiceStatus } from '@lookbook/core/stylists/service-steps';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '#/components/design-system/Avatar';
import { Badge, type BadgeVariant } from '#/components/design-system/Badge';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { Thumbnail } from '#/components/looks/Photo';
import { dateOf, formatAgo } from '#/format/dates';
import { formatProgress, statusLabel } from '#/format/services';
import { colors, sizes, space } from '#/theme';
import { t } from '#/translations';
import { needLabel } from './need-label';

const BADGES: Partial<Record<ServiceStatus, BadgeVariant>> = {
  requested: 'highlight',
  in_progress: 'strong',
};

interface Props {
  client: ClientSummary;
  today: CalendarDate;
  onPress: (client: ClientSummary) => void;
}

export const ClientRow = memo(function ClientRow({ client, today, onPress }: Props) {
  const { clientId, displayName, service, latestOutfit, looksWorn, looksToFollowUp } = client;
  const status = statusLabel(service.status);
  const unworn = looksToFollowUp > 0 && t('clients.list.unworn', { count: looksToFollowUp });
  const need = [unworn, needLabel(client)].filter(Boolean).join(' · ');
  const progress = service.status === 'requested' ? '' : formatProgress(service);
  const total = service.looksDelivered;
  const tally = total > 0 ? t('clients.list.worn', { worn: looksWorn, total }) : progress;
  const activity = t('clients.list.lastActivity', {
    when: formatAgo(dateOf(client.lastActivityAt), today),
  });

  return (
    <View style={styles.row}>
      {/* Beneath the control, so that its initial is no part of the label that people can speak. */}
      <View style={styles.avatar}>
        {latestOutfit ? (
          <Thumbnail
            testID={`client-outfit-${clientId}`}
            photo={{ ownerId: clientId, imageKey: latestOutfit.imageKey }}
            width={sizes.avatar}
          />
        ) : (
          <Avatar name={displayName} />
        )}
      </View>
      <Tappable
        testID={`client-row-${clientId}`}
        label={[displayName, status, need, activity, tally].filter(Boolean).join('. ')}
        onPress={() => onPress(client)}
        style={styles.texts}
      >
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.grow}>
            {displayName}
          </Text>
          <Badge label={status} variant={BADGES[service.status]} />
        </View>
        <Text variant="small">{need}</Text>
        <View style={styles.line}>
          <Text variant="caption" tone="muted" style={styles.grow}>
            {activity}
          </Text>
          <Text variant={looksWorn > 0 ? 'captionStrong' : 'caption'} tone="muted">
            {tally}
          </Text>
        </View>
      </Tappable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.divider,
  },
  avatar: { position: 'absolute', top: space.md },
  texts: { gap: space.xxs, paddingVertical: space.md, paddingLeft: sizes.avatar + space.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  grow: { flexGrow: 1 },
});
