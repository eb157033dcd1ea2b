import { hasProfile, type Session } from '../auth/actor';
import { hashEmail } from '../auth/secrets';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { releaseUsers } from '../events/release';
import { endGuardianship } from '../family/guardianships';
import { removeOwnedJobs } from '../jobs/job';
import { enqueueUserMediaDeletion } from '../media/deletion';
import { deleteUserNotifications } from '../notifications/deleteNotifications';
import { listAccountProfileIds } from './profiles';

async function endGuardianships(
  transaction: Transaction,
  context: Context,
  userIds: string[],
): Promise<void> {
  const links = await transaction
    .selectFrom('guardianships')
    .select(['minorId', 'guardianId'])
    .where(eb => eb('minorId', 'in', userIds).or('guardianId', 'in', userIds))
    .execute();
  for (const link of links) {
    await endGuardianship(transaction, context, link);
  }
}

/** Rows that no step here names are deleted by their foreign keys. */
async function deleteProfiles(
  transaction: Transaction,
  context: Context,
  userIds: string[],
): Promise<void> {
  if (userIds.length === 0) {
    return;
  }
  await releaseUsers(transaction, context, userIds);
  await endGuardianships(transaction, context, userIds);
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', 'in', userIds)
    .orderBy('id')
    .forUpdate()
    .execute();
  await deleteUserNotifications(transaction, userIds);
  await removeOwnedJobs(transaction, userIds);
  await enqueueUserMediaDeletion(transaction, userIds);
  await transaction.deleteFrom('users').where('id', 'in', userIds).execute();
}

/** Deletes the account with every profile that it runs. Does nothing if it is already deleted. */
export async function deleteAccount(
  context: Context,
  accountId: string,
): Promise<void> {
  await context.db.transaction().execute(async transaction => {
    await deleteProfiles(
      transaction,
      context,
      await listAccountProfileIds(transaction, accountId),
    );
    const account = await transaction
      .deleteFrom('accounts')
      .where('id', '=', accountId)
      .returning('email')
      .executeTakeFirst();
    if (account) {
      await transaction
        .deleteFrom('familyInvitations')
        .where('email', '=', account.email)
        .execute();
      await transaction
        .deleteFrom('signInCodes')
        .where('emailHash', '=', hashEmail(context.config, account.email))
        .execute();
    }
  });
}

/** A child's token deletes only that child's profile. */
export async function deleteActor(
  context: Context,
  actor: Session,
): Promise<void> {
  if (!hasProfile(actor) || actor.managerId === null) {
    await deleteAccount(context, actor.accountId);
  } else {
    await context.db
      .transaction()
      .execute(transaction =>
        deleteProfiles(transaction, context, [actor.userId]),
      );
  }
}
