import type { Page, Route } from '@playwright/test';

import { createEvent } from '../server/support/events';
import { addSectionItem } from '../server/support/people';
import { buildCalendar } from '../server/support/scheduleFiles';
import { createUser } from '../server/support/users';
import { expect, expectAccessible, test } from './support';
import { getBanners, waitForSocket } from './support/notifications';

const NEXT_YEAR = new Date().getFullYear() + 1;

async function chooseFile(page: Page, name: string, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

test('a season of forty games is imported once', async ({
  server,
  openApp,
}) => {
  const season = buildCalendar([
    [
      'UID:1',
      'SUMMARY:Thunder @ Storm',
      `DTSTART:${NEXT_YEAR}0301T180000`,
      'RRULE:FREQ=WEEKLY;COUNT=40',
    ],
  ]);
  const page = await openApp(
    await createUser(server, { role: 'team' }),
    '/profile',
  );

  await page.getByRole('button', { name: 'Import schedule' }).click();
  await expectAccessible(page);
  await chooseFile(page, 'season.ics', season);
  await page.getByRole('button', { name: 'Add 40 games' }).click();
  await page.getByRole('button', { name: 'Full schedule (40)' }).click();
  await expect(
    page.getByRole('button', { name: 'Edit at Storm' }).nth(6),
  ).toBeVisible();
  await expectAccessible(page);

  await page.goBack();
  await page.getByRole('button', { name: 'Import schedule' }).click();
  await chooseFile(page, 'season.ics', season);
  await expect(
    page.getByText('Already on your schedule').first(),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'No games to add' }),
  ).toBeDisabled();
});

test('ambiguous and incomplete rows are corrected in the preview', async ({
  server,
  openApp,
}) => {
  const team = await createUser(server, { role: 'team' });
  await addSectionItem(team, 'games', {
    opponent: 'Wave',
    startAt: `${NEXT_YEAR}-04-03T16:00`,
  });
  const page = await openApp(team, '/profile/import');
  const rows = [
    'Spring schedule',
    'DATE;TIME;OPPONENT',
    `4/5/${NEXT_YEAR};4 pm;`,
    `4/6/${NEXT_YEAR};TBD;Heat`,
    `4/7/${NEXT_YEAR};7:30;Wave`,
  ];

  await chooseFile(page, 'season.csv', rows.join('\r\n'));
  await page.getByRole('button', { name: 'April 5' }).click();
  await page.getByRole('button', { name: 'Include as “Time TBA”' }).click();
  await page.getByRole('button', { name: 'Include as PM' }).click();
  await page.getByRole('button', { name: /^Moved from .*Apr 3/ }).click();
  await expect(page.getByText('Row 3: No opponent is named.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Fix: Row 3' }).click();
  await page.getByLabel('Opponent').fill('Storm');
  await page.getByRole('button', { name: 'Use this game' }).click();
  await page.getByRole('button', { name: 'Add 3 games' }).click();
  await expect(page.getByText('3 games are on your schedule')).toBeVisible();

  expect((await team.get('/games')).body.items).toMatchObject([
    { opponent: 'Storm', startLocal: `${NEXT_YEAR}-04-05T16:00` },
    { opponent: 'Heat', startLocal: null, date: `${NEXT_YEAR}-04-06` },
    { opponent: 'Wave', startLocal: `${NEXT_YEAR}-04-07T19:30` },
  ]);
});

test('a slow save closes the import and not a page opened above it', async ({
  server,
  openApp,
}) => {
  const page = await openApp(
    await createUser(server, { age: 15 }),
    '/profile/import',
  );
  await waitForSocket(server);
  const saveRoutes: Route[] = [];
  await page.route('**/games/batch', route => saveRoutes.push(route));
  await chooseFile(
    page,
    'season.csv',
    `Date,Time,Opponent\n${NEXT_YEAR}-04-15,4 pm,Storm`,
  );
  await page.getByRole('button', { name: 'Add 1 game' }).click();
  const event = await createEvent(server, await createUser(server));
  await getBanners(page).click();
  await expect(page).toHaveURL(`/events/${event.id}`);

  await saveRoutes[0].continue();

  await expect(page.getByText('on your schedule')).toBeVisible();
  await expect(page.getByText('season.csv')).toHaveCount(0);
  await expect(page.getByRole('heading', { name: event.title })).toBeVisible();
});
