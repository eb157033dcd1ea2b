import { createUser } from '../../server/support/users';
import { expect, expectAccessible, test } from '../support';
import { getThread, typeAndSend } from '../support/chat';

test('acceptance check 10: following raises the count, and a message reaches its thread', async ({
  server,
  openApp,
}) => {
  const coach = await createUser(server, { displayName: 'Dana Whitfield' });
  const player = await createUser(server, {
    displayName: 'Maya Torres',
    age: 15,
  });
  const coachPage = await openApp(coach);
  const playerPage = await openApp(player, `/people/${coach.id}`);

  await playerPage.getByRole('button', { name: /^Follow\b/ }).click();
  await playerPage
    .getByRole('dialog')
    .getByRole('button', { name: 'Follow' })
    .click();
  await expect(
    playerPage.getByRole('button', { name: /^1 follower/i }),
  ).toBeVisible();
  await playerPage
    .getByRole('button', { name: 'Message Dana Whitfield' })
    .click();
  await typeAndSend(playerPage, 'Hi');
  await expect(getThread(playerPage).getByText('Sent')).toBeVisible();

  await coachPage.getByRole('tab', { name: 'Profile' }).click();
  await expect(
    coachPage.getByRole('button', { name: /^1 follower/i }),
  ).toBeVisible();
  await coachPage.getByRole('tab', { name: 'Messages, 1 unread' }).click();
  const row = coachPage.getByRole('button', {
    name: /^Maya Torres.* Hi 1 unread$/,
  });
  await expect(row).toBeVisible();
  await expectAccessible(coachPage);
  await row.click();
  await expect(getThread(coachPage).getByText('Hi')).toBeVisible();
  await expect(getThread(playerPage).getByText('Read')).toBeVisible();
  await expectAccessible(coachPage);

  await coachPage.goBack();
  await expect(
    coachPage.getByRole('tab', { name: 'Messages', exact: true }),
  ).toBeVisible();
});
