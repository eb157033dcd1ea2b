import { find as findTimeZones } from 'geo-tz/all';
import moment from 'moment-timezone';

import type { Point } from '@contract/geo';
import { DAY_MS, hasUtcOffset, isIsoDateTime, MINUTE_MS } from '@contract/time';
import { ApiError } from '../http/errors';

// The rules come from moment-timezone, because those built into Node go stale.
const LOCAL_TIME_FORMAT = 'YYYY-MM-DDTHH:mm';

interface LocalTime {
  /** Wall-clock time, such as "2027-07-10T09:00". */
  local: string;
  /** Such as "EDT", or "UTC-03" for a zone without an abbreviation. */
  zoneLabel: string;
}

/** Returns the IANA zone at `point`. */
export function findTimeZone(point: Point): string {
  return findTimeZones(point.lat, point.lng)[0];
}

function getZone(timeZone: string): moment.MomentZone {
  const zone = moment.tz.zone(timeZone);
  if (!zone) {
    throw new Error(`timeZone is not an IANA zone: ${timeZone}`);
  }
  return zone;
}

/** `wallClockMs` is a wall-clock time read as UTC. A repeated time means the first. */
function toInstant(wallClockMs: number, timeZone: string): Date {
  return new Date(
    wallClockMs + getZone(timeZone).parse(wallClockMs) * MINUTE_MS,
  );
}

/** The inverse of `toInstant`. */
export function toWallClockMs(instant: Date, timeZone: string): number {
  const timestamp = instant.getTime();
  return timestamp - getZone(timeZone).utcOffset(timestamp) * MINUTE_MS;
}

/** Like `toInstant`, but refuses a skipped time with a 400 on `fieldName`. */
export function resolveWallClock(
  wallClockMs: number,
  timeZone: string,
  fieldName: string,
): Date {
  const instant = toInstant(wallClockMs, timeZone);
  if (toWallClockMs(instant, timeZone) !== wallClockMs) {
    const wallClock = moment.utc(wallClockMs);
    throw new ApiError(400, 'places.errors.nonexistent_time', {
      field: fieldName,
      values: {
        time: wallClock.format('H:mm'),
        date: wallClock.format('YYYY-MM-DD'),
      },
    });
  }
  return instant;
}

/**
 * Reads ISO 8601 `text`: with an offset as an instant, and without one as
 * wall-clock time in `timeZone`, where a repeated time means the first.
 * Refuses an invalid or skipped time with a 400 on `fieldName`.
 */
export function resolveInstant(
  text: string,
  timeZone: string,
  fieldName: string,
): Date {
  if (!isIsoDateTime(text)) {
    throw new ApiError(400, 'places.errors.invalid_time', { field: fieldName });
  }
  return hasUtcOffset(text)
    ? new Date(text)
    : resolveWallClock(Date.parse(`${text}Z`), timeZone, fieldName);
}

/** Returns the last millisecond of the local day that holds `instant`. */
export function getEndOfDay(instant: Date, timeZone: string): Date {
  const dayNumber = Math.floor(toWallClockMs(instant, timeZone) / DAY_MS);
  return toInstant((dayNumber + 1) * DAY_MS - 1, timeZone);
}

/** Reads the zone's rules directly: this runs for each row of a list, and a moment is slow to build. */
export function describeLocalTime(instant: Date, timeZone: string): LocalTime {
  const zone = getZone(timeZone);
  const timestamp = instant.getTime();
  const wallClock = new Date(timestamp - zone.utcOffset(timestamp) * MINUTE_MS);
  return {
    local: wallClock.toISOString().slice(0, LOCAL_TIME_FORMAT.length),
    zoneLabel: zone.abbr(timestamp).replace(/^[+-]/, 'UTC$&'),
  };
}
