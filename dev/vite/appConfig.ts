import { resolve } from 'node:path';
import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';
import svgr from 'vite-plugin-svgr';

import { createWorkletsPlugin } from './workletsPlugin';

/** `.web.*` selects the web files that libraries ship. The app has none. */
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];

/** Globals that Metro defines. */
const GLOBALS = {
  __DEV__: 'false',
  global: 'globalThis',
  'process.env.EXPO_OS': '"web"',
};

/** React Native libraries ship JSX in `.js` files, and import types as values. */
const ROLLDOWN_OPTIONS = {
  moduleTypes: { '.js': 'jsx' },
  shimMissingExports: true,
} as const;

/** Compiles the app for react-native-web. `rootDirectory` holds the index.html. */
export function createAppConfig(rootDirectory: string): InlineConfig {
  return {
    configFile: false,
    root: rootDirectory,
    cacheDir: resolve('.data/vite'),
    logLevel: 'error',
    clearScreen: false,
    define: GLOBALS,
    plugins: [
      createWorkletsPlugin(),
      svgr({ include: '**/*.svg', svgrOptions: { native: true } }),
      react(),
    ],
    resolve: {
      extensions: EXTENSIONS,
      alias: [
        { find: /^react-native$/, replacement: 'react-native-web' },
        { find: '@', replacement: resolve('src') },
        { find: '@contract', replacement: resolve('contract') },
      ],
    },
    optimizeDeps: {
      include: ['react-native-svg', 'react-native-view-shot'],
      rolldownOptions: {
        ...ROLLDOWN_OPTIONS,
        resolve: { extensions: EXTENSIONS },
        transform: { define: GLOBALS },
      },
    },
    build: { rolldownOptions: ROLLDOWN_OPTIONS },
  };
}
