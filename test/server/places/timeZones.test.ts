import fc from 'fast-check';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';

import {
  describeLocalTime,
  findTimeZone,
  getEndOfDay,
  resolveInstant,
} from '../../../server/places/timeZones';

test.each([
  ['El Paso', 31.7587, -106.4869, 'America/Denver'],
  ['Pensacola', 30.4213, -87.2169, 'America/Chicago'],
  ['Phoenix', 33.4484, -112.074, 'America/Phoenix'],
])('finds the zone of %s', (_name, lat, lng, expected) => {
  expect(findTimeZone({ lat, lng })).toBe(expected);
});

test.each([
  ['summer time', '2027-07-10T09:00', 'America/New_York', '2027-07-10T13:00Z'],
  [
    'current rules for Vancouver',
    '2027-11-20T10:00',
    'America/Vancouver',
    '2027-11-20T17:00Z',
  ],
  [
    'the first of a repeated hour',
    '2027-11-07T01:30',
    'America/Chicago',
    '2027-11-07T06:30Z',
  ],
  [
    'an explicit offset',
    '2027-03-14T02:30:00+02:00',
    'America/Chicago',
    '2027-03-14T00:30Z',
  ],
])('resolves %s', (_name, text, timeZone, expected) => {
  expect(resolveInstant(text, timeZone, 'startAt')).toEqual(new Date(expected));
});

test.each([
  ['2027-03-14T02:30', 'nonexistent_time'],
  ['2027-02-30T09:00', 'invalid_time'],
])('refuses %s as %s', (text, code) => {
  expect(() => resolveInstant(text, 'America/Chicago', 'startAt')).toThrow(
    code,
  );
});

test('labels a zone without an abbreviation by its offset', () => {
  expect(
    describeLocalTime(new Date('2027-07-10T13:00Z'), 'America/Caracas'),
  ).toEqual({
    local: '2027-07-10T09:00',
    zoneLabel: 'UTC-04',
  });
});

test('every described local time resolves to an instant with the same description', () => {
  const instants = fc.date({
    min: new Date('2027'),
    max: new Date('2030'),
    noInvalidDate: true,
  });
  const zones = fc.constantFrom(
    'America/Chicago',
    'America/St_Johns',
    'Australia/Lord_Howe',
  );
  fc.assert(
    fc.property(instants, zones, (instant, timeZone) => {
      const { local } = describeLocalTime(instant, timeZone);
      const resolved = resolveInstant(local, timeZone, 'startAt');
      expect(describeLocalTime(resolved, timeZone).local).toBe(local);
    }),
    { seed: 9 },
  );
});

test('describes the same wall-clock time as moment in every zone', () => {
  const instants = fc.date({
    min: new Date('1980'),
    max: new Date('2050'),
    noInvalidDate: true,
  });
  const zones = fc.constantFrom(...moment.tz.names());
  fc.assert(
    fc.property(instants, zones, (instant, timeZone) => {
      expect(describeLocalTime(instant, timeZone).local).toBe(
        moment.tz(instant, timeZone).format('YYYY-MM-DDTHH:mm'),
      );
    }),
    { seed: 9, numRuns: 500 },
  );
});

test.each([
  [
    'a 23-hour day',
    'America/Chicago',
    '2027-03-14T06:00Z',
    '2027-03-15T04:59:59.999Z',
  ],
  [
    'a 25-hour day',
    'America/Chicago',
    '2027-11-07T05:00Z',
    '2027-11-08T05:59:59.999Z',
  ],
  [
    'the day before a skipped midnight',
    'America/Havana',
    '2024-03-09T17:00Z',
    '2024-03-10T04:59:59.999Z',
  ],
])('finds the end of %s', (_name, timeZone, instant, expected) => {
  expect(getEndOfDay(new Date(instant), timeZone).toISOString()).toBe(expected);
});
