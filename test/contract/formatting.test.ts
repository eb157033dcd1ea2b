import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatLocal } from '@contract/dates';
import { LANGUAGES } from '@contract/enums';
import { formatGpa } from '@contract/formatting';

const INTL_OPTIONS = {
  weekday: { weekday: 'long' },
  monthAndDay: { month: 'long', day: 'numeric' },
  monthAndYear: { month: 'long', year: 'numeric' },
};

test('weekdays and months agree with Intl', () => {
  fc.assert(
    fc.property(
      fc.date({
        min: new Date('1950-01-01'),
        max: new Date('2100-01-01'),
        noInvalidDate: true,
      }),
      fc.constantFrom(...LANGUAGES),
      fc.constantFrom(...Object.keys(INTL_OPTIONS)),
      (date, language, style) => {
        const local = date.toISOString().slice(0, 16);
        expect(formatLocal(local, style, language)).toBe(
          date.toLocaleDateString(language, {
            ...INTL_OPTIONS[style],
            timeZone: 'UTC',
          }),
        );
      },
    ),
    { seed: 9, numRuns: 300 },
  );
});

test.each([
  ['00:05', 'en', '12:05\u00a0AM'],
  ['12:00', 'en', '12:00\u00a0PM'],
  ['11:59', 'es', '11:59\u00a0a.m.'],
  ['18:30', 'es', '6:30\u00a0p.m.'],
])('%s in %s reads %s', (time, language, expected) => {
  expect(formatLocal(`2027-04-10T${time}`, 'time', language)).toBe(expected);
});

test.each([
  [4, '4.0'],
  [3.8, '3.8'],
  [3.857, '3.86'],
])('a GPA of %d reads %s', (gpa, expected) => {
  expect(formatGpa(gpa)).toBe(expected);
});
