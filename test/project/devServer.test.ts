import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import getPort from 'get-port';
import { expect, onTestFinished, test } from 'vitest';

import { getDatabaseUrl } from '../../dev/server/databaseAdmin';
import { createApiClient } from '../server/support/apiClient';
import { dropDatabase } from '../server/support/databases';

async function spawnDevServer(environment) {
  const port = await getPort();
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/server/startApi.ts'],
    {
      env: { ...process.env, PORT: String(port), ...environment },
    },
  );
  const exit = once(child, 'exit');
  onTestFinished(async () => {
    child.kill();
    await exit;
  });
  return { child, exit, client: createApiClient(`http://127.0.0.1:${port}`) };
}

async function startDevServer(databaseUrl) {
  const { child, exit, client } = await spawnDevServer({
    DATABASE_URL: databaseUrl,
    LOG_LEVEL: 'silent',
  });
  child.stderr.pipe(process.stderr);
  await Promise.race([once(child.stdout, 'data'), exit]);
  return client;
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

test('a missing ffmpeg is reported in one line with the fix', async () => {
  const message = await readStartupError({ FFMPEG_PATH: 'missing-ffmpeg' });

  expect(message).toMatch(
    /^missing-ffmpeg was not found\..* set FFMPEG_PATH\.$/,
  );
});

test('servers that start together on a new database share one mailbox', async () => {
  const databaseName = `full_nine_test_${randomBytes(6).toString('hex')}`;
  onTestFinished(() => dropDatabase(databaseName));
  const databaseUrl = getDatabaseUrl(databaseName);
  const [firstServer, secondServer] = await Promise.all([
    startDevServer(databaseUrl),
    startDevServer(databaseUrl),
  ]);

  await firstServer.post('/auth/signup', { email: 'maya@example.com' });

  const { body } = await secondServer.get('/dev/mail?to=Maya@example.com');
  expect(body.items).toMatchObject([
    { to: 'maya@example.com', text: expect.stringMatching(/\d{6}/) },
  ]);
}, 120_000);
