/** Bundles the production entry. Packages stay in node_modules, since several load data files or native code. */
import { buildSync } from 'esbuild';

buildSync({
  entryPoints: ['deploy/main.ts'],
  outfile: process.argv[2] ?? 'dist/server.js',
  bundle: true,
  packages: 'external',
  platform: 'node',
  target: 'node20',
  // React renders the public pages several times slower in its default, development mode.
  banner: { js: `'use strict'; process.env.NODE_ENV ??= 'production';` },
  sourcemap: true,
  logLevel: 'info',
});
