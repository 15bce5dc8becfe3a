import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Menu from 'lucide-react-native/icons/menu';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space, TIGHT_FONT_SCALE } from '#/theme';
import { t } from '#/translations';
import { Button, type ButtonProps } from './Button';
import { IconButton } from './IconButton';
import { MainScreenContext } from './main-screen';
import { Text } from './Text';
import { TightText } from './text-scale';
import { nameWithUnread, UnreadDot } from './UnreadDot';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  underTitle?: ReactNode;
  /** Takes the place of the menu or Back button. */
  left?: ReactNode;
  /** Usually one `<IconButton variant="raised">`. */
  right?: ReactNode;
  /** For a `right` that is wider than one button, so that the title stays in the middle. */
  endWidth?: number;
  /** Takes the place of going back, as in a step of a quiz. */
  onBack?: () => void;
}

export function Header(props: HeaderProps) {
  const { title, subtitle, underTitle, left, right, onBack, endWidth = sizes.target } = props;
  const end = [styles.end, { minWidth: endWidth }];
  const navigation = useNavigation();
  const main = use(MainScreenContext);
  const leave = main
    ? {
        testID: 'header-menu',
        label: nameWithUnread(t('menu.open'), main.menuHasUnread),
        icon: Menu,
        onPress: main.openMenu,
        children: main.menuHasUnread && <UnreadDot />,
      }
    : {
        testID: 'header-back',
        label: t('common.back'),
        icon: ChevronLeft,
        onPress: onBack ?? (() => navigation.goBack()),
      };
  return (
    <View style={styles.header}>
      <TightText>
        <View style={end}>{left ?? <IconButton variant="raised" {...leave} />}</View>
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="heading"
            centered
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={1 / TIGHT_FONT_SCALE}
          >
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" tone="muted" centered numberOfLines={1}>
              {subtitle}
            </Text>
          )}
          {underTitle}
        </View>
        <View style={[end, styles.right]}>{right}</View>
      </TightText>
    </View>
  );
}

/** A header's action where an icon would not say what it does. */
export const HeaderWord = (props: Pick<ButtonProps, 'testID' | 'label' | 'onPress'>) => (
  <Button {...props} variant="text" compact style={styles.word} />
);

const styles = StyleSheet.create({
  word: { paddingHorizontal: space.xs },
  header: {
    zIndex: 1,
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  end: { flexDirection: 'row', gap: space.sm },
  right: { justifyContent: 'flex-end' },
  titles: { flex: 1 },
});
