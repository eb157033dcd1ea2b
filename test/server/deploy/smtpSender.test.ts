import { expect, onTestFinished, test, vi } from 'vitest';

import { SmtpSender } from '../../../deploy/smtpSender';
import { startSmtpServer } from '../support/smtpServer';

const FROM_ADDRESS = 'mail@example.com';
const MESSAGE = { to: 'sam@example.com', subject: 'Cancelled', text: 'Adiós' };

async function startServer(options = {}) {
  const server = await startSmtpServer(options);
  onTestFinished(server.close);
  return server;
}

test('delivers the text and the unsubscribe header', async () => {
  const server = await startServer();
  await new SmtpSender(server.url, FROM_ADDRESS).send({
    ...MESSAGE,
    headers: { 'List-Unsubscribe': '<https://example.com/u>' },
  });

  const [mail] = server.listMessages(MESSAGE.to);
  expect(mail.text.trim()).toBe('Adiós');
  expect(mail.headers.get('list').unsubscribe.url).toBe(
    'https://example.com/u',
  );
});

test('a line break in the subject adds no header', async () => {
  const server = await startServer();
  await new SmtpSender(server.url, FROM_ADDRESS).send({
    ...MESSAGE,
    subject: 'Tryout\r\nBcc: other@example.com',
  });

  expect(server.listMessages(MESSAGE.to)[0].subject).toBe(
    'Tryout Bcc: other@example.com',
  );
  expect(server.listMessages('other@example.com')).toEqual([]);
});

test('rejects when the server refuses the recipient', async () => {
  const server = await startServer({
    onRcptTo: (_address, _session, done) => done(new Error('mailbox full')),
  });
  await expect(
    new SmtpSender(server.url, FROM_ADDRESS).send(MESSAGE),
  ).rejects.toThrow('mailbox full');
});

test('rejects when the server never greets', async () => {
  const server = await startServer({ onConnect: () => {} });
  const sender = new SmtpSender(
    `${server.url}?greetingTimeout=50`,
    FROM_ADDRESS,
  );
  await expect(sender.send(MESSAGE)).rejects.toMatchObject({
    code: 'ETIMEDOUT',
  });
});

test('sends no password without TLS', async () => {
  const onAuth = vi.fn();
  const server = await startServer({ allowInsecureAuth: true, onAuth });
  const sender = new SmtpSender(
    server.url.replace('//', '//user:password@'),
    FROM_ADDRESS,
  );

  await expect(sender.send(MESSAGE)).rejects.toMatchObject({ code: 'ETLS' });
  expect(onAuth).not.toHaveBeenCalled();
});
