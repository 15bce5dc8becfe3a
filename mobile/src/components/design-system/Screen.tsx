import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, type Ref, use, useCallback, useState } from 'react';
import { KeyboardAvoidingView, type ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastClearance } from '#/state/session/toasts';
import { colors, sizes, space } from '#/theme';
import { Header, type HeaderProps } from './Header';
import { MainScreenContext } from './main-screen';
import { PageScroll } from './PageScroll';

interface Props extends Partial<HeaderProps> {
  testID: string;
  /** False for a screen that holds its own list, which then runs from edge to edge. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** One `<IconButton variant="primary">` at the bottom right. */
  floating?: ReactNode;
  children: ReactNode;
}

/** Every screen's frame. Without a title it has no header. */
export function Screen(props: Props) {
  const { testID, title, scroll = true, scrollRef, footer, floating, children, ...header } = props;
  const insets = useSafeAreaInsets();
  const hasPill = use(MainScreenContext) !== null;
  const bottom = insets.bottom + (hasPill ? sizes.footer : 0);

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
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title !== undefined && <Header title={title} {...header} />}
        {scroll ? (
          <PageScroll
            ref={scrollRef}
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
            <View style={[readableColumn, styles.footer]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
      {floating && <View style={[styles.floating, { bottom: insets.bottom }]}>{floating}</View>}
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
    right: space.sm,
    height: sizes.footer,
    justifyContent: 'center',
  },
});

/** The page's margins and greatest width, for the rows of a screen that holds its own list. */
export const readableColumn = styles.column;
