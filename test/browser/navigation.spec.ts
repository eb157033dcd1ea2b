import { createUser } from '../server/support/users';
import { expect, expectAccessible, test } from './support';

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
