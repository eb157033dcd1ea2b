import { sql } from 'kysely';

import type { ReportTarget, ReportTargetKind } from '@contract/safety';
import {
  canViewEvent,
  canViewProfile,
  requireConversationAccess,
} from '../access';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import { createNotFoundError } from '../http/errors';
import { selectProfileText } from './profileContent';
import type { ContentSnapshot } from './tables';

interface AuthoredSnapshot extends ContentSnapshot {
  authorId: string;
}

type SnapshotReader = (
  context: Context,
  actor: Actor,
  targetId: string,
) => Promise<AuthoredSnapshot>;

const AUTHOR_COLUMNS = [
  'users.id as authorId',
  'users.displayName as authorName',
] as const;
const NO_MEDIA = [
  sql.lit(null).as('imageKey'),
  sql.lit(null).as('videoKey'),
] as const;

const SNAPSHOT_READERS: Record<ReportTargetKind, SnapshotReader> = {
  profile: ({ db, clock }, actor, userId) =>
    db
      .selectFrom('users')
      .select([
        ...AUTHOR_COLUMNS,
        selectProfileText().as('text'),
        'avatarKey as imageKey',
        sql.lit(null).as('videoKey'),
      ])
      .where('id', '=', userId)
      // A person whom the actor has blocked can still be reported.
      .where(
        sql<boolean>`(${canViewProfile(actor, 'users', clock.now())}
          or exists (select from blocks where blocker_id = ${actor.userId} and blocked_id = users.id))`,
      )
      .executeTakeFirstOrThrow(createNotFoundError),

  event: ({ db }, actor, eventId) =>
    db
      .selectFrom('events')
      .innerJoin('users', 'users.id', 'events.hostId')
      .select([
        ...AUTHOR_COLUMNS,
        ...NO_MEDIA,
        sql<string>`concat_ws(chr(10), title, nullif(description, ''), place_name, address, fee_note,
          (select string_agg(text, chr(10) order by created_at) from announcements where event_id = events.id))`.as(
          'text',
        ),
      ])
      .where('events.id', '=', eventId)
      .where(canViewEvent(actor, 'users'))
      .executeTakeFirstOrThrow(createNotFoundError),

  highlight: ({ db, clock }, actor, highlightId) =>
    db
      .selectFrom('highlights')
      .innerJoin('users', 'users.id', 'highlights.ownerId')
      .select([
        ...AUTHOR_COLUMNS,
        'title as text',
        'thumbKey as imageKey',
        'videoKey',
      ])
      .where('highlights.id', '=', highlightId)
      .where(canViewProfile(actor, 'users', clock.now()))
      .executeTakeFirstOrThrow(createNotFoundError),

  async message(context, actor, messageId) {
    const { conversationId, sentAt, firstId, secondId, ...snapshot } =
      await context.db
        .selectFrom('messages')
        .innerJoin('users', 'users.id', 'messages.senderId')
        .innerJoin(
          'conversations',
          'conversations.id',
          'messages.conversationId',
        )
        .select([
          ...AUTHOR_COLUMNS,
          ...NO_MEDIA,
          'text',
          'conversationId',
          'sentAt',
          'firstId',
          'secondId',
        ])
        .where('messages.id', '=', messageId)
        .executeTakeFirstOrThrow(createNotFoundError);
    // A block does not stop the recipient from reporting what they were sent.
    const recipientId = snapshot.authorId === firstId ? secondId : firstId;
    if (actor.userId !== recipientId) {
      const { visibleSince } = await requireConversationAccess(
        context,
        actor,
        conversationId,
      );
      if (sentAt < visibleSince) {
        throw createNotFoundError();
      }
    }
    return snapshot;
  },
};

/** Throws a 404 if the target is absent or hidden from `actor`. The media keys are those of the live files. */
export function readSnapshot(
  context: Context,
  actor: Actor,
  { targetKind, targetId }: ReportTarget,
): Promise<AuthoredSnapshot> {
  return SNAPSHOT_READERS[targetKind](context, actor, targetId);
}
