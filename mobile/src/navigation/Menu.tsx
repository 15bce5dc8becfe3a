import type { User } from '@lookbook/core/api/accounts';
import LogOut from 'lucide-react-native/icons/log-out';
import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SignOutDialog } from '#/components/account/SignOutDialog';
import {
  type Destination,
  DESTINATION_ICONS,
  slugOf,
} from '#/components/design-system/destination-icons';
import { type Glyph, Icon } from '#/components/design-system/Icon';
import { Tappable, type TappableProps } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { PinnedText } from '#/components/design-system/text-scale';
import { nameWithUnread, UnreadDot } from '#/components/design-system/UnreadDot';
import { useOverlay } from '#/components/design-system/useOverlay';
import { useHasUnreadThreads } from '#/state/threads/chats';
import { colors, sizes, space } from '#/theme';
import { t } from '#/translations';
import { MENU } from './destinations';

interface Props {
  user: User;
  onChoose: (name: Destination) => void;
}

export const Menu = memo(function Menu({ user, onChoose }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const unread = useHasUnreadThreads();
  const signingOut = useOverlay();
  return (
    <ScrollView
      testID="menu"
      contentContainerStyle={[styles.menu, { paddingTop: top, paddingBottom: bottom }]}
    >
      <PinnedText>
        <View style={styles.person}>
          <Text variant="title" tone="inverse" numberOfLines={2}>
            {user.displayName}
          </Text>
          <Text variant="small" tone="inverse" numberOfLines={1} adjustsFontSizeToFit>
            {user.email}
          </Text>
        </View>
        <View role="navigation" style={styles.items}>
          {MENU[user.role].map(name => (
            <Item
              key={name}
              testID={`menu-${slugOf(name)}`}
              label={t(`menu.${name}`)}
              icon={DESTINATION_ICONS[name]}
              unread={unread && name === 'Threads'}
              onPress={() => onChoose(name)}
            />
          ))}
          <Item
            testID="menu-sign-out"
            label={t('menu.signOut')}
            icon={LogOut}
            onPress={signingOut.open}
          />
        </View>
      </PinnedText>
      <SignOutDialog {...signingOut.props} />
    </ScrollView>
  );
});

interface ItemProps extends TappableProps {
  icon: Glyph;
  unread?: boolean;
}

function Item({ icon, label, unread = false, ...control }: ItemProps) {
  return (
    <Tappable {...control} label={nameWithUnread(label, unread)} style={styles.item}>
      <Icon glyph={icon} tone="inverse" />
      <Text tone="inverse">{label}</Text>
      {unread && (
        <View style={styles.mark}>
          <UnreadDot />
        </View>
      )}
    </Tappable>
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
  },
  mark: { width: space.lg, height: space.lg + space.xs },
});
