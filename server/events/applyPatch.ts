import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';

import { eventInputSchema, type EventPatch } from '@contract/eventRequests';
import type { TimeRange } from '@contract/eventRules';
import type { Transaction } from '../db/database';
import { insertRows } from '../db/insertRows';
import { ApiError } from '../http/errors';
import { parseInput } from '../http/parseInput';
import { describeLocalTime } from '../places/timeZones';
import { resolveEventFields, type EventFields } from './eventFields';
import { getWeeklyTimes, resolveTimes } from './eventTimes';
import { isBeforeReminderTime } from './reminders';
import type { EventRow } from './tables';

export interface Edit {
  previous: EventRow;
  current: EventRow;
}

export function hasChanged(
  { previous, current }: Edit,
  fields: readonly (keyof EventRow)[],
): boolean {
  return fields.some(
    field => !isDeepStrictEqual(previous[field], current[field]),
  );
}

/** A time that the patch leaves out keeps its wall-clock value when the venue moves to another zone. */
function formatUnchangedTime(
  instant: Date,
  previousZone: string,
  currentZone: string,
): string {
  return previousZone === currentZone
    ? instant.toISOString()
    : describeLocalTime(instant, previousZone).local;
}

function validatePatch(
  date: EventRow,
  { type = date.type, capacity }: EventPatch,
): void {
  if ((type === 'sub_available') !== (date.type === 'sub_available')) {
    throw new ApiError(400, 'events.errors.type_locked', { field: 'type' });
  }
  if (capacity && capacity < date.attendeeCount) {
    throw new ApiError(400, 'events.errors.capacity_below_count', {
      field: 'capacity',
      values: { attendeeCount: date.attendeeCount },
    });
  }
}

/** `firstEdit` is the edit of the addressed date, or undefined if `date` is that date. */
function getPatchedTimes(
  date: EventRow,
  patch: EventPatch,
  firstEdit: Edit | undefined,
  timeZone: string,
  now: Date,
): TimeRange {
  if (firstEdit && hasChanged(firstEdit, ['startAt', 'endAt'])) {
    const weekCount = date.seriesIndex - firstEdit.current.seriesIndex;
    return getWeeklyTimes(firstEdit.current, weekCount, timeZone, now);
  }
  const {
    startAt = formatUnchangedTime(date.startAt, date.timeZone, timeZone),
    endAt = formatUnchangedTime(date.endAt, date.timeZone, timeZone),
  } = firstEdit ? {} : patch;
  return getWeeklyTimes(
    resolveTimes({ startAt, endAt }, timeZone),
    0,
    timeZone,
    now,
  );
}

/** Every row exists and is locked, so the upsert is one UPDATE with different values for each date. */
async function saveEdits(
  transaction: Transaction,
  edits: Edit[],
): Promise<void> {
  const columns = Object.keys(edits[0].current).filter(
    column => column !== 'id',
  );
  await insertRows(
    transaction,
    'events',
    edits.map(edit => edit.current),
  )
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet(
          Object.fromEntries(
            columns.map(column => [column, sql.ref(`excluded.${column}`)]),
          ),
        ),
    )
    .execute();
}

/** Applies `patch` to each of `dates`. New times of the first date repeat weekly on the others. */
export async function applyPatch(
  transaction: Transaction,
  dates: EventRow[],
  patch: EventPatch,
  now: Date,
): Promise<Edit[]> {
  const { birthYear } = await transaction
    .selectFrom('users')
    .select('birthYear')
    .where('id', '=', dates[0].childId ?? dates[0].hostId)
    .executeTakeFirstOrThrow();
  // Dates mostly differ only in their times, and resolving a place can take a query.
  const fieldsByInput = new Map<string, EventFields>();
  const edits: Edit[] = [];
  for (const date of dates) {
    validatePatch(date, patch);
    const input = parseInput(eventInputSchema, {
      ...date,
      ...patch,
      startAt: date.startAt.toISOString(),
      endAt: date.endAt.toISOString(),
    });
    const inputKey = JSON.stringify({ ...input, startAt: null, endAt: null });
    const fields =
      fieldsByInput.get(inputKey) ??
      (await resolveEventFields(transaction, input, birthYear, now));
    fieldsByInput.set(inputKey, fields);
    const times = getPatchedTimes(date, patch, edits[0], fields.timeZone, now);
    const changes = {
      ...fields,
      ...times,
      isFilled: patch.isFilled ?? date.isFilled,
      isReminderPending:
        date.isReminderPending || isBeforeReminderTime(times.startAt, now),
      revision: date.revision + 1,
    };
    edits.push({ previous: date, current: { ...date, ...changes } });
  }
  await saveEdits(transaction, edits);
  return edits;
}
