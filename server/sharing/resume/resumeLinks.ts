import { sql, type RawBuilder, type Updateable } from 'kysely';

import type { ResumeLink, ResumeLinkPatch } from '@contract/sharing';
import { isGuardianOf, isMinorUser } from '../../access';
import { getAccountHolderId, type Actor } from '../../auth/actor';
import { generateToken } from '../../auth/secrets';
import type { Context } from '../../context';
import {
  ApiError,
  createForbiddenError,
  createNotFoundError,
} from '../../http/errors';
import type { ResumeLinksTable } from '../tables';

type LinkAccess = Pick<ResumeLink, 'isOwnerMinor' | 'isGuardian'>;

export const HAS_GUARDIAN_APPROVAL: RawBuilder<boolean> = isGuardianOf(
  sql.ref('resumeLinks.approvingGuardianId'),
  sql.ref('resumeLinks.ownerId'),
);

export function getResumePageUrl(context: Context, token: string): string {
  return `${context.config.publicUrl}/r/${token}`;
}

/** Throws a 404 unless `actor` is the owner or a guardian of the owner. */
async function requireLinkAccess(
  context: Context,
  actor: Actor,
  ownerId: string,
): Promise<LinkAccess> {
  const access = await context.db
    .selectFrom('users')
    .select([
      isMinorUser('users', context.clock.now()).as('isOwnerMinor'),
      isGuardianOf(getAccountHolderId(actor), ownerId).as('isGuardian'),
    ])
    .where('id', '=', ownerId)
    .executeTakeFirstOrThrow(createNotFoundError);
  if (ownerId !== actor.userId && !access.isGuardian) {
    throw createNotFoundError();
  }
  return access;
}

export async function findResumeLink(
  context: Context,
  actor: Actor,
  ownerId: string = actor.userId,
): Promise<ResumeLink | null> {
  const access = await requireLinkAccess(context, actor, ownerId);
  const row = await context.db
    .selectFrom('resumeLinks')
    .select(['token', 'showSchool', 'showSchedule', 'showContact', 'viewCount'])
    .select(HAS_GUARDIAN_APPROVAL.as('showGameDetails'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
  if (!row) {
    return null;
  }
  const { token, ...fields } = row;
  const url = getResumePageUrl(context, token);
  return { ...fields, ...access, url, previewUrl: `${url}?preview=1` };
}

async function getResumeLink(
  context: Context,
  actor: Actor,
  ownerId: string,
): Promise<ResumeLink> {
  const link = await findResumeLink(context, actor, ownerId);
  if (!link) {
    throw createNotFoundError();
  }
  return link;
}

/** Returns the columns that `patch` sets. A guardian decides on hours and places, and the owner on the rest. */
async function authorizePatch(
  context: Context,
  actor: Actor,
  ownerId: string,
  { showGameDetails, ...ownerOptions }: ResumeLinkPatch,
): Promise<Updateable<ResumeLinksTable> & { ownerId: string }> {
  const { isGuardian } = await requireLinkAccess(context, actor, ownerId);
  if (ownerId !== actor.userId && Object.keys(ownerOptions).length > 0) {
    throw createForbiddenError();
  }
  if (showGameDetails === undefined) {
    return { ...ownerOptions, ownerId };
  }
  if (showGameDetails && !isGuardian) {
    throw new ApiError(403, 'sharing.errors.guardian_approval_required');
  }
  const approvingGuardianId = showGameDetails
    ? getAccountHolderId(actor)
    : null;
  return { ...ownerOptions, ownerId, approvingGuardianId };
}

/** If a link exists, keeps its URL and applies `patch` to it. */
export async function createResumeLink(
  context: Context,
  actor: Actor,
  patch: ResumeLinkPatch,
): Promise<ResumeLink> {
  const columns = await authorizePatch(context, actor, actor.userId, patch);
  await context.db
    .insertInto('resumeLinks')
    .values({
      ...columns,
      token: generateToken(),
      createdAt: context.clock.now(),
    })
    .onConflict(conflict => conflict.column('ownerId').doUpdateSet(columns))
    .execute();
  return getResumeLink(context, actor, actor.userId);
}

export async function updateResumeLink(
  context: Context,
  actor: Actor,
  patch: ResumeLinkPatch,
  ownerId: string = actor.userId,
): Promise<ResumeLink> {
  const columns = await authorizePatch(context, actor, ownerId, patch);
  await context.db
    .updateTable('resumeLinks')
    .set(columns)
    .where('ownerId', '=', ownerId)
    .execute();
  return getResumeLink(context, actor, ownerId);
}

export async function revokeResumeLink(
  context: Context,
  actor: Actor,
  ownerId: string = actor.userId,
): Promise<void> {
  await requireLinkAccess(context, actor, ownerId);
  await context.db
    .deleteFrom('resumeLinks')
    .where('ownerId', '=', ownerId)
    .execute();
}
