import { isMinorUser } from '../access';
import { getAccountHolderId, type Actor } from '../auth/actor';
import type { Context } from '../context';
import type { Database, Transaction } from '../db/database';
import { createNotFoundError } from '../http/errors';
import { defineJob } from '../jobs/job';
import { createNotifications } from '../notifications/createNotifications';
import { isSentTo } from '../notifications/inboxKey';

interface Guardianship {
  minorId: string;
  guardianId: string;
}

function notifyBothParties(
  transaction: Transaction,
  context: Context,
  kind: 'guardian_linked' | 'guardian_unlinked',
  { minorId, guardianId }: Guardianship,
): Promise<void> {
  return createNotifications(transaction, context, [
    { kind, targetId: minorId, userId: guardianId, actorId: minorId },
    { kind, targetId: minorId, userId: minorId, actorId: guardianId },
  ]);
}

/** In the order of linking. */
export async function listGuardianIds(
  db: Database,
  minorId: string,
): Promise<string[]> {
  const links = await db
    .selectFrom('guardianships')
    .select('guardianId')
    .where('minorId', '=', minorId)
    .orderBy('linkedAt')
    .execute();
  return links.map(link => link.guardianId);
}

export async function startGuardianship(
  transaction: Transaction,
  context: Context,
  link: Guardianship,
): Promise<void> {
  await transaction
    .insertInto('guardianships')
    .values({ ...link, linkedAt: context.clock.now() })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await notifyBothParties(transaction, context, 'guardian_linked', link);
}

/** Returns false if there is no such link, or if the guardian runs the minor's profile. */
export async function endGuardianship(
  transaction: Transaction,
  context: Context,
  link: Guardianship,
): Promise<boolean> {
  const { numDeletedRows } = await transaction
    .deleteFrom('guardianships')
    .using('users')
    .whereRef('users.id', '=', 'guardianships.minorId')
    .where('guardianships.minorId', '=', link.minorId)
    .where('guardianships.guardianId', '=', link.guardianId)
    .where('users.managerId', 'is distinct from', link.guardianId)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) {
    return false;
  }
  await transaction
    .deleteFrom('notifications')
    .where(isSentTo(link.guardianId))
    .where('minorId', '=', link.minorId)
    .execute();
  // The teen must invite again, so that no pending guardian is left without an approver.
  await transaction
    .updateTable('familyInvitations')
    .set({ status: 'closed' })
    .where('minorId', '=', link.minorId)
    .where('status', '=', 'awaiting_approval')
    .execute();
  await notifyBothParties(transaction, context, 'guardian_unlinked', link);
  return true;
}

/** Ends the link between the account holder and `otherId`, whichever of them is the guardian. */
export async function unlinkFamilyMember(
  context: Context,
  actor: Actor,
  otherId: string,
): Promise<void> {
  const ownId = getAccountHolderId(actor);
  await context.db.transaction().execute(async transaction => {
    const hasEnded =
      (await endGuardianship(transaction, context, {
        minorId: ownId,
        guardianId: otherId,
      })) ||
      (await endGuardianship(transaction, context, {
        minorId: otherId,
        guardianId: ownId,
      }));
    if (!hasEnded) {
      throw createNotFoundError();
    }
  });
}

/** Ages change at midnight UTC on 1 January, and when a moderator corrects a birth year. */
export const unlinkAdultsJob = defineJob({
  name: 'unlink_adults',
  queue: 'default',
  schedule: '0 * * * *',
  async run(context) {
    const links = await context.db
      .selectFrom('guardianships')
      .innerJoin('users', 'users.id', 'guardianships.minorId')
      .select(['guardianships.minorId', 'guardianships.guardianId'])
      .where('users.managerId', 'is', null)
      .where(eb => eb.not(isMinorUser('users', context.clock.now())))
      .execute();
    for (const link of links) {
      await context.db
        .transaction()
        .execute(transaction => endGuardianship(transaction, context, link));
    }
  },
});
