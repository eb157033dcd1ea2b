import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import getPort from 'get-port';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { getDatabaseUrl } from '../../dev/server/databaseAdmin';
import { createApiClient } from '../server/support/apiClient';
import {
  createTestDatabase,
  dropDatabase,
  generateDatabaseName,
} from '../server/support/databases';
import { closeWorkerPool } from '../server/support/workerPool';

beforeAll(closeWorkerPool);

async function spawnDevServer(environment) {
  const port = await getPort();
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/server/startApi.ts'],
    {
      env: {
        ...process.env,
        PORT: String(port),
        DATABASE_POOL_SIZE: '8',
        ...environment,
      },
    },
  );
  const exit = once(child, 'exit');
  onTestFinished(async () => {
    child.kill();
    await exit;
  });
  return { child, client: createApiClient(`http://127.0.0.1:${port}`) };
}

async function startDevServer(environment) {
  const { child, client } = await spawnDevServer({
    LOG_LEVEL: 'silent',
    ...environment,
  });
  const errorLines = [];
  createInterface(child.stderr).on('line', line => errorLines.push(line));
  for await (const line of createInterface(child.stdout)) {
    if (line.includes('is running at')) {
      return { ...client, errorLines };
    }
  }
  throw new Error(`The dev server exited: ${errorLines.join('\n')}`);
}

async function readStartupError(environment) {
  const { child } = await spawnDevServer(environment);
  return (await text(child.stderr)).trim();
}

/** Returns the port of a server that closes every connection. */
async function occupyPort() {
  const server = createServer(socket => socket.destroy());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  return String(server.address().port);
}

test('a port in use is reported in one line with the fix', async () => {
  const message = await readStartupError({ PORT: await occupyPort() });

  expect(message).toMatch(
    /^Port \d+ is in use\..* set PORT to another port\.$/,
  );
});

test('an unreachable PostgreSQL is reported in one line with the fix', async () => {
  const message = await readStartupError({
    DATABASE_URL: `postgres://127.0.0.1:${await occupyPort()}/full_nine`,
  });

  expect(message).toMatch(/^Cannot use PostgreSQL .* set DATABASE_URL.*$/);
});

test('without ffmpeg, the server starts and says in one line what uploads need', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);

  const server = await startDevServer({
    DATABASE_URL: database.url,
    FFMPEG_PATH: 'missing-ffmpeg',
  });

  expect((await server.get('/health')).status).toBe(200);
  expect(server.errorLines).toEqual([
    expect.stringMatching(/^Video uploads need ffmpeg .* set FFMPEG_PATH/),
  ]);
});

test('servers that start together on a new database share one mailbox', async () => {
  const databaseName = generateDatabaseName();
  onTestFinished(() => dropDatabase(databaseName));
  const databaseUrl = getDatabaseUrl(databaseName);
  const [firstServer, secondServer] = await Promise.all([
    startDevServer({ DATABASE_URL: databaseUrl }),
    startDevServer({ DATABASE_URL: databaseUrl }),
  ]);

  await firstServer.post('/auth/signup', { email: 'maya@example.com' });

  const { body } = await secondServer.get('/dev/mail?to=Maya@example.com');
  expect(body.items).toMatchObject([
    { to: 'maya@example.com', text: expect.stringMatching(/\d{6}/) },
  ]);
}, 120_000);
