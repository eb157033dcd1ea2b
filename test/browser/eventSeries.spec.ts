import { createEvent, getEvent, joinEvent } from '../server/support/events';
import { createUser } from '../server/support/users';
import { expect, test } from './support';
import { getButton, getDialogButton, getSelect } from './support/controls';
import { fillRequiredFields, getEventCards } from './support/events';

test('an instructor fills a twelve-week class of eight', async ({
  server,
  openApp,
}) => {
  const instructor = await createUser(server, { role: 'instructor' });
  const instructorPage = await openApp(instructor, '/event-form');
  await expect(
    instructorPage.getByRole('radio', { name: 'Class' }),
  ).toBeChecked();
  await fillRequiredFields(instructorPage, 'Hitting lab');
  await instructorPage.getByRole('textbox', { name: 'Capacity' }).fill('8');
  await getSelect(instructorPage, 'Repeat weekly').selectOption('12 weeks');
  await getButton(instructorPage, 'Save').click();
  await expect(getButton(instructorPage, /^Weekly series/)).toContainText(
    'Week 1 of 12',
  );

  const { body: listing } = await instructor.get('/events');
  const [firstDate] = listing.items;
  for (let index = 0; index < 7; index++) {
    await joinEvent(await createUser(server, { age: 15 }), firstDate, {
      scope: 'series',
    });
  }

  const playerPage = await openApp(await createUser(server, { age: 15 }));
  await expect(getEventCards(playerPage)).toHaveAccessibleName(
    /Hitting lab.*1 spot left/,
  );
  await getEventCards(playerPage).click();
  await getButton(playerPage, 'Join').click();
  await playerPage
    .getByRole('radio', { name: 'This and later dates (12 in all)' })
    .click();
  await getDialogButton(playerPage, 'Join').click();

  await expect(
    playerPage.getByText('Signed up for 12 of 12 dates.'),
  ).toBeVisible();
  const { seriesDates } = await getEvent(instructor, firstDate);
  expect(seriesDates.map(date => date.status)).toEqual(Array(12).fill('full'));
});

test('the host cancels the rest of a series from its third date', async ({
  server,
  openApp,
}) => {
  const instructor = await createUser(server, { role: 'instructor' });
  const event = await createEvent(server, instructor, {
    type: 'class',
    repeatWeeks: 4,
  });
  const page = await openApp(instructor, `/events/${event.id}`);

  await getButton(page, /^Weekly series/).click();
  await page.getByRole('dialog').getByRole('radio').nth(2).click();
  await expect(getButton(page, /^Weekly series/)).toContainText('Week 3 of 4');
  await getButton(page, 'Cancel event').click();
  await page
    .getByRole('radio', { name: 'This and later dates (2 in all)' })
    .click();
  await getDialogButton(page, 'Cancel event').click();

  await expect(page.getByText('Class · Cancelled')).toBeVisible();
  const { seriesDates } = await getEvent(instructor, event);
  expect(seriesDates.map(date => date.status)).toEqual([
    'open',
    'open',
    'cancelled',
    'cancelled',
  ]);
});
