import { beforeAll, beforeEach, expect, test, vi } from 'vitest';

import { HOUR_MS } from '@contract/time';
import { ROUTES } from '../../../server/domains';
import type { Route } from '../../../server/http/route';
import { writeLimiter } from '../../../server/http/writeLimit';
import { setUpTestServer } from '../support/setUpTestServer';
import { findContractViolation, sendRawRequest } from './checkResponse';
import { generateRequests, type RawRequest } from './generateRequests';
import { createRecords, type Records } from './records';
import { prepareRouteTarget } from './routeTargets';

/** Reads follow writes, so that they meet what was stored. Then come the routes that end what others need. */
const LATER_PHASES = [
  /^GET /,
  /^DELETE /,
  /^POST \/events\/:id\/cancel$/,
  /^POST \/blocks$/,
];

const server = setUpTestServer();
let records: Records;

beforeAll(async () => {
  records = await createRecords(server);
});

beforeEach(() => {
  vi.spyOn(writeLimiter, 'consume').mockResolvedValue(undefined);
});

function getPhase(routeName: string) {
  return LATER_PHASES.findIndex(pattern => pattern.test(routeName));
}

function describeRequest({ path, headers, body }: RawRequest) {
  const text = `${path} ${JSON.stringify(headers)} ${body ?? ''}`;
  return text.replace(/(.{1,12}?)\1{9,}/gu, '$1…');
}

const ROUTES_IN_ORDER = ROUTES.map((route): [string, Route] => [
  `${route.method} ${route.url}`,
  route,
]).sort(([first], [second]) => getPhase(first) - getPhase(second));

test.each(ROUTES_IN_ORDER)(
  '%s keeps its contract on generated requests',
  async (_name, route) => {
    const target = await prepareRouteTarget(server, records, route);
    const responses = [];
    const violations = [];
    for (const request of generateRequests(route, target)) {
      const response = await sendRawRequest(server.url, request).catch(
        cause => {
          throw new Error(`No response to ${describeRequest(request)}`, {
            cause,
          });
        },
      );
      responses.push(response);
      const violation = findContractViolation(route, response);
      if (violation) {
        violations.push(`${violation} for ${describeRequest(request)}`);
      }
    }
    expect(violations).toEqual([]);
    expect(
      Math.min(...responses.map(({ status }) => status)),
      `No request reached a record; see routeTargets.ts. The first got ${JSON.stringify(responses[0])}`,
    ).toBeLessThan(300);
  },
);

test('no job fails on what the requests stored', async () => {
  await server.advanceTime(HOUR_MS);
  const { rows } = await server.context.pool.query(
    'select task_identifier, last_error from graphile_worker.jobs where last_error is not null',
  );
  expect(rows).toEqual([]);
});
