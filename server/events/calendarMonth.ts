import moment from 'moment-timezone';

import type { CalendarMonth } from '@contract/events';
import { addDuration, DAY_MS } from '@contract/time';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import { describeLocalTime } from '../places/timeZones';
import {
  findOverlappingEventIds,
  listScheduleEntries,
  type ScheduleEntry,
} from './scheduleEntries';

function getVenueDate(instant: Date, timeZone: string): string {
  return describeLocalTime(instant, timeZone).local.split('T')[0];
}

/** Maps each of the ascending `dates` to the family's entries that run on it at their venue. */
export async function listEntriesByDate(
  context: Context,
  actor: Actor,
  dates: string[],
): Promise<Map<string, ScheduleEntry[]>> {
  // A date at any venue lies within a day of the same date in UTC.
  const entries = await listScheduleEntries(context, actor, {
    startAt: addDuration(new Date(dates[0]), -DAY_MS),
    endAt: addDuration(new Date(dates[dates.length - 1]), 2 * DAY_MS),
  });
  const datedEntries = entries.map(entry => ({
    ...entry,
    firstDate: getVenueDate(entry.startAt, entry.timeZone),
    // An event that ends at midnight does not run on the next date.
    lastDate: getVenueDate(addDuration(entry.endAt, -1), entry.timeZone),
  }));
  return new Map(
    dates.map(date => [
      date,
      datedEntries.filter(
        entry => entry.firstDate <= date && date <= entry.lastDate,
      ),
    ]),
  );
}

/** Returns the days of `month` on which the family has an event that is not cancelled. */
export async function getCalendarMonth(
  context: Context,
  actor: Actor,
  month: string,
): Promise<CalendarMonth> {
  const dates = Array.from(
    { length: moment.utc(month).daysInMonth() },
    (_, index) =>
      moment.utc(month).add(index, 'days').format(moment.HTML5_FMT.DATE),
  );
  const entriesByDate = await listEntriesByDate(context, actor, dates);
  const days = [...entriesByDate].flatMap(([date, allEntries]) => {
    const entries = allEntries.filter(entry => !entry.cancelledAt);
    if (entries.length === 0) {
      return [];
    }
    const attended = entries.filter(entry => entry.relation !== 'host');
    return {
      date,
      isHosting: attended.length < entries.length,
      attendeeColors: [...new Set(attended.map(entry => entry.color))],
      hasOverlap:
        findOverlappingEventIds(entries, context.clock.now()).size > 0,
    };
  });
  return { days };
}
