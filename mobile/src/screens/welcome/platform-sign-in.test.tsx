import { randomUUID } from 'node:crypto';
import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { act, screen } from '@testing-library/react-native';
import { signOut, useAccount } from '#/state/session/account';
import { useNewcomer } from '#/state/session/newcomer';
import { press, renderApp, type } from '../../../test/support/render-app';

async function proofOf(request) {
  const answer = await fetch(`${process.env.LOOKBOOK_TEST_PROVIDER}/proofs`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(request),
  });
  return answer.json();
}

const approveApple = (sub, fullName = null) =>
  appleAuth.performRequest.mockImplementationOnce(async ({ nonce }) => ({
    ...(await proofOf({ provider: 'apple', sub, nonce })),
    fullName,
  }));

const approveGoogle = (sub, claims?) =>
  GoogleSignin.signIn.mockImplementationOnce(async () => {
    const { identityToken } = await proofOf({ provider: 'google', sub, claims });
    return { type: 'success', data: { idToken: identityToken, user: { name: null } } };
  });

const signedInUser = async () => {
  await screen.findByTestId('header-menu');
  return useAccount.getState().user;
};

test('a new Apple user picks a role, and later goes straight in', async () => {
  const sub = randomUUID();
  await renderApp();
  approveApple(sub, { givenName: 'Sample', familyName: 'Client' });
  await press('welcome-apple');
  await screen.findByTestId('pick-role-name');
  // Apple gives no name the second time.
  await press('header-back');
  approveApple(sub);
  await press('welcome-apple');
  expect(await screen.findByTestId('pick-role-name')).toHaveDisplayValue('Sample Client');
  await press('pick-role-submit');
  const user = await signedInUser();
  expect(user).toMatchObject({ displayName: 'Sample Client', role: 'client', hasPassword: false });

  await act(signOut);
  approveApple(sub);
  await press('welcome-apple');
  expect(await signedInUser()).toEqual(user);
});

test('a new Google user must give a name, and an invite to be a stylist', async () => {
  await renderApp();
  approveGoogle(randomUUID());
  await press('welcome-google');
  await press('pick-role-submit');
  await screen.findByText('Your name cannot be empty.');
  await type('pick-role-name', 'Sample Stylist');
  await press('pick-role-role-stylist');
  await press('pick-role-submit');
  await screen.findByText('Stylists need an invite code.');
  await press('pick-role-role-client');
  await press('pick-role-submit');
  expect(await signedInUser()).toMatchObject({ role: 'client' });
  expect(GoogleSignin.configure).toHaveBeenCalledWith({
    webClientId: 'web-client',
    iosClientId: 'ios-client',
  });
});

test('a token that runs out on the role screen is renewed, and the form is kept', async () => {
  const sub = randomUUID();
  await renderApp();
  approveGoogle(sub);
  await press('welcome-google');
  await type('pick-role-name', 'Sample Client');
  const { identityToken } = await proofOf({ provider: 'google', sub, claims: { exp: 1 } });
  const identity = { name: '', proof: { provider: 'google', identityToken } };
  act(() => useNewcomer.setState({ identity }));
  approveGoogle(sub);
  await press('pick-role-submit');
  expect(await signedInUser()).toMatchObject({ displayName: 'Sample Client' });
});

test('backing out says nothing, and a refused token says why', async () => {
  await renderApp();
  await press('welcome-apple');
  await press('welcome-google');
  expect(screen.queryByTestId('toast')).not.toBeOnTheScreen();
  approveGoogle(randomUUID(), { aud: 'another-app' });
  await press('welcome-google');
  await screen.findByText('That Google sign-in could not be confirmed. Try again.');
  expect(useAccount.getState().status).toBe('signedOut');
});
