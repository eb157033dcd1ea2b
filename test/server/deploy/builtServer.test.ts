import getPort from 'get-port';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startDatabaseProxy } from '../support/databaseProxy';
import { createDeployment, type Deployment } from '../support/deployment';
import { createHighlight, downloadFile } from '../support/media';
import { createUser, PLANO, readSignInCode } from '../support/users';

const POLL_OPTIONS = { timeout: 30_000 };

let deployment: Deployment;
let databaseProxy;
let server;
let metricsUrl: string;

beforeAll(async () => {
  deployment = await createDeployment();
  databaseProxy = await startDatabaseProxy(deployment.databaseUrl);
  const port = await getPort({ host: '127.0.0.1' });
  const metricsPort = await getPort({ host: '127.0.0.1' });
  metricsUrl = `http://127.0.0.1:${metricsPort}/metrics`;
  server = await deployment.startServer({
    DATABASE_URL: databaseProxy.url,
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    METRICS_PORT: String(metricsPort),
  });
});

afterAll(async () => {
  await deployment.destroy();
  databaseProxy.close();
});

async function waitForRequestLog({ headers }: { headers: Headers }) {
  const findLine = () =>
    server.outputLines.find(line => line.includes(headers.get('x-request-id')));
  await expect.poll(findLine, POLL_OPTIONS).toBeDefined();
  return JSON.parse(findLine());
}

test('signs up with a code received over SMTP', async () => {
  const user = await createUser(server, { displayName: 'Dana Whitfield' });
  expect((await user.get('/me')).body).toMatchObject({
    email: user.email,
    displayName: 'Dana Whitfield',
  });
});

test.each(['/dev/mail?to=a@example.com', '/dev/push?token=a', '/metrics'])(
  'has no route %s',
  async path => {
    expect((await server.anonymous.get(path)).status).toBe(404);
  },
);

test.each(['base.css', 'Kanit-Bold.ttf'])(
  'serves the page asset %s',
  async name => {
    expect((await server.anonymous.get(`/assets/${name}`)).status).toBe(200);
  },
);

test('sends security headers', async () => {
  const { headers } = await server.anonymous.get('/health');
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining('default-src'),
    'strict-transport-security': expect.stringContaining('max-age'),
    'x-content-type-options': 'nosniff',
  });
});

test('logs a request by its id and route pattern', async () => {
  const response = await server.anonymous.get('/events/123');
  expect(await waitForRequestLog(response)).toMatchObject({
    level: 'info',
    method: 'GET',
    route: '/events/:id',
    status: 401,
  });
});

test('logs no token, code, address, signed link or coordinate', async () => {
  const user = await createUser(server);
  const { thumbUrl } = await createHighlight(user);
  await downloadFile(thumbUrl);
  await waitForRequestLog(
    await user.get(`/events?lat=${PLANO.lat}&lng=${PLANO.lng}`),
  );

  const output = server.outputLines.join('\n');
  for (const secret of [
    user.token,
    user.email,
    new URL(thumbUrl).pathname,
    String(PLANO.lat),
    '127.0.0.1',
  ]) {
    expect(output).not.toContain(secret);
  }
  expect(output).not.toMatch(
    new RegExp(`\\b${readSignInCode(server, user.email)}\\b`),
  );
});

test('serves metrics on their own port', async () => {
  await server.anonymous.get('/health');
  const metrics = await (await fetch(metricsUrl)).text();
  expect(metrics).toMatch(
    /^http_request_duration_seconds_count{method="GET",route="\/health",status="200"} [1-9]/m,
  );
  expect(metrics).toContain('websocket_connections 0');
});

test('answers 503 while the database is unreachable, then recovers', async () => {
  const user = await createUser(server);
  databaseProxy.close();
  const responses = [await user.get('/me'), await user.get('/health')];
  await databaseProxy.reopen();

  for (const response of responses) {
    expect(response).toMatchObject({
      status: 503,
      body: {
        code: 'unavailable',
        message: expect.stringContaining('try again'),
      },
    });
  }
  expect((await user.get('/me')).status).toBe(200);
});
