import { describe, expect, test } from 'vitest';

import { buildCalendar, readGames } from '../support/scheduleFiles';

const GAME = ['UID:game-1', 'SUMMARY:Thunder vs. Storm'];
const MARCH_START = 'DTSTART;TZID=America/Chicago:20270309T180000';

function readEvent(...lines: string[]) {
  return readGames(buildCalendar([[...GAME, ...lines]]));
}

test('reads the opponent, side and escaped place', () => {
  const calendar = buildCalendar([
    [
      'SUMMARY:Thunder @ Allen Storm',
      MARCH_START,
      'LOCATION:Field 3\\, Lot B\\;\\nPlano',
    ],
  ]);
  expect(readGames(`\ufeff${calendar}`)).toEqual([
    {
      start: '2027-03-09T18:00',
      opponent: 'Allen Storm',
      homeAway: 'away',
      placeName: 'Field 3, Lot B; Plano',
    },
  ]);
});

test('ignores trailing spaces, except before a folded line', () => {
  const calendar = buildCalendar([
    ['SUMMARY:Thunder vs. Allen', ' Storm', MARCH_START],
  ]);
  expect(readGames(calendar.replaceAll('\r\n', ' \n'))).toMatchObject([
    { start: '2027-03-09T18:00', opponent: 'Allen Storm' },
  ]);
});

describe('time zones', () => {
  test.each([
    'DTSTART:20270410T210000Z',
    'DTSTART:20270410T160000',
    'DTSTART;TZID=America/New_York:20270410T170000',
    'DTSTART;TZID="Pacific Standard Time":20270410T140000',
    'DTSTART;TZID=Pacific/Honolulu:20270410T110000',
  ])('reads %s as 16:00 in Chicago', start => {
    expect(readEvent(start)).toMatchObject([
      { start: '2027-04-10T16:00', problem: undefined },
    ]);
  });

  function readInCustomZone(daylightRule: string) {
    const timeZone = `BEGIN:VTIMEZONE TZID:Custom
      BEGIN:STANDARD DTSTART:16011104T020000 TZOFFSETFROM:-0700 TZOFFSETTO:-0800
      RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11 END:STANDARD
      BEGIN:DAYLIGHT DTSTART:16010311T020000 TZOFFSETFROM:-0800 TZOFFSETTO:-0700
      RRULE:${daylightRule} END:DAYLIGHT END:VTIMEZONE`;
    const events = [[...GAME, 'DTSTART;TZID=Custom:20270410T140000']];
    return readGames(buildCalendar(events, timeZone.split(/\s+/)))[0];
  }

  test('uses the definition in the file for a zone with a custom name', () => {
    expect(readInCustomZone('FREQ=YEARLY;BYDAY=2SU;BYMONTH=3').start).toBe(
      '2027-04-10T16:00',
    );
  });

  test('reports a custom zone whose rule never occurs', () => {
    expect(readInCustomZone('FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30').problem).toBe(
      'unknown_time_zone',
    );
  });

  test('shows a game with coordinates in the time of that place', () => {
    expect(
      readEvent('DTSTART:20270410T210000Z', 'GEO:40.71;-74.0')[0].start,
    ).toBe('2027-04-10T17:00');
  });
});

describe('recurrences', () => {
  test('keep the wall-clock time across a clock change, up to and including UNTIL', () => {
    const games = readEvent(
      MARCH_START,
      'RRULE:FREQ=WEEKLY;BYDAY=TU;UNTIL=20270316T230000Z',
    );
    expect(games.map(game => game.start)).toEqual([
      '2027-03-09T18:00',
      '2027-03-16T18:00',
    ]);
  });

  test('include DTSTART beside an RDATE', () => {
    const games = readEvent(MARCH_START, 'RDATE:20270320T150000Z');
    expect(games.map(game => game.start)).toEqual([
      '2027-03-09T18:00',
      '2027-03-20T10:00',
    ]);
  });

  test('apply exclusions and moved occurrences', () => {
    const calendar = buildCalendar([
      [
        ...GAME,
        MARCH_START,
        'RRULE:FREQ=WEEKLY;COUNT=3',
        'EXDATE:20270316T230000Z',
      ],
      [
        ...GAME,
        'RECURRENCE-ID;TZID=America/Chicago:20270323T180000',
        'DTSTART;TZID=America/Chicago:20270324T190000',
      ],
    ]);
    expect(readGames(calendar).map(game => game.start)).toEqual([
      '2027-03-09T18:00',
      '2027-03-24T19:00',
    ]);
  });

  test('report a weekly practice once', () => {
    const calendar = buildCalendar([
      [
        'SUMMARY:Practice at Carpenter Park',
        MARCH_START,
        'RRULE:FREQ=WEEKLY;COUNT=20',
      ],
    ]);
    expect(readGames(calendar)).toMatchObject([{ problem: 'not_a_game' }]);
  });

  test('stop at the limit on games', () => {
    expect(() =>
      readEvent(MARCH_START, 'RRULE:FREQ=DAILY;COUNT=99999999'),
    ).toThrow('too_many_games');
  });
});

test.each([
  ['missing_date', []],
  ['unreadable_date', ['DTSTART:20270230T160000']],
  ['missing_time', ['DTSTART;VALUE=DATE:20270410']],
  ['unknown_time_zone', ['DTSTART;TZID=Nowhere:20270410T160000']],
  ['cancelled', [MARCH_START, 'STATUS:CANCELLED']],
  ['endless_repeat', [MARCH_START, 'RRULE:FREQ=WEEKLY']],
  [
    'unsupported_repeat',
    [MARCH_START, 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30;COUNT=2'],
  ],
])('reports %s', (problem, lines) => {
  expect(readEvent(...lines)).toMatchObject([{ problem }]);
});

test('refuses a file that is cut short', () => {
  expect(() =>
    readGames(buildCalendar([[...GAME, MARCH_START]]).slice(0, -20)),
  ).toThrow('unreadable_calendar');
});
