import path from 'node:path';
import type { Plugin } from 'vite';

const FAMILY_BY_WEIGHT: Record<string, string> = {
  400: 'Inter-Regular',
  500: 'Inter-Medium',
  600: 'Inter-SemiBold',
  700: 'Inter-Bold',
};
const ON_FIRST_SCREEN = /inter-latin-[456]00-.*\.woff2$/;
const WOFF_FALLBACK = /, url\([^)]+\.woff\) format\('woff'\)/g;

/** Names each weight of Inter as the phone does, so that one theme serves all platforms. */
export function interFamilies(): Plugin {
  return {
    name: 'inter-families',
    enforce: 'pre',
    transform: {
      filter: { id: /@fontsource\/inter\/\d00\.css$/ },
      handler(css, file) {
        const family = FAMILY_BY_WEIGHT[path.basename(file, '.css')];
        return css.replaceAll("'Inter'", `'${family}'`).replace(WOFF_FALLBACK, '');
      },
    },
    // Otherwise the first screen is laid out twice: in a fallback font, and again in Inter.
    transformIndexHtml: {
      order: 'post',
      handler: (_html, { bundle = {} }) =>
        Object.keys(bundle)
          .filter(name => ON_FIRST_SCREEN.test(name))
          .map(name => ({
            tag: 'link',
            injectTo: 'head',
            attrs: { rel: 'preload', as: 'font', href: `/${name}`, crossorigin: true },
          })),
    },
  };
}
