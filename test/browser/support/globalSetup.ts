import { build, mergeConfig } from 'vite';

import { createAppConfig } from '../../../dev/vite/appConfig';
import prepareTemplateDatabase from '../../server/support/globalSetup';
import { BUILD_DIRECTORY } from './site';

function buildApp() {
  return build(
    mergeConfig(createAppConfig('test/browser/support'), {
      build: {
        outDir: BUILD_DIRECTORY,
        emptyOutDir: true,
        // A smaller bundle loads faster. Stack traces keep their function names.
        rolldownOptions: { output: { minify: { mangle: false } } },
        reportCompressedSize: false,
      },
    }),
  );
}

export default async function prepareBrowserTests() {
  await Promise.all([buildApp(), prepareTemplateDatabase()]);
}
