import { createEvent, getEvent } from '../server/support/events';
import { createChild, createUser } from '../server/support/users';
import { expect, expectAccessible, test } from './support';
import { getButton, getDialogButton, getSelect } from './support/controls';
import { fillRequiredFields, getEventCard, selectHour } from './support/events';

async function listHostedEvents(user) {
  const { body } = await user.get('/me/events?as=hosting');
  return body.items;
}

test('a New York tryout posted on a Denver phone keeps New York time', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createUser(server), '/event-form', {
    timezoneId: 'America/Denver',
  });

  await fillRequiredFields(page, 'Empire tryout', 'New York');
  await selectHour(page, 'Starts', '9 AM');
  await getButton(page, 'Save').click();

  await expect(page.getByText(/9:00\sAM – 11:00\sAM E[SD]T/)).toBeVisible();
});

test('a save pressed offline is not sent when the network returns', async ({
  server,
  site,
  openApp,
}) => {
  const coach = await createUser(server);
  const page = await openApp(coach, '/event-form');
  await fillRequiredFields(page, 'Rainy day tryout');
  const offlineBanner = page.getByText('You’re offline', { exact: true });
  await site.setApiReachable(false);
  await expect(offlineBanner).toBeVisible();

  await getButton(page, 'Save').click();
  await expect(
    page.getByText('Try again when you’re connected.'),
  ).toBeInViewport();
  await site.setApiReachable(true);
  await expect(offlineBanner).toBeHidden();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(
    'Rainy day tryout',
  );
  expect(await listHostedEvents(coach)).toEqual([]);
});

test('saving again after a lost response creates one event', async ({
  server,
  openApp,
}) => {
  const coach = await createUser(server);
  const page = await openApp(coach, '/event-form');
  await fillRequiredFields(page, 'Hawks tryout');
  await page.route(
    '**/api/events',
    async route => {
      await route.fetch();
      await route.fulfill({ status: 500 });
    },
    { times: 1 },
  );

  await getButton(page, 'Save').click();
  await expect(page.getByText('Something went wrong.')).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(
    page.getByRole('heading', { name: 'Hawks tryout' }),
  ).toBeVisible();
  expect(await listHostedEvents(coach)).toHaveLength(1);
});

test('an invalid form scrolls to its first error', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createUser(server), '/event-form', {
    viewport: { width: 320, height: 568 },
  });
  await page.getByRole('textbox', { name: 'Title' }).fill('Go');
  await page.getByRole('textbox', { name: 'Capacity' }).fill('ten');

  await getButton(page, 'Save').click();

  await expect(page.getByText('Use at least 3 characters.')).toBeInViewport();
  await expect(page.getByText('Enter a number.')).toBeVisible();
  await expectAccessible(page);
});

test('leaving a changed form asks first', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server), '/event-form');
  await page.getByRole('textbox', { name: 'Title' }).fill('Draft');

  await getButton(page, 'Cancel').click();
  await getDialogButton(page, 'Keep editing').click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(
    'Draft',
  );

  await getButton(page, 'Cancel').click();
  await getDialogButton(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
});

test('an edit changes the time and keeps the other fields', async ({
  server,
  openApp,
}) => {
  const coach = await createUser(server);
  const fields = {
    capacity: 12,
    feeNote: '$25',
    level: 'AA',
    address: '100 Main St',
  };
  const event = await createEvent(server, coach, fields);
  const page = await openApp(coach, `/events/${event.id}`);

  await getButton(page, 'Edit').click();
  await selectHour(page, 'Starts', '7 AM');
  await selectHour(page, 'Ends', '10 AM');
  await getButton(page, 'Save').click();

  await expect(page.getByText('7:00 AM – 10:00 AM')).toBeVisible();
  expect(await getEvent(coach, event)).toMatchObject(fields);
});

test('Duplicate copies an event for another division', async ({
  server,
  openApp,
}) => {
  const coach = await createUser(server);
  const event = await createEvent(server, coach, { classLevel: '15U' });
  const page = await openApp(coach, `/events/${event.id}`);

  await getButton(page, 'Duplicate').click();
  await getSelect(page, 'Class').selectOption('12U');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Your event is live.')).toBeVisible();
  const summaries = (await listHostedEvents(coach)).map(
    ({ title, classLevel, ageMin }) => `${title} ${classLevel} from ${ageMin}`,
  );
  expect(summaries.sort()).toEqual([
    'Summer tryout 12U from 11',
    'Summer tryout 15U from 14',
  ]);
});

test('a parent posts the availability of the chosen child', async ({
  server,
  openApp,
}) => {
  const parent = await createUser(server, { role: 'parent' });
  await createChild(server, parent, { displayName: 'Anika', age: 10 });
  const page = await openApp(parent, '/event-form');

  await page.getByRole('radio', { name: 'Anika' }).click();
  await getSelect(page, 'Position').selectOption('Catcher');
  await getButton(page, 'Save').click();

  await expect(
    page.getByRole('heading', { name: 'Catcher available to sub' }),
  ).toBeVisible();
  await expect(page.getByText(/^Age 10 · born/)).toBeVisible();
});

test('a save that finishes after the form was left does not navigate', async ({
  server,
  openApp,
}) => {
  const page = await openApp(
    await createUser(server, { age: 25 }),
    '/event-form',
  );
  const heldRoute = new Promise(resolve =>
    page.route('**/api/events', resolve),
  );
  await getButton(page, 'Save').click();
  await getButton(page, 'Cancel').click();

  await (await heldRoute).continue();

  await expect(getEventCard(page, 'Player available to sub')).toBeVisible();
});
