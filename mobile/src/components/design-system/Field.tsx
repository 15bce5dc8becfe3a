import { characterCount } from '@lookbook/core/text';
import { type ReactNode, type Ref, useState } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
  type TextStyle,
  View,
} from 'react-native';
import { formatNumber } from '#/format/numbers';
import { colors, radii, sizes, space, typography } from '#/theme';
import { Text } from './Text';
import { useSpoken } from './useSpoken';

export interface FieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  testID: string;
  label: string;
  /** Keeps the label for screen readers only; give a placeholder then. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Shows a counter. Longer text is kept and marked, never cut off. */
  limit?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** For a multi-line input. A phone's grows by itself. */
export const GROW_WITH_TEXT = Platform.select({ web: { fieldSizing: 'content' } as TextStyle });

export function Field({
  label,
  hideLabel,
  hint,
  error,
  limit,
  leading,
  trailing,
  ...input
}: FieldProps) {
  const [focused, setFocused] = useState(false);
  const message = error ?? hint;
  useSpoken(error);
  return (
    <View style={styles.field}>
      {!hideLabel && <Text variant="smallStrong">{label}</Text>}
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        {leading && <View style={styles.leading}>{leading}</View>}
        <TextInput
          {...input}
          aria-label={label}
          // It grows with its text. iOS keeps the caret above the keyboard only if the page scrolls.
          scrollEnabled={!input.multiline}
          placeholderTextColor={colors.textMuted}
          onFocus={event => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {trailing}
      </View>
      {(!!message || limit !== undefined) && (
        <View style={styles.below}>
          <Text
            testID={error ? `${input.testID}-error` : undefined}
            role={error ? 'alert' : undefined}
            aria-live={error ? 'polite' : undefined}
            variant="caption"
            tone={error ? 'danger' : 'muted'}
            style={styles.message}
          >
            {message}
          </Text>
          {limit !== undefined && (
            <Counter testID={`${input.testID}-counter`} text={input.value ?? ''} limit={limit} />
          )}
        </View>
      )}
    </View>
  );
}

function Counter({ testID, text, limit }: { testID: string; text: string; limit: number }) {
  const used = characterCount(text);
  return (
    <Text testID={testID} variant="caption" tone={used > limit ? 'danger' : 'muted'}>
      {`${formatNumber(used)} / ${formatNumber(limit)}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.tile,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  focused: { borderColor: colors.control, boxShadow: `0 0 0 ${sizes.border}px ${colors.control}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 ${sizes.border}px ${colors.danger}` },
  leading: { paddingLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    padding: space.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: sizes.multilineField,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
    ...GROW_WITH_TEXT,
  },
  below: { flexDirection: 'row', gap: space.sm },
  message: { flex: 1 },
});
