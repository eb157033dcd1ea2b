import ICAL from 'ical.js';

import { assertEntryCount, type Problem } from './entry';

const MAX_INTERVAL = 52;
const MAX_SERIES_YEARS = 5;

/**
 * ical.js searches without end for an occurrence of a rule that has none, such
 * as every 30 February. Only the rules that always have one are expanded.
 */
function isSupportedRule({ freq, interval, parts }: ICAL.Recur): boolean {
  const partNames = Object.keys(parts);
  if (interval > MAX_INTERVAL) {
    return false;
  }
  if (partNames.length === 0) {
    return ['DAILY', 'WEEKLY', 'MONTHLY'].includes(freq);
  }
  if (partNames.join() !== 'BYDAY') {
    return false;
  }
  const isEveryDay = freq === 'DAILY' && interval === 1;
  const dayPattern = freq === 'MONTHLY' ? /^(-1|[1-4])[A-Z]{2}$/ : /^[A-Z]{2}$/;
  return (
    (isEveryDay || freq === 'WEEKLY' || freq === 'MONTHLY') &&
    (parts.BYDAY ?? []).every(day => dayPattern.test(day))
  );
}

export function findRecurrenceProblem(
  event: ICAL.Component,
): Problem | undefined {
  const rules = event
    .getAllProperties('rrule')
    .map(property => property.getFirstValue() as ICAL.Recur);
  if (rules.length > 1 || !rules.every(isSupportedRule)) {
    return { code: 'unsupported_repeat' };
  }
  return rules.every(rule => rule.isFinite())
    ? undefined
    : { code: 'endless_repeat' };
}

/** Lists the starts of `event` from its DTSTART, RRULE, RDATE and EXDATE. */
export function listOccurrences(
  event: ICAL.Component,
  firstStart: ICAL.Time,
): ICAL.Time[] {
  if (!event.hasProperty('rrule')) {
    // Without a rule, the library's expansion leaves out DTSTART.
    event.addPropertyWithValue('rdate', firstStart);
  }
  const expansion = new ICAL.RecurExpansion({
    component: event,
    dtstart: firstStart,
  });
  const starts: ICAL.Time[] = [];
  for (let start = expansion.next(); start; start = expansion.next()) {
    if (start.year > firstStart.year + MAX_SERIES_YEARS) {
      throw new RangeError(`Series spans more than ${MAX_SERIES_YEARS} years`);
    }
    starts.push(start);
    assertEntryCount(starts.length);
  }
  return starts;
}
