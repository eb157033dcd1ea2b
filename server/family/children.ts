import { isMinor } from '@contract/age';
import { PERSONAL_COLORS } from '@contract/enums';
import { MAX_MANAGED_CHILDREN, type NewChild } from '@contract/family';
import type { OwnUser } from '@contract/users';
import { getAccountHolderId, type Actor } from '../auth/actor';
import { expandBlocks } from '../access';
import { createSession } from '../auth/sessions';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { ApiError, createNotFoundError } from '../http/errors';
import { createProfile } from '../users/createProfile';
import { getOwnUser, selectRootSessionId } from '../users/ownUser';

async function insertChild(
  transaction: Transaction,
  context: Context,
  parentId: string,
  child: NewChild,
  idempotencyKey?: string,
): Promise<string> {
  const now = context.clock.now();
  const parent = await transaction
    .selectFrom('users')
    .select(['birthYear', 'color', 'homeLat', 'homeLng', 'alertRadiusKm'])
    .where('id', '=', parentId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
  if (isMinor(parent.birthYear, now)) {
    throw new ApiError(403, 'family.errors.adult_required');
  }
  const siblings = await transaction
    .selectFrom('guardianships')
    .innerJoin('users', 'users.id', 'guardianships.minorId')
    .select(['users.id', 'users.color', 'guardianships.idempotencyKey'])
    .where('guardianships.guardianId', '=', parentId)
    .where('users.managerId', '=', parentId)
    .execute();
  const existingChild = siblings.find(
    sibling => sibling.idempotencyKey === idempotencyKey,
  );
  if (existingChild) {
    return existingChild.id;
  }
  if (siblings.length >= MAX_MANAGED_CHILDREN) {
    throw new ApiError(409, 'family.errors.too_many_children', {
      values: { limit: MAX_MANAGED_CHILDREN },
    });
  }
  const usedColors = [parent, ...siblings].map(member => member.color);
  const minorId = await createProfile(
    transaction,
    context,
    { managerId: parentId },
    {
      ...child,
      role: 'player',
      homeLat: parent.homeLat,
      homeLng: parent.homeLng,
      alertRadiusKm: parent.alertRadiusKm,
      color: PERSONAL_COLORS.find(color => !usedColors.includes(color)),
    },
  );
  await transaction
    .insertInto('guardianships')
    .values({ minorId, guardianId: parentId, linkedAt: now, idempotencyKey })
    .execute();
  await expandBlocks(transaction, parentId);
  return minorId;
}

/** A repeated `idempotencyKey` returns the child that the first request created. */
export async function addChild(
  context: Context,
  actor: Actor,
  child: NewChild,
  idempotencyKey?: string,
): Promise<OwnUser> {
  if (!isMinor(child.birthYear, context.clock.now())) {
    throw new ApiError(400, 'family.errors.not_a_minor', {
      field: 'birthYear',
    });
  }
  const childId = await context.db
    .transaction()
    .execute(transaction =>
      insertChild(
        transaction,
        context,
        getAccountHolderId(actor),
        child,
        idempotencyKey,
      ),
    );
  return getOwnUser(context, actor, childId);
}

/** Only for a profile that the actor's account runs: a linked guardian cannot act as a teen. */
export function createChildToken(
  context: Context,
  actor: Actor,
  childId: string,
): Promise<string> {
  return context.db.transaction().execute(async transaction => {
    // The row lock orders this against a handover, which ends the child's tokens.
    const { parentSessionId } = await transaction
      .selectFrom('users')
      .select(selectRootSessionId(actor).as('parentSessionId'))
      .where('id', '=', childId)
      .where('managerId', '=', getAccountHolderId(actor))
      .forShare()
      .executeTakeFirstOrThrow(createNotFoundError);
    if (!parentSessionId) {
      throw new ApiError(401, 'auth.errors.unauthorized');
    }
    return createSession(transaction, context, {
      accountId: actor.accountId,
      userId: childId,
      parentSessionId,
    });
  });
}
