import { lookContentSchema } from '@lookbook/core/api/looks';
import { namesByUse, namesWithout, type NameEntry } from '@lookbook/core/looks/names';
import {
  BUILT_IN_CATEGORIES,
  BUILT_IN_TAGS,
  tagsFromNames,
  tagsIn,
} from '@lookbook/core/looks/tags';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { categoryLabel, tagLabel } from '../format/looks';
import { useLookbook } from '../stores/lookbook';
import { space } from '../theme';
import { Chip, ChipGroup } from './Chip';
import { NamePicker } from './NamePicker';
import { Text } from './Text';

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
  const { t } = useTranslation();
  const { looks } = useLookbook(ownerId);
  const known = useMemo(() => namesByUse(looks.flatMap(look => look.customTags)), [looks]);
  const chosen = tagsFromNames(value.names);
  const choose = (tag: string, on: boolean) =>
    onChange({ ...value, names: on ? [...value.names, tag] : namesWithout(value.names, [tag]) });

  return (
    <View style={styles.picker}>
      {BUILT_IN_CATEGORIES.map(category => (
        <View key={category} role="group" aria-label={categoryLabel(category)}>
          <Text variant="smallStrong">{categoryLabel(category)}</Text>
          <ChipGroup>
            {BUILT_IN_TAGS[category].map(tag => {
              const selected = tagsIn(chosen, category).includes(tag);
              return (
                <Chip
                  key={tag}
                  testID={`${testID}-${tag}`}
                  label={tagLabel(tag)}
                  selected={selected}
                  onPress={() => choose(tag, !selected)}
                />
              );
            })}
          </ChipGroup>
        </View>
      ))}
      <NamePicker
        {...{ value, onChange, known }}
        testID={`${testID}-custom`}
        label={categoryLabel('custom')}
        placeholder={t('capture.names.tagPlaceholder')}
        shown={chosen.customTags}
        schema={lookContentSchema.shape.customTags}
      />
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: space.md } });
