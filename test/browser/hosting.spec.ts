import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';

import {
  buildEventTimes,
  createEvent,
  createPlayers,
  findNotifications,
  joinEvent,
  joinWaitlist,
  listAttendeeIds,
} from '../server/support/events';
import { createHighlight } from '../server/support/media';
import { createChild, createUser } from '../server/support/users';
import { expect, expectAccessible, test } from './support';
import { getButton, getDialogButton, getSelect } from './support/controls';
import { fillRequiredFields, getEventCards } from './support/events';
import { expectVideoToPlay } from './support/highlights';

test('a 12U coach posts for a catcher, invites two and sees their answers', async ({
  server,
  openApp,
}) => {
  const parent = await createUser(server, { role: 'parent' });
  const pitcher = await createChild(server, parent, {
    age: 12,
    displayName: 'Pat Pitcher',
  });
  const catcher = await createChild(server, parent, {
    age: 12,
    displayName: 'Cam Catcher',
  });
  const unavailableChild = await createChild(server, parent, {
    age: 12,
    displayName: 'Nico Private',
  });
  await pitcher.patch('/me', { openToSub: true, positions: ['pitcher'] });
  await catcher.patch('/me', { openToSub: true, positions: ['catcher'] });
  await unavailableChild.patch('/me', { positions: ['catcher'] });

  const page = await openApp(await createUser(server));
  await getButton(page, 'Create event').last().click();
  await page.getByRole('radio', { name: 'Sub needed' }).click();
  await fillRequiredFields(page, 'Catcher for tonight');
  await getSelect(page, 'Class').selectOption('12U');
  await getSelect(page, 'Position needed').selectOption('Catcher');
  await getButton(page, 'Save').click();
  await getButton(page, 'Find players').click();

  const inviteButtons = getButton(page, /^Invite /);
  await expect(inviteButtons).toHaveCount(2);
  await expect(inviteButtons.first()).toHaveAccessibleName(
    'Invite Cam Catcher',
  );
  await expect(page.getByText('Plays the position')).toBeVisible();
  await expectAccessible(page);
  await inviteButtons.first().click();
  await getButton(page, 'Invite Pat Pitcher').click();
  await expect(inviteButtons).toHaveCount(0);

  const [invitation] = await findNotifications(server, catcher, 'invited');
  const parentPage = await openApp(parent, `/events/${invitation.targetId}`);
  await getButton(parentPage, 'Can’t make it').click();
  await parentPage.getByRole('checkbox', { name: 'Pat Pitcher' }).check();
  await getDialogButton(parentPage, 'Can’t make it').click();
  await expect(page.getByText('Can’t go', { exact: true })).toBeVisible();

  await joinEvent(catcher, { id: invitation.targetId });
  await page.getByRole('tab', { name: 'Invited' }).click();
  await expect(page.getByText('Joined', { exact: true })).toBeVisible();
});

test('a director checks players in at a tryout of 120 and exports the roster', async ({
  server,
  openApp,
}) => {
  const director = await createUser(server);
  const tryout = await createEvent(server, director, { capacity: 120 });
  for (const player of await createPlayers(server, 120)) {
    await joinEvent(player, tryout);
  }
  await server.waitForJobs();

  const page = await openApp(director, `/events/${tryout.id}/attendees`);
  await page
    .getByRole('checkbox', { name: 'Check in Player 2', exact: true })
    .click();
  await page.getByRole('searchbox').fill('#117');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('checkbox', { name: 'Check in Player 117' }).click();
  await expect(page.getByText('2/120')).toBeVisible();
  await expectAccessible(page);

  const download = page.waitForEvent('download');
  await getButton(page, 'Export the roster as CSV').click();
  const text = await readFile(await (await download).path(), 'utf8');
  const rows = parse<Record<string, string>>(text, {
    bom: true,
    columns: true,
  });
  expect(text).toMatch(/^\uFEFFNumber,/);
  expect(rows).toHaveLength(120);
  expect(
    rows.filter(row => row['Checked in'] === 'Yes').map(row => row.Number),
  ).toEqual(['2', '117']);
});

test('a check-in pressed offline stays unchecked', async ({
  server,
  site,
  openApp,
}) => {
  const host = await createUser(server);
  const event = await joinEvent(
    await createUser(server, { age: 15 }),
    await createEvent(server, host),
  );
  const page = await openApp(host, `/events/${event.id}/attendees`);
  await expect(page.getByRole('checkbox')).toBeVisible();

  await site.setApiReachable(false);
  await page.getByRole('checkbox').click();

  await expect(page.getByText(/offline/i).first()).toBeVisible();
  await expect(page.getByRole('checkbox')).not.toBeChecked();
});

test('the host approves one request and declines another', async ({
  server,
  openApp,
}) => {
  const host = await createUser(server);
  const event = await createEvent(server, host, { requiresApproval: true });
  const players = await createPlayers(server, 2);
  await Promise.all(players.map(player => joinEvent(player, event)));
  const page = await openApp(host, `/events/${event.id}/attendees`);

  await getButton(page, 'Approve Player 1').click();
  await expect(page.getByRole('tab', { name: 'Requests 1' })).toBeVisible();
  await getButton(page, 'Decline Player 2').click();
  await getDialogButton(page, 'Decline').click();

  await expect(page.getByRole('checkbox')).toHaveAccessibleName(
    'Check in Player 1',
  );
});

test('a sub accepts one of two responses', async ({ server, openApp }) => {
  const player = await createUser(server, { age: 30 });
  const post = await createEvent(server, player, {
    type: 'sub_available',
    ...buildEventTimes(server, 0),
  });
  for (const displayName of ['Night Owls', 'Sandlot Crew']) {
    await joinEvent(await createUser(server, { displayName }), post);
  }
  const page = await openApp(player);

  await page.getByRole('tab', { name: 'My Events' }).click();
  await getEventCards(page).click();
  await getButton(page, 'Responses').click();
  await getButton(page, 'Accept Night Owls').click();
  await getDialogButton(page, 'Accept').click();

  await expect(page.getByText('Accepted', { exact: true })).toBeVisible();
  await expect(getButton(page, /^Accept /)).toHaveCount(0);
});

test('removing an attendee seats the first on the waitlist', async ({
  server,
  openApp,
}) => {
  const host = await createUser(server);
  const event = await createEvent(server, host, { capacity: 1 });
  const [seated, waiting] = await createPlayers(server, 2);
  await joinEvent(seated, event);
  await joinWaitlist(waiting, event);
  const page = await openApp(host, `/events/${event.id}/attendees`);

  await page.getByText('Player 1', { exact: true }).click();
  await getDialogButton(page, 'Remove').click();
  await page
    .getByRole('dialog', { name: 'Remove Player 1?' })
    .getByRole('button', { name: 'Remove', exact: true })
    .click();

  await expect(page.getByRole('checkbox')).toHaveAccessibleName(
    'Check in Player 2',
  );
  expect(await listAttendeeIds(host, event)).toEqual([waiting.id]);
});

test('Message on a child’s row opens a thread with the guardian', async ({
  server,
  openApp,
}) => {
  const host = await createUser(server);
  const parent = await createUser(server, {
    role: 'parent',
    displayName: 'Priya Shah',
  });
  const event = await joinEvent(
    await createChild(server, parent),
    await createEvent(server, host),
  );
  const page = await openApp(host, `/events/${event.id}/attendees`);

  await expect(page.getByText('Guardian: Priya Shah')).toBeVisible();
  await getButton(page, 'Message Priya Shah').click();

  await expect(page.getByRole('textbox', { name: /message/i })).toBeVisible();
  await expect(getButton(page, /Priya Shah/).first()).toBeVisible();
});

test('an announcement appears on an attendee’s open event', async ({
  server,
  openApp,
}) => {
  const host = await createUser(server);
  const player = await createUser(server, { age: 15 });
  const event = await joinEvent(player, await createEvent(server, host));
  const playerPage = await openApp(player, `/events/${event.id}`);
  const hostPage = await openApp(host, `/events/${event.id}`);

  await getButton(hostPage, 'New announcement').click();
  await hostPage
    .getByRole('textbox', { name: 'Message' })
    .fill('Park in lot B.');
  await expectAccessible(hostPage);
  await getButton(hostPage, 'Send').click();

  await expect(
    playerPage.getByRole('heading', { name: 'Announcements' }),
  ).toBeVisible();
  await expect(
    playerPage.getByText('Park in lot B.', { exact: true }).first(),
  ).toBeVisible();
});

test('a host invites a player from their profile', async ({
  server,
  openApp,
}) => {
  const host = await createUser(server);
  const player = await createUser(server, { age: 15 });
  const event = await createEvent(server, host);
  const page = await openApp(host, `/people/${player.id}`);

  await getButton(page, 'Invite to an event').click();
  await getDialogButton(page, 'Invite to Summer tryout').click();

  await expect(page.getByRole('dialog').getByText('Invited')).toBeVisible();
  expect(await findNotifications(server, player, 'invited')).toMatchObject([
    { targetId: event.id },
  ]);
});

test('a candidate’s highlights play from their row', async ({
  server,
  openApp,
}) => {
  const host = await createUser(server);
  const child = await createChild(
    server,
    await createUser(server, { role: 'parent' }),
    { age: 13 },
  );
  await child.patch('/me', { openToSub: true });
  await createHighlight(child);
  const event = await createEvent(server, host, { type: 'sub_needed' });
  const page = await openApp(host, `/events/${event.id}/candidates`);

  await getButton(page, 'Watch highlights of Riley Child').click();

  await expectVideoToPlay(page);
});
