import { sql } from 'kysely';

import {
  FAMILY_INVITATION_DAYS,
  type FamilyInvitation,
} from '@contract/family';
import { addDuration, DAY_MS } from '@contract/time';
import { isAvailableTo } from '../access';
import { getAccountHolderId, hasProfile, type Session } from '../auth/actor';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { createNotFoundError } from '../http/errors';
import { selectUserSummary, toUserSummary } from '../users/summary';

export function getInvitationCutoff(now: Date): Date {
  return addDuration(now, -FAMILY_INVITATION_DAYS * DAY_MS);
}

/** Open invitations sent to the session's address, or about its profile or a minor whom it guards. */
export async function listInvitations(
  context: Context,
  session: Session,
  db: Database = context.db,
): Promise<FamilyInvitation[]> {
  const ownId = hasProfile(session) ? getAccountHolderId(session) : null;
  const rows = await db
    .selectFrom('familyInvitations as invitation')
    .innerJoin('users', 'users.id', 'invitation.minorId')
    .select(eb => [
      'invitation.id',
      'invitation.kind',
      'invitation.email',
      eb
        .ref('invitation.status')
        .$castTo<FamilyInvitation['status']>()
        .as('status'),
      selectUserSummary('invitation.minorId').as('minor'),
      selectUserSummary('invitation.adultId').as('adult'),
      eb
        .selectFrom('guardianships')
        .select('guardianId')
        .whereRef('guardianships.minorId', '=', 'invitation.minorId')
        .orderBy('linkedAt')
        .limit(1)
        .as('firstGuardianId'),
    ])
    .where(
      sql<boolean>`(invitation.email = ${session.email} or invitation.minor_id = any(
        array(select minor_id from guardianships where guardian_id = ${ownId}) || ${ownId}::uuid))`,
    )
    .where('invitation.status', '!=', 'closed')
    .where(
      'invitation.createdAt',
      '>',
      getInvitationCutoff(context.clock.now()),
    )
    .where(isAvailableTo({ userId: sql.val(ownId) }, 'users'))
    .orderBy('invitation.createdAt', 'desc')
    .execute();

  function getNextAction(
    row: (typeof rows)[number],
  ): FamilyInvitation['action'] {
    if (row.status === 'sent') {
      return row.email === session.email ? 'accept' : null;
    }
    return ownId !== null && row.firstGuardianId === ownId ? 'approve' : null;
  }

  return rows.map(row => ({
    id: row.id,
    kind: row.kind,
    email: row.email,
    status: row.status,
    minor: toUserSummary(context, row.minor),
    adult: row.adult && toUserSummary(context, row.adult),
    action: getNextAction(row),
  }));
}

/** Throws a 404 unless the invitation is open and `session` is a party to it. */
export async function getInvitation(
  context: Context,
  session: Session,
  invitationId: string,
  db: Database,
): Promise<FamilyInvitation> {
  const invitations = await listInvitations(context, session, db);
  const invitation = invitations.find(({ id }) => id === invitationId);
  if (!invitation) {
    throw createNotFoundError();
  }
  return invitation;
}
