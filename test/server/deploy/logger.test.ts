import fc from 'fast-check';
import { expect, test } from 'vitest';

import { runAdminQuery } from '../../../dev/server/databaseAdmin';
import { createLogger } from '../../../server/logger';

function formatLogLine(fields: object, message = 'failed') {
  let line = '';
  createLogger('info', { write: text => (line = text) }).error(fields, message);
  return line;
}

test.each([
  [
    'the row of a constraint violation',
    "create temp table t (name text check (false)); insert into t values ('Maya')",
    '23514',
  ],
  ['the value of a data exception', "select 'Maya'::uuid", '22P02'],
])('omits %s', async (_case, query, code) => {
  const line = formatLogLine({
    err: await runAdminQuery(query).catch(error => error),
  });
  expect(JSON.parse(line).err.code).toBe(code);
  expect(line).not.toContain('Maya');
});

test('keeps the message and stack frames of an ordinary error', () => {
  const { err } = JSON.parse(
    formatLogLine({ err: new TypeError('event is undefined') }),
  );
  expect(err).toMatchObject({
    type: 'TypeError',
    message: 'event is undefined',
    stack: expect.stringContaining('logger.test.ts'),
  });
});

test.each([
  ['email address', fc.emailAddress()],
  ['URL', fc.webUrl({ withQueryParameters: true })],
  ['IPv4 address', fc.ipV4()],
  ['sign-in code', fc.stringMatching(/^\d{6}$/)],
  [
    'coordinate',
    fc
      .integer({ min: -18e6, max: 18e6 })
      .map(value => (value / 1e5).toFixed(5)),
  ],
  [
    'token',
    fc
      .uint8Array({ minLength: 32, maxLength: 32 })
      .map(bytes => Buffer.from(bytes).toString('base64url')),
  ],
])('redacts any %s from messages and errors', (_kind, arbitrary) => {
  fc.assert(
    fc.property(arbitrary, value => {
      const text = `rejected ${value} twice`;
      const { msg, err } = JSON.parse(
        formatLogLine(
          { err: new Error(text, { cause: new Error(text) }) },
          text,
        ),
      );
      for (const message of [msg, err.message, err.cause.message]) {
        expect(message).toMatch(/^rejected \[\w+\] twice$/);
      }
      expect(err.stack).not.toContain(text);
    }),
    { seed: 9 },
  );
});
