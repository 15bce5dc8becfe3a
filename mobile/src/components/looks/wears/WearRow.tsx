import { type CalendarDate, daysBetween } from '@lookbook/core/dates';
import type { DiaryEntry } from '@lookbook/core/insights/diary';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Badge } from '#/components/design-system/Badge';
import { IconButton } from '#/components/design-system/IconButton';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { Thumbnail } from '#/components/looks/Photo';
import { formatAgo, formatDay, formatFullDate } from '#/format/dates';
import { lookName, piecesOrTags, wearNoteLine } from '#/format/looks';
import { type LookView, photoOn } from '#/state/lookbook/lookbook';
import { colors, grid, sizes, space, typography } from '#/theme';
import { t } from '#/translations';

export type Entry = DiaryEntry<LookView>;

/** Unlike the wear's id, this stays the same when another device logged that day first. */
export const keyOfEntry = ({ wear }: Entry): string => `${wear.wornOn} ${wear.lookId}`;

const DETAIL_LINES = 2;

/** Holds the photo, and also the day with the lines beneath it. */
export function wearRowHeight(fontScale: number): number {
  const lines = typography.bodyStrong.lineHeight + DETAIL_LINES * typography.small.lineHeight;
  return Math.ceil(Math.max(sizes.rowPhoto / grid.tileRatio, lines * fontScale)) + 2 * space.xs;
}

interface Props extends Entry {
  today: CalendarDate;
  onOpen: (look: LookView, day: CalendarDate) => void;
  onNote?: (wear: Entry['wear']) => void;
  onRemove?: (entry: Entry) => void;
  style?: StyleProp<ViewStyle>;
}

/** The photo says which Look it was, so the row is titled with its day. */
export function WearRow({ look, wear, today, onOpen, onNote, onRemove, style }: Props) {
  const { wornOn } = wear;
  const isRecent = Math.abs(daysBetween(wornOn, today)) <= 1;
  // The heading above it has the year.
  const day = isRecent ? formatAgo(wornOn, today) : formatDay(wornOn, wornOn);
  const detail = piecesOrTags(look);
  const note = wearNoteLine(wear);
  return (
    <View style={[styles.row, style]}>
      <Tappable
        testID={`wear-row-${wear.id}`}
        label={[day, note, detail, wear.pending && t('look.pending')].filter(Boolean).join('. ')}
        onPress={() => onOpen(look, wornOn)}
        style={styles.entry}
      >
        <Thumbnail photo={photoOn(look, wornOn)} width={sizes.rowPhoto} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {day}
          </Text>
          {!!note && (
            <Text testID={`wear-note-of-${wear.id}`} variant="small" numberOfLines={1}>
              {note}
            </Text>
          )}
          <Text variant="small" tone="muted" numberOfLines={DETAIL_LINES - (note ? 1 : 0)}>
            {detail}
          </Text>
        </View>
        {wear.pending && (
          <Badge testID={`wear-pending-${wear.id}`} label={t('look.pending')} style={styles.mid} />
        )}
      </Tappable>
      {onNote && (
        <IconButton
          testID={`wear-note-edit-${wear.id}`}
          label={t('days.note.edit', { date: formatFullDate(wornOn) })}
          onPress={() => onNote(wear)}
          icon={Pencil}
          tone="muted"
        />
      )}
      {onRemove && (
        <IconButton
          testID={`wear-remove-${wear.id}`}
          label={t('history.worn.remove', { date: formatFullDate(wornOn), name: lookName(look) })}
          onPress={() => onRemove({ look, wear })}
          icon={X}
          tone="muted"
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
    gap: space.lg,
    paddingVertical: space.xs,
  },
  texts: { flex: 1 },
  mid: { alignSelf: 'center' },
});
