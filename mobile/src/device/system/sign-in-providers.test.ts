import { appleAuth } from '@invertase/react-native-apple-authentication';
import { Platform } from 'react-native';
import { signInOffers } from './sign-in-providers';

afterEach(() => {
  Platform.OS = 'ios';
  appleAuth.isSupported = true;
});

const google = iosClientId => ({ webClientId: 'web', iosClientId });

test.each([
  ['ios', { apple: true, google: google('ios-client') }, ['apple', 'google']],
  ['ios', { apple: true, google: google('client-of-another-build') }, ['apple']],
  ['ios', { apple: true, google: google(null) }, ['apple']],
  ['ios', { apple: false, google: null }, []],
  ['android', { apple: true, google: google(null) }, ['google']],
])('on %s, a server with %j offers %j', (os, providers, offered) => {
  Platform.OS = os;
  appleAuth.isSupported = os === 'ios';
  expect(signInOffers(providers).map(offer => offer.provider)).toEqual(offered);
});

test("cancelling Apple's sheet is no failure, and any other error is", async () => {
  const [apple] = signInOffers({ apple: true, google: null });
  expect(await apple.identify()).toBeNull();
  const failure = Object.assign(new Error('Failed'), { code: appleAuth.Error.FAILED });
  appleAuth.performRequest.mockRejectedValueOnce(failure);
  await expect(apple.identify()).rejects.toBe(failure);
  const [[first], [second]] = appleAuth.performRequest.mock.calls;
  expect(first.nonce).not.toBe(second.nonce);
});
