import type { Profile } from '@contract/people';
import { requireProfileAccess } from '../access';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import { createNotFoundError } from '../http/errors';
import { PROFILE_COLUMNS } from './columns';
import { selectIsFollowing } from './person';
import { toUserSummary } from './summary';

/** Returns the profile of `userId` as `actor` may see it. */
export async function getProfile(
  context: Context,
  actor: Actor,
  userId: string,
): Promise<Profile> {
  const { isSelf, isListed, canViewPrivateDetails } =
    await requireProfileAccess(context, actor, userId);
  const { avatarKey, ...user } = await context.preparedDb
    .selectFrom('users')
    .leftJoin('followCounts', 'followCounts.userId', 'users.id')
    .select(PROFILE_COLUMNS)
    .select(selectIsFollowing(actor.userId))
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(createNotFoundError);
  const contactVisible = user.contactVisible && canViewPrivateDetails;
  return {
    ...user,
    ...toUserSummary(context, { ...user, avatarKey }),
    contactVisible,
    contactEmail: contactVisible ? user.contactEmail : null,
    contactPhone: contactVisible ? user.contactPhone : null,
    school: canViewPrivateDetails ? user.school : null,
    gpa: canViewPrivateDetails ? user.gpa : null,
    isSelf,
    canFollow: isListed && !isSelf,
    canViewPrivateDetails,
  };
}
