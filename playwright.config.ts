import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS } from './test/launchOptions';

// Keeps the workers' pools within PostgreSQL's default of 100 connections.
const MAX_WORKERS = 3;

// A page closes before optimized code pays for its compilation, and the next page reuses its bytecode.
const V8_FLAGS = '--js-flags=--no-maglev --no-turbofan --no-flush-bytecode';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/globalSetup.ts',
  workers: MAX_WORKERS,
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: {
      ...LAUNCH_OPTIONS,
      args: [...LAUNCH_OPTIONS.args, V8_FLAGS],
    },
  },
});
