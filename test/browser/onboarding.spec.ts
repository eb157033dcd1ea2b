import { getBirthYear } from '@contract/age';
import { createUser, signIn } from '../server/support/users';
import { expect, expectAccessible, test } from './support';
import { fillPlayerProfile } from './support/signUp';

test('an empty form marks the name, birth year, sport and home', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await signIn(server));

  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('alert')).toContainText([
    'required',
    'birth year',
    'required',
    'required',
    'Check the marked fields',
  ]);
  await expectAccessible(page);
});

test('denying both permissions leaves the app usable', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await signIn(server));
  await page.evaluate(() =>
    localStorage.setItem('device.notificationsBlocked', '1'),
  );

  await page.getByRole('button', { name: /^Home/ }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Location is off')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await fillPlayerProfile(page, 'Ray Bollinger', 1986);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await page.getByRole('button', { name: 'Play ball!' }).click();

  await expect(page.getByText('Near Plano, TX')).toBeVisible();
});

test('skipping notifications offers nearby alerts by mail', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  // A session without its profile id resumes at the second step.
  const page = await openApp({ token: user.token });

  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('switch', { name: 'Email me nearby events' }).click();

  await expect
    .poll(async () => (await user.get('/me')).body.mailNearby)
    .toBe(true);
  await expectAccessible(page);
});

test('a retry after a lost reply creates one parent and one child', async ({
  server,
  openApp,
}) => {
  const account = await signIn(server);
  const page = await openApp(account);
  await page.route(
    '**/api/family/children',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await fillPlayerProfile(
    page,
    'Rohan Shah',
    getBirthYear(10, server.clock.now()),
  );
  await page.getByLabel('Parent’s name').fill('Priya Shah');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('status')).toContainText('offline');

  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('Step 2 of 2')).toBeVisible();
  expect((await account.get('/family')).body).toMatchObject({
    accountHolder: { displayName: 'Priya Shah', role: 'parent' },
    children: [{ displayName: 'Rohan Shah' }],
  });
});
