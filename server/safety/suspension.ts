import { sql } from 'kysely';

import { isChild, isMinor } from '@contract/age';
import { selectHouseholdIds } from '../access';
import { hashEmail } from '../auth/secrets';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { releaseUsers } from '../events/release';
import { ApiError, createNotFoundError } from '../http/errors';

interface Household {
  accountId: string;
  email: string;
  holderBirthYear: number | null;
  userIds: string[];
}

/** The account that runs `userId`, with all of its profiles. */
export function getHousehold(
  transaction: Transaction,
  userId: string,
): Promise<Household> {
  return transaction
    .selectFrom('users')
    .innerJoin('accounts', 'accounts.id', 'users.accountId')
    .select([
      'accounts.id as accountId',
      'accounts.email',
      'users.birthYear as holderBirthYear',
      sql<string[]>`array${selectHouseholdIds(userId)}`.as('userIds'),
    ])
    .where(sql<boolean>`users.id in ${selectHouseholdIds(userId)}`)
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** A child may not sign in, and a minor may not run other profiles. */
export function isHolderUnderage(
  { holderBirthYear, userIds }: Household,
  now: Date,
): boolean {
  return (
    isChild(holderBirthYear, now) ||
    (isMinor(holderBirthYear, now) && userIds.length > 1)
  );
}

/** Ends the account's tokens, hides its profiles, cancels its events and bars its address. */
export async function suspendAccount(
  transaction: Transaction,
  context: Context,
  userId: string,
): Promise<void> {
  const { accountId, email, userIds } = await getHousehold(transaction, userId);
  const now = context.clock.now();
  await releaseUsers(transaction, context, userIds);
  await transaction
    .updateTable('users')
    .set({ suspendedAt: now })
    .where('id', 'in', userIds)
    .execute();
  await transaction
    .insertInto('suspendedAddresses')
    .values({ emailHash: hashEmail(context.config, email), createdAt: now })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await transaction
    .deleteFrom('sessions')
    .where('accountId', '=', accountId)
    .execute();
}

export async function reinstateAccount(
  transaction: Transaction,
  context: Context,
  userId: string,
): Promise<void> {
  const household = await getHousehold(transaction, userId);
  if (isHolderUnderage(household, context.clock.now())) {
    throw new ApiError(409, 'safety.errors.holder_too_young');
  }
  await transaction
    .updateTable('users')
    .set({ suspendedAt: null })
    .where('id', 'in', household.userIds)
    .execute();
  await transaction
    .deleteFrom('suspendedAddresses')
    .where('emailHash', '=', hashEmail(context.config, household.email))
    .execute();
}
