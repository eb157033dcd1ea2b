import { createEvent } from '../../server/support/events';
import { createUser } from '../../server/support/users';
import { expect, test } from '../support';
import { getButton } from '../support/controls';
import { getEventCard } from '../support/events';

test('acceptance check 12: offline, Discover shows cached results and saving is blocked', async ({
  server,
  site,
  openApp,
}) => {
  const coach = await createUser(server);
  const event = await createEvent(server, coach);
  const page = await openApp(coach);
  await expect(getEventCard(page, event.title)).toContainText('0 mi');

  await site.setApiReachable(false);

  await expect(page.getByText('You’re offline', { exact: true })).toBeVisible();
  await expect(getEventCard(page, event.title)).toBeVisible();

  await getButton(page, 'Create event').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Offline tryout');
  await getButton(page, 'Save').click();
  await expect(
    page.getByText('You’re offline. Try again when you’re connected.'),
  ).toBeInViewport();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(
    'Offline tryout',
  );
});
