import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import moment from 'moment-timezone';
import { describe, expect, test } from 'vitest';

import { readGames } from '../support/scheduleFiles';

const HEADER = ['Date', 'Time', 'Opponent', 'Location', 'Home/Away'];

function readRow(
  { date = '2027-04-10', time = '16:00', opponent = 'Storm', side = '' },
  options = {},
) {
  return readGames(
    stringify([HEADER, [date, time, opponent, '', side]]),
    options,
  )[0];
}

test('the way a file is saved does not change its games', () => {
  const game = fc.record({
    start: fc
      .tuple(fc.nat(200), fc.integer({ min: 7 * 4, max: 22 * 4 }))
      .map(([day, quarterHour]) =>
        moment
          .utc('2027-03-15')
          .add(day, 'days')
          .add(quarterHour * 15, 'minutes')
          .format('YYYY-MM-DDTHH:mm'),
      ),
    opponent: fc.constantFrom(
      'Allen Storm',
      'Peña’s Águilas',
      'The "A" Team',
      '=1+1',
      'UT at Tyler',
      'Party Animals',
    ),
    placeName: fc.constantFrom(
      '',
      'Field 3, Lot B; Plano, TX',
      'North | South',
    ),
    homeAway: fc.constantFrom('home', 'away', 'neutral'),
  });
  const style = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
    bom: fc.boolean(),
    titleRows: fc.constantFrom<string[][]>(
      [],
      [['Thunder 16U; spring, 2026'], []],
    ),
    header: fc.constantFrom<string[]>(HEADER, [
      'GAME DATE',
      ' start_time',
      'opponent name',
      'Venue',
      'H/A',
    ]),
    dateFormat: fc.constantFrom(
      'YYYY-MM-DD',
      'MMMM Do, YYYY',
      'D-MMM-YY',
      'ddd, MMM D',
      'YYYY/M/D',
    ),
    timeFormat: fc.constantFrom('HH:mm', 'HH:mm:ss', 'h:mm A', 'h:mma'),
  });

  fc.assert(
    fc.property(
      fc.array(game, { minLength: 1, maxLength: 5 }),
      style,
      (games, saved) => {
        const rows = games.flatMap(
          ({ start, opponent, placeName, homeAway }) => [
            [
              moment.utc(start).format(saved.dateFormat),
              moment.utc(start).format(saved.timeFormat),
              opponent,
              placeName,
              homeAway,
            ],
            ['', '', '', '', ''],
          ],
        );
        const file = stringify([...saved.titleRows, saved.header, ...rows], {
          delimiter: saved.delimiter,
          record_delimiter: saved.lineEnd,
          bom: saved.bom,
        });
        expect(readGames(file)).toEqual(games);
      },
    ),
    { seed: 10, numRuns: 100 },
  );
});

describe('dates', () => {
  test.each([
    '4/17/2027',
    '17/4/27',
    '17.04.2027',
    'Sat 4/17',
    'Sat., Apr. 17th',
    '17 de abril de 2027',
    '20270417',
    '46494',
    '4/17/2027 0:00',
  ])('reads %j', date => {
    expect(readRow({ date })).toMatchObject({
      start: '2027-04-17T16:00',
      problem: undefined,
    });
  });

  test.each([
    ['4/5/2027', 'ambiguous_date'],
    ['April 10', 'missing_year'],
    ['Sunday, April 10, 2027', 'wrong_weekday'],
    ['2/30/2027', 'unreadable_date'],
    ['April 10-11', 'unreadable_date'],
    ['April 10-25', 'unreadable_date'],
    ['next week', 'unreadable_date'],
    ['TBD', 'missing_date'],
  ])('reports %j as %s', (date, problem) => {
    expect(readRow({ date }).problem).toBe(problem);
  });

  test.each([
    ['4/17/2027', '2027-04-05T16:00'],
    ['17/4/2027', '2027-05-04T16:00'],
  ])('takes the order of 4/5/2027 from a row with %s', (otherDate, start) => {
    const [game] = readGames(
      `Date,Time,Opponent\n4/5/2027,4pm,Storm\n${otherDate},4pm,Heat`,
    );
    expect(game.start).toBe(start);
  });

  test('takes the order and the year from the options', () => {
    expect(
      readRow({ date: '4/5' }, { dateOrder: 'day_first', year: 2028 }).start,
    ).toBe('2028-05-04T16:00');
  });

  test.each([
    '2027-04-10T16:00',
    '2027-04-10T21:00:00Z',
    '2027-04-10 17:00:00-04:00',
    'April 10, 2027 at 4 PM',
  ])('reads the time in %j', date => {
    expect(readRow({ date, time: '' })).toMatchObject({
      start: '2027-04-10T16:00',
      problem: undefined,
    });
  });
});

describe('times', () => {
  test.each([
    ['4 p.m.', '16:00'],
    ['4:30p', '16:30'],
    ['4:30\u202fPM', '16:30'],
    ['1630', '16:30'],
    ['4:30', '16:30'],
    ['Noon', '12:00'],
    ['7:00-9:00 PM', '19:00'],
    ['11:00 - 1:00 pm', '11:00'],
    ['5:00 PM ET', '16:00'],
  ])('reads %j as %s', (time, expectedTime) => {
    expect(readRow({ time })).toMatchObject({
      start: `2027-04-10T${expectedTime}`,
      problem: undefined,
    });
  });

  test.each([
    ['7:30', 'ambiguous_time'],
    ['25:00', 'unreadable_time'],
    ['4 or 6 pm', 'unreadable_time'],
    ['TBA', 'missing_time'],
  ])('reports %j as %s', (time, problem) => {
    expect(readRow({ time }).problem).toBe(problem);
  });

  test('reports a time that the clock change skips', () => {
    expect(readRow({ date: '2027-03-14', time: '2:30 AM' }).problem).toBe(
      'nonexistent_time',
    );
  });
});

describe('opponents', () => {
  test.each([
    ['vs. Storm', 'home'],
    ['Thunder VS Storm', 'home'],
    ['@Storm', 'away'],
    ['at Storm', 'away'],
    ['Thunder @ Storm', 'away'],
    ['Thunder vs Storm (Away)', 'away'],
  ])('reads %j as %s', (opponent, homeAway) => {
    expect(readRow({ opponent })).toMatchObject({
      opponent: 'Storm',
      homeAway,
    });
  });

  test('prefers the Home/Away column to the marker', () => {
    expect(readRow({ opponent: 'vs. Storm', side: 'A' }).homeAway).toBe('away');
  });

  test('finds the own team in Home and Away columns', () => {
    expect(
      readGames(
        'date,time,home,away\n2027-04-10,4pm,Thunder,Storm\n2027-04-11,4pm,Heat,Thunder',
      ),
    ).toMatchObject([
      { opponent: 'Storm', homeAway: 'home' },
      { opponent: 'Heat', homeAway: 'away' },
    ]);
  });

  test.each([
    ['', 'missing_opponent'],
    ['Practice @ Carpenter Park', 'not_a_game'],
    ['Storm (cancelled)', 'cancelled'],
    ['x'.repeat(101), 'too_long'],
  ])('reports opponent %#', (opponent, problem) => {
    expect(readRow({ opponent }).problem).toBe(problem);
  });
});

describe('damaged files', () => {
  test('reports a row that an unquoted comma has split', () => {
    expect(
      readGames('Date,Time,Opponent\n2027-04-10,4pm,Storm, Allen')[0].problem,
    ).toBe('extra_cells');
  });

  test('reports a name that is not UTF-8', () => {
    expect(
      readGames(
        Buffer.from('Date,Time,Opponent\n2027-04-10,4pm,Peña', 'latin1'),
      )[0].problem,
    ).toBe('unreadable_text');
  });

  test.each([
    ['', 'no_header'],
    ['2027-04-10,4pm,Storm', 'no_header'],
    ['Date,Opponent\n', 'no_games'],
    ['Date,Opponent\n2027-04-10,"Storm\n2027-04-11,Heat', 'unclosed_quote'],
  ])('refuses %j with %s', (file, code) => {
    expect(() => readGames(file)).toThrow(code);
  });
});
