import { groupBy } from '@contract/groupBy';
import type { NotificationKind } from '@contract/notifications';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { createNotifications } from '../notifications/createNotifications';
import type { NotificationDetails } from '../notifications/tables';
import type { AttendanceKey } from './attendances';
import type { EventRow } from './tables';

interface NotifiedAttendance extends AttendanceKey {
  details?: NotificationDetails;
}

interface AttendanceGroup {
  attendeeId: string;
  hostId: string;
  targetId: string;
  eventTitle: string;
  details?: NotificationDetails;
}

/** Merges one person's dates of one series into a group that targets the earliest. */
function groupAttendances(
  events: EventRow[],
  attendances: NotifiedAttendance[],
): AttendanceGroup[] {
  const attendancesByEvent = groupBy(attendances, ({ eventId }) => eventId);
  const entries = [...events]
    .sort((first, second) => first.seriesIndex - second.seriesIndex)
    .flatMap(event =>
      (attendancesByEvent.get(event.id) ?? []).map(attendance => ({
        event,
        attendance,
      })),
    );
  const entriesBySeries = groupBy(
    entries,
    ({ event }) => event.seriesId ?? event.id,
  );
  const groups = [...entriesBySeries.values()].flatMap(seriesEntries => [
    ...groupBy(seriesEntries, ({ attendance }) => attendance.userId).values(),
  ]);
  return groups.map(group => {
    const { event, attendance } = group[0];
    return {
      attendeeId: attendance.userId,
      hostId: event.hostId,
      targetId: event.id,
      eventTitle: event.title,
      details:
        group.length > 1
          ? { dateCount: group.length, ...attendance.details }
          : attendance.details,
    };
  });
}

export async function notifyAttendees(
  transaction: Transaction,
  context: Context,
  kind: NotificationKind,
  events: EventRow[],
  attendances: NotifiedAttendance[],
): Promise<void> {
  const rows = groupAttendances(events, attendances).map(
    ({ attendeeId, hostId, targetId, eventTitle, details }) => ({
      kind,
      userId: attendeeId,
      actorId: hostId,
      targetId,
      eventTitle,
      details,
    }),
  );
  await createNotifications(transaction, context, rows);
}

export async function notifyHost(
  transaction: Transaction,
  context: Context,
  kind: 'joined' | 'left' | 'declined',
  events: EventRow[],
  attendances: NotifiedAttendance[],
): Promise<void> {
  const rows = groupAttendances(events, attendances).map(
    ({ attendeeId, hostId, targetId, eventTitle, details }) => ({
      kind,
      userId: hostId,
      actorId: attendeeId,
      targetId,
      eventTitle,
      details,
    }),
  );
  await createNotifications(transaction, context, rows);
}
