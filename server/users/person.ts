import { sql, type AliasedRawBuilder } from 'kysely';

import type { Person } from '@contract/people';
import type { Context } from '../context';
import { toUserSummary, type UserSummaryRow } from './summary';

type PersonRow = UserSummaryRow & Omit<Person, 'avatarUrl'>;

/** Whether `viewerId` follows the `users` row of the enclosing query. */
export function selectIsFollowing(
  viewerId: string,
): AliasedRawBuilder<boolean, 'isFollowing'> {
  return sql<boolean>`exists (
    select from follows as viewer_follow
    where viewer_follow.follower_id = ${viewerId} and viewer_follow.followee_id = users.id)`.as(
    'isFollowing',
  );
}

export function toPerson(context: Context, row: PersonRow): Person {
  const { sports, classLevel, positions, openToSub, homePlace, isFollowing } =
    row;
  return {
    ...toUserSummary(context, row),
    sports,
    classLevel,
    positions,
    openToSub,
    homePlace,
    isFollowing,
  };
}
