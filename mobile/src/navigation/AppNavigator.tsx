import type { User } from '@lookbook/core/api/accounts';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ComponentType, useMemo } from 'react';
import { prefersReducedMotion } from '#/components/design-system/animation';
import { MainScreenContext } from '#/components/design-system/main-screen';
import { useHasUnreadThreads } from '#/state/threads/chats';
import { colors } from '#/theme';
import { t } from '#/translations';
import { isMainScreen } from './destinations';
import { linkingFor, routesFor } from './routes';
import { openMenu, SignedInFrame } from './SignedInFrame';
import { Stack } from './Stack';
import { HOME } from './types';

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const documentTitle = { formatter: () => t('common.appName') };

/** Holds only the screens that this person may open. Remount it when the person changes. */
export function AppNavigator({ user }: { user: User | null }) {
  const audience = user?.role ?? 'signedOut';
  const linking = useMemo(() => linkingFor(audience), [audience]);
  const menuHasUnread = useHasUnreadThreads() && !isMainScreen(audience, 'Threads');
  const mainScreen = useMemo(() => ({ openMenu, menuHasUnread }), [menuHasUnread]);
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={documentTitle}>
      <Stack.Navigator
        initialRouteName={HOME[audience]}
        screenOptions={({ route }) => ({
          headerShown: false,
          gestureEnabled: !isMainScreen(audience, route.name),
          // iOS 26 goes back at a swipe from anywhere, which would take the photo pager's swipe.
          fullScreenGestureEnabled: false,
          animation:
            isMainScreen(audience, route.name) || prefersReducedMotion() ? 'none' : 'default',
        })}
        screenLayout={({ route, children }) => (
          <MainScreenContext value={isMainScreen(audience, route.name) ? mainScreen : null}>
            {children}
          </MainScreenContext>
        )}
        layout={({ state, navigation, children }) =>
          user ? (
            <SignedInFrame user={user} state={state} dispatch={navigation.dispatch}>
              {children}
            </SignedInFrame>
          ) : (
            <>{children}</>
          )
        }
      >
        {routesFor(audience).map(([name, { screen }]) => (
          <Stack.Screen key={name} name={name} component={screen as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
