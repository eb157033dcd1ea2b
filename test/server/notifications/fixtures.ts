import {
  createNotifications,
  type NewNotification,
} from '../../../server/notifications/createNotifications';
import { createEvent, joinEvent } from '../support/events';
import type { TestServer } from '../support/testServer';
import { createChild, createUser } from '../support/users';

export const NOW = '2027-07-01T15:00:00Z';
export const TRYOUT_TIMES = {
  startAt: '2027-07-10T09:00',
  endAt: '2027-07-10T11:00',
};
export const CHILD_AGES = { ageMin: 9, ageMax: 11 };

/** The attendee is too old to be alerted to the event. */
export async function createAttendedEvent(server: TestServer, fields = {}) {
  const host = await createUser(server);
  const attendee = await createUser(server, { age: 30 });
  const event = await createEvent(server, host, { ...TRYOUT_TIMES, ...fields });
  await joinEvent(attendee, event);
  await server.waitForJobs();
  return {
    host,
    attendee,
    event,
    cancelEvent: () => host.post(`/events/${event.id}/cancel`),
  };
}

export async function createFamily(server: TestServer) {
  const parent = await createUser(server, { role: 'parent' });
  const ana = await createChild(server, parent, { displayName: 'Ana' });
  const ben = await createChild(server, parent, { displayName: 'Ben' });
  return { parent, ana, ben };
}

export async function publishEvent(server: TestServer, fields = {}) {
  const host = await createUser(server);
  const event = await createEvent(server, host, { ...TRYOUT_TIMES, ...fields });
  await server.waitForJobs();
  return { host, event };
}

export async function insertNotifications(
  server: TestServer,
  rows: NewNotification[],
) {
  await server.db
    .transaction()
    .execute(transaction =>
      createNotifications(transaction, server.context, rows),
    );
  await server.waitForJobs();
}
