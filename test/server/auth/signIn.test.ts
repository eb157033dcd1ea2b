import { expect, test, vi } from 'vitest';

import { DAY_MS, MINUTE_MS } from '@contract/time';
import { sweepCredentialsJob } from '../../../server/auth/sweep';
import { setUpTestServer } from '../support/setUpTestServer';
import { generateEmail, readSignInCode, signIn } from '../support/users';

const server = setUpTestServer();

const postLogin = (email: string) =>
  server.anonymous.post('/auth/login', { email });
const verifyCode = (email: string, code: string) =>
  server.anonymous.post('/auth/verify', { email, code });

async function requestCode(email = generateEmail()) {
  await postLogin(email);
  const code = readSignInCode(server, email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

test('the response is the same for a known and an unknown address', async () => {
  const { email } = await signIn(server);
  const known = await server.anonymous.post('/auth/signup', { email });
  const unknown = await postLogin(generateEmail());
  expect([known.status, known.body]).toEqual([202, unknown.body]);
  expect(unknown.status).toBe(202);
});

test('a code pasted with spaces is accepted', async () => {
  const { email, code } = await requestCode();
  const response = await verifyCode(
    email,
    ` ${code.slice(0, 3)} ${code.slice(3)} `,
  );
  expect(response.status).toBe(200);
});

test('addresses compare trimmed and case-insensitively', async () => {
  const { email, code } = await requestCode();
  expect((await verifyCode(` ${email.toUpperCase()} `, code)).status).toBe(200);
});

test('a wrong code is a 400 with a message on the code field', async () => {
  const { email, wrongCode } = await requestCode();
  expect(await verifyCode(email, wrongCode)).toMatchObject({
    status: 400,
    body: { code: 'wrong_code', fields: { code: expect.any(String) } },
  });
});

test('a code works once under concurrent requests', async () => {
  const { email, code } = await requestCode();
  const responses = await Promise.all(
    [1, 2, 3].map(() => verifyCode(email, code)),
  );
  expect(responses.map(response => response.status).sort()).toEqual([
    200, 400, 400,
  ]);
});

test.each([
  [4, 200],
  [5, 400],
])(
  'after %i wrong attempts the right code gets %i',
  async (attemptCount, expectedStatus) => {
    const { email, code, wrongCode } = await requestCode();
    await Promise.all(
      Array.from({ length: attemptCount }, () => verifyCode(email, wrongCode)),
    );
    expect((await verifyCode(email, code)).status).toBe(expectedStatus);
  },
);

test.each([
  [9, 200],
  [10, 400],
])('after %i minutes the code gets %i', async (minutes, expectedStatus) => {
  const { email, code } = await requestCode();
  server.clock.advanceTime(minutes * MINUTE_MS);
  expect((await verifyCode(email, code)).status).toBe(expectedStatus);
});

test('an address gets 5 codes in 15 minutes', async () => {
  const email = generateEmail();
  const responses = await Promise.all(
    Array.from({ length: 6 }, () => postLogin(email)),
  );
  expect(responses.map(response => response.status).sort()).toEqual([
    202, 202, 202, 202, 202, 429,
  ]);
});

test('an address gets 20 codes in a day', async () => {
  const email = generateEmail();
  for (let index = 0; index < 20; index += 1) {
    expect((await postLogin(email)).status).toBe(202);
    server.clock.advanceTime(4 * MINUTE_MS);
  }
  expect((await postLogin(email)).body.code).toBe('too_many_codes_today');
});

test('one IP address gets 900 codes in 10 minutes', async () => {
  server.clock.advanceTime(11 * MINUTE_MS);
  for (let batch = 0; batch < 30; batch += 1) {
    const responses = await Promise.all(
      Array.from({ length: 30 }, () => postLogin(generateEmail())),
    );
    expect(responses.filter(response => response.status !== 202)).toEqual([]);
  }
  expect((await postLogin(generateEmail())).body.code).toBe(
    'too_many_codes_from_network',
  );
  server.clock.advanceTime(11 * MINUTE_MS);
});

test('a mail failure is a 503 and leaves the earlier code valid', async () => {
  const { email, code } = await requestCode();
  vi.spyOn(server.context.logger, 'error').mockReturnValue();
  vi.spyOn(server.mailbox, 'send').mockRejectedValueOnce(new Error('SMTP 451'));
  expect((await postLogin(email)).status).toBe(503);
  expect((await verifyCode(email, code)).status).toBe(200);
});

test('the token is stored only as a hash', async () => {
  const { token } = await signIn(server);
  const sessions = await server.db.selectFrom('sessions').selectAll().execute();
  expect(JSON.stringify(sessions)).not.toContain(token);
});

test('refusals follow Accept-Language', async () => {
  const response = await server.anonymous.post(
    '/auth/login',
    { email: 'x' },
    { 'accept-language': 'es-MX' },
  );
  expect(response.body.fields.email).toBe(
    'Escribe un correo como tu@ejemplo.com.',
  );
});

test('signing out ends only that token', async () => {
  const phone = await signIn(server);
  const tablet = await signIn(server, phone.email);
  await phone.post('/auth/logout');
  expect((await phone.post('/auth/logout')).status).toBe(401);
  expect((await tablet.post('/auth/logout')).status).toBe(204);
});

test('signing out of all devices ends every token', async () => {
  const phone = await signIn(server);
  const tablet = await signIn(server, phone.email);
  await phone.post('/auth/logout', { allDevices: true });
  expect((await tablet.post('/auth/logout')).status).toBe(401);
});

test('the sweep deletes old codes and idle sessions, and keeps new ones', async () => {
  await signIn(server);
  server.clock.advanceTime(366 * DAY_MS);
  await signIn(server);
  await sweepCredentialsJob.run(server.context, {});
  expect(
    await server.db.selectFrom('sessions').select('id').execute(),
  ).toHaveLength(1);
  expect(
    await server.db.selectFrom('signInCodes').select('id').execute(),
  ).toHaveLength(1);
});
