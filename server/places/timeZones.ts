import { find as findTimeZones } from 'geo-tz/all';
import moment from 'moment-timezone';

import type { Point } from '@contract/geo';
import { MINUTE_MS } from '@contract/time';
import { ApiError } from '../http/errors';

// The rules come from moment-timezone, because those built into Node go stale.
const LOCAL_TIME_FORMAT = 'YYYY-MM-DDTHH:mm';
const UTC_OFFSET_SUFFIX = /[T ].*(Z|[+-]\d\d(:?\d\d)?)$/;

export interface LocalTime {
  /** Wall-clock time, such as "2027-07-10T09:00". */
  local: string;
  /** Such as "EDT", or "UTC-03" for a zone without an abbreviation. */
  zoneLabel: string;
}

/** Returns the IANA zone at `point`. */
export function findTimeZone(point: Point): string {
  return findTimeZones(point.lat, point.lng)[0];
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
  const time = moment.tz(text, moment.ISO_8601, true, timeZone);
  if (!time.isValid()) {
    throw new ApiError(400, 'places.errors.invalid_time', { field: fieldName });
  }
  const wallClock = moment.utc(text, moment.ISO_8601);
  if (
    !UTC_OFFSET_SUFFIX.test(text) &&
    time.format(LOCAL_TIME_FORMAT) !== wallClock.format(LOCAL_TIME_FORMAT)
  ) {
    throw new ApiError(400, 'places.errors.nonexistent_time', {
      field: fieldName,
      values: {
        time: wallClock.format('H:mm'),
        date: wallClock.format('YYYY-MM-DD'),
      },
    });
  }
  return time.toDate();
}

/** Reads the zone's rules directly: this runs for each row of a list, and a moment is slow to build. */
export function describeLocalTime(instant: Date, timeZone: string): LocalTime {
  const zone = moment.tz.zone(timeZone);
  if (!zone) {
    throw new Error(`timeZone is not an IANA zone: ${timeZone}`);
  }
  const timestamp = instant.getTime();
  const wallClock = new Date(timestamp - zone.utcOffset(timestamp) * MINUTE_MS);
  return {
    local: wallClock.toISOString().slice(0, LOCAL_TIME_FORMAT.length),
    zoneLabel: zone.abbr(timestamp).replace(/^[+-]/, 'UTC$&'),
  };
}
