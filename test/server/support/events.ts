import type { EventDetail } from '@contract/events';
import { addDuration, DAY_MS, HOUR_MS } from '@contract/time';
import { requireSuccess, type ApiClient } from './apiClient';
import type { TestServer } from './testServer';
import { PLANO } from './users';

/** `startAt` and `endAt` of an event that starts `delayMs` after the last full hour of the server's clock. */
export function buildEventTimes(
  server: TestServer,
  delayMs: number,
  durationMs = 2 * HOUR_MS,
) {
  const lastHour = new Date(server.clock.now().setUTCMinutes(0, 0, 0));
  const startAt = addDuration(lastHour, delayMs);
  return {
    startAt: startAt.toISOString(),
    endAt: addDuration(startAt, durationMs).toISOString(),
  };
}

/** Body of POST /events: a baseball tryout in Plano for ages 14–16, three days ahead. */
export function buildEventInput(
  server: TestServer,
  fields: Record<string, unknown> = {},
) {
  return {
    type: 'tryout',
    sport: 'baseball',
    title: 'Summer tryout',
    placeName: 'Heritage Yards',
    ...PLANO,
    ...buildEventTimes(server, 3 * DAY_MS),
    ageMin: 14,
    ageMax: 16,
    ...fields,
  };
}

export function createEvent(
  server: TestServer,
  host: ApiClient,
  fields: Record<string, unknown> = {},
): Promise<EventDetail> {
  return requireSuccess(host.post('/events', buildEventInput(server, fields)));
}

export function getEvent(
  viewer: ApiClient,
  event: { id: string },
): Promise<EventDetail> {
  return requireSuccess(viewer.get(`/events/${event.id}`));
}

export function joinEvent(
  user: ApiClient,
  event: { id: string },
  body?: object,
): Promise<EventDetail> {
  return requireSuccess(user.post(`/events/${event.id}/join`, body));
}

export function joinWaitlist(
  user: ApiClient,
  event: { id: string },
  body?: object,
): Promise<EventDetail> {
  return requireSuccess(user.post(`/events/${event.id}/waitlist`, body));
}
