import { beforeEach, describe, expect, test } from 'vitest';

import { DAY_MS } from '@contract/time';
import { sendRemindersJob } from '../../../server/events/reminders';
import {
  buildEventTimes,
  createEvent,
  findNotifications,
  joinEvent,
} from '../support/events';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser, type TestUser } from '../support/users';

const server = setUpTestServer();
let host: TestUser;
let player: TestUser;
let eventPath: string;

beforeEach(async () => {
  host = await createUser(server);
  player = await createUser(server, { age: 15 });
  const event = await createEvent(
    server,
    host,
    buildEventTimes(server, 3 * DAY_MS),
  );
  await joinEvent(player, event);
  eventPath = `/events/${event.id}`;
});

async function countRemindersAfter(dayCount: number) {
  server.clock.advanceTime(dayCount * DAY_MS);
  await sendRemindersJob.run(server.context, undefined);
  return (await findNotifications(server, player, 'reminder')).length;
}

describe('the reminder', () => {
  test('goes out once, a day before the start', async () => {
    expect(await countRemindersAfter(1)).toBe(0);
    expect(await countRemindersAfter(1)).toBe(1);
    expect(await countRemindersAfter(0.5)).toBe(1);
  });

  test('follows a new start time', async () => {
    await host.patch(eventPath, buildEventTimes(server, 6 * DAY_MS));
    expect(await countRemindersAfter(2)).toBe(0);
    expect(await countRemindersAfter(3)).toBe(1);
  });

  test('is not repeated by an edit on the last day', async () => {
    await countRemindersAfter(2);
    await host.patch(eventPath, { title: 'Fall tryout' });
    expect(await countRemindersAfter(0)).toBe(1);
  });

  test('is not sent for a cancelled event', async () => {
    await host.post(`${eventPath}/cancel`);
    expect(await countRemindersAfter(2)).toBe(0);
  });

  test('is not sent to someone who left', async () => {
    await player.post(`${eventPath}/leave`);
    expect(await countRemindersAfter(2)).toBe(0);
  });
});
