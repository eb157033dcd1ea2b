import { isChild, isMinor, MAX_CHILD_AGE } from '@contract/age';
import type { FamilyInvitation } from '@contract/family';
import { addDuration, DAY_MS } from '@contract/time';
import { getAccountHolderId, type Actor } from '../auth/actor';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { acquireAdvisoryLock } from '../db/locks';
import { ApiError, createNotFoundError } from '../http/errors';
import { enqueueJob } from '../jobs/job';
import { mailFamilyInvitationJob } from './invitationJobs';
import { getInvitation, listInvitations } from './readInvitations';
import type { FamilyInvitationsTable } from './tables';

const MAX_INVITATIONS_PER_DAY = 5;

type NewInvitation = Pick<
  FamilyInvitationsTable,
  'kind' | 'minorId' | 'email' | 'adultId'
>;

/** Serializes every change to the invitations about `minorId`. */
export function lockInvitations(
  transaction: Transaction,
  minorId: string,
): Promise<void> {
  return acquireAdvisoryLock(transaction, `family-invitations:${minorId}`);
}

async function enforceDailyLimit(
  transaction: Transaction,
  minorId: string,
  now: Date,
): Promise<void> {
  const recentInvitations = await transaction
    .selectFrom('familyInvitations')
    .select('id')
    .where('minorId', '=', minorId)
    .where('createdAt', '>', addDuration(now, -DAY_MS))
    .execute();
  if (recentInvitations.length >= MAX_INVITATIONS_PER_DAY) {
    throw new ApiError(429, 'family.errors.too_many_invitations', {
      values: { limit: MAX_INVITATIONS_PER_DAY },
    });
  }
}

/** Returns the open invitation for the same minor and address, if there is one, without mailing again. */
async function insertInvitation(
  transaction: Transaction,
  context: Context,
  actor: Actor,
  invitation: NewInvitation,
): Promise<FamilyInvitation> {
  if (invitation.email === actor.email) {
    throw new ApiError(400, 'family.errors.own_email', { field: 'email' });
  }
  const openInvitations = await listInvitations(context, actor, transaction);
  const duplicate = openInvitations.find(
    ({ kind, minor, email }) =>
      kind === invitation.kind &&
      minor.id === invitation.minorId &&
      email === invitation.email,
  );
  if (duplicate) {
    return duplicate;
  }
  const now = context.clock.now();
  await enforceDailyLimit(transaction, invitation.minorId, now);
  const { id } = await transaction
    .insertInto('familyInvitations')
    .values({ ...invitation, status: 'sent', createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await enqueueJob(transaction, mailFamilyInvitationJob, {
    invitationId: id,
    language: actor.language,
  });
  return getInvitation(context, actor, id, transaction);
}

export async function inviteGuardian(
  context: Context,
  actor: Actor,
  email: string,
): Promise<FamilyInvitation> {
  if (
    actor.managerId !== null ||
    !isMinor(actor.birthYear, context.clock.now())
  ) {
    throw new ApiError(403, 'family.errors.teen_required');
  }
  return context.db.transaction().execute(async transaction => {
    await lockInvitations(transaction, actor.userId);
    const existingLink = await transaction
      .selectFrom('guardianships')
      .innerJoin('users', 'users.id', 'guardianships.guardianId')
      .innerJoin('accounts', 'accounts.id', 'users.accountId')
      .select('users.id')
      .where('guardianships.minorId', '=', actor.userId)
      .where('accounts.email', '=', email)
      .executeTakeFirst();
    if (existingLink) {
      throw new ApiError(409, 'family.errors.already_guardian', {
        field: 'email',
      });
    }
    return insertInvitation(transaction, context, actor, {
      kind: 'guardian',
      minorId: actor.userId,
      email,
      adultId: null,
    });
  });
}

/** Replaces any earlier offer of the profile, so that a mistyped address cannot still accept it. */
export function offerHandover(
  context: Context,
  actor: Actor,
  childId: string,
  email: string,
): Promise<FamilyInvitation> {
  const parentId = getAccountHolderId(actor);
  return context.db.transaction().execute(async transaction => {
    await lockInvitations(transaction, childId);
    const { birthYear } = await transaction
      .selectFrom('users')
      .select('birthYear')
      .where('id', '=', childId)
      .where('managerId', '=', parentId)
      .executeTakeFirstOrThrow(createNotFoundError);
    if (isChild(birthYear, context.clock.now())) {
      throw new ApiError(403, 'family.errors.too_young', {
        values: { age: MAX_CHILD_AGE + 1 },
      });
    }
    const invitation = await insertInvitation(transaction, context, actor, {
      kind: 'handover',
      minorId: childId,
      email,
      adultId: parentId,
    });
    await transaction
      .updateTable('familyInvitations')
      .set({ status: 'closed' })
      .where('minorId', '=', childId)
      .where('kind', '=', 'handover')
      .where('id', '!=', invitation.id)
      .execute();
    return invitation;
  });
}
