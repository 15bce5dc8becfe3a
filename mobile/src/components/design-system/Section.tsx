import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, space } from '#/theme';
import { Text } from './Text';

interface Props extends ViewProps {
  title: string;
  subtitle?: string;
  /** A small control at the end of the heading's line. */
  action?: ReactNode;
}

export function Section({ title, subtitle, action, children, style, ...rest }: Props) {
  return (
    <View {...rest} style={[styles.section, style]}>
      <View style={styles.heading}>
        <View style={styles.texts}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="small" tone="muted">
              {subtitle}
            </Text>
          )}
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}

export function Card({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  texts: { flex: 1 },
  card: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
});
