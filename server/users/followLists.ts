import { sql } from 'kysely';

import type { Page, PageQuery } from '@contract/common';
import type { FollowListName, Person } from '@contract/people';
import { canListUser, requireProfileAccess } from '../access';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import { buildPage, decodeCursor, timeSortKeySchema } from '../http/cursor';
import { ApiError } from '../http/errors';
import { PERSON_COLUMNS } from './columns';
import { selectIsFollowing, toPerson } from './person';

const COLUMNS_BY_LIST = {
  followers: {
    ownerColumn: 'follows.followeeId',
    listedColumn: 'follows.followerId',
  },
  following: {
    ownerColumn: 'follows.followerId',
    listedColumn: 'follows.followeeId',
  },
} as const;

/** Lists the followers or followees of `userId`, newest first. */
export async function listFollows(
  context: Context,
  actor: Actor,
  userId: string,
  listName: FollowListName,
  { cursor, limit }: PageQuery,
): Promise<Page<Person>> {
  const access = await requireProfileAccess(context, actor, userId);
  if (!access.canViewPrivateDetails) {
    throw new ApiError(403, 'users.errors.private_list');
  }
  const { ownerColumn, listedColumn } = COLUMNS_BY_LIST[listName];
  const sortKey = decodeCursor(cursor, timeSortKeySchema);
  let query = context.db
    .selectFrom('follows')
    .innerJoin('users', 'users.id', listedColumn)
    .select([
      ...PERSON_COLUMNS,
      'follows.createdAt',
      selectIsFollowing(actor.userId),
    ])
    .where(ownerColumn, '=', userId)
    .where(canListUser(actor, 'users', context.clock.now()))
    .orderBy('follows.createdAt', 'desc')
    .orderBy(listedColumn, 'desc')
    .limit(limit + 1);
  if (sortKey) {
    query = query.where(
      sql<boolean>`(follows.created_at, ${sql.ref(listedColumn)}) < (${sql.join(sortKey)})`,
    );
  }
  return buildPage(
    await query.execute(),
    limit,
    row => [row.createdAt.getTime(), row.id],
    row => toPerson(context, row),
  );
}
