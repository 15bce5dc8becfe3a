import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '#/theme';
import { type Glyph, Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import { useLargeText } from './text-scale';

interface Props extends Omit<TappableProps, 'label' | 'children' | 'onPress'> {
  onPress?: () => void;
  title: string;
  subtitle?: string;
  /** Quiet text at the end of the row, or beneath the title when text is large. */
  value?: string;
  /** The accessible name, where the row's texts do not say enough. */
  name?: string;
  icon?: Glyph;
  leading?: ReactNode;
  /** Takes the chevron's place. It cannot be a control when the row is one. */
  trailing?: ReactNode;
  danger?: boolean;
  /** Leaves out the hairline below. */
  last?: boolean;
}

/** A hairline row. Without `onPress` it is plain content. */
export function ListRow({
  title,
  subtitle,
  value,
  name,
  icon,
  leading,
  trailing,
  danger,
  last,
  style,
  onPress,
  ...control
}: Props) {
  const tone = danger ? 'danger' : 'default';
  const isLarge = useLargeText();
  const rowStyle = [styles.row, !last && styles.divided, style];
  const chevron = onPress && !danger && <Icon glyph={ChevronRight} tone="muted" small />;
  const content = (
    <>
      {icon ? <Icon glyph={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <Text
          variant={subtitle ? 'bodyStrong' : 'body'}
          tone={tone}
          numberOfLines={isLarge ? 4 : 2}
          style={styles.title}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" tone="muted" numberOfLines={isLarge ? 5 : 3}>
            {subtitle}
          </Text>
        )}
        {!!value && isLarge && (
          <Text variant="small" tone="muted">
            {value}
          </Text>
        )}
      </View>
      {!!value && !isLarge && (
        <Text variant="small" tone="muted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!onPress) {
    return (
      <View testID={control.testID} style={rowStyle}>
        {content}
      </View>
    );
  }
  const label = name ?? [title, subtitle, value].filter(Boolean).join(', ');
  return (
    <Tappable {...control} label={label} onPress={onPress} style={rowStyle}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  divided: { borderBottomWidth: sizes.border, borderBottomColor: colors.divider },
  texts: { flex: 1 },
  // A name written from right to left still lines up with the other rows.
  title: { textAlign: 'left' },
  value: { maxWidth: '50%' },
});
