import { createEvent, joinEvent } from '../server/support/events';
import { createUser } from '../server/support/users';
import { expect, expectAccessible, test } from './support';
import { waitUntilStored } from './support/storage';

const SEARCH_URL = /\/api\/events\?/;
const REQUEST_TIMEOUT_MS = 15_000;

function getOfflineBanner(page) {
  return page.getByText('You’re offline', { exact: true });
}

test('a cold start without the server opens signed in on cached pages', async ({
  server,
  site,
  openApp,
}) => {
  const player = await createUser(server, {
    age: 30,
    displayName: 'Ray Bollinger',
  });
  await joinEvent(
    player,
    await createEvent(server, await createUser(server), {
      title: 'Spring tryout',
    }),
  );
  const page = await openApp(player);
  const eventCard = page.getByRole('button', { name: /Spring tryout/ });
  await waitUntilStored(page, '"schedule","attending"');
  await waitUntilStored(page, '"resume"');

  await site.setApiReachable(false);
  await page.goto('/');

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(eventCard).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'My Events' }).click();
  await expect(page.getByRole('heading', { name: 'My Events' })).toBeVisible();
  await expect(eventCard).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(
    page.getByRole('heading', { name: 'Ray Bollinger' }),
  ).toBeVisible();
});

test('the app refreshes by itself when the server returns', async ({
  server,
  site,
  openApp,
}) => {
  const user = await createUser(server);
  await createEvent(server, user, { title: 'Spring tryout' });
  await site.setApiReachable(false);
  const page = await openApp(user);
  await expect(
    page.getByText('This will load when you’re back online.'),
  ).toBeVisible();

  await site.setApiReachable(true);

  await expect(page.getByText('Spring tryout')).toBeVisible();
  await expect(getOfflineBanner(page)).toBeHidden();
});

test('an offline write shows the toast and is never replayed', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  const page = await openApp(user, '/settings');
  const campChip = page.getByRole('checkbox', { name: 'Camp' });
  await campChip.waitFor();
  await page.context().setOffline(true);
  await expect(getOfflineBanner(page)).toBeVisible();

  await campChip.click();
  await expect(page.getByRole('status')).toContainText('You’re offline');
  const refetch = page.waitForResponse('**/api/me');
  await page.context().setOffline(false);
  await refetch;

  await expect(campChip).not.toBeChecked();
  expect((await user.get('/me')).body.alertTypes).not.toContain('camp');
});

test('a call that takes 15 seconds shows Retry', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  await createEvent(server, user, { title: 'Spring tryout' });
  const page = await openApp(user, '/messages');
  await page.route(SEARCH_URL, () => {});
  await page.getByRole('tab', { name: 'Discover' }).click();
  await expect(page.getByText('This is taking too long')).toBeVisible({
    timeout: 2 * REQUEST_TIMEOUT_MS,
  });
  await page.unroute(SEARCH_URL);

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('Spring tryout')).toBeVisible();
});

test('a failed refresh keeps the cached list and offers Retry', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  await createEvent(server, user, { title: 'Spring tryout' });
  const page = await openApp(user);
  await waitUntilStored(page, 'Spring tryout');
  await page.route(SEARCH_URL, route => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(page.getByText('Couldn’t refresh')).toBeVisible();
  await expect(page.getByText('Spring tryout')).toBeVisible();
  await page.unroute(SEARCH_URL);

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('Couldn’t refresh')).toBeHidden();
});

test('an unreadable stored cache is discarded', async ({ server, openApp }) => {
  const user = await createUser(server);
  const page = await openApp(user, '/api/health');
  await page.evaluate(
    key => localStorage.setItem(key, '{"clientState":'),
    `queryCache:${user.id}`,
  );

  await page.goto('/');

  await expect(page.getByText('Near Plano, TX')).toBeVisible();
});
