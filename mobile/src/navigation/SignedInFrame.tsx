import type { User } from '@lookbook/core/api/accounts';
import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
import useLatestCallback from 'use-latest-callback';
import { create } from 'zustand';
import type { Destination } from '#/components/design-system/destination-icons';
import { lazyComponent } from '#/components/design-system/lazy-component';
import { backToTop } from '#/components/design-system/main-screen';
import { useDismissOnBack } from '#/components/design-system/useDismissOnBack';
import { useProblemToasts } from '#/components/sync/useProblemToasts';
import { hideToast } from '#/state/session/toasts';
import { colors, radii, sizes } from '#/theme';
import { t } from '#/translations';
import { FOOTER, isMainScreen } from './destinations';
import { FooterPill } from './FooterPill';

const Menu = lazyComponent(async () => (await import('./Menu')).Menu);

const useMenuOpen = create(() => false);
export function openMenu() {
  hideToast();
  useMenuOpen.setState(true);
}
const closeMenu = () => useMenuOpen.setState(false);

/** Read by the browser only. */
const OUT_OF_TAB_ORDER = { inert: true };

interface Props {
  user: User;
  state: NavigationState;
  dispatch: (action: NavigationAction) => void;
  children: ReactNode;
}

/** The drawer and the footer pill, which stay in place while screens change. */
export function SignedInFrame({ user, state, dispatch, children }: Props) {
  const open = useMenuOpen();
  const [menuShown, setMenuShown] = useState(false);
  const width = Math.min(sizes.drawer, useWindowDimensions().width - sizes.header);
  const current = state.routes[state.index]?.name ?? '';

  const review = useCallback(() => dispatch(CommonActions.navigate('SyncStatus')), [dispatch]);
  useProblemToasts(current === 'SyncStatus' ? undefined : review);
  useEffect(() => closeMenu, [current]);
  useDismissOnBack(open ? closeMenu : undefined);

  // Home stays mounted beneath the other main screens, so it keeps its place and Back leads to it.
  const goTo = useLatestCallback((name: Destination) => {
    closeMenu();
    if (name === current) return backToTop();
    if (!isMainScreen(user.role, name)) return dispatch(CommonActions.navigate(name));
    const home = state.routes.slice(0, 1);
    const routes = home[0]?.name === name ? home : [...home, { name }];
    dispatch(CommonActions.reset({ ...state, index: routes.length - 1, routes }));
  });

  return (
    <Drawer
      open={open}
      onOpen={openMenu}
      onClose={closeMenu}
      onTransitionEnd={closing => setMenuShown(!closing)}
      drawerType="slide"
      swipeEnabled={open}
      style={styles.behind}
      drawerStyle={[styles.behind, { width }]}
      overlayStyle={styles.overlay}
      overlayAccessibilityLabel={t('menu.close')}
      renderDrawerContent={() => (open || menuShown) && <Menu user={user} onChoose={goTo} />}
    >
      {open && <StatusBar barStyle="light-content" />}
      <View {...(open && OUT_OF_TAB_ORDER)} style={[styles.page, open && styles.pushedAside]}>
        {children}
        {isMainScreen(user.role, current) && (
          <FooterPill screens={FOOTER[user.role]} current={current} onChoose={goTo} />
        )}
      </View>
    </Drawer>
  );
}

const styles = StyleSheet.create({
  behind: { backgroundColor: colors.control, overflow: 'hidden' },
  overlay: { backgroundColor: colors.clear },
  page: { flex: 1, backgroundColor: colors.page, overflow: 'hidden' },
  pushedAside: { borderRadius: radii.dialog },
});
