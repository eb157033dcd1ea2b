import { describe, expect, test } from 'vitest';

import { SECOND_MS } from '@contract/time';
import { queueUnreadMailJob } from '../../../server/chat/unreadAlerts';
import { MAIL_DELAY_MS } from '../../../server/notifications/notificationMail';
import { createConversation, sendMessages } from '../support/chat';
import { listNotificationMails, recordPushes } from '../support/notifications';
import { setUpTestServer } from '../support/setUpTestServer';
import { connectSocket } from '../support/socket';

const server = setUpTestServer();

async function runDueMail() {
  await server.advanceTime(MAIL_DELAY_MS);
  await queueUnreadMailJob.run(server.context, {});
  await server.waitForJobs();
}

describe('an unread message', () => {
  test('is pushed to the reader alone', async () => {
    const { sender, reader, conversationId } = await createConversation(server);
    const [listSenderPushes, listReaderPushes] = await Promise.all([
      recordPushes(server, sender),
      recordPushes(server, reader),
    ]);
    await sendMessages(server, sender, conversationId, [
      'Can you play tonight?',
    ]);
    await server.advanceTime(2 * SECOND_MS);
    expect(await listReaderPushes()).toMatchObject([
      { title: 'Dana Whitfield', body: 'Can you play tonight?' },
    ]);
    expect(await listSenderPushes()).toEqual([]);
  });

  test('is mailed without its text', async () => {
    const { sender, reader, conversationId } = await createConversation(server);
    await sendMessages(server, sender, conversationId, ['Gate code 4417']);
    await runDueMail();
    const mails = listNotificationMails(server, reader);
    expect(mails).toMatchObject([
      { subject: expect.stringContaining('Dana Whitfield') },
    ]);
    expect(JSON.stringify(mails)).not.toContain('Gate code');
  });

  test('is not mailed while an earlier mailed one is still unread', async () => {
    const { sender, reader, conversationId } = await createConversation(server);
    for (const text of ['First', 'Second']) {
      await sendMessages(server, sender, conversationId, [text]);
      await runDueMail();
    }
    expect(listNotificationMails(server, reader)).toHaveLength(1);
  });
});

describe('a message that an open thread reads', () => {
  test('is neither pushed nor mailed', async () => {
    const { sender, reader, conversationId } = await createConversation(server);
    const listPushes = await recordPushes(server, reader);
    const [senderSocket, readerSocket] = await Promise.all(
      [sender, reader].map(user => connectSocket(server, user)),
    );
    senderSocket.sendFrame('message.send', { conversationId, text: 'Hi' });
    readerSocket.sendFrame('message.read', {
      conversationId,
      messageId: (await readerSocket.waitForFrame('message.new')).id,
    });
    await readerSocket.flushFrames();
    await runDueMail();
    expect([
      ...(await listPushes()),
      ...listNotificationMails(server, reader),
    ]).toEqual([]);
  });
});
