import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DraftPicture } from '#/components/capture/DraftPicture';
import { Badge, type BadgeVariant } from '#/components/design-system/Badge';
import { Tappable } from '#/components/design-system/Tappable';
import { Disc, tileStyles } from '#/components/looks/LookTile';
import { formatDate } from '#/format/dates';
import { lookName } from '#/format/looks';
import { type DraftPhoto, isUnusable } from '#/state/drafts/draft';
import { contentOfFields, type LookFields, type LookForm } from '#/state/drafts/fields';
import { fieldsOf } from '#/state/drafts/look-draft';
import { checkFields } from '#/state/drafts/readiness';
import { grid } from '#/theme';
import { t } from '#/translations';

interface Props {
  look: DraftPhoto;
  form: LookForm;
  position: number;
  total: number;
  byStylist: boolean;
  onAdjust: (lookId: string) => void;
  onDate: (lookId: string) => void;
}

function statusOf(
  look: DraftPhoto,
  fields: LookFields,
  byStylist: boolean,
): { label: string; variant: BadgeVariant } {
  if (isUnusable(look)) return { label: t('capture.import.badge.unusable'), variant: 'danger' };
  const [lack] = checkFields(fields, byStylist).lacks;
  if (!lack) return { label: lookName(contentOfFields(fields)), variant: 'overPhoto' };
  const variant = lack === 'overLimit' ? 'danger' : 'neutral';
  return { label: t(`capture.import.badge.${lack}`), variant };
}

export const ImportTile = memo(function ImportTile(props: Props) {
  const { look, form, position, total, byStylist, onAdjust, onDate } = props;
  const fields = fieldsOf(form, look);
  const status = statusOf(look, fields, byStylist);
  const worn = fields.wornOn && formatDate(fields.wornOn);
  const name = t('capture.import.photoTitle', { position, total });
  return (
    <View style={styles.cell}>
      <Tappable
        testID={`import-photo-${position}`}
        label={[name, worn, status.label].filter(Boolean).join('. ')}
        onPress={() => onAdjust(look.id)}
        style={tileStyles.tile}
      >
        <DraftPicture look={look} style={styles.photo} />
        {!!worn && <Badge label={worn} variant="strong" style={tileStyles.badge} />}
        <Badge {...status} style={tileStyles.badge} />
      </Tappable>
      {!byStylist && !isUnusable(look) && (
        <Tappable
          testID={`import-date-${position}`}
          label={t('capture.import.wornOnNamed', { name })}
          onPress={() => onDate(look.id)}
          style={tileStyles.corner}
        >
          <Disc glyph={worn ? CalendarCheck : CalendarPlus} on={!!worn} />
        </Tappable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { margin: grid.gap / 2 },
  photo: { position: 'absolute', top: 0, left: 0, right: 0 },
});
