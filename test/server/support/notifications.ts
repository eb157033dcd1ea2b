import { randomUUID } from 'node:crypto';

import type { Notification } from '@contract/notifications';
import { requireSuccess, type ApiClient } from './apiClient';
import type { TestServer } from './testServer';

/** Newest first, optionally of one `kind`. */
export async function listNotifications(
  user: ApiClient,
  kind?: string,
): Promise<Notification[]> {
  const { items } = await requireSuccess(user.get('/notifications?limit=100'));
  return items.filter(item => !kind || item.kind === kind);
}

/** Gives the session of `user` a push token, and returns a function that lists its pushes, newest first. */
export async function recordPushes(server: TestServer, user: ApiClient) {
  const pushToken = randomUUID();
  await server.waitForJobs();
  await requireSuccess(user.patch('/me', { pushToken }));
  return async () => {
    await server.waitForJobs();
    return server.pushRecorder.listPushes(pushToken);
  };
}

/** Leaves out sign-in codes and family invitations. Newest first. */
export function listNotificationMails(
  server: TestServer,
  user: { email: string },
) {
  return server.mailbox
    .listMessages(user.email)
    .filter(mail => mail.headers?.['List-Unsubscribe']);
}
