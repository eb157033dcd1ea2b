import { expect, test } from 'vitest';

import { findSession } from '../../../server/auth/sessions';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser } from '../support/users';

const server = setUpTestServer();

test('simultaneous lookups each get the session of their own token', async () => {
  const first = await createUser(server);
  const second = await createUser(server);
  const sessions = await Promise.all(
    [first.token, 'unknown', second.token, first.token].map(token =>
      findSession(server.context, token, 'en'),
    ),
  );
  expect(sessions.map(session => session?.userId)).toEqual([
    first.id,
    undefined,
    second.id,
    first.id,
  ]);
});
