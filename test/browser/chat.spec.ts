import { SECOND_MS } from '@contract/time';
import {
  createConversation,
  generateTexts,
  listMessages,
  openConversation,
  sendMessages,
} from '../server/support/chat';
import { linkGuardian } from '../server/support/family';
import { createChild, createUser } from '../server/support/users';
import { expect, expectAccessible, test } from './support';
import {
  getComposer,
  getThread,
  proxySocket,
  typeAndSend,
} from './support/chat';
import { getDialogButton, pressButton } from './support/controls';
import { getBanners } from './support/notifications';

/** Scrolls to the start of the thread, and returns the text of every bubble, oldest first. */
async function readWholeThread(page, firstText: string) {
  const thread = getThread(page);
  const seenTexts = new Set<string>();
  await expect
    .poll(
      async () => {
        const texts = await thread.getByRole('button').allTextContents();
        expect(new Set(texts).size).toBe(texts.length);
        texts.forEach(text => seenTexts.add(text));
        await thread.evaluate(list => list.scrollBy(0, list.clientHeight));
        return seenTexts.has(firstText);
      },
      { intervals: [50], timeout: 30_000 },
    )
    .toBe(true);
  return [...seenTexts].reverse();
}

test('a thread shows 120 missed messages once and in order after a reconnect', async ({
  server,
  site,
  openApp,
}) => {
  const { sender, reader, conversationId } = await createConversation(server);
  await sendMessages(server, sender, conversationId, ['Before']);
  const page = await openApp(reader, `/conversations/${conversationId}`);
  await expect(getThread(page).getByText('Before')).toBeVisible();

  await site.setApiReachable(false);
  await sendMessages(server, sender, conversationId, generateTexts(120));
  await site.setApiReachable(true);

  await expect(getThread(page).getByText('Message 120')).toBeVisible();
  expect(await readWholeThread(page, 'Before')).toEqual([
    'Before',
    ...generateTexts(120),
  ]);
});

test('a thread loads older pages as it scrolls up', async ({
  server,
  openApp,
}) => {
  const { sender, reader, conversationId } = await createConversation(server);
  await sendMessages(server, sender, conversationId, generateTexts(60));
  const page = await openApp(reader, `/conversations/${conversationId}`);
  expect(await readWholeThread(page, 'Message 1')).toEqual(generateTexts(60));
});

test('a thread fetches a message whose frame was lost', async ({
  server,
  openApp,
}) => {
  const { sender, reader, conversationId } = await createConversation(server);
  await sendMessages(server, sender, conversationId, ['First']);
  const page = await openApp(reader, `/conversations/${conversationId}`);
  const proxy = await proxySocket(page);

  proxy.shouldDropFrame = frameJson => frameJson.includes('Second');
  await sendMessages(server, sender, conversationId, ['Second', 'Third']);

  await expect(getThread(page).getByRole('button')).toHaveText([
    'Third',
    'Second',
    'First',
  ]);
});

test('a push for the open thread shows its message instead of a banner', async ({
  server,
  openApp,
}) => {
  const { sender, reader, conversationId } = await createConversation(server);
  const page = await openApp(reader, `/conversations/${conversationId}`);
  const proxy = await proxySocket(page);

  proxy.shouldDropFrame = frameJson => frameJson.includes('message.new');
  await sendMessages(server, sender, conversationId, ['Hi']);
  await server.advanceTime(2 * SECOND_MS);

  await expect(getThread(page).getByRole('button')).toHaveText(['Hi']);
  expect(await getBanners(page).count()).toBe(0);
});

test('a message without an acknowledgement fails, and its retry is stored once', async ({
  server,
  openApp,
}) => {
  const { sender, reader, conversationId } = await createConversation(server);
  const page = await openApp(sender, `/conversations/${conversationId}`);
  await page.clock.install();
  const proxy = await proxySocket(page);

  proxy.shouldDropFrame = frameJson => frameJson.includes('message.new');
  await typeAndSend(page, 'Hi');
  await expect(getThread(page).getByText('Sending')).toBeVisible();
  await expect.poll(() => proxy.frameTypes).toContain('pong');
  await page.clock.fastForward('00:16');
  await expect(getThread(page).getByText('Not sent')).toBeVisible();

  proxy.shouldDropFrame = () => false;
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(
    getThread(page).getByText('Sent', { exact: true }),
  ).toBeVisible();
  await expect(getThread(page).getByRole('button')).toHaveText(['Hi']);
  expect(await listMessages(reader, conversationId)).toHaveLength(1);
});

test('a message typed offline stays a draft across a restart', async ({
  server,
  site,
  openApp,
}) => {
  const { sender, reader, conversationId } = await createConversation(server);
  const page = await openApp(sender, `/conversations/${conversationId}`);
  await expect(page.getByText('Say hello to José Peña.')).toBeVisible();
  await site.setApiReachable(false);
  await expect(page.getByText('You’re offline').last()).toBeVisible();

  await typeAndSend(page, 'See you at 5');
  await expect(
    page.getByText('Try again when you’re connected.'),
  ).toBeVisible();
  await site.setApiReachable(true);
  await page.reload();

  await expect(getComposer(page)).toHaveValue('See you at 5');
  expect(await listMessages(reader, conversationId)).toEqual([]);
});

test('search narrows the conversations by name', async ({
  server,
  openApp,
}) => {
  const { sender } = await createConversation(server);
  await openConversation(
    sender,
    await createUser(server, { displayName: 'Luis Ortega' }),
  );
  const page = await openApp(sender, '/messages');
  await expect(page.getByText('Luis Ortega')).toBeVisible();

  await page.getByRole('searchbox').fill('jose');

  await expect(page.getByText('Luis Ortega')).toBeHidden();
  await expect(page.getByText('José Peña')).toBeVisible();
});

test('an adult can write only after the teen accepts the request', async ({
  server,
  openApp,
}) => {
  const coach = await createUser(server);
  const teen = await createUser(server, { age: 15 });
  const teenPage = await openApp(teen, '/messages');
  const coachPage = await openApp(coach, `/people/${teen.id}`);

  await coachPage.getByRole('button', { name: 'Message Sam Player' }).click();
  await expect(
    coachPage.getByText('Request sent. To keep young players safe'),
  ).toBeVisible();
  await expect(getComposer(coachPage)).toBeHidden();

  await teenPage
    .getByRole('button', { name: /^Dana Coach.*Message request/ })
    .click();
  await expect(
    teenPage.getByRole('heading', {
      name: 'Dana Coach would like to message you',
    }),
  ).toBeVisible();
  await expectAccessible(teenPage);
  await teenPage.getByRole('button', { name: 'Accept', exact: true }).click();

  await typeAndSend(coachPage, 'Tryouts are Saturday');
  await expect(
    getThread(teenPage).getByText('Tryouts are Saturday'),
  ).toBeVisible();
});

test('a message request is declined only after a confirmation', async ({
  server,
  openApp,
}) => {
  const coach = await createUser(server);
  const teen = await createUser(server, { age: 15 });
  const conversationId = await openConversation(coach, teen);
  const page = await openApp(teen, `/conversations/${conversationId}`);
  const listConversations = async () =>
    (await teen.get('/conversations')).body.items;

  await pressButton(page, 'Decline');
  await expect(page.getByText('Decline this request?')).toBeVisible();
  expect(await listConversations()).toHaveLength(1);

  await getDialogButton(page, 'Decline').click();
  await expect.poll(listConversations).toEqual([]);
});

test('a parent reads a child’s message, then switches to reply', async ({
  server,
  openApp,
}) => {
  const coach = await createUser(server);
  const parent = await createUser(server, {
    role: 'parent',
    displayName: 'Priya Shah',
  });
  const child = await createChild(server, parent);
  const conversationId = await openConversation(child, coach);
  await sendMessages(server, child, conversationId, ['Is camp on?']);
  await sendMessages(server, coach, conversationId, ['Rain or shine']);
  const page = await openApp(parent, '/messages');

  await page
    .getByRole('button', { name: 'For Riley Child Rain or shine 1 unread' })
    .click();
  await page.getByRole('button', { name: 'Reply as Riley Child' }).click();
  await typeAndSend(page, 'Thanks');

  await expect
    .poll(async () => (await listMessages(coach, conversationId))[2])
    .toMatchObject({ senderId: child.id, text: 'Thanks' });
});

test('a guardian reads a teen’s conversation without a composer', async ({
  server,
  openApp,
}) => {
  const coach = await createUser(server);
  const guardian = await createUser(server, {
    role: 'parent',
    displayName: 'Priya Shah',
  });
  const teen = await createUser(server, { age: 15 });
  await linkGuardian(teen, guardian);
  await sendMessages(server, teen, await openConversation(teen, coach), [
    'When is practice?',
  ]);
  const page = await openApp(guardian, `/family/${teen.id}/conversations`);

  const row = page.getByRole('button', { name: 'When is practice?' });
  await expect(row).toBeVisible();
  await expectAccessible(page);
  await row.click();

  await expect(getThread(page).getByText('When is practice?')).toBeVisible();
  await expect(
    page.getByText('Sam Player’s guardian can read this conversation'),
  ).toBeVisible();
  await expect(getComposer(page)).toBeHidden();
});
