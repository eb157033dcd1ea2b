import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { requireSuccess } from '../support/apiClient';
import { createEvent, joinEvent } from '../support/events';
import { listNotifications } from '../support/notifications';
import { startSmtpServer } from '../support/smtpServer';
import { createUser, generateEmail, signIn } from '../support/users';
import { setUpDeployment, type ServerProcess } from './setUpDeployment';
import { RECOVERY_TIMEOUT_MS, waitUntil } from './waitUntil';

/** How the SMTP server answers RCPT TO. Each test sets its own recipient's fault, so they can run concurrently. */
const FAULTS = {
  refuses: done => done(new Error('Mailbox unavailable')),
  hangs: () => {},
};
const faultsByRecipient = new Map();

const deployment = setUpDeployment();
let server: ServerProcess;

beforeAll(async () => {
  const mailbox = await startSmtpServer({
    onRcptTo({ address }, _session, done) {
      const fault = faultsByRecipient.get(address);
      return fault ? fault(done) : done();
    },
  });
  server = {
    ...(await deployment.startServer({ SMTP_URL: mailbox.url })),
    mailbox,
  };
});

afterAll(() => server.mailbox.close());

async function waitForFailedMail(userId: string) {
  await waitUntil(async () => {
    await deployment.database.skipJobDelays();
    return deployment.database.hasFailedJob(userId);
  });
}

describe.concurrent.each(Object.entries(FAULTS))(
  'when the mail server %s',
  { timeout: RECOVERY_TIMEOUT_MS },
  (_name, fault) => {
    test('sign-in names the cause, and works once mail does', async () => {
      const email = generateEmail();
      faultsByRecipient.set(email, fault);
      const refusal = await server.anonymous.post('/auth/login', { email });
      faultsByRecipient.delete(email);
      expect(refusal).toMatchObject({
        status: 503,
        body: { code: 'mail_unavailable' },
      });
      expect((await signIn(server, email)).token).toBeTruthy();
    });

    test('a cancellation is listed at once, and mailed once when mail works again', async () => {
      const host = await createUser(server);
      const attendee = await createUser(server);
      const event = await joinEvent(attendee, await createEvent(server, host));
      faultsByRecipient.set(attendee.email, fault);
      await requireSuccess(host.post(`/events/${event.id}/cancel`));
      expect(await listNotifications(attendee, 'cancelled')).toHaveLength(1);

      await waitForFailedMail(attendee.id);
      faultsByRecipient.delete(attendee.email);
      await deployment.database.waitForJobs();
      const mails = server.mailbox.listMessages(attendee.email);
      expect(
        mails.filter(mail => mail.subject.includes(event.title)),
      ).toHaveLength(1);
    });
  },
);
