import type { DiaryEntry } from '@lookbook/core/insights/diary';
import X from 'lucide-react-native/icons/x';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Badge } from '#/components/design-system/Badge';
import { IconButton } from '#/components/design-system/IconButton';
import { dayOfMonth } from '#/components/design-system/MonthCalendar';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { Thumbnail } from '#/components/looks/Photo';
import { formatFullDate, formatMonth, formatWeekday } from '#/format/dates';
import { lookName } from '#/format/looks';
import type { LookView } from '#/state/lookbook/lookbook';
import { colors, grid, sizes, space, typography } from '#/theme';
import { t } from '#/translations';

export type Entry = DiaryEntry<LookView>;

/** Unlike the wear's id, this stays the same when another device logged that day first. */
export const keyOfEntry = ({ wear }: Entry): string => `${wear.wornOn} ${wear.lookId}`;

const THUMBNAIL_WIDTH = sizes.button;

/** Holds the thumbnail, and also both lines of text with the badge beneath them. */
export function wearRowHeight(fontScale: number): number {
  const lines = (typography.smallStrong.lineHeight + typography.caption.lineHeight) * fontScale;
  const content = Math.max(THUMBNAIL_WIDTH / grid.tileRatio, lines + space.xxl);
  return Math.ceil(content) + 2 * space.xs;
}

interface Props extends Entry {
  onOpen: (look: LookView) => void;
  onRemove?: (entry: Entry) => void;
  style?: StyleProp<ViewStyle>;
}

export function WearRow({ look, wear, onOpen, onRemove, style }: Props) {
  const names = { date: formatFullDate(wear.wornOn), name: lookName(look) };
  const [weekday, day] = [formatWeekday(wear.wornOn), dayOfMonth(wear.wornOn)];
  const detail = look.pieces.join(', ');
  // Voice control needs a name that starts with the words on the row.
  const label = [
    `${weekday} ${day}`,
    names.name,
    detail,
    wear.pending && t('look.pending'),
    formatMonth(wear.wornOn),
  ];
  return (
    <View style={[styles.row, style]}>
      <Tappable
        testID={`wear-row-${wear.id}`}
        label={label.filter(Boolean).join('. ')}
        onPress={() => onOpen(look)}
        style={styles.entry}
      >
        <View style={styles.date}>
          <Text variant="caption" tone="muted">
            {weekday}
          </Text>
          <Text variant="heading">{day}</Text>
        </View>
        <Thumbnail photo={look.photo} width={THUMBNAIL_WIDTH} />
        <View style={styles.texts}>
          <Text variant="smallStrong" numberOfLines={1}>
            {names.name}
          </Text>
          {!!detail && (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {detail}
            </Text>
          )}
          {wear.pending && <Badge testID={`wear-pending-${wear.id}`} label={t('look.pending')} />}
        </View>
      </Tappable>
      {onRemove && (
        <IconButton
          testID={`wear-remove-${wear.id}`}
          label={t('history.worn.remove', names)}
          icon={X}
          tone="muted"
          onPress={() => onRemove({ look, wear })}
          style={styles.remove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.page },
  entry: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
  date: { minWidth: space.xxl, alignItems: 'center' },
  texts: { flex: 1, gap: space.xxs },
  remove: { marginRight: -space.md },
});
