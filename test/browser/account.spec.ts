import { json } from 'node:stream/consumers';

import { createChild, createUser, signIn } from '../server/support/users';
import { expect, expectAccessible, test } from './support';
import { readDeviceStorage, waitUntilStored } from './support/storage';

/** Longer than the interval at which the query cache is written. */
const CACHE_WRITE_DELAY_MS = 1500;

async function expectSignedOut(page) {
  await expect(
    page.getByRole('button', { name: 'Create account' }),
  ).toBeVisible();
}

async function expectEmptyStorage(page) {
  await page.waitForTimeout(CACHE_WRITE_DELAY_MS);
  expect(await readDeviceStorage(page)).toEqual({});
}

async function signOut(page, scopeName) {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: scopeName }).click();
  await expectSignedOut(page);
}

test('signing out while acting as a child leaves nothing of the family', async ({
  server,
  openApp,
}) => {
  const parent = await createUser(server, { role: 'parent' });
  const child = await createChild(server, parent);
  const page = await openApp(parent, `/family/${child.id}`);
  await page.getByRole('button', { name: 'Switch to this profile' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await waitUntilStored(page, `queryCache:${child.id}`);

  await signOut(page, 'This device');

  await expectEmptyStorage(page);
  expect((await parent.get('/me')).status).toBe(401);
});

test('signing out of all devices ends the other sessions', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  const otherDevice = await signIn(server, user.email);
  const page = await openApp(user, '/settings');

  await signOut(page, 'All devices');

  expect((await otherDevice.get('/me')).status).toBe(401);
});

test('a 401 signs out and clears the cache', async ({ server, openApp }) => {
  const user = await createUser(server);
  const page = await openApp(user);
  await waitUntilStored(page, user.email);
  await page.goto('about:blank');
  await user.post('/auth/logout');
  // An unanswered socket leaves the HTTP status as the only signal.
  await page.routeWebSocket('**/ws', () => {});

  await page.goto('/');

  await expectSignedOut(page);
  await expectEmptyStorage(page);
});

test('the export is one file that covers the children', async ({
  server,
  openApp,
}) => {
  const parent = await createUser(server, { role: 'parent' });
  await createChild(server, parent, { displayName: 'Rohan Shah' });
  const page = await openApp(parent, '/settings');
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Your data' }).click();
  await page.getByRole('button', { name: 'Export my data' }).click();

  const exportedData = await json(await (await download).createReadStream());
  expect(JSON.stringify(exportedData)).toContain('Rohan Shah');
});

test('deleting an account names the children and removes them', async ({
  server,
  openApp,
}) => {
  const parent = await createUser(server, {
    role: 'parent',
    displayName: 'Priya Shah',
  });
  await createChild(server, parent, { displayName: 'Rohan Shah' });
  const page = await openApp(parent, '/settings');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(
    page.getByText('These 2 profiles will be deleted'),
  ).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('dialog')).toContainText(
    'Priya Shah and Rohan Shah',
  );
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete' })
    .click();

  await expectSignedOut(page);
  expect(await server.db.selectFrom('users').select('id').execute()).toEqual(
    [],
  );
});

test('a write that is queued during a switch never reaches the other profile', async ({
  server,
  openApp,
}) => {
  const parent = await createUser(server, { role: 'parent' });
  const child = await createChild(server, parent, {
    displayName: 'Rohan Shah',
  });
  const page = await openApp(parent, '/settings');
  await page.getByText('Alert me about').waitFor();
  const heldRoutes = [];
  await page.route('**/api/me', route =>
    route.request().method() === 'PATCH' && heldRoutes.length === 0
      ? heldRoutes.push(route)
      : route.continue(),
  );
  await page.getByRole('checkbox', { name: 'Camp' }).click();
  await page.getByRole('checkbox', { name: 'Scrimmage' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Switch profile' }).click();
  await page.getByRole('radio', { name: 'Rohan Shah' }).click();
  await page.getByText('Acting as Rohan Shah').waitFor();

  await heldRoutes[0].continue();

  await expect(page.getByRole('status')).toContainText('wasn’t saved');
  expect((await child.get('/me')).body.alertTypes).toEqual(
    child.profile.alertTypes,
  );
});
