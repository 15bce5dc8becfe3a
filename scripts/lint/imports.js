/** The app's layers, top first. A folder imports from its own layer and from those below. */
const APP_LAYERS = [
  ['screens', 'navigation'],
  ['components', 'stores'],
  ['sync'],
  ['services', 'device'],
];

const DEVICE_LIBRARIES = [
  '@invertase/react-native-apple-authentication',
  '@react-native-async-storage/*',
  '@react-native-community/geolocation',
  '@react-native-community/image-editor',
  '@react-native-community/netinfo',
  '@react-native-firebase/*',
  '@react-native-google-signin/*',
  'heic-to',
  'idb-keyval',
  'jscolorengine',
  'pdfjs-dist',
  'react-native-blob-util',
  'react-native-image-picker',
  'react-native-keychain',
];

const deviceLibraries = {
  group: DEVICE_LIBRARIES,
  message: 'Only src/device imports this library, so that the browser can have a twin.',
};

const iconIndex = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import each icon by its own path: the index adds 3.5 MB.',
};

const workspace = name => ({
  regex: `^@lookbook/${name}|/${name}/src/`,
  message: 'The app and the server share code only through @lookbook/core.',
});

const layersAbove = folders => ({
  regex: `^(\\.\\./)+(${folders.join('|')})(/|$)`,
  message: `Imports run one way: ${APP_LAYERS.map(layer => layer.join('/')).join(' -> ')}.`,
});

const serverLayersAbove = layers => ({
  regex: `^\\..*[/-](${layers.join('|')})$`,
  message: 'Imports run one way: routes -> rules -> queries.',
});

const forbid = (files, ...patterns) => ({
  files: [files],
  ignores: ['**/*.test.*', '**/__tests__/**'],
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

const deferredValue = {
  regex: '^react$',
  importNames: ['useDeferredValue', 'useTransition'],
  message: 'FlashList crashes after a render that React abandons. Use useValueAfterPaint.',
};

const anywhereInTheApp = [workspace('server'), iconIndex, deferredValue];

const appLayerRules = APP_LAYERS.slice(1).flatMap((folders, index) =>
  folders.map(folder =>
    forbid(
      `mobile/src/${folder}/**`,
      ...anywhereInTheApp,
      layersAbove(APP_LAYERS.slice(0, index + 1).flat()),
      ...(folder === 'device' ? [] : [deviceLibraries]),
    ),
  ),
);

// A later entry replaces an earlier one for the files that both match.
export const importRules = [
  forbid('core/src/**', {
    regex: '^(?!\\.|zod$)|/(server|mobile)/',
    message: 'Core is pure: it imports only itself and zod.',
  }),
  forbid('mobile/src/**', ...anywhereInTheApp, deviceLibraries),
  ...appLayerRules,
  forbid('server/src/**', workspace('mobile')),
  forbid('server/src/**/*rules.ts', workspace('mobile'), serverLayersAbove(['routes'])),
  forbid('server/src/**/*queries.ts', workspace('mobile'), serverLayersAbove(['routes', 'rules'])),
];
