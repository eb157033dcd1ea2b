import { DAY_MS } from '@contract/time';
import { buildEventTimes, createEvent } from '../../server/support/events';
import { createUser, PLANO } from '../../server/support/users';
import { expect, expectAccessible, test } from '../support';
import { getEventCards, selectFilter } from '../support/events';

const LATITUDE_33_KM_NORTH = PLANO.lat + 0.3;

test('acceptance check 7: softball, 14U and 25 km show only the matches, by start time', async ({
  server,
  openApp,
}) => {
  const coach = await createUser(server);
  for (const fields of [
    { title: 'Later match', ...buildEventTimes(server, 5 * DAY_MS) },
    { title: 'Earlier match', ...buildEventTimes(server, 2 * DAY_MS) },
    { title: 'Other sport', sport: 'baseball' },
    { title: 'Other class', classLevel: '16U' },
    { title: 'Too far', lat: LATITUDE_33_KM_NORTH },
  ]) {
    await createEvent(server, coach, {
      sport: 'softball',
      classLevel: '14U',
      ...fields,
    });
  }
  const page = await openApp(await createUser(server, { age: 14 }));
  await expect(getEventCards(page)).toHaveCount(5);

  await selectFilter(page, 'Sport', 'Softball');
  await selectFilter(page, 'Class', '14U');
  await selectFilter(page, 'Distance', '25 km · 16 mi');

  await expect(getEventCards(page)).toHaveText([
    /Earlier match/,
    /Later match/,
  ]);
  await expectAccessible(page);
});
