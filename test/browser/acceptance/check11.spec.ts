import { createEvent, joinEvent } from '../../server/support/events';
import { createUser } from '../../server/support/users';
import { expect, expectAccessible, test } from '../support';
import { getButton, getDialogButton } from '../support/controls';
import { getEventCard, openSchedule } from '../support/events';

test('acceptance check 11: a cancellation notifies the attendee and shows in their list', async ({
  server,
  openApp,
}) => {
  const coach = await createUser(server);
  const player = await createUser(server, { age: 15 });
  const event = await createEvent(server, coach);
  await joinEvent(player, event);
  const coachPage = await openApp(coach, `/events/${event.id}`);

  await getButton(coachPage, 'Cancel event').click();
  await getDialogButton(coachPage, 'Cancel event').click();
  await expect(coachPage.getByText('Tryout · Cancelled')).toBeVisible();

  const playerPage = await openApp(player, '/notifications');
  await expect(
    playerPage.getByRole('button', { name: /Event cancelled/ }).first(),
  ).toContainText(event.title);
  await getButton(playerPage, 'Back').click();
  await openSchedule(playerPage, 'Attending');
  await expect(getEventCard(playerPage, event.title)).toContainText(
    'Cancelled',
  );
  await expectAccessible(playerPage);
});
