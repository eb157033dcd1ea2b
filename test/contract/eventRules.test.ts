import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { MAX_AGE, MIN_AGE } from '@contract/age';
import { CLASS_LEVELS, EVENT_TYPES } from '@contract/enums';
import {
  canJoin,
  getAgeWarning,
  getClassAgeRange,
  getEventStatus,
  getJoinState,
} from '@contract/eventRules';
import { ATTENDANCE_STATUSES, EVENT_STATUSES } from '@contract/events';

const NOW = new Date('2027-04-10T12:00:00Z');

describe('getEventStatus', () => {
  const event = {
    endAt: new Date('2027-04-11'),
    cancelledAt: null,
    capacity: 2,
    attendeeCount: 1,
    isFilled: false,
  };

  test.each([
    ['open', {}],
    ['open', { capacity: null, attendeeCount: 500 }],
    ['full', { attendeeCount: 2 }],
    ['full', { capacity: null, isFilled: true }],
    ['past', { attendeeCount: 2, endAt: NOW }],
    ['cancelled', { endAt: NOW, cancelledAt: NOW }],
  ])('is %s for %j', (expected, fields) => {
    expect(getEventStatus({ ...event, ...fields }, NOW)).toBe(expected);
  });
});

test('allows a join only on an open event, for a non-host who is not signed up or removed', () => {
  const eventArbitrary = fc.record({
    type: fc.constantFrom(...EVENT_TYPES),
    status: fc.constantFrom(...EVENT_STATUSES),
    requiresApproval: fc.boolean(),
    isHost: fc.boolean(),
  });
  fc.assert(
    fc.property(
      eventArbitrary,
      fc.constantFrom(null, ...ATTENDANCE_STATUSES),
      (event, attendanceStatus) => {
        expect(canJoin(getJoinState(event, attendanceStatus))).toBe(
          event.status === 'open' &&
            !event.isHost &&
            [null, 'left'].includes(attendanceStatus),
        );
      },
    ),
    { seed: 2027, numRuns: 500 },
  );
});

describe('getClassAgeRange', () => {
  test('gives 11–13 for 12U', () => {
    expect(getClassAgeRange('12U')).toEqual({ ageMin: 11, ageMax: 13 });
  });

  test('gives an allowed range for every class', () => {
    const invalidRanges = CLASS_LEVELS.map(getClassAgeRange).filter(
      ({ ageMin, ageMax }) =>
        !(MIN_AGE <= ageMin && ageMin <= ageMax && ageMax <= MAX_AGE),
    );
    expect(invalidRanges).toEqual([]);
  });
});

test('warns only outside the age range', () => {
  const warnings = [13, 14, 16, 17, null].map(age =>
    getAgeWarning({ ageMin: 14, ageMax: 16 }, age),
  );
  expect(warnings).toEqual(['younger', null, null, 'older', null]);
});
