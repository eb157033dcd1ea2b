import { sql, type RawBuilder } from 'kysely';

import type {
  Conversation,
  ConversationQuery,
  UnreadSummary,
} from '@contract/chat';
import type { Page } from '@contract/common';
import { MAX_UNREAD_COUNT } from '@contract/notifications';
import {
  hasReceivedRequest,
  isInCircle,
  isMinorWritingFirst,
  requiresMessageRequest,
  selectReadingGuardianIds,
  selectViewerRole,
  selectVisibleSide,
  selectVisibleSides,
  selectVisibleSince,
  type SideQuery,
  type Viewer,
} from '../access';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import { buildPage, decodeCursor, timeSortKeySchema } from '../http/cursor';
import { createNotFoundError } from '../http/errors';
import {
  selectUserSummary,
  toUserSummary,
  type UserSummaryRow,
} from '../users/summary';
import { countUnreadByTeen, selectGuardianUnreadCount } from './guardianUnread';
import type { MessagesTable } from './tables';
import { toMessage } from './toMessage';

type MessageJson = Omit<MessagesTable, 'sentAt'> & { sentAt: string };

interface ConversationRow extends Pick<
  Conversation,
  | 'id'
  | 'otherHomePlace'
  | 'viewerRole'
  | 'request'
  | 'sendingExtendsCircle'
  | 'unreadCount'
  | 'otherReadSequence'
> {
  owner: UserSummaryRow;
  other: UserSummaryRow;
  ownerGuardianIds: string[];
  otherGuardianIds: string[];
  ownerReadSequence: number;
  lastMessage: MessageJson | null;
  activeAt: Date;
}

function selectConversationRows(
  sides: SideQuery,
  actor: Actor,
  now: Date,
): SideQuery<ConversationRow> {
  return sides.select([
    'conversations.id',
    'conversations.activeAt',
    sql<number>`case ${selectViewerRole(actor)}
      when 'guardian' then ${selectGuardianUnreadCount(MAX_UNREAD_COUNT)}
      else member.unread_count end`.as('unreadCount'),
    'member.readSequence as ownerReadSequence',
    'peer.readSequence as otherReadSequence',
    'other.homePlace as otherHomePlace',
    selectUserSummary('member.userId').as('owner'),
    selectUserSummary('member.otherId').as('other'),
    selectViewerRole(actor).as('viewerRole'),
    selectReadingGuardianIds('owner', now).as('ownerGuardianIds'),
    selectReadingGuardianIds('other', now).as('otherGuardianIds'),
    sql<Conversation['request']>`case
      when ${hasReceivedRequest(now)} then 'received'
      when not ${requiresMessageRequest('owner', 'other', now)} then null
      when peer.request_status is null then 'required'
      else 'sent' end`.as('request'),
    sql<boolean>`${isMinorWritingFirst('owner', 'other', now)}
      and not ${isInCircle(sql.ref('owner.id'), sql.ref('other.id'), now)}`.as(
      'sendingExtendsCircle',
    ),
    sql<MessageJson | null>`(
      select json_build_object(
        'id', id, 'conversationId', conversation_id, 'sequence', sequence, 'senderId', sender_id,
        'clientId', client_id, 'text', text, 'sentAt', sent_at)
      from messages
      where conversation_id = conversations.id and sequence = conversations.last_sequence
        and sent_at >= ${selectVisibleSince(actor)})`.as('lastMessage'),
  ]);
}

function toConversation(context: Context, row: ConversationRow): Conversation {
  const {
    owner,
    other,
    ownerGuardianIds,
    otherGuardianIds,
    ownerReadSequence,
    ...fields
  } = row;
  const lastMessage =
    row.lastMessage &&
    toMessage(
      { ...row.lastMessage, sentAt: new Date(row.lastMessage.sentAt) },
      { ...fields, ownerReadSequence, ownerId: owner.id, otherId: other.id },
    );
  return {
    ...fields,
    memberIds: [owner.id, other.id].sort(),
    owner: toUserSummary(context, owner),
    other: toUserSummary(context, other),
    supervisedMemberIds: [
      ...(ownerGuardianIds.some(id => id !== other.id) ? [owner.id] : []),
      ...(otherGuardianIds.some(id => id !== owner.id) ? [other.id] : []),
    ],
    pending: row.request !== null,
    lastMessage,
    lastMessageAt: lastMessage?.sentAt ?? null,
    activeAt: row.activeAt.toISOString(),
  };
}

/** Selects the sides of the actor and of the profiles that the actor runs. */
function isInboxMember(actor: Viewer): RawBuilder<boolean> {
  return sql<boolean>`member.user_id = any(
    ${actor.userId}::uuid || array(select id from users where manager_id = ${actor.userId}))`;
}

export async function getConversation(
  context: Context,
  actor: Actor,
  conversationId: string,
): Promise<Conversation> {
  const row = await selectConversationRows(
    selectVisibleSide(context, actor, conversationId),
    actor,
    context.clock.now(),
  ).executeTakeFirstOrThrow(createNotFoundError);
  return toConversation(context, row);
}

/** Most recently active first. An `ownerId` whose conversations the actor may not read gives an empty page. */
export async function listConversations(
  context: Context,
  actor: Actor,
  { ownerId, q, cursor, limit }: ConversationQuery,
): Promise<Page<Conversation>> {
  const sortKey = decodeCursor(cursor, timeSortKeySchema);
  let recentSides = context.preparedDb
    .selectFrom('conversationMembers as member')
    .innerJoin('conversations', 'conversations.id', 'member.conversationId')
    .select(['member.conversationId', 'member.userId', 'activeAt'])
    .where(eb =>
      ownerId ? eb('member.userId', '=', ownerId) : isInboxMember(actor),
    )
    .orderBy('activeAt', 'desc')
    .orderBy('member.conversationId', 'desc');
  if (q) {
    recentSides = recentSides.where(
      sql<boolean>`strpos((select search_name from users where id = member.other_id), (select fold_name(${q}))) > 0`,
    );
  }
  if (sortKey) {
    recentSides = recentSides.where(
      sql<boolean>`(conversations.active_at, conversations.id) < (${sql.join(sortKey)})`,
    );
  }
  const visibleRow = selectConversationRows(
    selectVisibleSides(context, actor),
    actor,
    context.clock.now(),
  )
    .where(
      sql<boolean>`member.conversation_id = recent.conversation_id and member.user_id = recent.user_id`,
    )
    .where(
      sql<boolean>`(member.request_status = 'open'
        or ((conversations.last_sequence > 0 or member.has_opened)
          and conversations.active_at >= ${selectVisibleSince(actor)}))`,
    )
    .limit(1);
  // Sorting comes first, so that access is checked only until the page is full.
  const rows = await context.preparedDb
    .selectFrom(recentSides.as('recent'))
    .crossJoinLateral(visibleRow.as('visible'))
    .selectAll('visible')
    .orderBy('recent.activeAt', 'desc')
    .orderBy('recent.conversationId', 'desc')
    .limit(limit + 1)
    .execute();
  return buildPage(
    rows,
    limit,
    row => [row.activeAt.getTime(), row.id],
    row => toConversation(context, row),
  );
}

/** Counts the conversations that have an unread message or an unanswered request. */
export function selectUnreadSummary(
  context: Context,
  actor: Viewer,
): SideQuery<{ conversationCount: number }> {
  return selectVisibleSides(context, actor)
    .where(isInboxMember(actor))
    .select(sql<number>`count(*)::integer`.as('conversationCount'))
    .where(
      sql<boolean>`(member.unread_count > 0 or ${hasReceivedRequest(context.clock.now())})`,
    );
}

export async function getUnreadSummary(
  context: Context,
  actor: Actor,
): Promise<UnreadSummary> {
  const [{ conversationCount }, countsByTeenId] = await Promise.all([
    selectUnreadSummary(context, actor).executeTakeFirstOrThrow(),
    countUnreadByTeen(context, actor),
  ]);
  return { conversationCount, countsByTeenId };
}
