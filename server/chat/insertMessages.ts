import { sql, type RawBuilder } from 'kysely';

import { addDuration } from '@contract/time';
import {
  isAvailableTo,
  isMinorWritingFirst,
  requiresMessageRequest,
  selectAudienceIds,
} from '../access';
import type { Context } from '../context';
import { MAIL_DELAY_MS } from '../notifications/notificationMail';
import type { MessagesTable } from './tables';
import { PUSH_DELAY_MS } from './unreadAlerts';

export type IncomingMessage = Omit<MessagesTable, 'sequence' | 'sentAt'>;

export interface InsertResult extends Pick<
  MessagesTable,
  'id' | 'sequence' | 'sentAt'
> {
  /** False for a repeated `clientId`, and while the recipient has yet to accept. */
  isStored: boolean;
  audienceIds: string[];
}

/** The subquery hides the array's length from the planner, so that one cached plan serves every batch size. */
function selectColumnArray(
  messages: IncomingMessage[],
  column: keyof IncomingMessage,
  type: 'uuid' | 'text',
): RawBuilder<unknown> {
  return sql`(select ${messages.map(message => message[column])}::${sql.raw(type)}[])`;
}

/**
 * Checks access, numbers, stores and counts `messages` in one statement. They
 * must be of distinct conversations. A message has no result if its
 * conversation is hidden from its sender, or is locked and `onLock` is 'skip'.
 */
export async function insertMessages(
  context: Context,
  messages: IncomingMessage[],
  onLock: 'skip' | 'wait',
): Promise<InsertResult[]> {
  const now = context.clock.now();
  const { rows } = await sql<Omit<InsertResult, 'sentAt'>>`
    with checked as materialized (
      select incoming.*, recipient.id as recipient_id,
        conversations.last_sequence + 1 as sequence,
        ${requiresMessageRequest('sender', 'recipient', now)} as is_pending,
        ${isMinorWritingFirst('sender', 'recipient', now)} as extends_circle,
        ${selectAudienceIds('sender', 'recipient', now)} as audience_ids
      from unnest(
          ${selectColumnArray(messages, 'id', 'uuid')},
          ${selectColumnArray(messages, 'conversationId', 'uuid')},
          ${selectColumnArray(messages, 'senderId', 'uuid')},
          ${selectColumnArray(messages, 'clientId', 'text')},
          ${selectColumnArray(messages, 'text', 'text')}
        ) as incoming (id, conversation_id, sender_id, client_id, text)
        join conversations on conversations.id = incoming.conversation_id
        join users as sender on sender.id = incoming.sender_id
        join users as recipient on recipient.id = case incoming.sender_id
          when conversations.first_id then conversations.second_id
          when conversations.second_id then conversations.first_id end
      where sender.suspended_at is null and ${isAvailableTo({ userId: sql.ref('sender.id') }, 'recipient')}
      for no key update of conversations ${sql.raw(onLock === 'skip' ? 'skip locked' : '')}
    ), inserted as (
      insert into messages (id, conversation_id, sequence, sender_id, client_id, text, sent_at)
      select id, conversation_id, sequence, sender_id, client_id, text, ${now}
      from checked where not is_pending
      on conflict (conversation_id, sender_id, client_id) where client_id is not null do nothing
      returning id
    ), outcome as materialized (
      select checked.*, id in (select id from inserted) as is_stored from checked
    ), numbered as (
      update conversations set last_sequence = outcome.sequence, active_at = ${now}
      from outcome where is_stored and conversations.id = outcome.conversation_id
    ), counted as (
      update conversation_members as member set
        unread_count = unread_count + 1,
        push_due_at = case when unread_count = 0 or push_due_at is null
          then ${addDuration(now, PUSH_DELAY_MS)} else push_due_at end,
        mail_due_at = case when unread_count = 0
          then ${addDuration(now, MAIL_DELAY_MS)} else mail_due_at end
      from outcome
      where is_stored and member.conversation_id = outcome.conversation_id and member.user_id = outcome.recipient_id
    ), granted as (
      insert into circle_grants (minor_id, member_id, granted_at)
      select sender_id, recipient_id, ${now} from outcome where is_stored and extends_circle
      on conflict (minor_id, member_id) do update set granted_at = excluded.granted_at
    )
    select id, sequence, is_stored, to_json(audience_ids) as audience_ids from outcome`.execute(
    context.preparedDb,
  );
  return rows.map(row => ({ ...row, sentAt: now }));
}
