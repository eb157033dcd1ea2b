import { sql, type RawBuilder } from 'kysely';
import * as v from 'valibot';

import {
  createIntegerSchema,
  type Page,
  type PageQuery,
} from '@contract/common';
import type { Position } from '@contract/enums';
import { getAgeWarning, isSeekingPlayer } from '@contract/eventRules';
import {
  CANDIDATE_REASONS,
  type Candidate,
  type CandidateReason,
} from '@contract/hosting';
import { findPosition, listMatchingPositions } from '@contract/positions';
import { canViewProfile } from '../access';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import { requireHostedEvent, requireMutableEvent } from '../events/permissions';
import type { EventRow } from '../events/tables';
import { buildPage, decodeCursor, numberSortKeySchema } from '../http/cursor';
import { ApiError } from '../http/errors';
import { USER_SUMMARY_COLUMNS } from '../users/summary';
import { selectCandidatePool } from './candidatePool';
import { selectInvitationStatus } from './invitations';
import { toListedUser } from './listedUser';

const SORT_COLUMNS = sql`rank, distance_km, user_id`;
const sortKeySchema = v.tuple([
  createIntegerSchema(0, 99_999),
  ...numberSortKeySchema.items,
]);

type RankedCandidate = Pick<
  Candidate,
  | 'userId'
  | 'isForChild'
  | 'age'
  | 'classLevel'
  | 'positions'
  | 'placeName'
  | 'distanceKm'
> &
  Pick<EventRow, 'level' | 'pitchStyle'> & {
    isAvailable: boolean;
    rank: number;
  };

/** A utility player covers any position but pitcher and catcher. */
function listRelatedPositions(position: Position | null): Position[] {
  if (position === null || position === 'pitcher' || position === 'catcher') {
    return [];
  }
  return [...listMatchingPositions(position), 'utility'];
}

/**
 * `rank` has a decimal digit for each of availability, position, age, pitch style and level. Lower is better.
 * Availability does not count above `ageMax`, since leagues do not let a player play down.
 */
function selectRankedCandidates(
  event: EventRow,
  now: Date,
): RawBuilder<RankedCandidate> {
  const neededPosition = findPosition(event.position);
  return sql`(
    select 10000 * ((not is_available or age > ${event.ageMax}) is true)::integer
      + 1000 * case
        when ${neededPosition} = any(positions) then 0
        when positions && ${listRelatedPositions(neededPosition)} then 1
        else 2
      end
      + 100 * greatest(0, ${event.ageMin} - age, age - ${event.ageMax})
      + 10 * ((pitch_style = ${event.pitchStyle}) is not true)::integer
      + ((level = ${event.level}) is not true)::integer as rank,
      pool.*
    from ${selectCandidatePool(event, now)} as pool
    order by ${SORT_COLUMNS})`;
}

function listReasons(
  event: EventRow,
  candidate: RankedCandidate,
): CandidateReason[] {
  const { age, positions } = candidate;
  const neededPosition = findPosition(event.position);
  const playsPosition =
    neededPosition !== null && positions.includes(neededPosition);
  const applies: Record<CandidateReason, boolean> = {
    available: candidate.isAvailable,
    open_to_sub: !candidate.isAvailable,
    position: playsPosition,
    related_position:
      !playsPosition &&
      listRelatedPositions(neededPosition).some(position =>
        positions.includes(position),
      ),
    age: age !== null && getAgeWarning(event, age) === null,
    plays_up: getAgeWarning(event, age) === 'younger',
    level: event.level !== null && candidate.level === event.level,
    pitch_style:
      event.pitchStyle !== null && candidate.pitchStyle === event.pitchStyle,
  };
  return CANDIDATE_REASONS.filter(reason => applies[reason]);
}

export async function listCandidates(
  context: Context,
  actor: Actor,
  eventId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Candidate>> {
  const now = context.clock.now();
  const event = await requireHostedEvent(context.db, actor, eventId);
  requireMutableEvent(event, now);
  if (!isSeekingPlayer(event.type)) {
    throw new ApiError(409, 'hosting.errors.no_candidates_for_type');
  }
  let query = context.db
    .selectFrom(selectRankedCandidates(event, now).as('candidate'))
    .innerJoin('users', 'users.id', 'candidate.userId')
    .selectAll('candidate')
    .select([
      ...USER_SUMMARY_COLUMNS,
      selectInvitationStatus(eventId, sql.ref('users.id')).as('status'),
      sql<string | null>`(
        select id from highlights where owner_id = users.id
        order by created_at desc limit 1)`.as('latestHighlightId'),
    ])
    .where('users.id', '<>', event.hostId)
    .where(canViewProfile({ userId: event.hostId }, 'users', now))
    .orderBy(SORT_COLUMNS)
    .limit(limit + 1);
  const after = decodeCursor(cursor, sortKeySchema);
  if (after) {
    query = query.where(sql<boolean>`(${SORT_COLUMNS}) > (${sql.join(after)})`);
  }
  return buildPage(
    await query.execute(),
    limit,
    row => [row.rank, row.distanceKm, row.userId],
    row => ({
      ...toListedUser(context, row),
      isForChild: row.isForChild,
      age: row.age,
      classLevel: row.classLevel,
      positions: row.positions,
      placeName: row.placeName,
      distanceKm: row.distanceKm,
      reasons: listReasons(event, row),
      latestHighlightId: row.isForChild ? null : row.latestHighlightId,
      status: row.status,
    }),
  );
}
