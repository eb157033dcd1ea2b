import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS } from './test/launchOptions';

// Keeps the workers' pools within PostgreSQL's default of 100 connections.
const MAX_WORKERS = 3;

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
    launchOptions: LAUNCH_OPTIONS,
  },
});
