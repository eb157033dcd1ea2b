import type { AttendanceRequest } from '@contract/eventRequests';
import {
  canJoin,
  canJoinWaitlist,
  getEventStatus,
  getJoinState,
  hasRoomFor,
  type JoinState,
} from '@contract/eventRules';
import { groupBy } from '@contract/groupBy';
import type { Actor } from '../auth/actor';
import { requestConversation } from '../chat/openConversation';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { ApiError } from '../http/errors';
import {
  enqueueAttendances,
  listAttendances,
  type AttendanceKey,
} from './attendances';
import { getDatesInScope, lockAttendees, lockEvent } from './locks';
import { notifyHost } from './notify';
import { isHostOf } from './permissions';
import { assignSeats } from './seats';
import type { EventRow } from './tables';

interface JoinOptions extends AttendanceRequest {
  /** Queues for a seat instead of being refused when the event is full. */
  allowsWaitlist?: boolean;
}

interface Applicant extends AttendanceKey {
  state: JoinState;
}

function hasRoomForApplicants(
  date: EventRow,
  applicants: Applicant[],
): boolean {
  return hasRoomFor(
    date,
    applicants.filter(({ state }) => canJoin(state)).length,
  );
}

/** Throws a refusal, unless the request succeeds for every applicant or repeats one that did. */
function validateJoin(
  event: EventRow,
  applicants: Applicant[],
  allowsWaitlist: boolean,
): void {
  for (const { state } of applicants) {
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
  if (!allowsWaitlist && !hasRoomForApplicants(event, applicants)) {
    throw new ApiError(409, 'events.errors.too_few_spots');
  }
}

async function addAttendances(
  transaction: Transaction,
  context: Context,
  dates: EventRow[],
  listNewKeys: (date: EventRow) => AttendanceKey[],
): Promise<void> {
  const now = context.clock.now();
  const requests = dates
    .filter(date => date.requiresApproval)
    .flatMap(listNewKeys)
    .map(key => ({ ...key, details: { isRequest: true } }));
  const admitted = dates
    .filter(date => !date.requiresApproval)
    .flatMap(listNewKeys);
  await enqueueAttendances(transaction, requests, 'pending', now);
  await enqueueAttendances(transaction, admitted, 'waitlisted', now);
  const seated = await assignSeats(transaction, dates);
  await notifyHost(transaction, context, 'joined', dates, [
    ...requests,
    ...seated,
  ]);
}

/**
 * Seats all of `attendeeIds` or none, and skips the later dates of a series
 * that lack room for them all. Repeating a join changes nothing.
 */
export async function joinEvent(
  context: Context,
  actor: Actor,
  eventId: string,
  { scope, attendeeIds, allowsWaitlist = false }: JoinOptions,
): Promise<void> {
  await context.db.transaction().execute(async transaction => {
    const users = await lockAttendees(transaction, actor, attendeeIds);
    const locked = await lockEvent(transaction, actor, eventId);
    const now = context.clock.now();
    const dates = getDatesInScope(locked, scope, now);
    const attendancesByEvent = groupBy(
      await listAttendances(
        transaction,
        dates,
        users.map(user => user.id),
      ),
      attendance => attendance.eventId,
    );
    const listApplicants = (date: EventRow): Applicant[] =>
      users.map(user => ({
        eventId: date.id,
        userId: user.id,
        state: getJoinState(
          {
            ...date,
            status: getEventStatus(date, now),
            isHost: isHostOf({ userId: user.id }, date),
          },
          attendancesByEvent
            .get(date.id)
            ?.find(({ userId }) => userId === user.id)?.status ?? null,
        ),
      }));
    validateJoin(locked.event, listApplicants(locked.event), allowsWaitlist);

    const listNewKeys = (date: EventRow) => {
      const applicants = listApplicants(date);
      return allowsWaitlist || hasRoomForApplicants(date, applicants)
        ? applicants.filter(
            ({ state }) =>
              canJoin(state) ||
              (allowsWaitlist && canJoinWaitlist(date, state)),
          )
        : [];
    };
    const newDates = dates.filter(date => listNewKeys(date).length > 0);
    if (newDates.length === 0) {
      return;
    }
    await addAttendances(transaction, context, newDates, listNewKeys);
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

export function joinWaitlist(
  context: Context,
  actor: Actor,
  eventId: string,
  request: AttendanceRequest,
): Promise<void> {
  return joinEvent(context, actor, eventId, {
    ...request,
    allowsWaitlist: true,
  });
}
