import { describe, expect, test, vi } from 'vitest';

import { DAY_MS, MINUTE_MS } from '@contract/time';
import { MAIL_DELAY_MS } from '../../../server/notifications/notificationMail';
import { DAILY_MAIL_LIMIT } from '../../../server/notifications/sendListMail';
import {
  listNotificationMails,
  listNotifications,
} from '../support/notifications';
import { setUpTestServer } from '../support/setUpTestServer';
import {
  CHILD_AGES,
  createAttendedEvent,
  createFamily,
  insertNotifications,
  NOW,
  publishEvent,
} from './fixtures';

const server = setUpTestServer({ now: NOW });

async function listMailsAfterDelay(user: { email: string }) {
  await server.advanceTime(MAIL_DELAY_MS);
  return listNotificationMails(server, user);
}

async function cancelAttendedEvent(fields = {}) {
  const { attendee, cancelEvent } = await createAttendedEvent(server, fields);
  await cancelEvent();
  await server.waitForJobs();
  return attendee;
}

test('mails an unread cancellation after the delay', async () => {
  const attendee = await cancelAttendedEvent();
  expect(listNotificationMails(server, attendee)).toEqual([]);
  expect(await listMailsAfterDelay(attendee)).toMatchObject([
    {
      subject: 'Event cancelled · Summer tryout',
      text: expect.stringContaining('Was Sat, Jul 10 · 9:00 AM CDT'),
    },
  ]);
});

test('does not mail what was read in time', async () => {
  const attendee = await cancelAttendedEvent();
  const [{ id }] = await listNotifications(attendee);
  await attendee.post('/notifications/read', { ids: [id] });
  expect(await listMailsAfterDelay(attendee)).toEqual([]);
});

test.each([{ mailUrgent: false }, { mutedTopics: ['changes'] }])(
  'does not mail with %j',
  async settings => {
    const attendee = await cancelAttendedEvent();
    await attendee.patch('/me', settings);
    expect(await listMailsAfterDelay(attendee)).toEqual([]);
  },
);

test.each([
  ['sub_needed', 1],
  ['tryout', 0],
])(
  'a join to a %s event sends the host %i mail',
  async (type, expectedCount) => {
    const { host } = await createAttendedEvent(server, { type });
    expect(await listMailsAfterDelay(host)).toHaveLength(expectedCount);
  },
);

test('does not mail nearby alerts by default', async () => {
  const { parent } = await createFamily(server);
  await publishEvent(server, CHILD_AGES);
  expect(await listMailsAfterDelay(parent)).toEqual([]);
});

test('a family that opted in gets one mail for a nearby event', async () => {
  const { parent } = await createFamily(server);
  await parent.patch('/me', { mailNearby: true });
  await publishEvent(server, CHILD_AGES);
  expect(await listMailsAfterDelay(parent)).toMatchObject([
    { subject: 'Ana, Ben: Tryout nearby · Summer tryout' },
  ]);
});

test('a subject keeps markup literal and has no line break', async () => {
  const attendee = await cancelAttendedEvent({
    title: '<b>Sam</b> =1+1\r\nBcc: a@example.com',
  });
  const [{ subject }] = await listMailsAfterDelay(attendee);
  expect(subject).toBe('Event cancelled · <b>Sam</b> =1+1 Bcc: a@example.com');
});

test('a refused mail is retried and sent once', async () => {
  const attendee = await cancelAttendedEvent();
  vi.spyOn(server.mailbox, 'send').mockRejectedValueOnce(
    new Error('451 try later'),
  );
  expect(await listMailsAfterDelay(attendee)).toEqual([]);
  await server.advanceTime(MINUTE_MS);
  expect(await listMailsAfterDelay(attendee)).toHaveLength(1);
});

describe('daily limit', () => {
  async function exceedLimit() {
    const { attendee, event, cancelEvent } = await createAttendedEvent(server);
    const announcement = {
      userId: attendee.id,
      kind: 'announcement',
      targetId: event.id,
    } as const;
    for (let count = 0; count <= DAILY_MAIL_LIMIT; count += 1) {
      await insertNotifications(server, [announcement]);
    }
    await server.advanceTime(MAIL_DELAY_MS);
    return { attendee, announcement, cancelEvent };
  }

  test('stops the mail of one kind', async () => {
    const { attendee } = await exceedLimit();
    expect(listNotificationMails(server, attendee)).toHaveLength(
      DAILY_MAIL_LIMIT,
    );
  });

  test('does not stop a cancellation after announcements', async () => {
    const { attendee, cancelEvent } = await exceedLimit();
    await cancelEvent();
    expect((await listMailsAfterDelay(attendee))[0].subject).toContain(
      'cancelled',
    );
  });

  test('resets after a day', async () => {
    const { attendee, announcement } = await exceedLimit();
    await server.advanceTime(DAY_MS);
    await insertNotifications(server, [announcement]);
    expect(await listMailsAfterDelay(attendee)).toHaveLength(
      DAILY_MAIL_LIMIT + 1,
    );
  });
});

describe('unsubscribe', () => {
  async function receiveLink() {
    const attendee = await cancelAttendedEvent();
    const [{ headers }] = await listMailsAfterDelay(attendee);
    return {
      url: headers['List-Unsubscribe'].slice(1, -1),
      oneClickField: headers['List-Unsubscribe-Post'].split('='),
      isSubscribed: async () => (await attendee.get('/me')).body.mailUrgent,
    };
  }

  test('a GET shows a form and changes nothing', async () => {
    const { url, isSubscribed } = await receiveLink();
    expect(await (await fetch(url)).text()).toContain('<form method="post">');
    expect(await isSubscribed()).toBe(true);
  });

  test.each([
    ['URL-encoded', URLSearchParams],
    ['multipart', FormData],
  ])('a %s one-click POST unsubscribes', async (_name, Form) => {
    const { url, oneClickField, isSubscribed } = await receiveLink();
    const body = new Form();
    body.append(...oneClickField);
    expect((await fetch(url, { method: 'POST', body })).status).toBe(200);
    expect(await isSubscribed()).toBe(false);
  });

  test('refuses a link whose list was changed', async () => {
    const { url } = await receiveLink();
    const response = await fetch(url.replace('/urgent/', '/nearby/'), {
      method: 'POST',
    });
    expect(response.status).toBe(404);
  });
});
