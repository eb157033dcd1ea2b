import type { Selectable } from 'kysely';

import type { Point } from '@contract/geo';
import type { OwnUser, UserPatch } from '@contract/users';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { acquireAdvisoryLock } from '../db/locks';
import { ApiError, createNotFoundError } from '../http/errors';
import { assertSameAgeGroup, assertValidAgeAndRole } from './ageRules';
import { flagProfileText } from './flagProfileText';
import { resolveHome } from './home';
import { getOwnUser, selectRootSessionId } from './ownUser';
import type { UsersTable } from './tables';

type UserRow = Selectable<UsersTable>;

function assertValidPatch(
  context: Context,
  user: UserRow,
  patch: UserPatch,
): void {
  const patchedUser = { ...user, ...patch };
  assertValidAgeAndRole(patchedUser, context.clock.now());
  assertSameAgeGroup(context, user.birthYear, patchedUser.birthYear);
  const { alertAgeMin, alertAgeMax } = patchedUser;
  if (
    alertAgeMin !== null &&
    alertAgeMax !== null &&
    alertAgeMin > alertAgeMax
  ) {
    throw new ApiError(400, 'users.errors.alert_ages_reversed', {
      field: 'alertAgeMax',
    });
  }
}

/** Children who share the user's home move with it. */
async function moveHome(
  transaction: Transaction,
  user: UserRow,
  point: Point,
): Promise<void> {
  const home = await resolveHome(transaction, point);
  await transaction
    .updateTable('users')
    .set(home.columns)
    .where(eb => eb.or({ id: user.id, managerId: user.id }))
    .where('homeLat', '=', user.homeLat)
    .where('homeLng', '=', user.homeLng)
    .execute();
}

/** A push token identifies a device, so it is taken from any session that had it. */
async function assignPushToken(
  transaction: Transaction,
  actor: Actor,
  pushToken: string | null,
): Promise<void> {
  if (pushToken !== null) {
    await acquireAdvisoryLock(transaction, `push-token:${pushToken}`);
    await transaction
      .updateTable('sessions')
      .set({ pushToken: null })
      .where('pushToken', '=', pushToken)
      .execute();
  }
  await transaction
    .updateTable('sessions')
    .set({ pushToken })
    .where('id', '=', selectRootSessionId(actor))
    .execute();
}

export function updateOwnUser(
  context: Context,
  actor: Actor,
  patch: UserPatch,
): Promise<OwnUser> {
  const { homeLat, homeLng, language, pushToken, ...columns } = patch;
  return context.db.transaction().execute(async transaction => {
    // Rows are locked in the order in which a deletion cascades: account, profile, session.
    if (language !== undefined) {
      await transaction
        .updateTable('accounts')
        .set({ language })
        .where('id', '=', actor.accountId)
        .execute();
    }
    const user = await transaction
      .selectFrom('users')
      .selectAll()
      .where('id', '=', actor.userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createNotFoundError);
    assertValidPatch(context, user, patch);
    if (Object.keys(columns).length > 0) {
      await transaction
        .updateTable('users')
        .set(columns)
        .where('id', '=', user.id)
        .execute();
    }
    if (homeLat !== undefined && homeLng !== undefined) {
      await moveHome(transaction, user, { lat: homeLat, lng: homeLng });
    }
    if (pushToken !== undefined) {
      await assignPushToken(transaction, actor, pushToken);
    }
    await flagProfileText(transaction, context, user.id, [
      patch.displayName,
      patch.bio,
      patch.school,
    ]);
    return getOwnUser(context, actor, user.id, transaction);
  });
}
