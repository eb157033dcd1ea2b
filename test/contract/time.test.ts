import fc from 'fast-check';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';

import { isIsoDate, isIsoDateTime } from '@contract/time';

test('accepts the same dates as moment', () => {
  const createPart = (min: number, max: number) =>
    fc.integer({ min, max }).map(value => String(value).padStart(2, '0'));
  const dates = fc
    .tuple(createPart(2023, 2028), createPart(0, 13), createPart(0, 32))
    .map(parts => parts.join('-'));
  fc.assert(
    fc.property(dates, date => {
      expect(isIsoDate(date)).toBe(
        moment.utc(date, 'YYYY-MM-DD', true).isValid(),
      );
    }),
    { seed: 4, numRuns: 2000 },
  );
});

test.each([
  ['2027-07-10T09:00', true],
  ['2027-07-10T09:00:30.123456Z', true],
  ['2027-07-10T09:00-0500', true],
  ['2027-07-10', false],
  ['2027-07-10T09:60', false],
  ['2027-02-29T09:00', false],
])('isIsoDateTime(%s) is %s', (text, expected) => {
  expect(isIsoDateTime(text)).toBe(expected);
});
