import { DAY_MS, HOUR_MS } from '@contract/time';
import {
  buildEventTimes,
  createEvent,
  joinEvent,
} from '../server/support/events';
import { createChild, createUser } from '../server/support/users';
import { expect, expectAccessible, test } from './support';
import { getButton, getSelect } from './support/controls';
import { getEventCard, getEventCards, openSchedule } from './support/events';

test('the filter sheet narrows Discover by age, level and pitch style', async ({
  server,
  openApp,
}) => {
  const coach = await createUser(server);
  for (const fields of [
    { title: 'The match' },
    { title: 'Other level', level: 'A' },
    { title: 'Other style', pitchStyle: 'slowpitch' },
    { title: 'Other ages', ageMin: 8, ageMax: 10 },
  ]) {
    await createEvent(server, coach, {
      sport: 'softball',
      level: 'B',
      pitchStyle: 'fastpitch',
      ...fields,
    });
  }
  const page = await openApp(coach);

  await getButton(page, 'Filters').click();
  await getSelect(page, 'Level').selectOption('B');
  await getSelect(page, 'Pitch style').selectOption('Fastpitch');
  await getSelect(page, 'Min age').selectOption('15');
  await expectAccessible(page);
  await getButton(page, 'Show events').click();

  await expect(getEventCards(page)).toHaveText([/The match/]);
});

test('the Following chip keeps the events of followed hosts', async ({
  server,
  openApp,
}) => {
  const followedCoach = await createUser(server);
  await createEvent(server, followedCoach, { title: 'Followed tryout' });
  await createEvent(server, await createUser(server));
  const player = await createUser(server, { age: 25 });
  await player.post('/follows', { followeeId: followedCoach.id });
  const page = await openApp(player);

  await page.getByRole('checkbox', { name: 'Following' }).click();

  await expect(getEventCards(page)).toHaveText([/Followed tryout/]);
});

test('scrolling Discover loads the next page', async ({ server, openApp }) => {
  const coach = await createUser(server);
  for (let number = 1; number <= 22; number++) {
    await createEvent(server, coach, {
      title: `Tryout #${number}.`,
      ...buildEventTimes(server, DAY_MS + number * HOUR_MS),
    });
  }
  const page = await openApp(coach);
  await getEventCard(page, 'Tryout #1.').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getEventCard(page, 'Tryout #22.')).toBeVisible({
      timeout: 200,
    });
  }).toPass({ intervals: [100] });
});

test('My Events names each child and marks their overlapping events', async ({
  server,
  openApp,
}) => {
  const coach = await createUser(server);
  const parent = await createUser(server, { role: 'parent' });
  await joinEvent(
    await createChild(server, parent, { displayName: 'Anika' }),
    await createEvent(server, coach, { title: 'Infield camp' }),
  );
  await joinEvent(
    await createChild(server, parent, { displayName: 'Rohan' }),
    await createEvent(server, coach, { title: 'Hitting lab' }),
  );
  const page = await openApp(parent);

  await openSchedule(page, 'Attending');

  await expect(getEventCard(page, 'Infield camp')).toHaveAccessibleName(
    /Overlaps another event Anika/,
  );
  await expect(getEventCard(page, 'Hitting lab')).toHaveAccessibleName(
    /Overlaps another event Rohan/,
  );
});

test('selecting a marked day in My Events lists only that day', async ({
  server,
  openApp,
}) => {
  const coach = await createUser(server);
  await createEvent(server, coach, {
    title: 'Current tryout',
    ...buildEventTimes(server, 0),
  });
  await createEvent(server, coach, { title: 'Later tryout' });
  const page = await openApp(coach);
  await openSchedule(page, 'Hosting');
  await expect(getEventCards(page)).toHaveCount(2);

  await page
    .getByRole('radio', { name: /, Hosting$/ })
    .first()
    .click();

  await expect(getEventCards(page)).toHaveText([/Current tryout/]);
});
