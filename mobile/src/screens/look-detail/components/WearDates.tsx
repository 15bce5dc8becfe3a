import type { CalendarDate } from '@lookbook/core/dates';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { Badge } from '#/components/design-system/Badge';
import { Button } from '#/components/design-system/Button';
import { IconButton } from '#/components/design-system/IconButton';
import { List } from '#/components/design-system/List';
import { ListRow } from '#/components/design-system/ListRow';
import { readableColumn } from '#/components/design-system/Screen';
import { Section } from '#/components/design-system/Section';
import { Sheet } from '#/components/design-system/Sheet';
import { useOverlay } from '#/components/design-system/useOverlay';
import { Thumbnail } from '#/components/looks/Photo';
import { useWearNote } from '#/components/looks/wears/WearNoteSheet';
import { formatAgo, formatDate, formatWeekday } from '#/format/dates';
import { wearNoteLine } from '#/format/looks';
import { removeWear } from '#/state/lookbook/look-actions';
import { type LookView, photoOn, type PhotoRef, type WearView } from '#/state/lookbook/lookbook';
import { sizes, space } from '#/theme';
import { t } from '#/translations';

const LATEST_SHOWN = 5;

interface Props {
  look: LookView;
  today: CalendarDate;
  canRemove: boolean;
}

/** The latest wears, and all of them in a sheet. */
export function WearDates({ look, today, canRemove }: Props) {
  const sheet = useOverlay();
  const note = useWearNote();
  if (look.wears.length === 0) return null;

  const row = (wear: WearView, run: (act: () => void) => void) => (
    <WornDay
      key={wear.wornOn}
      wear={wear}
      photo={look.photos.length > 1 ? photoOn(look, wear.wornOn) : undefined}
      today={today}
      onNote={canRemove ? () => run(() => note.edit(wear)) : undefined}
      onRemove={canRemove ? () => run(() => void removeWear(look.id, wear.wornOn)) : undefined}
    />
  );
  return (
    <Section
      testID="look-wears"
      title={t('lookDetail.wear.dates')}
      action={
        look.wearCount > LATEST_SHOWN && (
          <Button
            testID="look-wears-all"
            label={t('lookDetail.wear.allDates', { count: look.wearCount })}
            variant="text"
            compact
            onPress={sheet.open}
          />
        )
      }
    >
      <View>{look.wears.slice(0, LATEST_SHOWN).map(wear => row(wear, act => act()))}</View>
      <Sheet
        {...sheet.props}
        testID="look-wears-sheet"
        title={t('lookDetail.wear.dates')}
        scroll={false}
      >
        <List
          data={look.wears}
          keyExtractor={wear => wear.wornOn}
          renderItem={({ item }) => (
            <View style={readableColumn}>{row(item, sheet.closeThen)}</View>
          )}
        />
      </Sheet>
      {note.sheet}
    </Section>
  );
}

interface RowProps {
  wear: WearView;
  photo?: PhotoRef;
  today: CalendarDate;
  onNote?: () => void;
  onRemove?: () => void;
}

function WornDay(props: RowProps) {
  const { wornOn, pending } = props.wear;
  const date = formatDate(wornOn);
  return (
    <ListRow
      testID={`look-worn-${wornOn}`}
      title={`${formatWeekday(wornOn)}, ${date}`}
      subtitle={[formatAgo(wornOn, props.today), wearNoteLine(props.wear)]
        .filter(Boolean)
        .join(' · ')}
      leading={
        props.photo && (
          <View style={styles.photo}>
            <Thumbnail photo={props.photo} width={sizes.target} />
          </View>
        )
      }
      style={styles.row}
      trailing={
        <>
          {pending && <Badge label={t('look.pending')} style={styles.pending} />}
          {props.onNote && (
            <IconButton
              testID={`look-note-on-${wornOn}`}
              label={t('days.note.edit', { date })}
              icon={Pencil}
              tone="muted"
              onPress={props.onNote}
            />
          )}
          {props.onRemove && (
            <IconButton
              testID={`look-worn-remove-${wornOn}`}
              label={t('lookDetail.wear.remove', { date })}
              icon={X}
              tone="muted"
              onPress={props.onRemove}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingVertical: space.sm },
  photo: { marginRight: space.sm },
  pending: { alignSelf: 'center' },
});
