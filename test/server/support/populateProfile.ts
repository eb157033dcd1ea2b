import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

import { DAY_MS } from '@contract/time';
import { requireSuccess } from './apiClient';
import { blockUser, openConversation, sendMessages } from './chat';
import { buildEventTimes, createEvent, joinEvent } from './events';
import { createHighlight, startUpload } from './media';
import type { TestServer } from './testServer';
import { createUser, PLANO, type TestUser } from './users';

/** A word that appears nowhere else, for finding one user's text in responses and tables. */
export function generateMarker() {
  return `Zq${randomUUID()
    .slice(0, 8)
    .replace(/\d/g, digit => 'hjkmnpqvwx'[Number(digit)])}`;
}

async function addResume(server: TestServer, user: TestUser, marker: string) {
  const addRow = (path: string, body?: object) =>
    requireSuccess(user.post(path, body));
  const photo = await sharp({
    create: { width: 64, height: 64, channels: 3, background: 'green' },
  })
    .jpeg()
    .toBuffer();
  await requireSuccess(
    user.put('/me/avatar', photo, { 'content-type': 'image/jpeg' }),
  );
  const { venue } = await addRow('/places/fields', {
    name: `${marker} Field`,
    ...PLANO,
    isPublic: false,
  });
  return {
    experience: await addRow('/experience', {
      kind: 'playing',
      organization: marker,
      roleOrPosition: 'Catcher',
      startYear: 2025,
    }),
    games: await addRow('/games', {
      opponent: marker,
      startAt: buildEventTimes(server, DAY_MS).startAt,
      placeName: 'Home field',
      homeAway: 'home',
    }),
    training: await addRow('/training', {
      kind: 'camp',
      name: marker,
      year: 2025,
    }),
    measurements: await addRow('/measurements', {
      kind: 'exit_velocity',
      value: 60,
      measuredOn: '2025-06-01',
      measuredBy: marker,
    }),
    highlight: await requireSuccess(
      user.patch(`/highlights/${(await createHighlight(user)).id}`, {
        title: marker,
      }),
    ),
    upload: await startUpload(user, 1000),
    venue,
    resumeLink: await addRow('/me/share-link'),
    calendarFeed: await addRow('/me/calendar-feed'),
  };
}

/** Gives `user` one of each kind of record, with `marker` in its text, and a `partner` who interacts with them. */
export async function populateProfile(
  server: TestServer,
  user: TestUser,
  marker: string,
) {
  const [partner, blockedUser] = await Promise.all([
    createUser(server),
    createUser(server),
  ]);
  const records = await addResume(server, user, marker);

  await requireSuccess(user.post('/follows', { followeeId: partner.id }));
  await requireSuccess(partner.post('/follows', { followeeId: user.id }));

  const partnerEvent = await createEvent(server, partner, { capacity: 1 });
  await joinEvent(user, partnerEvent);

  const conversationId = await openConversation(user, partner);
  const [message] = await sendMessages(server, user, conversationId, [
    `Private note ${marker}`,
  ]);
  await blockUser(user, blockedUser);
  return {
    ...records,
    partner,
    partnerEvent,
    blockedUser,
    conversationId,
    message,
  };
}
