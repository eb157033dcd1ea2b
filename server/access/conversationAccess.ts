import {
  sql,
  type Nullable,
  type RawBuilder,
  type SelectQueryBuilder,
} from 'kysely';

import type { Conversation } from '@contract/chat';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import type { Tables } from '../db/tables';
import { createNotFoundError } from '../http/errors';
import { selectAudienceIds, selectReadingGuardianIds } from './messagingRules';
import { canListUser, requiresMessageRequest, type Viewer } from './predicates';

type ViewerRole = Conversation['viewerRole'];

/** `member` and `owner` are the viewer's side; `peer` and `other` are the opposite side. */
interface SideTables extends Tables {
  member: Tables['conversationMembers'];
  peer: Tables['conversationMembers'];
  owner: Tables['users'];
  other: Tables['users'];
  viewerLink: Nullable<Tables['guardianships']>;
}

export type SideQuery<Row = object> = SelectQueryBuilder<
  SideTables,
  'conversations' | 'member' | 'peer' | 'owner' | 'other' | 'viewerLink',
  Row
>;

export interface ConversationAccess {
  ownerId: string;
  otherId: string;
  viewerRole: ViewerRole;
  /** A guardian reads only the messages sent since this time. */
  visibleSince: Date;
  ownerReadSequence: number;
  otherReadSequence: number;
  audienceIds: string[];
}

export function selectViewerRole(actor: Viewer): RawBuilder<ViewerRole> {
  return sql<ViewerRole>`case ${actor.userId}::uuid
    when owner.id then 'member' when owner.manager_id then 'manager' else 'guardian' end`;
}

export function selectVisibleSince(actor: Viewer): RawBuilder<Date> {
  return sql<Date>`case ${selectViewerRole(actor)} when 'guardian' then viewer_link.linked_at else 'epoch' end`;
}

/** Whether a message request awaits the answer of `owner`. */
export function hasReceivedRequest(now: Date): RawBuilder<boolean> {
  return sql<boolean>`(member.request_status = 'open' and ${requiresMessageRequest('other', 'owner', now)})`;
}

/**
 * The conversation sides that `actor` may read. A block hides a conversation
 * from its members but not from a linked guardian, so that blocking a teen
 * cannot conceal what was written to them.
 */
export function selectVisibleSides(context: Context, actor: Viewer): SideQuery {
  const now = context.clock.now();
  return context.preparedDb
    .selectFrom('conversationMembers as member')
    .innerJoin('conversations', 'conversations.id', 'member.conversationId')
    .innerJoin('conversationMembers as peer', join =>
      join
        .onRef('peer.conversationId', '=', 'member.conversationId')
        .onRef('peer.userId', '=', 'member.otherId'),
    )
    .innerJoin('users as owner', 'owner.id', 'member.userId')
    .innerJoin('users as other', 'other.id', 'member.otherId')
    .leftJoin('guardianships as viewerLink', join =>
      join
        .onRef('viewerLink.minorId', '=', 'member.userId')
        .on(sql<boolean>`viewer_link.guardian_id = ${actor.userId}`),
    )
    .where(
      sql<boolean>`(owner.id = ${actor.userId}
        or (other.id <> ${actor.userId} and ${actor.userId} = any(${selectReadingGuardianIds('owner', now)})))`,
    )
    .where(
      sql<boolean>`(${selectViewerRole(actor)} = 'guardian'
        or ${canListUser({ userId: sql.ref('owner.id') }, 'other', now)})`,
    );
}

/** A guardian of both members gets the side that shows the most. */
export function selectVisibleSide(
  context: Context,
  actor: Actor,
  conversationId: string,
): SideQuery {
  return selectVisibleSides(context, actor)
    .where('member.conversationId', '=', conversationId)
    .orderBy(selectVisibleSince(actor))
    .orderBy('member.userId');
}

/** Throws a 404 if the conversation is absent or hidden from `actor`. */
export function requireConversationAccess(
  context: Context,
  actor: Actor,
  conversationId: string,
): Promise<ConversationAccess> {
  return selectVisibleSide(context, actor, conversationId)
    .select([
      'member.userId as ownerId',
      'member.otherId',
      'member.readSequence as ownerReadSequence',
      'peer.readSequence as otherReadSequence',
      selectViewerRole(actor).as('viewerRole'),
      selectVisibleSince(actor).as('visibleSince'),
      selectAudienceIds('owner', 'other', context.clock.now()).as(
        'audienceIds',
      ),
    ])
    .executeTakeFirstOrThrow(createNotFoundError);
}
