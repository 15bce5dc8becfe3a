import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, space } from '#/theme';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';
import { TightText } from './text-scale';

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
        <TightText>{action}</TightText>
      </View>
      {children}
    </View>
  );
}

/** A section's action in words. They end where the section does. */
export const SectionWord = (props: Pick<ButtonProps, 'testID' | 'label' | 'onPress'>) => (
  <Button {...props} variant="text" compact style={styles.word} />
);

export function Card({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  texts: { flex: 1 },
  word: { marginRight: -space.md },
  card: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
});
