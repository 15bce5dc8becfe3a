import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '#/theme';
import { Text } from './Text';

interface Props {
  name: string;
  large?: boolean;
  /** A photo that fills the circle in place of the initial. */
  children?: ReactNode;
}

export function Avatar({ name, large, children }: Props) {
  const [initial = ''] = Array.from(name.trim());
  return (
    <View aria-hidden style={[styles.circle, large && styles.large]}>
      {children || (
        <Text variant={large ? 'title' : 'heading'} tone="inverse" allowFontScaling={false}>
          {initial.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: sizes.avatar,
    height: sizes.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.control,
    overflow: 'hidden',
  },
  large: { width: sizes.avatarLarge, height: sizes.avatarLarge },
});
