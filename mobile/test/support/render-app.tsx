import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '#/App';
import { preloadComponents } from '#/components/design-system/lazy-component';
import { signOut, useAccount } from '#/state/session/account';
import { queryClient } from '#/state/session/queries';
import { closeSession } from '#/state/session/session';
import { motion } from '#/theme';
import { PASSWORD } from './server';

const TEN_MINUTES = 600_000;

configure({ asyncUtilTimeout: 30_000 });

// Compiling the screens blocks the thread, and on a cold cache would use up the wait that it fell in.
beforeAll(preloadComponents, TEN_MINUTES);

// However long a step takes, its toast is still there to be read or pressed.
Object.assign(motion, { toast: TEN_MINUTES });

// The timer that drops an unused answer would keep Jest from exiting for five minutes.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

// A real server answers when it does, so updates cannot all happen inside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The stores outlive a test, and an open session would keep its socket and timers.
afterEach(async () => {
  if (useAccount.getState().status === 'signedIn') await act(signOut);
});

export async function press(testID) {
  const control = await screen.findByTestId(testID);
  await act(async () => fireEvent.press(control));
}

export async function type(testID, text) {
  const field = await screen.findByTestId(testID);
  await act(async () => fireEvent.changeText(field, text));
}

/** Starts the whole app against the real server. With an account, signs in through the screens. */
export async function renderApp(account?) {
  render(<App />);
  await screen.findByTestId('welcome-sign-in');
  if (!account) return;
  await press('welcome-sign-in');
  await type('sign-in-email', account.email);
  await type('sign-in-password', PASSWORD);
  await press('sign-in-submit');
  await screen.findByTestId('header-menu');
}

/** Only what the app had stored is left. */
export async function killAndRestartApp() {
  screen.unmount();
  await closeSession();
  useAccount.setState({ status: 'loading' });
  render(<App />);
}

export async function openSettings() {
  await press('header-menu');
  // The drawer's animation, which would show it to screen readers, does not run here.
  const item = await screen.findByTestId('menu-settings', { includeHiddenElements: true });
  await act(async () => fireEvent.press(item));
  await screen.findByTestId('settings');
}
