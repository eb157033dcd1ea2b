import { sql, type Expression, type RawBuilder } from 'kysely';

import { getBirthYear, MAX_CHILD_AGE, MAX_MINOR_AGE } from '@contract/age';
import { addDuration, DAY_MS } from '@contract/time';

const HOST_CIRCLE_DURATION_MS = 30 * DAY_MS;

/** A user id as a value, or as a column such as `sql.ref('events.hostId')`. */
export type UserIdOperand = string | Expression<unknown>;

export interface Viewer {
  userId: UserIdOperand;
  /** The signed-in parent, when the viewer is a profile that they run. */
  managerId?: string | null;
}

export function isBlockedBetween(
  userId: UserIdOperand,
  otherId: UserIdOperand,
): RawBuilder<boolean> {
  return sql<boolean>`exists (
    select from blocked_pairs
    where blocked_pairs.user_id = ${userId} and blocked_pairs.other_id = ${otherId})`;
}

/** Equals `isBlockedBetween`. PostgreSQL reads the blocks of a constant `userId` once to test many rows. */
export function isBlockedInBulk(
  userId: UserIdOperand,
  otherId: UserIdOperand,
): RawBuilder<boolean> {
  return sql<boolean>`(${otherId} in (select other_id from blocked_pairs where user_id = ${userId}))`;
}

export function isGuardianOf(
  guardianId: UserIdOperand,
  minorId: UserIdOperand,
): RawBuilder<boolean> {
  return sql<boolean>`exists (
    select from guardianships as link
    where link.minor_id = ${minorId} and link.guardian_id = ${guardianId})`;
}

type CircleReason = 'guardian' | 'followed' | 'messaged' | 'host';

/** Subquery of every act that put a member in someone's circle. No removal can postdate a guardian's. */
function selectCircleSources(now: Date): RawBuilder<unknown> {
  const earliestEnd = addDuration(now, -HOST_CIRCLE_DURATION_MS);
  return sql`(
    select link.minor_id, link.guardian_id as member_id, 'guardian' as reason, 'infinity'::timestamptz as acted_at,
      true as may_be_child
    from guardianships as link
    union all
    select own_follow.follower_id, own_follow.followee_id, 'followed', own_follow.created_at, own_follow.may_be_child
    from follows as own_follow
    union all
    select own_grant.minor_id, own_grant.member_id, 'messaged', own_grant.granted_at, true
    from circle_grants as own_grant
    union all
    select own_attendance.user_id, attended.host_id, 'host', own_attendance.requested_at, true
    from attendances as own_attendance
    join events as attended on attended.id = own_attendance.event_id
    where own_attendance.status = 'joined'
      and attended.end_at > ${earliestEnd} and coalesce(attended.cancelled_at > ${earliestEnd}, true))`;
}

/** Subquery with a row for each reason that puts a member in the circle of `minorId`. */
export function selectCircleMembers(
  minorId: UserIdOperand,
  now: Date,
): RawBuilder<{ memberId: string; reason: CircleReason }> {
  return sql`(
    select act.member_id, act.reason from ${selectCircleSources(now)} as act
    where act.minor_id = ${minorId} and not exists (
      select from circle_removals as removal
      where removal.minor_id = ${minorId} and removal.member_id = act.member_id
        and removal.removed_at >= act.acted_at))`;
}

export function isInCircle(
  minorId: UserIdOperand,
  memberId: UserIdOperand,
  now: Date,
): RawBuilder<boolean> {
  return sql<boolean>`exists (
    select from ${selectCircleMembers(minorId, now)} as circle
    where circle.member_id = ${memberId})`;
}

function isAtMostAge(
  userAlias: string,
  age: number,
  now: Date,
): RawBuilder<boolean> {
  return sql<boolean>`coalesce(${sql.ref(`${userAlias}.birthYear`)} >= ${getBirthYear(age, now)}, false)`;
}

/** In this module, `userAlias` is the name of a `users` table in the enclosing query. */
export function isMinorUser(userAlias: string, now: Date): RawBuilder<boolean> {
  return isAtMostAge(userAlias, MAX_MINOR_AGE, now);
}

export function isChildUser(userAlias: string, now: Date): RawBuilder<boolean> {
  return isAtMostAge(userAlias, MAX_CHILD_AGE, now);
}

/** True for the user, for a profile that the same parent runs, and for the user's circle. */
function isTrustedViewer(
  viewer: Viewer,
  userAlias: string,
  now: Date,
  testCircle: typeof isInCircle = isInCircle,
): RawBuilder<boolean> {
  const userId = sql.ref(`${userAlias}.id`);
  return sql<boolean>`(${userId} = ${viewer.userId}
    or coalesce(${sql.ref(`${userAlias}.managerId`)} = ${viewer.managerId ?? null}, false)
    or ${testCircle(userId, viewer.userId, now)})`;
}

/** The precondition of every other rule: not suspended, and no block either way. */
export function isAvailableTo(
  viewer: Viewer,
  userAlias: string,
  isBlocked: typeof isBlockedBetween = isBlockedBetween,
): RawBuilder<boolean> {
  return sql<boolean>`(${sql.ref(`${userAlias}.suspendedAt`)} is null
    and not ${isBlocked(viewer.userId, sql.ref(`${userAlias}.id`))})`;
}

/** Whether the user may appear in the viewer's searches and lists. */
export function canListUser(
  viewer: Viewer,
  userAlias: string,
  now: Date,
): RawBuilder<boolean> {
  return sql<boolean>`(${isAvailableTo(viewer, userAlias)}
    and (not ${isChildUser(userAlias, now)} or ${isTrustedViewer(viewer, userAlias, now)}))`;
}

/**
 * True for a child who never had the viewer in their circle. PostgreSQL tests thousands
 * against one hash table. It narrows a large scan, and does not replace `canListUser`.
 */
export function isUnrelatedChild(
  viewer: Viewer,
  userAlias: string,
  now: Date,
): RawBuilder<boolean> {
  const hasCircleSource = (childId: UserIdOperand) => sql<boolean>`exists (
    select from ${selectCircleSources(now)} as act
    where act.minor_id = ${childId} and act.member_id = ${viewer.userId} and act.may_be_child)`;
  return sql<boolean>`(${isChildUser(userAlias, now)}
    and not ${isTrustedViewer(viewer, userAlias, now, hasCircleSource)})`;
}

/** True if the user asked to attend the viewer's event, or is offered as a sub while the viewer needs one. */
function isOfferedToHost(
  viewer: Viewer,
  userAlias: string,
  now: Date,
): RawBuilder<boolean> {
  const userId = sql.ref(`${userAlias}.id`);
  return sql<boolean>`exists (
    select from events as hosted
    where hosted.host_id = ${viewer.userId} and hosted.end_at > ${now} and hosted.cancelled_at is null
      and ((${sql.ref(`${userAlias}.openToSub`)} and hosted.type in ('sub_needed', 'roster_opening'))
        or exists (
          select from attendances as request
          where request.event_id = hosted.id and request.user_id = ${userId}
            and request.status in ('pending', 'waitlisted'))))`;
}

/** Whether the viewer may open the user's profile, resume and highlights. */
export function canViewProfile(
  viewer: Viewer,
  userAlias: string,
  now: Date,
): RawBuilder<boolean> {
  return sql<boolean>`(${canListUser(viewer, userAlias, now)}
    or (${isAvailableTo(viewer, userAlias)} and ${isOfferedToHost(viewer, userAlias, now)}))`;
}

/** Whether the viewer may see game hours and places, contact details, follower lists, school and GPA. */
export function canViewPrivateDetails(
  viewer: Viewer,
  userAlias: string,
  now: Date,
): RawBuilder<boolean> {
  return sql<boolean>`(not ${isMinorUser(userAlias, now)} or ${isTrustedViewer(viewer, userAlias, now)})`;
}

function isTeenUser(userAlias: string, now: Date): RawBuilder<boolean> {
  return sql<boolean>`(${isMinorUser(userAlias, now)} and not ${isChildUser(userAlias, now)})`;
}

/** Whether the recipient, or a guardian, must accept a request before the sender can write. */
export function requiresMessageRequest(
  senderAlias: string,
  recipientAlias: string,
  now: Date,
): RawBuilder<boolean> {
  const sender = { userId: sql.ref(`${senderAlias}.id`) };
  // An adult holds the token of a managed profile, so it never counts as a teen sender.
  return sql<boolean>`(not ${canViewPrivateDetails(sender, recipientAlias, now)}
    and not (${sql.ref(`${senderAlias}.managerId`)} is null
      and ${isTeenUser(senderAlias, now)} and ${isTeenUser(recipientAlias, now)}))`;
}
