import { sql, type SelectQueryBuilder } from 'kysely';

import { getEventStatus } from '@contract/eventRules';
import type { FamilyAttendance, SportEvent } from '@contract/events';
import { getDistanceKm, type Point } from '@contract/geo';
import { canViewEvent, selectFamilyIds, type UserIdOperand } from '../access';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import { createNotFoundError } from '../http/errors';
import { describeLocalTime } from '../places/timeZones';
import { toUserSummary, type UserSummaryRow } from '../users/summary';
import { IS_ACTIVE_ATTENDANCE } from './attendances';
import { isHostOf } from './permissions';
import type { EventRow } from './tables';

const VISIBLE_COLUMNS = [
  'id',
  'hostId',
  'childId',
  'type',
  'sport',
  'title',
  'description',
  'startAt',
  'endAt',
  'timeZone',
  'placeName',
  'address',
  'lat',
  'lng',
  'ageMin',
  'ageMax',
  'classLevel',
  'level',
  'pitchStyle',
  'position',
  'feeNote',
  'capacity',
  'requiresApproval',
  'isFilled',
  'attendeeCount',
  'waitlistCount',
  'seriesId',
  'seriesIndex',
  'seriesDateCount',
  'cancelledAt',
  'createdAt',
] as const;

export type VisibleEventRow = Pick<EventRow, (typeof VISIBLE_COLUMNS)[number]> &
  Omit<UserSummaryRow, 'id'> & { familyAttendances: FamilyAttendance[] | null };

/** Selects the events that `userId` may see, with their host and the family's attendances. */
export function selectVisibleEvents(
  db: Database,
  userId: UserIdOperand,
  isVisible: typeof canViewEvent = canViewEvent,
): SelectQueryBuilder<Tables, 'events' | 'users', VisibleEventRow> {
  const familyEventIds = sql`(select event_id from attendances where user_id = any(${selectFamilyIds(userId)}))`;
  // LIMIT keeps this one key lookup for each member. A plain join reads every attendee of the event.
  const familyAttendances = sql`(
    select json_agg(json_build_object(
      'userId', member.id, 'displayName', member.display_name, 'color', member.color,
      'status', attendances.status, 'isAccepted', attendances.is_accepted) order by member.created_at)
    from unnest(${selectFamilyIds(userId)}) as family (id),
      lateral (select user_id, status, is_accepted from attendances
        where event_id = events.id and user_id = family.id limit 1) as attendances
      join users as member on member.id = attendances.user_id
    where ${IS_ACTIVE_ATTENDANCE})`;
  return db
    .selectFrom('events')
    .innerJoin('users', 'users.id', 'events.hostId')
    .select(VISIBLE_COLUMNS.map(column => `events.${column}` as const))
    .select([
      'users.displayName',
      'users.role',
      'users.color',
      'users.avatarKey',
      // The ids are read once, which spares most rows the subquery.
      sql<
        FamilyAttendance[] | null
      >`case when events.id in ${familyEventIds} then ${familyAttendances} end`.as(
        'familyAttendances',
      ),
    ])
    .where(isVisible({ userId }, 'users'));
}

export function getHomePoint(context: Context, actor: Actor): Promise<Point> {
  return context.preparedDb
    .selectFrom('users')
    .select(['homeLat as lat', 'homeLng as lng'])
    .where('id', '=', actor.userId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** `origin` is the point from which `distanceKm` is measured. */
export function toSportEvent(
  context: Context,
  actor: Actor,
  row: VisibleEventRow,
  origin: Point,
): SportEvent {
  const start = describeLocalTime(row.startAt, row.timeZone);
  return {
    id: row.id,
    hostId: row.hostId,
    host: toUserSummary(context, {
      id: row.hostId,
      displayName: row.displayName,
      role: row.role,
      color: row.color,
      avatarKey: row.avatarKey,
    }),
    type: row.type,
    sport: row.sport,
    title: row.title,
    description: row.description,
    startAt: row.startAt.toISOString(),
    endAt: row.endAt.toISOString(),
    startLocal: start.local,
    endLocal: describeLocalTime(row.endAt, row.timeZone).local,
    timeZone: row.timeZone,
    zoneLabel: start.zoneLabel,
    placeName: row.placeName,
    address: row.address,
    lat: row.lat,
    lng: row.lng,
    distanceKm: getDistanceKm(origin, row),
    ageMin: row.ageMin,
    ageMax: row.ageMax,
    classLevel: row.classLevel,
    level: row.level,
    pitchStyle: row.pitchStyle,
    capacity: row.capacity,
    position: row.position,
    feeNote: row.feeNote,
    requiresApproval: row.requiresApproval,
    isFilled: row.isFilled,
    status: getEventStatus(row, context.clock.now()),
    attendeeCount: row.attendeeCount,
    waitlistCount: row.waitlistCount,
    series: row.seriesId
      ? {
          id: row.seriesId,
          index: row.seriesIndex,
          dateCount: row.seriesDateCount,
        }
      : null,
    isHost: isHostOf(actor, row),
    familyAttendances: row.familyAttendances ?? [],
    createdAt: row.createdAt.toISOString(),
  };
}
