import { sql } from 'kysely';

import { canListUser, isAvailableTo } from '../access';
import type { Actor } from '../auth/actor';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import { isSentToAny } from '../notifications/inboxKey';
import { IS_READ } from '../notifications/records';

interface ExportQuery {
  execute(): Promise<object[]>;
}

type ExportQueries = Partial<Record<keyof Tables, ExportQuery>>;

/** Tables whose rows are exported whole, each with the column that names the owner. */
const OWNER_COLUMNS: { [Table in keyof Tables]?: keyof Tables[Table] } = {
  users: 'id',
  venues: 'ownerId',
  events: 'hostId',
  experiences: 'ownerId',
  games: 'ownerId',
  trainings: 'ownerId',
  closedTrainingSuggestions: 'ownerId',
  measurements: 'ownerId',
  highlights: 'ownerId',
  uploads: 'ownerId',
  resumeLinks: 'ownerId',
  invitations: 'inviteeId',
  notificationMails: 'userId',
  notificationReadMarks: 'userId',
  guardianReadMarks: 'guardianId',
  blocks: 'blockerId',
  circleGrants: 'minorId',
};

function buildOwnedRowQueries(db: Database, userIds: string[]): ExportQueries {
  return Object.fromEntries(
    Object.entries(OWNER_COLUMNS).map(([table, column]) => [
      table,
      db
        .selectFrom(sql.table(table).as('owned'))
        .selectAll()
        .where(sql.ref(column), 'in', userIds),
    ]),
  );
}

/** Leaves out token hashes and the calendar feed's token. */
function buildAccountQueries(
  db: Database,
  { accountId, email }: Actor,
  userIds: string[],
): ExportQueries {
  return {
    accounts: db.selectFrom('accounts').selectAll().where('id', '=', accountId),
    sessions: db
      .selectFrom('sessions')
      .select(['userId', 'pushToken', 'createdAt', 'lastUsedAt'])
      .where('accountId', '=', accountId),
    calendarFeeds: db
      .selectFrom('calendarFeeds')
      .select('createdAt')
      .where('accountId', '=', accountId),
    familyInvitations: db
      .selectFrom('familyInvitations')
      .selectAll()
      .where(eb => eb('email', '=', email).or('minorId', 'in', userIds)),
    guardianships: db
      .selectFrom('guardianships')
      .select(['minorId', 'guardianId', 'linkedAt'])
      .where(eb =>
        eb('minorId', 'in', userIds).or('guardianId', 'in', userIds),
      ),
  };
}

/** These rows also concern other people, so they hold only what the app shows to each profile. */
function buildSharedRowQueries(
  db: Database,
  userIds: string[],
  now: Date,
): ExportQueries {
  const selectFollows = (
    ownColumn: 'followerId' | 'followeeId',
    otherColumn: 'followerId' | 'followeeId',
  ) =>
    db
      .selectFrom('follows')
      .innerJoin('users', 'users.id', otherColumn)
      .select(['followerId', 'followeeId', 'follows.createdAt'])
      .select('users.displayName as otherName')
      .where(ownColumn, 'in', userIds)
      .where(
        canListUser({ userId: sql.ref(`follows.${ownColumn}`) }, 'users', now),
      );
  return {
    follows: selectFollows('followerId', 'followeeId').unionAll(
      selectFollows('followeeId', 'followerId'),
    ),
    circleRemovals: db
      .selectFrom('circleRemovals')
      .innerJoin('users', 'users.id', 'circleRemovals.memberId')
      .selectAll('circleRemovals')
      .where('minorId', 'in', userIds)
      .where(
        isAvailableTo({ userId: sql.ref('circleRemovals.minorId') }, 'users'),
      ),
    attendances: db
      .selectFrom('attendances')
      .innerJoin('events', 'events.id', 'attendances.eventId')
      .selectAll('attendances')
      .select(['events.title as eventTitle', 'events.startAt'])
      .where('userId', 'in', userIds),
    announcements: db
      .selectFrom('announcements')
      .innerJoin('events', 'events.id', 'announcements.eventId')
      .selectAll('announcements')
      .where('events.hostId', 'in', userIds),
    notifications: db
      .selectFrom('notifications')
      .select([
        'userId',
        'kind',
        'eventTitle',
        'details',
        IS_READ.as('isRead'),
        'createdAt',
      ])
      .where(isSentToAny(userIds)),
    messages: db
      .selectFrom('conversationMembers as member')
      .innerJoin('users', 'users.id', 'member.otherId')
      .innerJoin('messages', 'messages.conversationId', 'member.conversationId')
      .select([
        'member.userId',
        'users.displayName as otherName',
        'messages.conversationId',
        'messages.senderId',
        'messages.text',
        'messages.sentAt',
      ])
      .where('member.userId', 'in', userIds)
      .where(eb =>
        eb('messages.senderId', '=', eb.ref('member.userId')).or(
          isAvailableTo({ userId: eb.ref('member.userId') }, 'users'),
        ),
      )
      .orderBy('messages.conversationId')
      .orderBy('messages.sequence'),
    reports: db
      .selectFrom('reports')
      .select(['reporterId', 'targetKind', 'reason', 'details', 'createdAt'])
      .where('reporterId', 'in', userIds),
  };
}

/** One query for each table that holds data about the account or about `userIds`, its profiles. */
export function buildExportQueries(
  db: Database,
  actor: Actor,
  userIds: string[],
  now: Date,
): ExportQueries {
  return {
    ...buildAccountQueries(db, actor, userIds),
    ...buildOwnedRowQueries(db, userIds),
    ...buildSharedRowQueries(db, userIds, now),
  };
}
