import { isDeepStrictEqual } from 'node:util';
import { sql, type RawBuilder } from 'kysely';

import { getBirthYear, MAX_AGE, MIN_AGE } from '@contract/age';
import { getEventStatus, isFrozen } from '@contract/eventRules';
import { MAX_RADIUS_KM } from '@contract/geo';
import { isAvailableTo } from '../access';
import type { Transaction } from '../db/database';
import { buildDistanceKm } from '../db/distance';
import { acquireAdvisoryLock } from '../db/locks';
import { defineJob, enqueueJob } from '../jobs/job';
import { createNearbyAlerts } from '../notifications/createNotifications';
import { listCoveringCells } from './grid';
import type { EventRow } from './tables';

/** The fields of an event that decide who is alerted. */
type AlertCriteria = Pick<
  EventRow,
  'type' | 'sport' | 'lat' | 'lng' | 'ageMin' | 'ageMax' | 'classLevel'
>;

interface AlertPayload {
  eventId: string;
  /** Set after an edit, which alerts only those whom it brings into range. */
  previousCriteria?: AlertCriteria;
}

function getAlertCriteria(event: EventRow): AlertCriteria {
  const { type, sport, lat, lng, ageMin, ageMax, classLevel } = event;
  return { type, sport, lat, lng, ageMin, ageMax, classLevel };
}

function matchesCriteria(event: AlertCriteria, now: Date): RawBuilder<boolean> {
  const distanceKm = buildDistanceKm(event, {
    lat: sql.ref<number>('users.homeLat'),
    lng: sql.ref<number>('users.homeLng'),
  });
  return sql`(${event.type} = any(users.alert_types)
    and ${event.sport} = any(users.sports)
    and (users.alert_class is null or users.alert_class = ${event.classLevel})
    and case
      when users.alert_age_min is not null or users.alert_age_max is not null
        then coalesce(users.alert_age_min, ${MIN_AGE}) <= ${event.ageMax}
          and coalesce(users.alert_age_max, ${MAX_AGE}) >= ${event.ageMin}
      when users.role = 'player' and users.birth_year is not null
        then users.birth_year between ${getBirthYear(event.ageMax, now)} and ${getBirthYear(event.ageMin, now)}
      else true
    end
    and ${distanceKm} <= users.alert_radius_km)`;
}

/** Condition on `users`. Its first term lets the planner use a partial index. */
export function isAlertRecipient(
  event: EventRow,
  now: Date,
): RawBuilder<boolean> {
  return sql`users.alert_types <> '{}' and ${matchesCriteria(event, now)}
    and coalesce(users.manager_id, users.id) <> ${event.hostId}
    and ${isAvailableTo({ userId: event.hostId }, 'users')}`;
}

function isNewlyInRange(
  event: EventRow,
  previousCriteria: AlertCriteria,
  now: Date,
): RawBuilder<boolean> {
  return sql`not ${matchesCriteria(previousCriteria, now)} and not exists (
    select from events as sibling
    join notifications on notifications.target_id = sibling.id and notifications.kind = 'nearby_event'
    where sibling.series_id = ${event.seriesId} and notifications.user_id = users.id)`;
}

/** Reads only the alert index of the event's sport, and in each cell only the radii that can reach the event. */
function selectRecipients(
  event: EventRow,
  previousCriteria: AlertCriteria | undefined,
  now: Date,
): RawBuilder<unknown> {
  const cells = listCoveringCells(event, MAX_RADIUS_KM);
  return sql`
    select users.id, users.inbox_cell
    from unnest(${cells.map(cell => cell.number)}::integer[], ${cells.map(cell => cell.minDistanceKm)}::integer[])
      as cell (number, min_distance_km)
    join users on get_grid_cell(users.home_lat, users.home_lng) = cell.number
      and users.alert_radius_km >= cell.min_distance_km
    where ${isAlertRecipient(event, now)}
      and ${previousCriteria ? isNewlyInRange(event, previousCriteria, now) : sql`true`}`;
}

export const alertNearbyUsersJob = defineJob<AlertPayload>({
  name: 'alert_nearby_users',
  queue: 'default',
  async run(context, { eventId, previousCriteria }) {
    const now = context.clock.now();
    await context.db.transaction().execute(async transaction => {
      const event = await transaction
        .selectFrom('events')
        .selectAll()
        .where('id', '=', eventId)
        .executeTakeFirst();
      if (!event || isFrozen(getEventStatus(event, now))) {
        return;
      }
      await acquireAdvisoryLock(
        transaction,
        `alerts:${event.seriesId ?? event.id}`,
      );
      const recipients = selectRecipients(event, previousCriteria, now);
      await createNearbyAlerts(transaction, context, event, recipients);
    });
  },
});

export async function enqueueAlertsForEdit(
  transaction: Transaction,
  previous: EventRow,
  current: EventRow,
): Promise<void> {
  const previousCriteria = getAlertCriteria(previous);
  if (!isDeepStrictEqual(previousCriteria, getAlertCriteria(current))) {
    await enqueueJob(transaction, alertNearbyUsersJob, {
      eventId: current.id,
      previousCriteria,
    });
  }
}
