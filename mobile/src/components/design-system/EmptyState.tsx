import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, sizes, space } from '#/theme';
import { Button, type ButtonProps } from './Button';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';

interface Props {
  testID: string;
  title: string;
  message?: string;
  icon?: Glyph;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ testID, title, message, icon, action, children }: Props) {
  return (
    <View testID={testID} style={styles.empty}>
      {icon && (
        <View style={styles.icon}>
          <Icon glyph={icon} />
        </View>
      )}
      <Text role="heading" variant="title" centered>
        {title}
      </Text>
      {!!message && (
        <Text tone="muted" centered>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

/** The header and half of an empty state. */
const ABOVE_MIDDLE = 280;

/** A list gives its empty state no height to be centred in. */
export function MidScreen({ children }: { children: ReactNode }) {
  const { height, fontScale } = useWindowDimensions();
  return (
    <View style={{ paddingTop: Math.max(0, height / 2 - ABOVE_MIDDLE * fontScale) }}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.readable,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
  },
  icon: {
    marginBottom: space.sm,
    padding: space.lg,
    borderRadius: radii.full,
    backgroundColor: colors.tile,
  },
  action: { maxWidth: '100%', marginTop: space.lg, paddingHorizontal: space.xl },
});
