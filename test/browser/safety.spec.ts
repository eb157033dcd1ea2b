import { getBirthYear } from '@contract/age';
import {
  createConversation,
  openConversation,
  sendMessages,
} from '../server/support/chat';
import { createModerator, createReport } from '../server/support/reports';
import { createUser } from '../server/support/users';
import { expect, expectAccessible, test } from './support';
import { getThread } from './support/chat';
import { pressButton } from './support/controls';

const LONG_PRESS_MS = 700;

function confirmAction(page, name: string) {
  return pressButton(page.getByRole('dialog', { name: '?' }), name);
}

test('blocking from a thread hides it until the block is undone', async ({
  server,
  openApp,
}) => {
  const { sender, reader, conversationId } = await createConversation(server);
  await sendMessages(server, sender, conversationId, ['Buy my bats']);
  const page = await openApp(reader, `/conversations/${conversationId}`);

  await pressButton(page, 'Report or block');
  await pressButton(page, 'Block');
  await confirmAction(page, 'Block');
  await page.getByRole('tab', { name: 'Messages' }).click();
  await expect(page.getByText('No messages yet')).toBeVisible();

  await page.goto('/settings/blocked');
  await expect(page.getByText('Dana Whitfield')).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Unblock Dana Whitfield');
  await confirmAction(page, 'Unblock');
  await expect(page.getByText('You haven’t blocked anyone.')).toBeVisible();
  await page.goto('/messages');
  await expect(
    page.getByRole('button', { name: /Coach.*Buy my bats/ }),
  ).toBeVisible();
});

test('an adult taken out of the circle is offered a new request', async ({
  server,
  openApp,
}) => {
  const coach = await createUser(server);
  const teen = await createUser(server, { age: 15 });
  const conversationId = await openConversation(teen, coach);
  await sendMessages(server, teen, conversationId, ['Hi']);
  const teenPage = await openApp(teen, '/settings/circle');
  await expect(teenPage.getByText('Dana Coach')).toBeVisible();
  await expectAccessible(teenPage);

  await pressButton(teenPage, 'Remove Dana Coach');
  await confirmAction(teenPage, 'Remove');
  await expect(
    teenPage.getByText('Nobody is in this circle yet.'),
  ).toBeVisible();

  const coachPage = await openApp(coach, `/conversations/${conversationId}`);
  await pressButton(coachPage, 'Send a request');
  await expect(
    coachPage.getByText('Request sent. To keep young players safe'),
  ).toBeVisible();
});

test('a moderator removes a reported message from the open thread', async ({
  server,
  openApp,
}) => {
  const { sender, reader, conversationId } = await createConversation(server);
  await sendMessages(server, sender, conversationId, [
    'You throw like a potato',
  ]);
  const page = await openApp(reader, `/conversations/${conversationId}`);

  await getThread(page).getByRole('button').click({ delay: LONG_PRESS_MS });
  await pressButton(page, 'Report message');
  await page.getByRole('radio', { name: 'Bullying or harassment' }).click();
  await expectAccessible(page);
  await pressButton(page, 'Send report');
  await expect(page.getByText('A moderator will take a look.')).toBeVisible();

  const moderatorPage = await openApp(
    await createModerator(server),
    '/settings/reports',
  );
  await expect(
    moderatorPage.getByText('You throw like a potato'),
  ).toBeVisible();
  await expectAccessible(moderatorPage);
  await pressButton(moderatorPage, 'Take action');
  await pressButton(moderatorPage, 'Remove content');
  await confirmAction(moderatorPage, 'Remove content');

  await expect(
    moderatorPage.getByText('No reports are waiting.'),
  ).toBeVisible();
  await expect(
    getThread(page).getByText('Removed by a moderator'),
  ).toBeVisible();
});

test('a report is dismissed after a confirmation', async ({
  server,
  openApp,
}) => {
  await createReport(
    await createUser(server),
    'profile',
    await createUser(server),
    'spam',
  );
  const page = await openApp(
    await createModerator(server),
    '/settings/reports',
  );

  await pressButton(page, 'Dismiss');
  await confirmAction(page, 'Dismiss');

  await expect(page.getByText('No reports are waiting.')).toBeVisible();
});

test('a corrected birth year signs out a child and is recorded', async ({
  server,
  openApp,
}) => {
  const child = await createUser(server, { age: 15 });
  await createReport(
    await createUser(server),
    'profile',
    child,
    'false_identity',
  );
  const birthYear = getBirthYear(11, server.clock.now());
  const childPage = await openApp(child);
  await expect(childPage.getByRole('tab', { name: 'Messages' })).toBeVisible();
  const page = await openApp(
    await createModerator(server),
    '/settings/reports',
  );

  await pressButton(page, 'Take action');
  await pressButton(page, 'Correct birth year');
  await page
    .getByRole('textbox', { name: 'Birth year' })
    .fill(String(birthYear));
  await pressButton(page, 'Save');

  await expect(childPage.getByRole('tab', { name: 'Messages' })).toBeHidden();
  await page.getByText('Resolved', { exact: true }).click();
  await expect(
    page.getByText(`Birth year corrected · ${birthYear} · Morgan Ellis`),
  ).toBeVisible();
});
