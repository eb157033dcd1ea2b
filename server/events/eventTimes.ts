import moment from 'moment-timezone';

import type { TimeRange } from '@contract/eventRules';
import { DAY_MS } from '@contract/time';
import { ApiError } from '../http/errors';
import {
  resolveInstant,
  resolveWallClock,
  toWallClockMs,
} from '../places/timeZones';

function addYear(instant: Date): Date {
  return moment.utc(instant).add(1, 'year').toDate();
}

/** Keeps the wall-clock time in `timeZone`, so a week over a clock change is not 168 hours. */
function addWeeks(
  instant: Date,
  weekCount: number,
  timeZone: string,
  fieldName: string,
): Date {
  const wallClockMs = toWallClockMs(instant, timeZone) + weekCount * 7 * DAY_MS;
  return resolveWallClock(wallClockMs, timeZone, fieldName);
}

/** Returns the validated times of the date that falls `weekCount` weeks after `first`. */
export function getWeeklyTimes(
  first: TimeRange,
  weekCount: number,
  timeZone: string,
  now: Date,
): TimeRange {
  const { startAt, endAt } =
    weekCount === 0
      ? first
      : {
          startAt: addWeeks(first.startAt, weekCount, timeZone, 'startAt'),
          endAt: addWeeks(first.endAt, weekCount, timeZone, 'endAt'),
        };
  if (endAt <= startAt) {
    throw new ApiError(400, 'events.errors.end_before_start', {
      field: 'endAt',
    });
  }
  if (endAt <= now) {
    throw new ApiError(400, 'events.errors.end_in_past', { field: 'endAt' });
  }
  if (startAt > addYear(now)) {
    throw new ApiError(
      400,
      weekCount === 0
        ? 'events.errors.start_too_far'
        : 'events.errors.series_too_far',
      { field: 'startAt' },
    );
  }
  if (endAt > addYear(startAt)) {
    throw new ApiError(400, 'events.errors.duration_too_long', {
      field: 'endAt',
    });
  }
  return { startAt, endAt };
}

export function resolveTimes(
  input: { startAt: string; endAt: string },
  timeZone: string,
): TimeRange {
  return {
    startAt: resolveInstant(input.startAt, timeZone, 'startAt'),
    endAt: resolveInstant(input.endAt, timeZone, 'endAt'),
  };
}
