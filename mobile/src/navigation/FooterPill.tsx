import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DESTINATION_ICONS, slugOf } from '#/components/design-system/destination-icons';
import { Glide } from '#/components/design-system/Glide';
import { Icon } from '#/components/design-system/Icon';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { nameWithUnread, UnreadDot } from '#/components/design-system/UnreadDot';
import { useHasUnreadThreads } from '#/state/threads/chats';
import { colors, motion, radii, shadows, sizes, space, TIGHT_FONT_SCALE } from '#/theme';
import { t } from '#/translations';
import { type MainScreen } from './destinations';

interface Props {
  screens: readonly MainScreen[];
  current: MainScreen;
  onChoose: (name: MainScreen) => void;
}

export const FooterPill = memo(function FooterPill({ screens, current, onChoose }: Props) {
  const { bottom } = useSafeAreaInsets();
  const unread = useHasUnreadThreads();
  const room = useWindowDimensions().width - 2 * (sizes.floatingButton + space.lg);
  const width = Math.min(sizes.footerItem, Math.floor(room / screens.length));
  return (
    <View style={[styles.footer, { bottom }]}>
      <View role="tablist" style={styles.pill}>
        <Glide
          x={screens.indexOf(current) * width}
          duration={motion.exit}
          style={[styles.thumb, { width }]}
        />
        {screens.map(name => {
          const tone = name === current ? 'default' : 'muted';
          const marked = unread && name === 'Threads';
          return (
            <Tappable
              key={name}
              testID={`nav-${slugOf(name)}`}
              label={nameWithUnread(t(`menu.${name}`), marked)}
              role="tab"
              aria-selected={name === current}
              onPress={() => onChoose(name)}
              style={[styles.item, { width }]}
            >
              <Icon glyph={DESTINATION_ICONS[name]} tone={tone} />
              <Text
                variant="captionStrong"
                tone={tone}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={TIGHT_FONT_SCALE}
              >
                {t(`menu.short.${name}`)}
              </Text>
              {marked && <UnreadDot />}
            </Tappable>
          );
        })}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: sizes.footer,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radii.button,
    backgroundColor: colors.tile,
  },
  thumb: {
    position: 'absolute',
    top: space.xs,
    bottom: space.xs,
    left: space.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.page,
    ...shadows.thumb,
  },
  item: { alignItems: 'center', paddingVertical: space.xs },
});
