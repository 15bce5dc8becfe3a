import path from 'node:path';
import type { Plugin } from 'vite';

const inLibrary = (name: string) => `/node_modules/${name}/`;

/** Imports that would put needless code or work ahead of the first screen. */
const SUBSTITUTES = [
  {
    from: inLibrary('lucide-react-native'),
    imports: /\/createLucideIcon\.mjs$/,
    use: 'substitutes/lucide-icon',
  },
  {
    from: inLibrary('react-native-web'),
    imports: /\/(Animated)?(Flat|Section)List$/,
    use: 'substitutes/unused-list',
  },
  // Calls go through XMLHttpRequest, as on the phone.
  { from: inLibrary('axios'), imports: /^\.\/fetch\.js$/, use: 'substitutes/fetch-adapter' },
  // This one uses `require`, which would have all of react-native-web run at the start.
  {
    from: inLibrary('react-native-gesture-handler'),
    imports: /\/reanimatedWrapper(\.js)?$/,
    use: 'substitutes/reanimated-wrapper',
  },
  // These two take `react-native` as a whole, so that none of it could be left out.
  {
    from: inLibrary('react-native-drawer-layout'),
    imports: /\/InteractionManager(\.js)?$/,
    use: 'substitutes/interaction-manager',
  },
  {
    from: inLibrary('react-native-modal'),
    imports: /\/back-handler(\.js)?$/,
    use: 'substitutes/back-handler',
  },
];

export function substitutes(): Plugin {
  return {
    name: 'substitutes',
    enforce: 'pre',
    resolveId: {
      filter: { id: SUBSTITUTES.map(({ imports }) => imports) },
      handler(source, importer) {
        const found = SUBSTITUTES.find(
          ({ from, imports }) => imports.test(source) && importer?.includes(from),
        );
        return found && path.join(import.meta.dirname, `../${found.use}.ts`);
      },
    },
  };
}
