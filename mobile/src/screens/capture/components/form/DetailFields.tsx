import { faultIn } from '@lookbook/core/api/fields';
import { LIMITS } from '@lookbook/core/limits';
import { notesField } from '@lookbook/core/records/look';
import { StyleSheet, View } from 'react-native';
import { Field } from '#/components/design-system/Field';
import { PiecePicker } from '#/components/looks/PiecePicker';
import { TagPicker } from '#/components/looks/TagPicker';
import type { LookFields } from '#/state/drafts/fields';
import { useOwner } from '#/state/lookbook/lookbook';
import { space } from '#/theme';
import { t } from '#/translations';

interface Props {
  /** Its parts get `<testID>-tag`, `-pieces` and `-notes`. */
  testID: string;
  ownerId: string;
  fields: LookFields;
  onChange: (changes: Partial<LookFields>) => void;
}

/** Tags, pieces and notes: the same for one Look and for an import. */
export function DetailFields({ testID, ownerId, fields, onChange }: Props) {
  const { isOwn } = useOwner(ownerId);
  return (
    <View style={styles.fields}>
      <TagPicker
        testID={`${testID}-tag`}
        ownerId={ownerId}
        value={fields.tags}
        onChange={tags => onChange({ tags })}
      />
      <PiecePicker
        testID={`${testID}-pieces`}
        ownerId={ownerId}
        value={fields.pieces}
        onChange={pieces => onChange({ pieces })}
      />
      <Field
        testID={`${testID}-notes`}
        label={t('capture.form.notes')}
        placeholder={t(`capture.form.${isOwn ? 'notesPlaceholder' : 'stylistNotesPlaceholder'}`)}
        hint={isOwn ? undefined : t('capture.form.stylistNotesHint')}
        error={faultIn(notesField, fields.notes)}
        limit={LIMITS.notes}
        multiline
        value={fields.notes}
        onChangeText={notes => onChange({ notes })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.lg } });
