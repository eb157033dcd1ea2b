import { createEvent } from '../../server/support/events';
import { createUser } from '../../server/support/users';
import { expect, expectAccessible, test } from '../support';
import { getButton } from '../support/controls';
import { getEventCard, openSchedule } from '../support/events';

test('acceptance check 5: joining lists the event, notifies the host and counts the player', async ({
  server,
  openApp,
}) => {
  const coach = await createUser(server);
  const player = await createUser(server, {
    age: 15,
    displayName: 'Maya Torres',
  });
  const event = await createEvent(server, coach, { capacity: 2 });
  const playerPage = await openApp(player, `/events/${event.id}`);

  await getButton(playerPage, 'Join').click();

  await expect(getButton(playerPage, 'Leave')).toBeVisible();
  await expectAccessible(playerPage);
  await getButton(playerPage, 'Back').click();
  await openSchedule(playerPage, 'Attending');
  await expect(getEventCard(playerPage, event.title)).toContainText('Joined');

  const coachPage = await openApp(coach, '/notifications');
  await coachPage
    .getByRole('button', { name: /Maya Torres joined/ })
    .first()
    .click();
  await expect(
    coachPage.getByText('1 of 2 going', { exact: true }),
  ).toBeVisible();
  await getButton(coachPage, 'Attendees').click();
  await expect(getButton(coachPage, 'Message Maya Torres')).toBeVisible();
});
