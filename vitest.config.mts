import { defineConfig } from 'vitest/config';

import { SlowFirstSequencer } from './test/slowFirstSequencer.mts';

// Keeps the workers' pools within PostgreSQL's default of 100 connections.
const MAX_WORKERS = 3;

export default defineConfig({
  resolve: { tsconfigPaths: true },
  test: {
    include: ['test/{contract,server,project}/**/*.test.ts'],
    globalSetup: 'test/server/support/runSetup.ts',
    sequence: { sequencer: SlowFirstSequencer },
    maxWorkers: MAX_WORKERS,
    // Each file has its own server and an emptied database, so workers can reuse loaded modules.
    isolate: false,
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
