import { readFile } from 'node:fs/promises';
import ICAL from 'ical.js';

import { createEvent, getEvent, joinEvent } from '../server/support/events';
import { createChild, createUser } from '../server/support/users';
import { expect, expectAccessible, test } from './support';
import { getButton, getDialogButton } from './support/controls';
import { getEventCard } from './support/events';

test('without calendar access, Add to calendar gives a file with the venue’s instant', async ({
  server,
  openApp,
}) => {
  const now = server.clock.now();
  const year =
    now.getUTCFullYear() +
    (now < new Date(`${now.getUTCFullYear()}-07-10T13:00Z`) ? 0 : 1);
  const event = await createEvent(server, await createUser(server), {
    lat: 40.7143,
    lng: -74.006,
    startAt: `${year}-07-10T09:00`,
    endAt: `${year}-07-10T11:00`,
  });
  const page = await openApp(
    await createUser(server, { age: 15 }),
    `/events/${event.id}`,
    { timezoneId: 'America/Denver' },
  );
  await expect(page.getByText('9:00 AM – 11:00 AM EDT')).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Add to calendar').click(),
  ]);

  const calendar = ICAL.Component.fromString(
    await readFile(await download.path(), 'utf8'),
  );
  const entry = new ICAL.Event(calendar.getFirstSubcomponent('vevent'));
  expect(entry.startDate.toJSDate()).toEqual(new Date(`${year}-07-10T13:00Z`));
});

test('an age outside the range warns and still allows the join', async ({
  server,
  openApp,
}) => {
  const event = await createEvent(server, await createUser(server));
  const page = await openApp(
    await createUser(server, { age: 17 }),
    `/events/${event.id}`,
  );

  await getButton(page, 'Join').click();
  await expect(page.getByRole('dialog')).toContainText(
    'ages 14–16, and you turn 17 this year',
  );
  await getDialogButton(page, 'Join anyway').click();

  await expect(getButton(page, 'Leave')).toBeVisible();
});

test('joining an event that overlaps another warns', async ({
  server,
  openApp,
}) => {
  const coach = await createUser(server);
  const player = await createUser(server, { age: 15 });
  await joinEvent(
    player,
    await createEvent(server, coach, { title: 'Hitting lab' }),
  );
  const event = await createEvent(server, coach);
  const page = await openApp(player, `/events/${event.id}`);

  await getButton(page, 'Join').click();

  await expect(page.getByRole('dialog')).toContainText(
    'You have “Hitting lab” at the same time.',
  );
});

test('an invitation is declined after a confirmation', async ({
  server,
  openApp,
}) => {
  const coach = await createUser(server);
  const player = await createUser(server, { age: 15 });
  const event = await createEvent(server, coach);
  await coach.post(`/events/${event.id}/invitations`, { inviteeId: player.id });
  const page = await openApp(player, `/events/${event.id}`);

  await getButton(page, 'Can’t make it').click();
  await getDialogButton(page, 'Can’t make it').click();

  await expect(page.getByText('The host knows')).toBeVisible();
});

test('a full event offers its waitlist', async ({ server, openApp }) => {
  const event = await createEvent(server, await createUser(server), {
    capacity: 1,
  });
  await joinEvent(await createUser(server, { age: 15 }), event);
  const page = await openApp(
    await createUser(server, { age: 15 }),
    `/events/${event.id}`,
  );

  await getButton(page, 'Join waitlist').click();

  await expect(
    page.getByText('You’re number 1 on the waitlist.'),
  ).toBeVisible();
  await expect(getButton(page, 'Leave waitlist')).toBeVisible();
});

test('a join that needs approval stays pending', async ({
  server,
  openApp,
}) => {
  const event = await createEvent(server, await createUser(server), {
    requiresApproval: true,
    capacity: 4,
  });
  const page = await openApp(
    await createUser(server, { age: 15 }),
    `/events/${event.id}`,
  );

  await getButton(page, 'Ask to join').click();

  await expect(getButton(page, 'Withdraw request')).toBeVisible();
  await expect(page.getByText('0 of 4 going')).toBeVisible();
});

test('Join signs up only the children whom the parent selects', async ({
  server,
  openApp,
}) => {
  const parent = await createUser(server, { role: 'parent' });
  for (const displayName of ['Anika', 'Mira', 'Rohan']) {
    await createChild(server, parent, { displayName });
  }
  const event = await createEvent(server, await createUser(server), {
    type: 'camp',
    ageMin: 8,
  });
  const page = await openApp(parent, `/events/${event.id}`);

  await getButton(page, 'Join').click();
  await page.getByRole('checkbox', { name: 'Anika' }).click();
  await page.getByRole('checkbox', { name: 'Rohan' }).click();
  await expectAccessible(page);
  await getDialogButton(page, 'Join').click();

  await expect(page.getByText('All set.')).toBeVisible();
  const { familyAttendances } = await getEvent(parent, event);
  expect(
    familyAttendances.map(({ displayName }) => displayName).sort(),
  ).toEqual(['Anika', 'Rohan']);
});

test('neither sibling joins when a seat is taken while the sheet is open', async ({
  server,
  openApp,
}) => {
  const parent = await createUser(server, { role: 'parent' });
  await createChild(server, parent, { displayName: 'Anika' });
  await createChild(server, parent, { displayName: 'Rohan' });
  const event = await createEvent(server, await createUser(server), {
    capacity: 2,
  });
  const page = await openApp(parent, `/events/${event.id}`);
  await getButton(page, 'Join').click();
  await page.getByRole('checkbox', { name: 'Anika' }).click();
  await page.getByRole('checkbox', { name: 'Rohan' }).click();

  await joinEvent(await createUser(server), event);
  await getDialogButton(page, 'Join').click();

  await expect(
    page.getByText('There aren’t enough spots left for everyone'),
  ).toBeVisible();
  expect((await getEvent(parent, event)).familyAttendances).toEqual([]);
});

test('after Respond, the main action opens a thread with the poster', async ({
  server,
  openApp,
}) => {
  const player = await createUser(server, { age: 37, displayName: 'Nate' });
  const post = await createEvent(server, player, { type: 'sub_available' });
  const page = await openApp(await createUser(server), `/events/${post.id}`);

  await getButton(page, 'Respond').click();
  await page.getByText('Message', { exact: true }).click();

  await expect(page.getByPlaceholder('Write a message')).toBeVisible();
});

test('the host marks a sub request filled', async ({ server, openApp }) => {
  const coach = await createUser(server);
  const event = await createEvent(server, coach, { type: 'sub_needed' });
  const page = await openApp(coach, `/events/${event.id}`);

  await page.getByRole('switch', { name: 'Mark filled' }).click();

  await expect(page.getByText('Sub needed · Full')).toBeVisible();
});

test('a listed event opens offline without having been opened before', async ({
  server,
  site,
  openApp,
}) => {
  const event = await createEvent(server, await createUser(server), {
    description: 'Bring cleats.',
  });
  const page = await openApp(await createUser(server, { age: 15 }));
  await expect(getEventCard(page, event.title)).toBeVisible();
  await site.setApiReachable(false);
  await expect(page.getByText('You’re offline', { exact: true })).toBeVisible();

  await getEventCard(page, event.title).click();

  await expect(page.getByText('Bring cleats.')).toBeVisible();
});
