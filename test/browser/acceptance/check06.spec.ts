import { createEvent, joinEvent } from '../../server/support/events';
import { createUser } from '../../server/support/users';
import { expect, test } from '../support';
import { getButton, getDialogButton } from '../support/controls';
import { getEventCard } from '../support/events';

test('acceptance check 6: Join is disabled on a full event until an attendee leaves', async ({
  server,
  openApp,
}) => {
  const event = await createEvent(server, await createUser(server), {
    capacity: 2,
  });
  const leavingPlayer = await createUser(server, { age: 15 });
  await joinEvent(leavingPlayer, event);
  await joinEvent(await createUser(server, { age: 15 }), event);

  const page = await openApp(
    await createUser(server, { age: 15 }),
    `/events/${event.id}`,
  );
  await expect(page.getByText('Tryout · Full')).toBeVisible();
  await expect(getButton(page, 'Join')).toBeDisabled();

  const leavingPage = await openApp(leavingPlayer, `/events/${event.id}`);
  await getButton(leavingPage, 'Leave').click();
  await getDialogButton(leavingPage, 'Leave').click();
  await expect(leavingPage.getByText('1 of 2 going')).toBeVisible();

  await getButton(page, 'Back').click();
  await getEventCard(page, event.title).click();
  await expect(getButton(page, 'Join')).toBeEnabled();
});
