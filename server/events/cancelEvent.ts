import { sql } from 'kysely';

import type { EventScope } from '@contract/eventRequests';
import { isActiveAttendance } from '@contract/eventRules';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { listAttendances } from './attendances';
import { refreshListings } from './listings';
import { getDatesInScope, lockEvent } from './locks';
import { notifyAttendees } from './notify';
import { requireHost, requireMutableEvent } from './permissions';
import type { EventRow } from './tables';

/** Cancels `events`, which the caller has locked, and notifies every joined, pending or waitlisted user. */
export async function cancelLockedEvents(
  transaction: Transaction,
  context: Context,
  events: EventRow[],
): Promise<void> {
  await transaction
    .updateTable('events')
    .set({
      cancelledAt: context.clock.now(),
      isReminderPending: false,
      revision: sql`revision + 1`,
    })
    .where(sql<boolean>`id = any(${events.map(event => event.id)})`)
    .execute();
  const attendances = await listAttendances(transaction, events);
  await notifyAttendees(
    transaction,
    context,
    'cancelled',
    events,
    attendances.filter(({ status }) => isActiveAttendance(status)),
  );
}

/** Repeating a cancellation changes nothing. */
export async function cancelEvent(
  context: Context,
  actor: Actor,
  eventId: string,
  scope: EventScope,
): Promise<void> {
  await context.preparedDb.transaction().execute(async transaction => {
    const locked = await lockEvent(transaction, actor, eventId);
    requireHost(actor, locked.event);
    const now = context.clock.now();
    if (!locked.event.cancelledAt) {
      requireMutableEvent(locked.event, now);
    }
    const dates = getDatesInScope(locked, scope, now).filter(
      date => !date.cancelledAt,
    );
    await cancelLockedEvents(transaction, context, dates);
    await refreshListings(transaction, locked.allDates, now);
  });
}
