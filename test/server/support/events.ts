import { getBirthYear } from '@contract/age';
import type { EventDetail } from '@contract/events';
import { EARTH_RADIUS_KM, toRadians, type Point } from '@contract/geo';
import type { NotificationKind } from '@contract/notifications';
import { addDuration, DAY_MS, HOUR_MS } from '@contract/time';
import { signInAccount } from '../../../server/auth/signIn';
import { createApiClient, requireSuccess, type ApiClient } from './apiClient';
import type { TestServer } from './testServer';
import { generateEmail, PLANO } from './users';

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

/** `query` holds parameters of GET /events/:id/attendees. */
export async function listAttendeeIds(
  host: ApiClient,
  event: { id: string },
  query = '',
): Promise<string[]> {
  const { items } = await requireSuccess(
    host.get(`/events/${event.id}/attendees?${query}`),
  );
  return items.map((item: { userId: string }) => item.userId);
}

/** Creates and signs in `count` players without the cost of mailed codes. */
export function createPlayers(server: TestServer, count: number) {
  return Promise.all(
    Array.from({ length: count }, async (_, index) => {
      const { token } = await signInAccount(
        server.context,
        generateEmail(),
        'en',
      );
      const client = createApiClient(server.url, token);
      const { id } = await requireSuccess(
        client.post('/users', {
          displayName: `Player ${index + 1}`,
          role: 'player',
          birthYear: getBirthYear(15, server.clock.now()),
          sports: ['baseball'],
          homeLat: PLANO.lat,
          homeLng: PLANO.lng,
          alertRadiusKm: 40,
        }),
      );
      return { ...client, id: id as string };
    }),
  );
}

/** Returns the stored notifications of one kind, oldest first, once pending jobs have run. */
export async function findNotifications(
  server: TestServer,
  user: { id: string },
  kind: NotificationKind,
) {
  await server.waitForJobs();
  return server.db
    .selectFrom('notifications')
    .select(['targetId', 'actorId', 'details'])
    .where('userId', '=', user.id)
    .where('kind', '=', kind)
    .orderBy('id')
    .execute();
}

/** Returns the point at `distanceKm` from `origin` on a compass bearing. */
export function movePoint(
  origin: Point,
  distanceKm: number,
  bearingDegrees = 0,
): Point {
  const angle = distanceKm / EARTH_RADIUS_KM;
  const bearing = toRadians(bearingDegrees);
  const originLat = toRadians(origin.lat);
  const lat = Math.asin(
    Math.sin(originLat) * Math.cos(angle) +
      Math.cos(originLat) * Math.sin(angle) * Math.cos(bearing),
  );
  const lngOffset = Math.atan2(
    Math.sin(bearing) * Math.sin(angle),
    Math.cos(originLat) * Math.cos(angle) -
      Math.sin(originLat) * Math.sin(angle) * Math.cos(bearing),
  );
  return {
    lat: lat / toRadians(1),
    lng: ((origin.lng + lngOffset / toRadians(1) + 540) % 360) - 180,
  };
}
