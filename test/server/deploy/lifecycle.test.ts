import { once } from 'node:events';
import { request } from 'node:http';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';

import { createTestDatabase } from '../support/databases';
import { createDeployment, type Deployment } from '../support/deployment';
import { createEvent } from '../support/events';
import { startSmtpServer } from '../support/smtpServer';
import { createUser } from '../support/users';

const POLL_OPTIONS = { timeout: 30_000 };

let deployment: Deployment;

beforeAll(async () => {
  deployment = await createDeployment();
});
afterEach(() => deployment.killServers());
afterAll(() => deployment.destroy());

test('exits and names every missing setting', async () => {
  const server = deployment.spawnProcess({
    SERVER_SECRET: '',
    SMTP_URL: undefined,
  });
  expect(await server.exitCode).toBe(1);
  expect(server.outputLines).toEqual([
    'The server cannot start:',
    '  SERVER_SECRET is not set',
    '  SMTP_URL is not set',
  ]);
});

test('exits and names every unusable service', async () => {
  const closedSmtpServer = await startSmtpServer();
  await closedSmtpServer.close();
  const server = deployment.spawnProcess({
    DATABASE_URL: deployment.databaseUrl.replace('full_nine_test', 'absent'),
    SMTP_URL: closedSmtpServer.url,
    MEDIA_DIR: 'package.json/media',
    FFMPEG_PATH: 'absent-ffmpeg',
  });
  expect(await server.exitCode).toBe(1);
  expect(
    server.outputLines.slice(1).map(line => line.match(/\w+/)![0]),
  ).toEqual(['DATABASE_URL', 'FFMPEG_PATH', 'MEDIA_DIR', 'SMTP_URL']);
});

test('finishes a request in progress before it exits on SIGTERM', async () => {
  const server = await deployment.startServer();
  const signUpRequest = request(`${server.url}/auth/signup`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(signUpRequest, 'continue');

  server.stop('SIGTERM');
  await expect
    .poll(() => server.outputLines.join(), POLL_OPTIONS)
    .toContain('draining');
  signUpRequest.end(JSON.stringify({ email: 'sam@example.com' }));

  const [response] = await once(signUpRequest, 'response');
  expect(response.statusCode).toBe(202);
  expect(await server.exitCode).toBe(0);
});

test('an API process and a jobs process start together on an empty database and share the work', async ({
  onTestFinished,
}) => {
  const database = await createTestDatabase('template0');
  onTestFinished(database.drop);
  const [api, jobs] = await Promise.all(
    ['api', 'jobs'].map(role =>
      deployment.startServer({ SERVER_ROLE: role, DATABASE_URL: database.url }),
    ),
  );
  const player = await createUser(api, { age: 15 });
  const event = await createEvent(api, await createUser(api));

  expect(jobs.port).toBeUndefined();
  await expect
    .poll(
      async () => (await player.get('/notifications')).body.items,
      POLL_OPTIONS,
    )
    .toMatchObject([{ kind: 'nearby_event', targetId: event.id }]);
}, 180_000);
