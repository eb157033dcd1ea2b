import { beforeEach, describe, expect, test } from 'vitest';

import { HOSTING_LIMITS } from '@contract/hosting';
import { DAY_MS } from '@contract/time';
import { requireSuccess } from '../support/apiClient';
import { createEvent, findNotifications, joinEvent } from '../support/events';
import { linkGuardian } from '../support/family';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser, type TestUser } from '../support/users';

const server = setUpTestServer();
let host: TestUser;
let teen: TestUser;
let event: { id: string };

beforeEach(async () => {
  host = await createUser(server);
  teen = await createUser(server, { age: 15 });
  event = await joinEvent(teen, await createEvent(server, host));
});

function postAnnouncement(text: string) {
  return host.post(`/events/${event.id}/announcements`, { text });
}

async function listTexts(reader: TestUser) {
  const { items } = await requireSuccess(
    reader.get(`/events/${event.id}/announcements`),
  );
  return items.map((item: { text: string }) => item.text);
}

describe('an announcement', () => {
  test('notifies an attendee once when it is retried', async () => {
    await postAnnouncement('Use lot B');
    await postAnnouncement('Use lot B');
    expect(await findNotifications(server, teen, 'announcement')).toMatchObject(
      [{ targetId: event.id, details: { text: 'Use lot B' } }],
    );
  });

  test('stays on the event for those who join later', async () => {
    await postAnnouncement('Use lot B');
    await postAnnouncement('Bring water');
    const laterAttendee = await createUser(server);
    await joinEvent(laterAttendee, event);
    expect(await listTexts(laterAttendee)).toEqual([
      'Bring water',
      'Use lot B',
    ]);
  });

  test('is hidden from someone who has not joined', async () => {
    const stranger = await createUser(server);
    expect(
      (await stranger.get(`/events/${event.id}/announcements`)).status,
    ).toBe(403);
  });

  test('is shown to a guardian from the time of the link', async () => {
    await postAnnouncement('Before the link');
    server.clock.advanceTime(DAY_MS);
    const guardian = await createUser(server, { role: 'parent' });
    await linkGuardian(teen, guardian);
    await postAnnouncement('After the link');
    expect(await listTexts(guardian)).toEqual(['After the link']);
  });

  test('is refused past the limit for an event', async () => {
    for (let index = 0; index < HOSTING_LIMITS.announcementsPerEvent; index++) {
      await requireSuccess(postAnnouncement(`Update ${index}`));
    }
    expect((await postAnnouncement('One more')).body.code).toBe(
      'too_many_announcements',
    );
  });
});

describe('an announcement to the rest of a series', () => {
  async function announceFromSecondDate() {
    const series = await createEvent(server, host, { repeatWeeks: 4 });
    const dates = series.seriesDates;
    await joinEvent(teen, dates[2], { scope: 'series' });
    await requireSuccess(
      host.post(`/events/${dates[1].id}/announcements`, {
        text: 'Bring a bat',
        scope: 'series',
      }),
    );
    return dates;
  }

  test('stays on that date and the later ones', async () => {
    const counts = [];
    for (const { id } of await announceFromSecondDate()) {
      counts.push(
        (await host.get(`/events/${id}/announcements`)).body.items.length,
      );
    }
    expect(counts).toEqual([0, 1, 1, 1]);
  });

  test('notifies an attendee once, about their first date', async () => {
    const dates = await announceFromSecondDate();
    expect(await findNotifications(server, teen, 'announcement')).toMatchObject(
      [{ targetId: dates[2].id }],
    );
  });
});
