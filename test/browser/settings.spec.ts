import { createUser } from '../server/support/users';
import { expect, expectAccessible, test } from './support';
import { chooseHome } from './support/signUp';

function expectSavedSettings(user, expected) {
  return expect
    .poll(async () => (await user.get('/me')).body)
    .toMatchObject(expected);
}

test('alert criteria are saved and stated in one sentence', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server, { sports: ['softball'] });
  const page = await openApp(user, '/settings');

  await page.getByRole('checkbox', { name: 'Sub available' }).click();
  await page.getByRole('checkbox', { name: 'Tryout' }).click();
  await page.getByRole('button', { name: /^Ages/ }).click();
  await page.getByLabel('Min age').selectOption('14');
  await page.getByLabel('Max age').selectOption('16');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: /^Class/ }).click();
  await page.getByRole('radio', { name: '16U' }).click();

  await expect(page.getByText(/^You’ll hear about/)).toHaveText(
    'You’ll hear about softball tryouts and scrimmages within 25 mi of Plano, TX, for ages 14–16, 16U only.',
  );
  await expectSavedSettings(user, {
    alertTypes: ['scrimmage', 'tryout'],
    alertAgeMin: 14,
    alertAgeMax: 16,
    alertClass: '16U',
  });
});

test('dragging the slider to its end saves the largest radius', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  const page = await openApp(user, '/settings');

  await page
    .getByRole('slider', { name: 'Radius from Plano, TX' })
    .dragTo(page.getByText('200 km', { exact: true }));

  await expectSavedSettings(user, { alertRadiusKm: 200 });
  await expectAccessible(page);
});

test('preferences are saved as they change', async ({ server, openApp }) => {
  const user = await createUser(server, { color: 'blue' });
  const page = await openApp(user, '/settings');

  await page.getByRole('radio', { name: 'Teal' }).click();
  await chooseHome(page, 'Frisco, TX');
  await page.getByRole('button', { name: /^Distances/ }).click();
  await page.getByRole('radio', { name: 'Kilometers' }).click();

  await expectSavedSettings(user, {
    color: 'teal',
    homePlace: 'Frisco, TX',
    distanceUnit: 'km',
  });
});

test('a chosen language applies to the account and survives a restart', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  const page = await openApp(user, '/settings');

  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  await expectSavedSettings(user, { language: 'es' });
});

test('the account language follows a change of the device language', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);

  await openApp(user, '/', { locale: 'es-US' });

  await expectSavedSettings(user, { language: 'es' });
});

test('the credits name GeoNames and its license', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createUser(server), '/settings');

  await page.getByRole('button', { name: 'Credits' }).click();

  await expect(page.getByRole('button', { name: /^GeoNames/ })).toContainText(
    'CC BY 4.0',
  );
  await expectAccessible(page);
});
