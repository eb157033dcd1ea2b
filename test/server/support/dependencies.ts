import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pino from 'pino';

import { createDevConfig } from '../../../dev/server/devConfig';
import { Mailbox } from '../../../dev/server/mailbox';
import { PushRecorder } from '../../../dev/server/pushRecorder';
import { createPool } from '../../../server/db/database';
import { DiskMediaStore } from '../../../server/media/diskStore';
import { TestClock } from './testClock';

const TEST_POOL_SIZE = 14;

export function createTestDependencies(databaseUrl: string, publicUrl: string) {
  const logger = pino({ level: process.env.LOG_LEVEL ?? 'error' });
  return {
    config: createDevConfig(publicUrl),
    pool: createPool(databaseUrl, logger, TEST_POOL_SIZE),
    clock: new TestClock(),
    logger,
    mailSender: new Mailbox(),
    mediaStore: new DiskMediaStore(
      join(tmpdir(), `full-nine-test-media-${randomUUID()}`),
    ),
    pushSender: new PushRecorder(),
  };
}
