import { readdirSync } from 'node:fs';

/** The app's layers, top first. A folder imports from its own layer and from those below. */
const APP_LAYERS = [
  ['screens'],
  ['components'],
  ['state'],
  ['sync'],
  ['format'],
  ['api', 'device'],
];

const FEATURES = readdirSync(new URL('../../mobile/src/screens', import.meta.url));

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
  regex: `^#/(${folders.join('|')})(/|$)`,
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

const parentFolder = {
  regex: '^\\.\\./(?!.*app\\.json$)',
  message: 'Import from another folder as #/...',
};

const routeTable = {
  regex: '^#/navigation/(?!types$)',
  message: "The route table imports the screens, so they import only the navigation's types.",
};

const otherFeatures = feature => ({
  regex: `^#/screens/(?!${feature}/)`,
  message: 'No feature imports another. Move what they share to components/ or state/.',
});

const anywhereInTheApp = [workspace('server'), iconIndex, deferredValue, parentFolder];

function forbidInFolder(folder, ...patterns) {
  const [layer] = folder.split('/');
  const depth = APP_LAYERS.findIndex(folders => folders.includes(layer));
  const isView = layer === 'screens' || layer === 'components';
  return forbid(
    `mobile/src/${folder}/**`,
    ...anywhereInTheApp,
    ...patterns,
    routeTable,
    layersAbove(['App', ...(isView ? [] : ['navigation']), ...APP_LAYERS.slice(0, depth).flat()]),
    ...(layer === 'device' ? [] : [deviceLibraries]),
  );
}

const appLayerRules = [
  ...APP_LAYERS.flat().map(folder => forbidInFolder(folder)),
  ...FEATURES.map(feature => forbidInFolder(`screens/${feature}`, otherFeatures(feature))),
  forbidInFolder('components/design-system', {
    regex: '^#/(state|sync|components)/',
    message: 'The design system imports no state, and no part that does.',
  }),
  forbidInFolder('sync/engine', {
    regex: '^#/sync/(?!engine/)|^@lookbook/core/(records/(?!record-type$)|(looks|wears|threads)/)',
    message: 'The engine names no record type. It is given them by sync/records.',
  }),
];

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
