import type { User } from '@lookbook/core/api/accounts';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { colors, radii, sizes, space } from '../theme';
import { DESTINATION_ICONS, MENU, slugOf, type Destination } from './destinations';

interface Props {
  user: User;
  current: string;
  onChoose: (name: Destination) => void;
}

export function Menu({ user, current, onChoose }: Props) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      testID="menu"
      contentContainerStyle={[styles.menu, { paddingTop: top, paddingBottom: bottom }]}
    >
      <View style={styles.person}>
        <Text variant="title" tone="inverse" numberOfLines={2}>
          {user.displayName}
        </Text>
        <Text variant="small" tone="inverse" numberOfLines={1}>
          {user.email}
        </Text>
      </View>
      <View role="navigation" style={styles.items}>
        {MENU[user.role].map(name => {
          const tone = name === current ? 'default' : 'inverse';
          return (
            <Tappable
              key={name}
              testID={`menu-${slugOf(name)}`}
              label={t(`menu.${name}`)}
              onPress={() => onChoose(name)}
              style={[styles.item, name === current && styles.current]}
            >
              <Icon glyph={DESTINATION_ICONS[name]} tone={tone} />
              <Text tone={tone}>{t(`menu.${name}`)}</Text>
            </Tappable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: { flexGrow: 1, justifyContent: 'space-between' },
  person: { paddingHorizontal: space.xxl, paddingVertical: space.xl },
  items: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
    borderTopWidth: sizes.border,
    borderTopColor: colors.dividerOnControl,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.tile,
  },
  current: { backgroundColor: colors.page },
});
