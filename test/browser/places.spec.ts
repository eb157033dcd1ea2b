import type { Page } from '@playwright/test';

import { createUser, PLANO } from '../server/support/users';
import { expect, expectAccessible, test } from './support';

const EVENT_FORM_PATH = '/event-form?type=tryout';

function getPlaceField(page: Page) {
  return page.getByRole('button', { name: /^Place: / });
}

test('typing a misspelled town offers the town meant', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createUser(server), EVENT_FORM_PATH);
  await getPlaceField(page).click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await expect(page.getByRole('button', { name: 'Close' })).toBeInViewport();
  await page.keyboard.type('Cooperstwon');
  const result = page.getByRole('button', { name: 'Cooperstown, NY' });
  await expect(result).toBeVisible();
  await expectAccessible(page);
  await result.click();
  await expect(getPlaceField(page)).toHaveText('Cooperstown, NY');
});

test('a field added from a maps link is selected and saved with its pin', async ({
  server,
  openApp,
}) => {
  const host = await createUser(server);
  const page = await openApp(host, EVENT_FORM_PATH);
  await getPlaceField(page).click();
  await page.getByRole('searchbox').fill('Bacchus Park');
  await page.getByRole('button', { name: 'Add a field' }).click();
  await page
    .getByRole('searchbox')
    .fill('https://www.google.com/maps/@33.1712,-96.8049,17z');
  await page.getByRole('button', { name: /Pin at 33.17120/ }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save field' }).click();
  await expect(getPlaceField(page)).toHaveText('Bacchus Park, Frisco, TX');
  expect((await host.get('/places')).body.items).toMatchObject([
    { lat: 33.1712, lng: -96.8049, venue: { isPublic: false } },
  ]);
});

test('a saved field is removed after a confirmation', async ({
  server,
  openApp,
}) => {
  const host = await createUser(server);
  await host.post('/places/fields', { name: 'Oak Point', ...PLANO });
  const page = await openApp(host, EVENT_FORM_PATH);
  await getPlaceField(page).click();
  await page.getByRole('button', { name: /^Remove Oak Point/ }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByText('Oak Point')).toHaveCount(0);
});

test('the device’s location is named after its town', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createUser(server), EVENT_FORM_PATH, {
    permissions: ['geolocation'],
    geolocation: { latitude: 33.11, longitude: -96.658 },
  });
  await getPlaceField(page).click();
  await page.getByRole('button', { name: /^Use my location/ }).click();
  await expect(getPlaceField(page)).toHaveText('Allen, TX');
});

test('with location denied, a ZIP code still works', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createUser(server), EVENT_FORM_PATH);
  await getPlaceField(page).click();
  await page.getByRole('button', { name: /^Use my location/ }).click();
  await expect(page.getByText(/^Location is off/)).toBeVisible();
  await page.getByRole('searchbox').fill('02134');
  await page.getByRole('button', { name: /^Allston, MA/ }).click();
  await expect(getPlaceField(page)).toHaveText('Allston, MA');
});

test('a minor is told that the place is public and is not offered the device’s location', async ({
  server,
  openApp,
}) => {
  const page = await openApp(
    await createUser(server, { age: 15 }),
    EVENT_FORM_PATH,
  );
  await getPlaceField(page).click();
  await expect(
    page.getByRole('dialog').getByText(/^This place is public/),
  ).toBeVisible();
  await expect(page.getByText('Use my location')).toHaveCount(0);
});
