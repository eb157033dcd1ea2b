import ICAL from 'ical.js';
import moment from 'moment-timezone';

import type { Problem } from './entry';
import { findNamedTimeZone } from './times';

const TIME_PROPERTIES = ['dtstart', 'recurrence-id', 'exdate', 'rdate'];
const MAX_ZONE_RULES = 12;
const MAX_ZONE_YEAR = 2099;

/** An ical.js zone with the server's own rules. Exports often omit their VTIMEZONE or carry a stale one. */
class NamedTimeZone extends ICAL.Timezone {
  constructor(tzid: string) {
    super({ tzid });
  }

  override utcOffset({ year, month, day, hour, minute }: ICAL.Time): number {
    return (
      moment.tz([year, month - 1, day, hour, minute], this.tzid).utcOffset() *
      60
    );
  }
}

function isYearlyClockChange({ freq, parts }: ICAL.Recur): boolean {
  return (
    freq === 'YEARLY' &&
    Object.keys(parts).length === 2 &&
    parts.BYMONTH?.length === 1 &&
    /^(-1|[1-4])[A-Z]{2}$/.test(String(parts.BYDAY))
  );
}

/** ical.js expands every rule of a VTIMEZONE up to the year in question, with no bound on the work. */
function hasSupportedZoneRules(calendar: ICAL.Component): boolean {
  const rules = calendar
    .getAllSubcomponents('vtimezone')
    .flatMap(zone => zone.getAllSubcomponents())
    .flatMap(observance => observance.getAllProperties('rrule'));
  return (
    rules.length <= MAX_ZONE_RULES &&
    rules.every(rule => isYearlyClockChange(rule.getFirstValue() as ICAL.Recur))
  );
}

function hasUsableZone(time: ICAL.Time, calendar: ICAL.Component): boolean {
  return (
    time.zone !== ICAL.Timezone.localTimezone &&
    time.year <= MAX_ZONE_YEAR &&
    hasSupportedZoneRules(calendar)
  );
}

/**
 * Sets the zone of each time in `event`: a known TZID, else the file's own
 * definition of it, or `floatingTimeZone` for a time without one.
 */
export function assignTimeZones(
  event: ICAL.Component,
  floatingTimeZone: string,
): Problem | undefined {
  for (const property of TIME_PROPERTIES.flatMap(name =>
    event.getAllProperties(name),
  )) {
    const tzid: string | undefined = property.getFirstParameter('tzid');
    const timeZone = tzid ? findNamedTimeZone(tzid) : floatingTimeZone;
    const localTimes = property
      .getValues()
      .filter(
        value =>
          value instanceof ICAL.Time &&
          !value.isDate &&
          value.zone !== ICAL.Timezone.utcTimezone,
      );
    for (const time of localTimes) {
      if (timeZone) {
        time.zone = new NamedTimeZone(timeZone);
      } else if (!hasUsableZone(time, event.parent)) {
        return { code: 'unknown_time_zone', value: tzid };
      }
    }
  }
  return undefined;
}
