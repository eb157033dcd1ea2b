import { sql, type RawBuilder } from 'kysely';

import { isMinor } from '@contract/age';
import type { OwnUser } from '@contract/users';
import type { Session } from '../auth/actor';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { createNotFoundError } from '../http/errors';
import { PROFILE_COLUMNS } from './columns';
import { toUserSummary } from './summary';

/** Subquery for the session that signed in on the device: the parent's, for a child's token. */
export function selectRootSessionId(session: Session): RawBuilder<string> {
  return sql<string>`(
    select coalesce(own.parent_session_id, own.id)
    from sessions as own where own.id = ${session.sessionId})`;
}

/**
 * Throws a 404 unless `userId` is the profile of the session's account or one
 * that it runs. Inside a transaction, pass that transaction as `db`.
 */
export async function getOwnUser(
  context: Context,
  session: Session,
  userId: string,
  db: Database = context.preparedDb,
): Promise<OwnUser> {
  const { avatarKey, ...user } = await db
    .selectFrom('users')
    .leftJoin('users as manager', 'manager.id', 'users.managerId')
    .innerJoin('accounts', join =>
      join.on('accounts.id', '=', eb =>
        eb.fn.coalesce('users.accountId', 'manager.accountId'),
      ),
    )
    .leftJoin('sessions', join =>
      join.on('sessions.id', '=', selectRootSessionId(session)),
    )
    .leftJoin('followCounts', 'followCounts.userId', 'users.id')
    .select(PROFILE_COLUMNS)
    .select([
      'users.managerId',
      'users.birthYear',
      'users.homeLat',
      'users.homeLng',
      'users.homeTimeZone',
      'users.distanceUnit',
      'users.alertRadiusKm',
      'users.alertTypes',
      'users.alertAgeMin',
      'users.alertAgeMax',
      'users.alertClass',
      'users.mutedTopics',
      'users.mailUrgent',
      'users.mailNearby',
      'users.createdAt',
      'accounts.id as authSubject',
      'accounts.email',
      'accounts.language',
      'sessions.pushToken',
    ])
    .where('users.id', '=', userId)
    .where('accounts.id', '=', session.accountId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return {
    ...user,
    ...toUserSummary(context, { ...user, avatarKey }),
    isMinor: isMinor(user.birthYear, context.clock.now()),
    isModerator: session.isModerator && user.managerId === null,
    createdAt: user.createdAt.toISOString(),
  };
}
