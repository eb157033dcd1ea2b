import type { EventPatch } from '@contract/eventRequests';
import { isActiveAttendance } from '@contract/eventRules';
import { groupBy } from '@contract/groupBy';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import type { EventSchedule } from '../notifications/tables';
import { enqueueAlertsForEdit } from './alerts';
import { applyPatch, hasChanged, type Edit } from './applyPatch';
import { enqueueAttendances, listAttendances } from './attendances';
import { flagEventText } from './eventFields';
import { refreshListings } from './listings';
import { getDatesInScope, lockHostedEvent } from './locks';
import { notifyAttendees } from './notify';
import { promoteWaitlist } from './seats';
import type { EventRow } from './tables';

/** A change to one of these fields notifies the attendees. */
const NOTIFIED_FIELDS = [
  'startAt',
  'endAt',
  'placeName',
  'address',
  'lat',
  'lng',
] as const;

function toSchedule(event: EventRow): EventSchedule {
  const { startAt, endAt, timeZone, placeName, address, lat, lng } = event;
  return {
    startAt: startAt.toISOString(),
    endAt: endAt.toISOString(),
    timeZone,
    placeName,
    address,
    lat,
    lng,
  };
}

async function updateAttendees(
  transaction: Transaction,
  context: Context,
  edits: Edit[],
): Promise<void> {
  const dates = edits.map(edit => edit.current);
  const attendancesByEvent = groupBy(
    await listAttendances(transaction, dates),
    ({ eventId }) => eventId,
  );
  const getAttendances = (date: EventRow) =>
    attendancesByEvent.get(date.id) ?? [];

  const notified = edits
    .filter(edit => hasChanged(edit, NOTIFIED_FIELDS))
    .flatMap(({ previous, current }) => {
      const details = {
        previous: toSchedule(previous),
        current: toSchedule(current),
      };
      return getAttendances(current)
        .filter(({ status }) => isActiveAttendance(status))
        .map(({ eventId, userId }) => ({ eventId, userId, details }));
    });
  await notifyAttendees(transaction, context, 'updated', dates, notified);

  // Turning approval off admits the requests that were waiting for it.
  const admitted = dates
    .filter(date => !date.requiresApproval)
    .flatMap(getAttendances)
    .filter(({ status }) => status === 'pending');
  await enqueueAttendances(
    transaction,
    admitted,
    'waitlisted',
    context.clock.now(),
  );
  const datesWithQueue = dates.filter(date =>
    getAttendances(date).some(
      ({ status }) => status === 'waitlisted' || status === 'pending',
    ),
  );
  await promoteWaitlist(transaction, context, datesWithQueue);
}

export async function updateEvent(
  context: Context,
  actor: Actor,
  eventId: string,
  patch: EventPatch,
): Promise<void> {
  await context.preparedDb.transaction().execute(async transaction => {
    const locked = await lockHostedEvent(transaction, context, actor, eventId);
    const now = context.clock.now();
    const dates = getDatesInScope(locked, patch.scope, now);
    const edits = await applyPatch(transaction, dates, patch, now);
    await refreshListings(transaction, locked.allDates, now);
    await updateAttendees(transaction, context, edits);
    await flagEventText(transaction, context, edits[0].current);
    await enqueueAlertsForEdit(
      transaction,
      edits[0].previous,
      edits[0].current,
    );
  });
}
