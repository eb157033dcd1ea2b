import { sql } from 'kysely';

import { getEventStatus, getSpotsLeft } from '@contract/eventRules';
import type { EventDetail, SeriesDate } from '@contract/events';
import { selectFamilyIds } from '../access';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import { createNotFoundError } from '../http/errors';
import { describeLocalTime } from '../places/timeZones';
import { findEventPageUrl } from '../sharing/event/publicEvent';
import { IS_ACTIVE_ATTENDANCE } from './attendances';
import { getHomePoint, selectVisibleEvents, toSportEvent } from './eventQuery';
import { listParticipants } from './participants';
import { isHostOf } from './permissions';

type HostCounts = Pick<EventDetail, 'pendingCount' | 'checkedInCount'>;

async function listSeriesDates(
  context: Context,
  actor: Actor,
  seriesId: string,
): Promise<SeriesDate[]> {
  const dates = await context.preparedDb
    .selectFrom('events')
    .select([
      'id',
      'startAt',
      'endAt',
      'timeZone',
      'cancelledAt',
      'capacity',
      'attendeeCount',
      'isFilled',
    ])
    .select(
      sql<string[]>`array(
        select user_id from attendances
        where event_id = events.id and user_id = any(${selectFamilyIds(actor.userId)})
          and ${IS_ACTIVE_ATTENDANCE})`.as('attendeeIds'),
    )
    .where('seriesId', '=', seriesId)
    .orderBy('seriesIndex')
    .execute();
  return dates.map(date => ({
    id: date.id,
    startLocal: describeLocalTime(date.startAt, date.timeZone).local,
    status: getEventStatus(date, context.clock.now()),
    spotsLeft: getSpotsLeft(date),
    attendeeIds: date.attendeeIds,
  }));
}

function getHostCounts(context: Context, eventId: string): Promise<HostCounts> {
  return context.preparedDb
    .selectFrom('attendances')
    .select([
      sql<number>`count(*) filter (where status = 'pending')::integer`.as(
        'pendingCount',
      ),
      sql<number>`count(*) filter (where is_checked_in)::integer`.as(
        'checkedInCount',
      ),
    ])
    .where('eventId', '=', eventId)
    .executeTakeFirstOrThrow();
}

export async function getEventDetail(
  context: Context,
  actor: Actor,
  eventId: string,
): Promise<EventDetail> {
  const row = await selectVisibleEvents(context.preparedDb, actor.userId)
    .where('events.id', '=', eventId)
    .executeTakeFirstOrThrow(createNotFoundError);
  const [home, participants, seriesDates, hostCounts, shareUrl] =
    await Promise.all([
      getHomePoint(context, actor),
      listParticipants(context, actor, row),
      row.seriesId ? listSeriesDates(context, actor, row.seriesId) : [],
      isHostOf(actor, row)
        ? getHostCounts(context, eventId)
        : { pendingCount: 0, checkedInCount: 0 },
      findEventPageUrl(context, eventId),
    ]);
  return {
    ...toSportEvent(context, actor, row, home),
    ...hostCounts,
    attendanceStatus: participants.find(({ isSelf }) => isSelf)?.status ?? null,
    participants,
    seriesDates,
    shareUrl,
  };
}
