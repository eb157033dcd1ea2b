import { openConversation, sendMessages } from '../server/support/chat';
import { createEvent, joinEvent } from '../server/support/events';
import { listNotifications } from '../server/support/notifications';
import { createChild, createUser } from '../server/support/users';
import { expect, test } from './support';
import {
  getBanners,
  getBell,
  getUnreadRows,
  waitForSocket,
} from './support/notifications';

const GATEWAY_POLL_INTERVAL_MS = 15_000;

test('a tap on a banner opens the event and marks it read', async ({
  server,
  openApp,
}) => {
  const player = await createUser(server, { age: 15 });
  const page = await openApp(player);
  await waitForSocket(server);
  const event = await createEvent(server, await createUser(server));
  await getBanners(page).click();
  await expect(page).toHaveURL(`/events/${event.id}`);
  await expect
    .poll(() => listNotifications(player))
    .toMatchObject([{ read: true }]);
});

test('a tap on a message banner opens its thread', async ({
  server,
  openApp,
}) => {
  const [sender, reader] = [await createUser(server), await createUser(server)];
  const conversationId = await openConversation(sender, reader);
  const page = await openApp(reader);
  await waitForSocket(server);
  await sendMessages(server, sender, conversationId, ['Game at six']);
  await getBanners(page).click();
  await expect(page.getByText('Game at six')).toBeVisible();
});

test('the push gateway shows a notification that the socket missed', async ({
  server,
  openApp,
}) => {
  const page = await openApp(
    await createUser(server, { age: 15 }),
    'about:blank',
  );
  await page.clock.install();
  await page.routeWebSocket(/\/ws$/, () => {});
  await page.goto('/');
  await expect(getBell(page)).toBeVisible();
  await createEvent(server, await createUser(server));
  await server.waitForJobs();
  await page.clock.fastForward(GATEWAY_POLL_INTERVAL_MS);
  await expect(getBanners(page)).toHaveText([/Tryout nearby/]);
});

test('the push gateway does not repeat what the socket showed', async ({
  server,
  openApp,
}) => {
  const page = await openApp(
    await createUser(server, { age: 15 }),
    'about:blank',
  );
  await page.clock.install();
  await page.goto('/');
  await waitForSocket(server);
  await createEvent(server, await createUser(server));
  await expect(getBanners(page)).toHaveCount(1);
  await expect(getBell(page)).toHaveText('1');
  const pollResponse = page.waitForResponse(/\/notifications$/);
  await page.clock.fastForward(GATEWAY_POLL_INTERVAL_MS);
  await (await pollResponse).finished();
  await page.clock.runFor(100);
  expect(await getBanners(page).count()).toBe(0);
});

test('a child’s new follower opens as that child', async ({
  server,
  openApp,
}) => {
  const parent = await createUser(server, { role: 'parent' });
  const child = await createChild(server, parent, {
    age: 15,
    displayName: 'Rohan',
  });
  const coach = await createUser(server);
  await child.post('/follows', { followeeId: coach.id });
  await coach.post('/follows', { followeeId: child.id });
  const page = await openApp(parent, '/notifications');
  await getUnreadRows(page).filter({ hasText: 'For Rohan' }).click();
  await expect(
    page.getByRole('button', { name: /^(Unfollow|Following)/ }),
  ).toBeVisible();
});

test('a cancellation updates the open event', async ({ server, openApp }) => {
  const [host, attendee] = [await createUser(server), await createUser(server)];
  const event = await createEvent(server, host);
  await joinEvent(attendee, event);
  const page = await openApp(attendee, `/events/${event.id}`);
  await expect(page.getByRole('button', { name: /^Leave/ })).toBeVisible();
  await host.post(`/events/${event.id}/cancel`);
  await expect(page.getByText(/^Cancelled$/i).last()).toBeVisible();
});

test('Mark all read clears the badge', async ({ server, openApp }) => {
  const player = await createUser(server, { age: 15 });
  const coach = await createUser(server);
  await createEvent(server, coach);
  await coach.post('/follows', { followeeId: player.id });
  await server.waitForJobs();
  const page = await openApp(player);
  await getBell(page).click();
  await expect(getUnreadRows(page)).toHaveCount(2);
  await page.getByRole('button', { name: 'Mark all read' }).click();
  await expect(getUnreadRows(page)).toHaveCount(0);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getBell(page)).toHaveAccessibleName('Notifications');
});

test('two toggles in Settings are both saved', async ({ server, openApp }) => {
  const user = await createUser(server);
  const page = await openApp(user, '/settings');
  await page
    .getByRole('switch', { name: 'Nearby events', exact: true })
    .click();
  await page.getByRole('switch', { name: 'New followers' }).click();
  await expect
    .poll(async () => (await user.get('/me')).body.mutedTopics)
    .toEqual(['nearby', 'followers']);
});
