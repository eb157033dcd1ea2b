/** Bundles the production entry. Packages stay in node_modules, since several load data files or native code. */
import { buildSync } from 'esbuild';

buildSync({
  entryPoints: ['deploy/main.ts'],
  outfile: process.argv[2] ?? 'dist/server.js',
  bundle: true,
  packages: 'external',
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  logLevel: 'info',
});
