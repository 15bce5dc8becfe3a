import type { LookOutcome } from '@lookbook/core/stylists/outcomes';
import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet, View } from 'react-native';
import { Badge } from '#/components/design-system/Badge';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { useLargeText } from '#/components/design-system/text-scale';
import { Thumbnail } from '#/components/looks/Photo';
import { SyncBadge } from '#/components/looks/SyncBadge';
import { formatDate } from '#/format/dates';
import { lookName } from '#/format/looks';
import { useAppNavigation } from '#/navigation/types';
import type { LookView } from '#/state/lookbook/lookbook';
import { colors, sizes, space } from '#/theme';
import { t } from '#/translations';

export function OutcomeRow({ outcome }: { outcome: LookOutcome<LookView> }) {
  const isLarge = useLargeText();
  const navigation = useAppNavigation();
  const { look, verdict, addedOn, daysToFirstWear } = outcome;

  const title = lookName(look);
  const wears =
    daysToFirstWear === null
      ? t('clients.mine.noWears')
      : t('clients.mine.firstWorn', {
          count: daysToFirstWear,
          wears: t('common.wears', { count: look.wearCount }),
        });
  const added = t('clients.mine.added', { date: formatDate(addedOn) });
  const standing = look.favourite ? 'loved' : verdict === 'adopted' ? 'worn' : verdict;
  const isSent = look.syncState === 'saved';
  const label =
    look.syncState === 'saved' ? t(`clients.mine.${standing}`) : t(`look.${look.syncState}`);

  return (
    <Tappable
      testID={`my-look-${look.id}`}
      label={[title, label, wears, added].join('. ')}
      onPress={() => navigation.navigate('LookDetail', { lookId: look.id, ownerId: look.ownerId })}
      style={styles.row}
    >
      <Thumbnail photo={look.photo} width={sizes.button} />
      <View style={styles.texts}>
        <View style={!isLarge && styles.oneLine}>
          <Text variant="bodyStrong" numberOfLines={2} style={!isLarge && styles.title}>
            {title}
          </Text>
          {isSent ? (
            <Badge
              label={label}
              variant={VARIANTS[standing]}
              icon={look.favourite ? Heart : undefined}
            />
          ) : (
            <SyncBadge look={look} />
          )}
        </View>
        <Text variant="small">{wears}</Text>
        <Text variant="caption" tone="muted">
          {added}
        </Text>
      </View>
    </Tappable>
  );
}

const VARIANTS = {
  loved: 'strong',
  worn: 'neutral',
  fresh: 'highlight',
  outOfSeason: 'neutral',
  ignored: 'neutral',
} as const;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.divider,
  },
  texts: { flex: 1, gap: space.xxs },
  oneLine: { flexDirection: 'row', gap: space.sm },
  title: { flex: 1 },
});
