import { sql } from 'kysely';

import type { PushContent } from '@contract/notifications';
import type { Context, PushMessage } from '../context';

/** APNs and FCM refuse a payload over 4 KB. */
const MAX_BODY_CODE_POINTS = 500;

export interface ReaderPush {
  readerId: string;
  content: PushContent;
}

interface ReaderDevices {
  id: string;
  managedIds: string[];
  pushTokens: string[];
}

function truncateBody(body: string): string {
  const codePoints = [...body];
  return codePoints.length > MAX_BODY_CODE_POINTS
    ? `${codePoints.slice(0, MAX_BODY_CODE_POINTS).join('')}…`
    : body;
}

/** Sends each push to every device of its reader's account, whichever profile the device is acting as. */
export async function sendPushes(
  context: Context,
  pushes: ReaderPush[],
): Promise<void> {
  if (pushes.length === 0) {
    return;
  }
  const { rows } = await sql<ReaderDevices>`
    select id,
      array(select id::text from users as managed where managed.manager_id = users.id) as managed_ids,
      array(select push_token from sessions
        where sessions.account_id = users.account_id and push_token is not null) as push_tokens
    from users where id = any(${pushes.map(push => push.readerId)})`.execute(
    context.preparedDb,
  );
  const devicesByReader = new Map(rows.map(row => [row.id, row]));
  const messages: PushMessage[] = [];
  for (const { readerId, content } of pushes) {
    const data = { ...content, body: truncateBody(content.body) };
    const { managedIds = [], pushTokens = [] } =
      devicesByReader.get(readerId) ?? {};
    context.realtime.publish([readerId, ...managedIds], {
      type: 'push.new',
      data,
    });
    messages.push(...pushTokens.map(token => ({ ...data, token })));
  }
  if (messages.length > 0) {
    await context.pushSender?.send(messages);
  }
}
