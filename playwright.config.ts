import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './test/findChromiumPath';

// Keeps the workers' pools within PostgreSQL's default of 100 connections.
const MAX_WORKERS = 3;

const DISABLED_CHROMIUM_FEATURES = [
  // The address bar's hidden popups cost a second of CPU in each new context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'PreloadTopChromeWebUI',
  // The flag replaces Playwright's own list, so the entries that apply are repeated.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'AimEnabled',
  'PreconnectToSearch',
];

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/globalSetup.ts',
  workers: Math.min(availableParallelism(), MAX_WORKERS),
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [
        '--disable-background-networking',
        '--disable-gpu',
        `--disable-features=${DISABLED_CHROMIUM_FEATURES.join()}`,
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
});
