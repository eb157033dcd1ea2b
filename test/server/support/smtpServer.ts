import { once } from 'node:events';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback, without TLS. `options` are those of smtp-server. */
export async function startSmtpServer(options = {}) {
  const deliveries: { recipients: string[]; mail: ParsedMail }[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      deliveries.unshift({ recipients, mail: await simpleParser(stream) });
      done();
    },
    ...options,
  });
  // A client that is killed resets its connection.
  smtpServer.on('error', () => {});
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    /** Newest first. */
    listMessages: (to: string) =>
      deliveries
        .filter(({ recipients }) => recipients.includes(to))
        .map(({ mail }) => mail),
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
