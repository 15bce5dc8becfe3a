import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DraftPicture } from '#/components/capture/DraftPicture';
import { Badge, type BadgeVariant } from '#/components/design-system/Badge';
import { Tappable } from '#/components/design-system/Tappable';
import { Disc } from '#/components/looks/LookTile';
import { formatDate } from '#/format/dates';
import { lookName } from '#/format/looks';
import { type DraftPhoto, isUnusable, sourceOf } from '#/state/drafts/draft';
import { contentOfFields, type LookForm } from '#/state/drafts/fields';
import { fieldsOf, lacksDay, wearOf } from '#/state/drafts/look-draft';
import { checkPhoto } from '#/state/drafts/readiness';
import { grid, space } from '#/theme';
import { t } from '#/translations';

interface Props {
  photo: DraftPhoto;
  form: LookForm;
  position: number;
  total: number;
  byStylist: boolean;
  /** Makes the tile a checkbox. */
  selected?: boolean;
  onPress: (photo: DraftPhoto) => void;
  onLongPress: (photo: DraftPhoto) => void;
  onDate: (photo: DraftPhoto) => void;
}

type Mark = { label: string; variant: BadgeVariant } | undefined;

/** Only what sets this photo apart from the batch. */
function statusOf({ photo, form, byStylist }: Props): Mark {
  if (isUnusable(photo)) return { label: t('capture.import.badge.unusable'), variant: 'danger' };
  const own = form.own[photo.id];
  const [lack] = checkPhoto(form, photo, byStylist).lacks;
  const othersDiffer = Object.values(form.own).some(other => other.tags ?? other.notes);
  if (lack && othersDiffer) {
    const variant = lack === 'overLimit' ? 'danger' : 'neutral';
    return { label: t(`capture.import.badge.${lack}`), variant };
  }
  if (lack || !own?.tags) return undefined;
  return { label: lookName(contentOfFields(fieldsOf(form, photo))), variant: 'overPhoto' };
}

function dayOf({ photo, form }: Props): Mark {
  const day = wearOf(form, photo) ?? sourceOf(photo).takenOn;
  if (day) return { label: formatDate(day), variant: 'overPhoto' };
  if (!lacksDay(form, photo)) return undefined;
  return { label: t('capture.import.noDate'), variant: 'highlight' };
}

export const ImportTile = memo(function ImportTile(props: Props) {
  const { photo, form, position, total, byStylist, selected } = props;
  const selecting = selected !== undefined;
  const marks = [statusOf(props), dayOf(props)].filter(mark => mark !== undefined);
  const isWorn = !!wearOf(form, photo);
  const name = t('capture.import.photoTitle', { position, total });
  const description = [name, ...marks.map(mark => mark.label), isWorn && t('capture.import.worn')];
  return (
    <View style={styles.cell}>
      <Tappable
        testID={`import-photo-${position}`}
        label={description.filter(Boolean).join('. ')}
        role={selecting ? 'checkbox' : 'button'}
        aria-checked={selected}
        onPress={() => props.onPress(photo)}
        onLongPress={() => props.onLongPress(photo)}
        style={styles.tile}
      >
        <DraftPicture photo={photo} style={styles.photo} />
        {marks.map((mark, index) => (
          <Badge key={index} {...mark} style={styles.badge} />
        ))}
        {selecting && (
          <View style={[styles.corner, styles.checkbox]}>
            <Disc glyph={selected ? Check : undefined} on={selected} />
          </View>
        )}
      </Tappable>
      {!selecting && !byStylist && !isUnusable(photo) && (
        <Tappable
          testID={`import-date-${position}`}
          label={t('capture.import.wornOnNamed', { name })}
          onPress={() => props.onDate(photo)}
          style={styles.corner}
        >
          <Disc glyph={isWorn ? CalendarCheck : CalendarPlus} on={isWorn} />
        </Tappable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { margin: grid.gap / 2 },
  tile: {
    aspectRatio: grid.tileRatio,
    justifyContent: 'flex-end',
    gap: space.xs,
    padding: space.xs,
  },
  photo: { position: 'absolute', top: 0, left: 0, right: 0 },
  badge: { paddingVertical: space.xxs, paddingHorizontal: space.sm - space.xxs },
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkbox: { padding: space.xs },
});
