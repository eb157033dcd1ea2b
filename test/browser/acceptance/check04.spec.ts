import { createEvent } from '../../server/support/events';
import { recordPushes } from '../../server/support/notifications';
import { createUser } from '../../server/support/users';
import { expect, test } from '../support';
import { TRYOUT_ALERT_SETTINGS } from '../support/notifications';

test('acceptance check 4: a player of 19 with the same settings is not alerted', async ({
  server,
  openApp,
}) => {
  const matchingPlayer = await createUser(server, { age: 15 });
  const olderPlayer = await createUser(server, { age: 19 });
  await matchingPlayer.patch('/me', TRYOUT_ALERT_SETTINGS);
  await olderPlayer.patch('/me', TRYOUT_ALERT_SETTINGS);
  const listMatchingPushes = await recordPushes(server, matchingPlayer);
  const listOlderPushes = await recordPushes(server, olderPlayer);

  await createEvent(server, await createUser(server), {
    ageMin: 14,
    ageMax: 16,
  });

  expect(await listMatchingPushes()).toHaveLength(1);
  expect(await listOlderPushes()).toEqual([]);
  const page = await openApp(olderPlayer, '/notifications');
  await expect(page.getByText('will show up here')).toBeVisible();
});
