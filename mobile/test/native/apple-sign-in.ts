export const appleAuth = {
  isSupported: true,
  Operation: { IMPLICIT: 0, LOGIN: 1, REFRESH: 2, LOGOUT: 3 },
  Scope: { EMAIL: 0, FULL_NAME: 1 },
  Error: { UNKNOWN: '1000', CANCELED: '1001', FAILED: '1004' },
  /** Cancelling rejects. A test signs in with `mockResolvedValueOnce`. */
  performRequest: jest.fn(async () => {
    throw Object.assign(new Error('The user cancelled.'), { code: '1001' });
  }),
};

export const AppleButton = Object.assign(() => null, {
  Style: { BLACK: 'Black' },
  Type: { SIGN_IN: 'SignIn' },
});

export default appleAuth;
