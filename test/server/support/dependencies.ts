import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Pool } from 'pg';
import pino from 'pino';

import { createDevConfig } from '../../../dev/server/devConfig';
import { Mailbox } from '../../../dev/server/mailbox';
import { PushRecorder } from '../../../dev/server/pushRecorder';
import { createPool } from '../../../server/db/database';
import { DiskMediaStore } from '../../../server/media/diskStore';
import { TestClock } from './testClock';

const TEST_POOL_SIZE = 14;
/** Race tests queue hundreds of requests for a connection, which on a busy machine outlasts the default. */
const CONNECTION_TIMEOUT_MS = 60_000;

function createTestLogger() {
  return pino({ level: process.env.LOG_LEVEL ?? 'error' });
}

export function createTestPool(databaseUrl: string) {
  const pool = createPool(databaseUrl, createTestLogger(), TEST_POOL_SIZE);
  pool.options.connectionTimeoutMillis = CONNECTION_TIMEOUT_MS;
  return pool;
}

export function createTestDependencies(pool: Pool, publicUrl: string) {
  return {
    config: createDevConfig(publicUrl),
    pool,
    clock: new TestClock(),
    logger: createTestLogger(),
    mailSender: new Mailbox(),
    mediaStore: new DiskMediaStore(
      join(tmpdir(), `full-nine-test-media-${randomUUID()}`),
    ),
    pushSender: new PushRecorder(),
  };
}
