import { getBirthYear } from '@contract/age';
import { DAY_MS } from '@contract/time';
import { buildEventInput, createEvent, joinEvent } from '../support/events';
import { generateMarker, populateProfile } from '../support/populateProfile';
import { createModerator } from '../support/reports';
import type { TestServer } from '../support/testServer';
import {
  createChild,
  createUser,
  generateEmail,
  PLANO,
} from '../support/users';
import type { KnownValues } from './schemaArbitrary';

/** An adult who owns one of each kind of record, and the people around them. */
export async function createRecords(server: TestServer) {
  const [user, teen, moderator] = await Promise.all([
    createUser(server),
    createUser(server, { age: 15 }),
    createModerator(server),
  ]);
  const pastCamps = [];
  for (const title of ['Speed camp', 'Hitting camp']) {
    const camp = await createEvent(server, moderator, { type: 'camp', title });
    pastCamps.push(await joinEvent(user, camp));
  }
  server.clock.advanceTime(4 * DAY_MS);

  const child = await createChild(server, user, { age: 14 });
  const owned = await populateProfile(server, user, generateMarker());
  const event = await createEvent(server, user, { type: 'roster_opening' });
  await joinEvent(owned.partner, event);
  return {
    ...owned,
    user,
    teen,
    child,
    moderator,
    event,
    pastCamps,
    upload: { id: owned.upload.uploadId },
    conversation: { id: owned.conversationId },
  };
}

export type Records = Awaited<ReturnType<typeof createRecords>>;

export function listKnownValues(
  server: TestServer,
  records: Records,
): KnownValues {
  const { user, partner, teen, child, blockedUser, event, message } = records;
  const userIds = [partner, user, teen, child, blockedUser].map(({ id }) => id);
  const eventFields = Object.entries(buildEventInput(server));
  return {
    ...Object.fromEntries(eventFields.map(([name, value]) => [name, [value]])),
    userId: userIds,
    ownerId: userIds,
    memberId: userIds,
    blockedId: userIds,
    followeeId: userIds,
    withUserId: userIds,
    inviteeId: [teen.id, ...userIds],
    minorId: [child.id, teen.id],
    childId: [child.id, teen.id],
    conversationId: [records.conversationId],
    messageId: [message.id],
    after: [message.id],
    targetKind: ['user'],
    targetId: [...userIds, event.id, message.id, records.highlight.id],
    ids: ['1'],
    throughId: ['999'],
    email: [generateEmail(), partner.email, "o'neil+1@example.com"],
    contactEmail: ['dana@example.com'],
    contactPhone: ['(972) 555-0142'],
    role: ['coach'],
    birthYear: [10, 15, 40].map(age => getBirthYear(age, server.clock.now())),
    homeLat: [PLANO.lat],
    homeLng: [PLANO.lng],
    date: [event.startLocal.slice(0, 10)],
    month: [event.startLocal.slice(0, 7)],
    kind: ['exit_velocity'],
    value: [60],
    measuredOn: ['2025-06-01'],
    q: ['Dana', 'Plano, TX', '75023'],
  };
}
