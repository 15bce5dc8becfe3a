const DOUBLES = {
  '@invertase/react-native-apple-authentication': 'apple-sign-in',
  '@react-native-async-storage/async-storage': 'async-storage',
  '@react-native-community/geolocation': 'geolocation',
  '@react-native-community/image-editor': 'image-editor',
  '@react-native-community/netinfo': 'netinfo',
  '@react-native-firebase/crashlytics': 'crashlytics',
  '@react-native-google-signin/google-signin': 'google-sign-in',
  'react-native-blob-util': 'blob-util',
  'react-native-image-picker': 'image-picker',
  'react-native-keychain': 'keychain',
};

// These are published as ES modules, Flow or TypeScript.
const UNCOMPILED =
  'react-native|@react-native|@react-navigation|@shopify|lucide|@noble|uuid|standard-navigation|exifreader|quick-lru|p-limit|yocto-queue';

const onPlatform = (platform, roots) => ({
  displayName: platform,
  // Names the cache of compiled files, which the platforms share.
  id: 'lookbook',
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  roots,
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['**/*.test.ts?(x)'],
  transform: { '\\.(m?js|tsx?)$': '<rootDir>/test/support/transform.js' },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED})`],
  moduleNameMapper: Object.fromEntries(
    Object.entries(DOUBLES).map(([library, file]) => [
      `^${library}$`,
      `<rootDir>/test/native/${file}.ts`,
    ]),
  ),
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
});

module.exports = {
  projects: [
    onPlatform('ios', ['<rootDir>/src', '<rootDir>/test/phone']),
    onPlatform('android', ['<rootDir>/test/phone/both-platforms']),
  ],
  globalSetup: '<rootDir>/test/support/start-server.js',
  globalTeardown: '<rootDir>/test/support/stop-server.js',
  // The first render of a screen compiles it, which takes a while on a cold cache.
  testTimeout: 120_000,
};
