import { createEvent } from '../../server/support/events';
import { recordPushes } from '../../server/support/notifications';
import { createUser } from '../../server/support/users';
import { expect, expectAccessible, test } from '../support';
import {
  getBanners,
  getBell,
  getUnreadRows,
  TRYOUT_ALERT_SETTINGS,
  waitForSocket,
} from '../support/notifications';

test('acceptance check 3: a nearby player of 15 gets one push and one entry, and the host gets none', async ({
  server,
  openApp,
}) => {
  const coach = await createUser(server);
  const player = await createUser(server, { age: 15 });
  await coach.patch('/me', TRYOUT_ALERT_SETTINGS);
  await player.patch('/me', TRYOUT_ALERT_SETTINGS);
  const listCoachPushes = await recordPushes(server, coach);
  const listPlayerPushes = await recordPushes(server, player);
  const page = await openApp(player);
  await waitForSocket(server);

  await createEvent(server, coach, { ageMin: 14, ageMax: 16, capacity: 2 });

  await expect(getBanners(page)).toHaveText([/Tryout nearby.*Summer tryout/]);
  await expect(getBell(page)).toHaveAccessibleName('Notifications, 1 unread');
  await getBell(page).click();
  await expect(getUnreadRows(page)).toHaveText([/Summer tryout.*6\.2 mi/]);
  await expectAccessible(page);
  expect(await listPlayerPushes()).toHaveLength(1);

  const coachPage = await openApp(coach, '/notifications');
  await expect(coachPage.getByText('will show up here')).toBeVisible();
  expect(await listCoachPushes()).toEqual([]);
});
