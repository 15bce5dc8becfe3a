import type { CalendarDate } from '@lookbook/core/dates';
import { allTags } from '@lookbook/core/looks/tags';
import { isWornOn } from '@lookbook/core/wears/worn-look';
import { StyleSheet, View } from 'react-native';
import { Badge } from '#/components/design-system/Badge';
import { Text } from '#/components/design-system/Text';
import { SyncBadge } from '#/components/looks/SyncBadge';
import { WornElsewhere } from '#/components/looks/WornElsewhere';
import { dateOf, formatAgo, formatDate, formatDay } from '#/format/dates';
import { kindLabel, tagLabel, wearNoteLine } from '#/format/looks';
import type { LookView } from '#/state/lookbook/lookbook';
import { useUser } from '#/state/session/account';
import { space } from '#/theme';
import { t } from '#/translations';

/** What stands between the photo and the notes. */
export function LastWorn({ look, today }: { look: LookView; today: CalendarDate }) {
  const [lastWear] = look.wears;
  const lastWorn = () => {
    if (!look.lastWornAt) return t('look.neverWorn');
    if (isWornOn(look, today)) return t('lookDetail.wornToday');
    const when = formatAgo(look.lastWornAt, today);
    return t('lookDetail.lastWorn', { when: look.lastWornAt < today ? when.toLowerCase() : when });
  };
  return (
    <View>
      <View style={styles.line}>
        <Text testID="look-last-worn" role="heading" variant="heading" style={styles.lastWorn}>
          {lastWorn()}
        </Text>
        {look.archived && (
          <Badge
            testID="look-archived"
            label={
              look.restsUntil
                ? t('days.rest.until', { date: formatDay(look.restsUntil, today) })
                : t('look.archived')
            }
            variant="strong"
          />
        )}
        <SyncBadge look={look} />
        {look.wearCount > 0 && (
          <Text testID="look-wear-count" variant="small" tone="muted">
            {t('common.wears', { count: look.wearCount })}
          </Text>
        )}
      </View>
      {!!lastWear?.note && lastWear.wornOn !== today && (
        <Text testID="look-last-note" variant="small" tone="muted" numberOfLines={1}>
          {wearNoteLine(lastWear)}
        </Text>
      )}
      <WornElsewhere look={look} />
    </View>
  );
}

/** Its tags, and who added it. */
export function LookFacts({ look }: { look: LookView }) {
  const userId = useUser().id;
  const date = formatDate(dateOf(look.createdAt));
  const author = () => {
    if (look.authorId === userId) return t('lookDetail.addedByYou', { date });
    if (look.authorId === look.ownerId) return t('lookDetail.addedByClient', { date });
    return t('lookDetail.addedByStylist', {
      date,
      name: look.authorName ?? t('lookDetail.aStylist'),
    });
  };

  return (
    <View style={styles.facts}>
      <View testID="look-tags" style={styles.tags}>
        {look.favourite && look.ownerId !== userId && (
          <Badge label={t('look.favourite')} variant="danger" />
        )}
        {allTags(look).map(tag => (
          <Badge key={tag} label={tagLabel(tag)} />
        ))}
      </View>
      <Text
        testID="look-author"
        variant="small"
        tone="muted"
      >{`${kindLabel(look.kind)} · ${author()}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  lastWorn: { flexGrow: 1 },
  facts: { gap: space.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
