import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { TightText } from '#/components/design-system/text-scale';
import { colors, radii, space } from '#/theme';

interface Props {
  testID: string;
  title: string;
  detail?: string;
  leading: ReactNode;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** The answers. */
  children: ReactNode;
}

/** One quiet line on the home screen, with its answers beside it. */
export function Prompt({ testID, title, detail, leading, onPress, style, children }: Props) {
  return (
    <View style={[styles.line, style]}>
      <TightText>
        <Tappable
          testID={testID}
          label={detail ? `${title} ${detail}` : title}
          onPress={onPress}
          style={styles.open}
        >
          {leading}
          <View style={styles.texts}>
            <Text variant="smallStrong">{title}</Text>
            {!!detail && (
              <Text variant="caption" tone="muted" numberOfLines={1}>
                {detail}
              </Text>
            )}
          </View>
        </Tappable>
        <View style={styles.answers}>{children}</View>
      </TightText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  open: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
  },
  texts: { flex: 1 },
  answers: { flexDirection: 'row', alignItems: 'center' },
});
