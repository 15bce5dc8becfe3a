import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const OUR_CODE = /\/mobile\/src\/.*\.tsx?$/;
const ANIMATION_LIBRARIES =
  /\/node_modules\/react-native-(reanimated|gesture-handler|worklets|drawer-layout)\/.*\.js$/;
const MAY_HOLD_WORKLETS =
  /['"]worklet['"]|from ['"]react-native-(reanimated|gesture-handler|worklets)/;

/**
 * Records what each worklet closes over; without that, animated styles never update.
 * Babel is slow, so it sees only the files that can hold one.
 */
export function worklets(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: [OUR_CODE, ANIMATION_LIBRARIES], code: MAY_HOLD_WORKLETS },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          retainLines: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? source, map: null };
      },
    },
  };
}
