import { DAY_MS } from '@contract/time';
import { requireSuccess, type ApiClient } from './apiClient';
import type { TestServer } from './testServer';

export function createResumeLink(owner: ApiClient, options = {}) {
  return requireSuccess(owner.post('/me/share-link', options));
}

export async function fetchText(url: string) {
  return (await fetch(url)).text();
}

/** Adds a game at Heritage Yards at 4:15 PM, a week from now. */
export function addUpcomingGame(
  server: TestServer,
  owner: ApiClient,
  fields = {},
) {
  const date = new Date(server.clock.now().getTime() + 7 * DAY_MS);
  return requireSuccess(
    owner.post('/games', {
      opponent: 'Allen Storm',
      startAt: `${date.toISOString().slice(0, 10)}T16:15`,
      placeName: 'Heritage Yards',
      ...fields,
    }),
  );
}
