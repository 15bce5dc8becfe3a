import { faultIn } from '@lookbook/core/api/fields';
import {
  enteredNames,
  type NameEntry,
  nameEntry,
  namesWithout,
  suggestNames,
  withSuggestion,
} from '@lookbook/core/looks/names';
import { tidyName } from '@lookbook/core/text';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ZodType } from 'zod';
import { sizes, space } from '#/theme';
import { t } from '#/translations';
import { Chip, ChipGroup } from './Chip';
import { Field } from './Field';
import { IconButton } from './IconButton';
import type { TappableProps } from './Tappable';
import { Text } from './Text';

/** Enough to run past the edge of the widest form, so that the row can be scrolled for more. */
const SUGGESTIONS_AT_A_TIME = 8;

interface Props {
  /** Its parts get `<testID>-input`, `-add`, `-chosen-<name>` and `-suggestion-<name>`. */
  testID: string;
  label: string;
  placeholder: string;
  value: NameEntry;
  onChange: (value: NameEntry) => void;
  /** The chosen names to show, where some have chips elsewhere. */
  shown?: readonly string[];
  /** What to suggest, best first. */
  known: readonly string[];
  /** The limits on the whole list. */
  schema: ZodType;
  /** In place of a chip. */
  renderSuggestion?: (name: string, control: TappableProps) => ReactNode;
}

const asChip = (name: string, { testID, label, onPress }: TappableProps) => (
  <Chip key={name} {...{ testID, onPress }} label={name} name={label} icon={Plus} quiet />
);

/** Free names as chips. Suggestions sit above the field, where the keyboard cannot cover them. */
export function NamePicker(props: Props) {
  const { testID, label, value, onChange, known, schema, shown = value.names } = props;
  const error = faultIn(schema, enteredNames(value));
  const typed = tidyName(value.typed);
  const [most, setMost] = useState(SUGGESTIONS_AT_A_TIME);
  const suggestions = suggestNames(known, value, most);
  const addTyped = () => !error && onChange(nameEntry(enteredNames(value)));

  return (
    <View role="group" aria-label={label}>
      <Text variant="smallStrong">{label}</Text>
      <ChipGroup>
        {shown.map(name => (
          <Chip
            key={name}
            testID={`${testID}-chosen-${name}`}
            label={name}
            selected
            trailingIcon={X}
            onPress={() => onChange({ ...value, names: namesWithout(value.names, [name]) })}
          />
        ))}
      </ChipGroup>
      {(suggestions.length > 0 || (!!typed && known.length > 0)) && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.suggestions}
          scrollEventThrottle={100}
          onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
            const isNearEnd = contentOffset.x + 2 * layoutMeasurement.width > contentSize.width;
            if (isNearEnd) setMost(suggestions.length + SUGGESTIONS_AT_A_TIME);
          }}
        >
          {suggestions.map(name =>
            (props.renderSuggestion ?? asChip)(name, {
              testID: `${testID}-suggestion-${name}`,
              label: t('capture.names.add', { name }),
              onPress: () => onChange(withSuggestion(value, name)),
            }),
          )}
          {suggestions.length === 0 && (
            <Text variant="small" tone="muted">
              {t('capture.names.noSuggestions')}
            </Text>
          )}
        </ScrollView>
      )}
      <View style={styles.field}>
        <Field
          testID={`${testID}-input`}
          label={label}
          hideLabel
          placeholder={props.placeholder}
          value={value.typed}
          error={error}
          autoCapitalize="none"
          returnKeyType="done"
          // The browser build knows only the older of these two ways to keep the keyboard open.
          submitBehavior="submit"
          blurOnSubmit={false}
          onChangeText={text => onChange({ ...value, typed: text })}
          onSubmitEditing={addTyped}
          trailing={
            !!typed && (
              <IconButton
                testID={`${testID}-add`}
                label={t('capture.names.add', { name: typed })}
                icon={Plus}
                disabled={!!error}
                onPress={addTyped}
              />
            )
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { minHeight: sizes.target, alignItems: 'center', gap: space.sm },
  field: { marginTop: space.xs },
});
