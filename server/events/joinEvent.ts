import type { EventScope } from '@contract/eventRequests';
import {
  canJoin,
  canJoinWaitlist,
  getEventStatus,
  getJoinState,
  type JoinState,
} from '@contract/eventRules';
import type { Actor } from '../auth/actor';
import { requestConversation } from '../chat/openConversation';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { ApiError } from '../http/errors';
import { enqueueAttendances, listAttendances } from './attendances';
import { getDatesInScope, lockEvent, lockUsers } from './locks';
import { notifyHost } from './notify';
import { isHostOf } from './permissions';
import { assignSeats } from './seats';
import type { EventRow } from './tables';

interface JoinOptions {
  scope: EventScope;
  /** Queues for a seat instead of being refused when the event is full. */
  allowsWaitlist: boolean;
}

/** Throws the refusal for `state`, unless the request succeeds or repeats one that did. */
function validateJoinState(
  event: EventRow,
  state: JoinState,
  allowsWaitlist: boolean,
): void {
  if (state === 'host' || state === 'removed') {
    throw new ApiError(403, `events.errors.${state}_cannot_join`);
  }
  if (state === 'past' || state === 'cancelled') {
    throw new ApiError(409, `events.errors.event_${state}`);
  }
  const hasNoSeat = state === 'full' || state === 'waitlisted';
  if (hasNoSeat && (!allowsWaitlist || event.isFilled)) {
    throw new ApiError(409, 'events.errors.event_full');
  }
}

async function addAttendee(
  transaction: Transaction,
  context: Context,
  userId: string,
  dates: EventRow[],
): Promise<void> {
  const now = context.clock.now();
  const requests = dates
    .filter(date => date.requiresApproval)
    .map(date => ({ eventId: date.id, userId, details: { isRequest: true } }));
  const admitted = dates
    .filter(date => !date.requiresApproval)
    .map(date => ({ eventId: date.id, userId }));
  await enqueueAttendances(transaction, requests, 'pending', now);
  await enqueueAttendances(transaction, admitted, 'waitlisted', now);
  const seated = await assignSeats(transaction, dates);
  await notifyHost(transaction, context, 'joined', dates, [
    ...requests,
    ...seated,
  ]);
}

/** Skips the later dates of a series that cannot be joined. Repeating a join changes nothing. */
export async function joinEvent(
  context: Context,
  actor: Actor,
  eventId: string,
  { scope, allowsWaitlist }: JoinOptions,
): Promise<void> {
  await context.db.transaction().execute(async transaction => {
    await lockUsers(transaction, [actor.userId]);
    const locked = await lockEvent(transaction, actor, eventId);
    const now = context.clock.now();
    const dates = getDatesInScope(locked, scope, now);
    const attendances = await listAttendances(transaction, dates, actor.userId);
    const getState = (date: EventRow) =>
      getJoinState(
        {
          ...date,
          status: getEventStatus(date, now),
          isHost: isHostOf(actor, date),
        },
        attendances.find(attendance => attendance.eventId === date.id)
          ?.status ?? null,
      );
    validateJoinState(locked.event, getState(locked.event), allowsWaitlist);

    const newDates = dates.filter(
      date =>
        canJoin(getState(date)) ||
        (allowsWaitlist && canJoinWaitlist(date, getState(date))),
    );
    if (newDates.length === 0) {
      return;
    }
    await addAttendee(transaction, context, actor.userId, newDates);
    if (locked.event.type === 'sub_available') {
      await requestConversation(
        transaction,
        context,
        actor,
        locked.event.hostId,
      );
    }
  });
}
