import { DAY_MS } from '@contract/time';
import { createEvent, joinEvent } from '../server/support/events';
import { createUser } from '../server/support/users';
import { expect, expectAccessible, test } from './support';
import { pressButton } from './support/controls';

test('a player adds, edits and deletes experience', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createUser(server, { age: 16 }), '/profile');
  const section = page.getByRole('region', { name: 'Experience' });

  await pressButton(page, 'Add your first team');
  await page.getByLabel('Team or organization').fill('Plano Thunder');
  await page.getByLabel('First year').fill('2024');
  await expectAccessible(page);
  await pressButton(page, 'Save');
  await expect(section).toContainText('Playing · 2024–now');

  await pressButton(page, 'Edit Plano Thunder');
  await page.getByLabel('Last year').fill('2025');
  await pressButton(page, 'Save');
  await expect(section).toContainText('Playing · 2024–2025');
  await expectAccessible(page);

  await pressButton(page, 'Delete Plano Thunder');
  await pressButton(page, 'Delete');
  await expect(section).toContainText('Where have you played');
});

test('a new game appears in the next-game note', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createUser(server), '/profile');

  await pressButton(page, 'Add game');
  await page.getByRole('radio', { name: 'Away' }).click();
  await page.getByLabel('Opponent').fill('Allen Storm');
  await page.getByRole('switch', { name: 'Time to be announced' }).click();
  await expectAccessible(page);
  await pressButton(page, 'Date: Choose');
  await pressButton(page, 'Next month');
  await page.getByRole('dialog').getByText('15', { exact: true }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');

  await expect(page.getByText(/^Next game/)).toContainText('at Allen Storm');
});

test('an implausible measurement is refused beside its field', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createUser(server, { age: 16 }), '/profile');

  await pressButton(page, 'Add measurement');
  await page.getByLabel('Result (mph)').fill('680');
  await page.getByLabel('Measured by').fill('Coach Luis');
  await pressButton(page, 'Save');
  await expect(page.getByText('outside the range')).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel('Result (mph)').fill('68,5');
  await pressButton(page, 'Save');
  await expect(page.getByText('Exit velocity · 68.5 mph')).toBeVisible();
});

test('an attended camp goes on the resume with one tap', async ({
  server,
  openApp,
}) => {
  const player = await createUser(server, { age: 16 });
  const camp = await createEvent(server, await createUser(server), {
    type: 'camp',
    title: 'Speed camp',
  });
  await joinEvent(player, camp);
  server.clock.advanceTime(4 * DAY_MS);
  const page = await openApp(player, '/profile');

  await pressButton(page, 'Add Speed camp to your resume');
  await pressButton(page, 'Edit Speed camp');

  await expect(page.getByLabel('Camp name')).toHaveValue('Speed camp');
  await expectAccessible(page);
});

test('a coach edits the name and shows a phone number', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createUser(server), '/profile');

  await pressButton(page, 'Edit profile');
  await page.getByLabel('Display name').fill('Dana Whitfield');
  await page.getByRole('textbox', { name: 'Phone' }).fill('972-555-0142');
  await page.getByRole('switch', { name: 'Show on my profile' }).click();
  await expectAccessible(page);
  await pressButton(page, 'Save');

  await expect(
    page.getByRole('heading', { name: 'Dana Whitfield' }),
  ).toBeVisible();
  await expect(page.getByRole('link', { name: '972-555-0142' })).toBeVisible();
});

test('a player enters positions and recruiting facts', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createUser(server, { age: 16 }), '/profile');

  await pressButton(page, 'Add your positions');
  await page.getByRole('checkbox', { name: 'Shortstop' }).click();
  await page.getByRole('checkbox', { name: 'Second base' }).click();
  await page.getByLabel('Graduation year').fill('2029');
  await page.getByLabel('GPA').fill('4');
  await expectAccessible(page);
  await pressButton(page, 'Save');

  await expect(page.getByText('Shortstop · Second base')).toBeVisible();
  await expect(page.getByText('Class of 2029 · GPA 4.0')).toBeVisible();
});
