import { createUser } from '../../server/support/users';
import { expect, expectAccessible, test } from '../support';
import { getButton, getSelect } from '../support/controls';
import {
  fillRequiredFields,
  getEventCard,
  openSchedule,
} from '../support/events';

test('acceptance check 2: a new tryout is open in Discover and in the Hosting list', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createUser(server));

  await getButton(page, 'Create event').click();
  await page.getByRole('radio', { name: 'Tryout' }).click();
  await fillRequiredFields(page, 'Hawks tryout');
  await getSelect(page, 'Min age').selectOption('14');
  await getSelect(page, 'Max age').selectOption('16');
  await page.getByRole('textbox', { name: 'Capacity' }).fill('2');
  await expectAccessible(page);
  await getButton(page, 'Save').click();

  await expect(
    page.getByRole('heading', { name: 'Hawks tryout' }),
  ).toBeVisible();
  await expect(page.getByText(/^Ages 14–16 · born/)).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Back').click();
  await expect(getEventCard(page, 'Hawks tryout')).toHaveAccessibleName(
    /2 spots left/,
  );
  await openSchedule(page, 'Hosting');
  await expect(getEventCard(page, 'Hawks tryout')).toContainText(
    'Tryout · Open',
  );
  await expectAccessible(page);
});
