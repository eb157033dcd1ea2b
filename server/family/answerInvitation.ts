import type { Updateable } from 'kysely';

import type { FamilyInvitation } from '@contract/family';
import type { OwnUser } from '@contract/users';
import { isBlockedBetween } from '../access';
import { getAccountHolderId, hasProfile, type Session } from '../auth/actor';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { ApiError, createForbiddenError } from '../http/errors';
import { createNotifications } from '../notifications/createNotifications';
import { getOwnUser } from '../users/ownUser';
import { listGuardianIds, startGuardianship } from './guardianships';
import { transferToAccount } from './ownership';
import { getInvitation } from './readInvitations';
import { lockInvitations } from './sendInvitation';
import type { FamilyInvitationsTable } from './tables';

/** Reads the invitation again under its lock, because another party may have just answered it. */
async function getLockedInvitation(
  transaction: Transaction,
  context: Context,
  session: Session,
  invitationId: string,
): Promise<FamilyInvitation> {
  const { minor } = await getInvitation(
    context,
    session,
    invitationId,
    transaction,
  );
  await lockInvitations(transaction, minor.id);
  return getInvitation(context, session, invitationId, transaction);
}

async function updateInvitation(
  transaction: Transaction,
  invitationId: string,
  changes: Updateable<FamilyInvitationsTable>,
): Promise<void> {
  await transaction
    .updateTable('familyInvitations')
    .set(changes)
    .where('id', '=', invitationId)
    .execute();
}

/** Returns the id of the accepting adult. */
async function acceptGuardianRole(
  transaction: Transaction,
  context: Context,
  session: Session,
  { id, minor }: FamilyInvitation,
): Promise<string> {
  if (!hasProfile(session)) {
    throw new ApiError(403, 'auth.errors.onboarding_required');
  }
  const adult = await getOwnUser(
    context,
    session,
    getAccountHolderId(session),
    transaction,
  );
  if (adult.isMinor) {
    throw new ApiError(403, 'family.errors.adult_required');
  }
  const [firstGuardianId] = await listGuardianIds(transaction, minor.id);
  if (firstGuardianId) {
    await updateInvitation(transaction, id, {
      status: 'awaiting_approval',
      adultId: adult.id,
    });
    await createNotifications(transaction, context, [
      {
        userId: firstGuardianId,
        kind: 'family_request',
        targetId: minor.id,
        actorId: minor.id,
      },
    ]);
  } else {
    await updateInvitation(transaction, id, {
      status: 'closed',
      adultId: adult.id,
    });
    await startGuardianship(transaction, context, {
      minorId: minor.id,
      guardianId: adult.id,
    });
  }
  return adult.id;
}

/** Returns the account's own profile, which after a handover is the one handed over. */
export function acceptInvitation(
  context: Context,
  session: Session,
  invitationId: string,
): Promise<OwnUser> {
  return context.db.transaction().execute(async transaction => {
    const invitation = await getLockedInvitation(
      transaction,
      context,
      session,
      invitationId,
    );
    if (invitation.action !== 'accept') {
      throw createForbiddenError();
    }
    if (invitation.kind === 'guardian') {
      const adultId = await acceptGuardianRole(
        transaction,
        context,
        session,
        invitation,
      );
      return getOwnUser(context, session, adultId, transaction);
    }
    await transferToAccount(
      transaction,
      invitation.minor.id,
      session.accountId,
    );
    await updateInvitation(transaction, invitationId, { status: 'closed' });
    return getOwnUser(context, session, invitation.minor.id, transaction);
  });
}

/** The first guardian admits a further guardian who has accepted the teen's invitation. */
export async function approveInvitation(
  context: Context,
  session: Session,
  invitationId: string,
): Promise<void> {
  await context.db.transaction().execute(async transaction => {
    const { action, minor, adult } = await getLockedInvitation(
      transaction,
      context,
      session,
      invitationId,
    );
    if (action !== 'approve' || !adult) {
      throw createForbiddenError();
    }
    const { isBlocked } = await transaction
      .selectNoFrom(isBlockedBetween(minor.id, adult.id).as('isBlocked'))
      .executeTakeFirstOrThrow();
    if (isBlocked) {
      throw createForbiddenError();
    }
    await updateInvitation(transaction, invitationId, { status: 'closed' });
    await startGuardianship(transaction, context, {
      minorId: minor.id,
      guardianId: adult.id,
    });
  });
}

/** Cancels, declines or rejects the invitation, depending on which party `session` is. */
export async function closeInvitation(
  context: Context,
  session: Session,
  invitationId: string,
): Promise<void> {
  await context.db.transaction().execute(async transaction => {
    await getLockedInvitation(transaction, context, session, invitationId);
    await updateInvitation(transaction, invitationId, { status: 'closed' });
  });
}
