import { createEvent } from '../server/support/events';
import { createUser } from '../server/support/users';
import { expect, expectAccessible, test } from './support';
import {
  signInWithCode,
  fillPlayerProfile,
  finishOnboarding,
} from './support/signUp';

test('a tab opens its page and updates the URL', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createUser(server));

  await page.getByRole('tab', { name: 'Messages' }).click();

  await expect(page.getByRole('heading', { name: 'Messages' })).toBeVisible();
  await expect(page).toHaveURL('/messages');
  await expectAccessible(page);
});

test('a link that is opened signed out opens after sign-up', async ({
  server,
  openApp,
}) => {
  const event = await createEvent(server, await createUser(server));
  const page = await openApp(null, `/events/${event.id}`);

  await signInWithCode(page, server);
  await fillPlayerProfile(page, 'Ray Bollinger', 1986);
  await finishOnboarding(page);

  await expect(page.getByRole('heading', { name: event.title })).toBeVisible();
});
