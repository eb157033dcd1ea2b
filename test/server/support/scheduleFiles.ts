import type { ImportOptions } from '@contract/scheduleImport';
import { describeGameStart } from '../../../server/resume/gameRows';
import { readSchedule } from '../../../server/resume/scheduleImport/readSchedule';

/** Each of `events` is the property lines of one VEVENT. */
export function buildCalendar(
  events: string[][],
  calendarLines: string[] = [],
) {
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    ...calendarLines,
    ...events.flatMap(lines => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']),
    'END:VCALENDAR',
  ].join('\r\n');
}

/** Reads a schedule for a user in Chicago in January 2027. `start` is wall-clock time. */
export function readGames(file: string | Buffer, options: ImportOptions = {}) {
  const settings = {
    ...options,
    homeTimeZone: 'America/Chicago',
    now: new Date('2027-01-08T12:00Z'),
  };
  return readSchedule(Buffer.from(file), settings).map(
    ({ draft, columns, problem }) => {
      const start = columns && describeGameStart(columns);
      const { opponent, placeName, homeAway } = draft;
      return {
        start: start?.startLocal ?? start?.date,
        opponent,
        placeName,
        homeAway,
        problem: problem?.code,
      };
    },
  );
}
