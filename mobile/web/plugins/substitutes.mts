import path from 'node:path';
import type { Plugin } from 'vite';

/** Imports inside libraries that would put code which never runs ahead of the first screen. */
const SUBSTITUTES = [
  { library: 'lucide-react-native', imports: /^react-native-svg$/, use: 'svg-elements' },
  // `Animated` brings both of React Native's lists with it, and the app has FlashList.
  { library: 'react-native-web', imports: /\/Animated(Flat|Section)List$/, use: 'absent' },
  // Calls go through XMLHttpRequest, as on the phone.
  { library: 'axios', imports: /^\.\/fetch\.js$/, use: 'fetch-adapter' },
  // These two take `react-native` as a whole, so that none of it could be left out.
  { library: 'react-native-drawer-layout', imports: /\/InteractionManager(\.js)?$/, use: 'absent' },
  { library: 'react-native-modal', imports: /\/back-handler(\.js)?$/, use: 'back-handler' },
];

export function substitutes(): Plugin {
  return {
    name: 'substitutes',
    enforce: 'pre',
    resolveId: {
      filter: { id: SUBSTITUTES.map(({ imports }) => imports) },
      handler(source, importer) {
        const found = SUBSTITUTES.find(
          ({ library, imports }) =>
            imports.test(source) && importer?.includes(`/node_modules/${library}/`),
        );
        return found && path.join(import.meta.dirname, `../substitutes/${found.use}.ts`);
      },
    },
  };
}
