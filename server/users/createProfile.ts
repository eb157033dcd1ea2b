import { randomInt } from 'node:crypto';

import { isChild, MAX_CHILD_AGE } from '@contract/age';
import { PERSONAL_COLORS } from '@contract/enums';
import {
  DEFAULT_ALERT_TYPES,
  type OnboardingRequest,
  type OwnUser,
} from '@contract/users';
import type { Session } from '../auth/actor';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { ApiError } from '../http/errors';
import { assertValidAgeAndRole } from './ageRules';
import { flagProfileText } from './flagProfileText';
import { resolveHome } from './home';
import { lockAccountProfile } from './lockAccountProfile';
import { getOwnUser } from './ownUser';

type ProfileOwner = { accountId: string } | { managerId: string };

/** Inserts a profile with its role's default settings, and returns its id. */
export async function createProfile(
  transaction: Transaction,
  context: Context,
  owner: ProfileOwner,
  request: OnboardingRequest,
): Promise<string> {
  const now = context.clock.now();
  const profile = {
    ...request,
    birthYear: request.birthYear ?? null,
    managerId: null,
    ...owner,
  };
  assertValidAgeAndRole(profile, now);
  const home = await resolveHome(transaction, {
    lat: request.homeLat,
    lng: request.homeLng,
  });
  const { id } = await transaction
    .insertInto('users')
    .values({
      ...profile,
      ...home.columns,
      distanceUnit: home.defaultDistanceUnit,
      alertTypes: DEFAULT_ALERT_TYPES[request.role],
      color:
        request.color ?? PERSONAL_COLORS[randomInt(PERSONAL_COLORS.length)],
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await flagProfileText(transaction, context, id, [request.displayName]);
  return id;
}

/**
 * Creates the account's own profile and binds its sessions to it. Returns the
 * id of the existing profile, unchanged, if the account has one.
 */
async function createAccountProfile(
  transaction: Transaction,
  context: Context,
  accountId: string,
  request: OnboardingRequest,
): Promise<string> {
  if (isChild(request.birthYear ?? null, context.clock.now())) {
    throw new ApiError(403, 'users.errors.guardian_required', {
      values: { age: MAX_CHILD_AGE },
    });
  }
  const existingUser = await lockAccountProfile(transaction, accountId);
  if (existingUser) {
    return existingUser.id;
  }
  const userId = await createProfile(
    transaction,
    context,
    { accountId },
    request,
  );
  await transaction
    .updateTable('sessions')
    .set({ userId })
    .where('accountId', '=', accountId)
    .where('userId', 'is', null)
    .execute();
  return userId;
}

export async function completeOnboarding(
  context: Context,
  session: Session,
  request: OnboardingRequest,
): Promise<OwnUser> {
  const userId = await context.db
    .transaction()
    .execute(transaction =>
      createAccountProfile(transaction, context, session.accountId, request),
    );
  return getOwnUser(context, session, userId);
}
