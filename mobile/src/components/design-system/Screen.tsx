import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, type RefObject, use, useCallback, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { colors, sizes, space } from '#/theme';
import { Header, type HeaderProps } from './Header';
import { AboveKeyboard } from './input-views';
import { MainScreenContext, useBackToTop } from './main-screen';
import { PageScroll } from './PageScroll';
import { PinnedText } from './text-scale';

interface Props extends Partial<HeaderProps> {
  testID: string;
  /** False for a screen that holds its own list, which then runs from edge to edge. */
  scroll?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** One `<IconButton variant="primary">` at the bottom right. */
  floating?: ReactNode;
  /** Something as small at the bottom left. */
  floatingLeft?: ReactNode;
  children: ReactNode;
}

/** The height of what the focused screen pins to its bottom edge. Toasts stay above it. */
export const useToastClearance = create(() => 0);

/** Every screen's frame. Without a title it has no header. */
export function Screen(props: Props) {
  const {
    testID,
    title,
    scroll = true,
    scrollRef,
    footer,
    floating,
    floatingLeft,
    children,
    ...header
  } = props;
  const insets = useSafeAreaInsets();
  const hasPill = use(MainScreenContext) !== null;
  const bottom = insets.bottom + (hasPill ? sizes.footer : 0);

  const ownRef = useRef<ScrollView>(null);
  const page = scrollRef ?? ownRef;
  useBackToTop(animated => page.current?.scrollTo({ y: 0, animated }));

  const [footerHeight, setFooterHeight] = useState(0);
  const clearance = bottom + (footer ? footerHeight : 0);
  useFocusEffect(useCallback(() => useToastClearance.setState(clearance), [clearance]));

  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bottom,
  };
  return (
    <View testID={testID} style={[styles.screen, padding]}>
      <AboveKeyboard style={styles.fill}>
        {title !== undefined && <Header title={title} {...header} />}
        {scroll ? (
          <PageScroll
            ref={page}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[readableColumn, styles.content]}
          >
            {children}
          </PageScroll>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && (
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footerEdge}
          >
            <View style={[readableColumn, styles.footer]}>
              <PinnedText>{footer}</PinnedText>
            </View>
          </View>
        )}
      </AboveKeyboard>
      {floatingLeft && (
        <View style={[styles.floating, { bottom: insets.bottom, left: insets.left + space.sm }]}>
          {floatingLeft}
        </View>
      )}
      {floating && (
        <View style={[styles.floating, { bottom: insets.bottom, right: insets.right + space.sm }]}>
          {floating}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: sizes.readable,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
  content: { flexGrow: 1, gap: space.xl, paddingTop: space.sm, paddingBottom: space.xl },
  footerEdge: { borderTopWidth: sizes.border, borderTopColor: colors.divider },
  footer: { gap: space.sm, paddingVertical: space.md },
  floating: {
    position: 'absolute',
    height: sizes.footer,
    justifyContent: 'center',
  },
});

/** The page's margins and greatest width, for the rows of a screen that holds its own list. */
export const readableColumn = styles.column;
