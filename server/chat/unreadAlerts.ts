import { sql } from 'kysely';

import { SECOND_MS } from '@contract/time';
import { isAvailableTo } from '../access';
import type { Database } from '../db/database';
import { defineJob, enqueueJob } from '../jobs/job';
import {
  mailUnreadMessage,
  pushMessages,
} from '../notifications/messageAlerts';

/** An open thread marks a message as read within this time, which cancels its push. */
export const PUSH_DELAY_MS = SECOND_MS;

const CLAIM_SIZE = 500;

interface MessageReference {
  recipientId: string;
  senderId: string;
  conversationId: string;
  messageId: string;
}

interface Claim {
  /** The latest message of each claimed conversation that is still unread. */
  unreadMessages: (MessageReference & { text: string })[];
  hasMore: boolean;
}

/** Clears `dueColumn` on up to `CLAIM_SIZE` members for whom it has passed. */
async function claimDueMembers(
  db: Database,
  dueColumn: 'pushDueAt' | 'mailDueAt',
  now: Date,
): Promise<Claim> {
  const { rows } = await sql<{
    message: Claim['unreadMessages'][number] | null;
  }>`
    with due as materialized (
      select conversation_id, user_id from conversation_members where ${sql.ref(dueColumn)} <= ${now}
      limit ${CLAIM_SIZE} for no key update skip locked)
    update conversation_members as member set ${sql.ref(dueColumn)} = null
    from due where member.conversation_id = due.conversation_id and member.user_id = due.user_id
    returning (
      select json_build_object(
        'recipientId', member.user_id, 'senderId', sender.id,
        'conversationId', member.conversation_id, 'messageId', messages.id, 'text', messages.text)
      from messages join users as sender on sender.id = messages.sender_id
      where messages.conversation_id = member.conversation_id and messages.sequence > member.read_sequence
        and sender.id = member.other_id and messages.text <> ''
        and ${isAvailableTo({ userId: sql.ref('member.userId') }, 'sender')}
      order by messages.sequence desc limit 1) as message`.execute(db);
  return {
    unreadMessages: rows.flatMap(row => row.message ?? []),
    hasMore: rows.length === CLAIM_SIZE,
  };
}

export const pushUnreadMessagesJob = defineJob({
  name: 'push_unread_messages',
  queue: 'default',
  schedule: '* * * * *',
  async run(context) {
    const now = context.clock.now();
    let claim: Claim;
    do {
      claim = await claimDueMembers(context.db, 'pushDueAt', now);
      await pushMessages(context, claim.unreadMessages);
    } while (claim.hasMore);
  },
});

export const mailUnreadMessageJob = defineJob<MessageReference>({
  name: 'mail_unread_message',
  queue: 'mail',
  run: mailUnreadMessage,
});

/** Mails once for each run of unread messages in a conversation. */
export const queueUnreadMailJob = defineJob({
  name: 'queue_unread_mail',
  queue: 'default',
  schedule: '* * * * *',
  async run({ db, clock }) {
    const now = clock.now();
    let hasMore = true;
    while (hasMore) {
      hasMore = await db.transaction().execute(async transaction => {
        const claim = await claimDueMembers(transaction, 'mailDueAt', now);
        for (const {
          recipientId,
          senderId,
          conversationId,
          messageId,
        } of claim.unreadMessages) {
          await enqueueJob(transaction, mailUnreadMessageJob, {
            recipientId,
            senderId,
            conversationId,
            messageId,
          });
        }
        return claim.hasMore;
      });
    }
  },
});
