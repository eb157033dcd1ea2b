import { randomUUID } from 'node:crypto';

import type { EventInput } from '@contract/eventRequests';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { insertRows } from '../db/insertRows';
import { acquireAdvisoryLock } from '../db/locks';
import { hashText } from '../hashText';
import { ApiError, createNotFoundError } from '../http/errors';
import { enqueueJob } from '../jobs/job';
import { alertNearbyUsersJob } from './alerts';
import { flagEventText, resolveEventFields } from './eventFields';
import { getWeeklyTimes, resolveTimes } from './eventTimes';
import { refreshListings } from './listings';
import { lockUsers } from './locks';
import { isBeforeReminderTime } from './reminders';

interface Idempotency {
  idempotencyKeyHash: string;
  requestHash: string;
}

/** Returns the id of the event that an earlier request with the same key created. */
async function findRetriedEventId(
  transaction: Transaction,
  hostId: string,
  { idempotencyKeyHash, requestHash }: Idempotency,
): Promise<string | undefined> {
  await acquireAdvisoryLock(
    transaction,
    `events:${hostId}:${idempotencyKeyHash}`,
  );
  const event = await transaction
    .selectFrom('events')
    .select(['id', 'requestHash'])
    .where('hostId', '=', hostId)
    .where('idempotencyKeyHash', '=', idempotencyKeyHash)
    .executeTakeFirst();
  if (event && event.requestHash !== requestHash) {
    throw new ApiError(409, 'events.errors.already_published');
  }
  return event?.id;
}

/** Publishes an event or a weekly series, and returns the id of its first date. */
export function createEvent(
  context: Context,
  actor: Actor,
  input: EventInput,
  idempotencyKey?: string,
): Promise<string> {
  const idempotency = idempotencyKey
    ? {
        idempotencyKeyHash: hashText(idempotencyKey),
        requestHash: hashText(JSON.stringify(input)),
      }
    : undefined;
  return context.db.transaction().execute(async transaction => {
    const now = context.clock.now();
    const [poster] = await lockUsers(transaction, [
      input.childId ?? actor.userId,
    ]);
    if (poster.id !== actor.userId && poster.managerId !== actor.userId) {
      throw createNotFoundError();
    }
    // A parent hosts for the profiles that they run, so no host card shows a child.
    const hostId = poster.managerId ?? poster.id;
    const retriedEventId =
      idempotency &&
      (await findRetriedEventId(transaction, hostId, idempotency));
    if (retriedEventId) {
      return retriedEventId;
    }

    const fields = await resolveEventFields(
      transaction,
      input,
      poster.birthYear,
      now,
    );
    const firstTimes = resolveTimes(input, fields.timeZone);
    const seriesDateCount = input.repeatWeeks ?? 1;
    const seriesId = seriesDateCount > 1 ? randomUUID() : null;
    const weeklyTimes = Array.from(
      { length: seriesDateCount },
      (_, weekCount) =>
        getWeeklyTimes(firstTimes, weekCount, fields.timeZone, now),
    );
    const rows = weeklyTimes.map((times, seriesIndex) => ({
      hostId,
      childId: poster.managerId ? poster.id : null,
      seriesId,
      seriesIndex,
      seriesDateCount,
      createdAt: now,
      isReminderPending: isBeforeReminderTime(times.startAt, now),
      ...fields,
      ...times,
      ...(seriesIndex === 0 && idempotency),
    }));
    const dates = await insertRows(transaction, 'events', rows)
      .returning('id')
      .execute();
    await refreshListings(transaction, dates, now);
    await flagEventText(transaction, context, { id: dates[0].id, ...rows[0] });
    await enqueueJob(transaction, alertNearbyUsersJob, {
      eventId: dates[0].id,
    });
    return dates[0].id;
  });
}
