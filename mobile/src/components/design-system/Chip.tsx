import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '#/theme';
import { type Glyph, Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  testID: string;
  label: string;
  onPress: () => void;
  /** Makes the chip a checkbox; without it the chip is a button. */
  selected?: boolean;
  role?: 'radio';
  /** A quieter figure after the label. */
  detail?: string;
  /** The accessible name, where the label alone does not say enough. */
  name?: string;
  icon?: Glyph;
  trailingIcon?: Glyph;
  /** A paler chip, for suggestions and choices that lead nowhere. */
  quiet?: boolean;
  disabled?: boolean;
}

/** How far a chip's target reaches beyond its outline. */
export const CHIP_SLACK = (sizes.target - sizes.chip) / 2;

export function Chip(props: Props) {
  const { label, selected, detail, icon, trailingIcon, quiet } = props;
  const tone = selected ? 'inverse' : quiet ? 'muted' : 'default';
  return (
    <Tappable
      testID={props.testID}
      label={props.name ?? (detail ? `${label}, ${detail}` : label)}
      role={props.role ?? (selected === undefined ? 'button' : 'checkbox')}
      aria-checked={selected}
      disabled={props.disabled}
      onPress={props.onPress}
      style={styles.target}
    >
      <View style={[styles.pill, quiet && styles.quiet, selected && styles.selected]}>
        {icon && <Icon glyph={icon} tone={tone} small />}
        {!!label && (
          <Text variant="small" tone={tone} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
        )}
        {detail !== undefined && (
          <Text variant="caption" tone={selected ? 'inverse' : 'muted'} style={styles.detail}>
            {detail}
          </Text>
        )}
        {trailingIcon && <Icon glyph={trailingIcon} tone={tone} small />}
      </View>
    </Tappable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: CHIP_SLACK },
  pill: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.chip,
  },
  quiet: { backgroundColor: colors.surface },
  selected: { backgroundColor: colors.chipSelected },
  label: { flexShrink: 1 },
  detail: { flexShrink: 0 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
