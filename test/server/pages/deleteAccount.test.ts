import { expect, test } from 'vitest';

import { MINUTE_MS } from '@contract/time';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser, generateEmail, readSignInCode } from '../support/users';

const server = setUpTestServer();

async function submitForm(fields: Record<string, string>) {
  const response = await fetch(`${server.url}/delete-account`, {
    method: 'POST',
    body: new URLSearchParams(fields),
  });
  return { status: response.status, html: await response.text() };
}

async function getConfirmationToken(email: string) {
  await submitForm({ step: 'email', email });
  const { html } = await submitForm({
    step: 'code',
    email,
    code: readSignInCode(server, email),
  });
  return html.match(/name="confirmationToken" value="(.+?)"/)[1];
}

test('the first step does not reveal whether an address has an account', async () => {
  const emails = [(await createUser(server)).email, generateEmail()];
  const [knownPage, unknownPage] = await Promise.all(
    emails.map(async email =>
      (await submitForm({ step: 'email', email })).html.replaceAll(email, ''),
    ),
  );
  expect(knownPage).toBe(unknownPage);
});

test('a wrong code gives no confirmation token', async () => {
  const { email } = await createUser(server);
  await submitForm({ step: 'email', email });
  const code = readSignInCode(server, email) === '000000' ? '000001' : '000000';
  const { status, html } = await submitForm({ step: 'code', email, code });
  expect(status).toBe(400);
  expect(html).not.toContain('confirmationToken');
});

test('a confirmation token is not valid for another account', async () => {
  const token = await getConfirmationToken((await createUser(server)).email);
  const otherUser = await createUser(server);
  const { accountId } = await server.db
    .selectFrom('users')
    .select('accountId')
    .where('id', '=', otherUser.id)
    .executeTakeFirstOrThrow();
  await submitForm({
    step: 'confirm',
    confirmationToken: token.replace(/^[^.]+/, accountId),
  });
  expect((await otherUser.get('/me')).status).toBe(200);
});

test.each([
  [14, 401],
  [16, 200],
])(
  'confirming after %i minutes leaves the session with status %i',
  async (minutes, expectedStatus) => {
    const user = await createUser(server);
    const confirmationToken = await getConfirmationToken(user.email);
    server.clock.advanceTime(minutes * MINUTE_MS);
    await submitForm({ step: 'confirm', confirmationToken });
    expect((await user.get('/me')).status).toBe(expectedStatus);
  },
);
