import { type NameEntry, namesByUse, namesWithout } from '@lookbook/core/looks/names';
import {
  BUILT_IN_CATEGORIES,
  BUILT_IN_TAGS,
  type BuiltInCategory,
  tagsFromNames,
  tagsIn,
} from '@lookbook/core/looks/tags';
import { lookContentSchema } from '@lookbook/core/records/look';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '#/components/design-system/Chip';
import { NamePicker } from '#/components/design-system/NamePicker';
import { Text } from '#/components/design-system/Text';
import { categoryLabel, tagLabel } from '#/format/looks';
import { useLookbook } from '#/state/lookbook/lookbook';
import { space } from '#/theme';
import { t } from '#/translations';

export interface PickerProps {
  testID: string;
  /** Whose lookbook the suggestions come from. */
  ownerId?: string;
  /** Read it with `enteredNames`, so that text still in the field counts. */
  value: NameEntry;
  onChange: (value: NameEntry) => void;
}

/** Built-in chips (`<testID>-<tag>`) and custom tags (`<testID>-custom-...`) as one list of names. */
export function TagPicker({ testID, ownerId, value, onChange }: PickerProps) {
  const { looks } = useLookbook(ownerId);
  const known = useMemo(() => namesByUse(looks.flatMap(look => look.customTags)), [looks]);
  return (
    <View style={styles.picker}>
      {BUILT_IN_CATEGORIES.map(category => (
        <View key={category} role="group" aria-label={categoryLabel(category)}>
          <Text variant="smallStrong">{categoryLabel(category)}</Text>
          <TagChips {...{ testID, category, value, onChange }} />
        </View>
      ))}
      <NamePicker
        {...{ value, onChange, known }}
        testID={`${testID}-custom`}
        label={categoryLabel('custom')}
        placeholder={t('capture.names.tagPlaceholder')}
        shown={tagsFromNames(value.names).customTags}
        schema={lookContentSchema.shape.customTags}
      />
    </View>
  );
}

export function TagChips(props: PickerProps & { category: BuiltInCategory }) {
  const { testID, category, value, onChange } = props;
  const chosen = tagsIn(tagsFromNames(value.names), category);
  const toggled = (tag: string) =>
    chosen.includes(tag) ? namesWithout(value.names, [tag]) : [...value.names, tag];
  return (
    <View style={styles.chips}>
      {BUILT_IN_TAGS[category].map(tag => (
        <View key={tag} style={styles.cell}>
          <Chip
            testID={`${testID}-${tag}`}
            label={tagLabel(tag)}
            selected={chosen.includes(tag)}
            onPress={() => onChange({ ...value, names: toggled(tag) })}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.md },
  // Even columns, so that no category ends in a lone chip. Large text widens a cell.
  chips: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs },
  cell: { minWidth: '33.3%', paddingHorizontal: space.xs },
});
