import fc from 'fast-check';
import { expect, test } from 'vitest';

import { isOverlapping } from '@contract/eventRules';
import { HOUR_MS } from '@contract/time';
import {
  findOverlappingEventIds,
  type ScheduleEntry,
} from '../../../server/events/scheduleEntries';

const schedules = fc
  .array(
    fc.record({
      startHour: fc.integer({ min: 0, max: 24 }),
      hourCount: fc.integer({ min: 1, max: 8 }),
      relation: fc.constantFrom('host', 'joined'),
    }),
  )
  .map(drafts =>
    drafts.map(
      ({ startHour, hourCount, relation }, index) =>
        ({
          eventId: String(index),
          type: 'camp',
          relation,
          startAt: new Date(startHour * HOUR_MS),
          endAt: new Date((startHour + hourCount) * HOUR_MS),
        }) as ScheduleEntry,
    ),
  );

test('finds the same overlaps as a comparison of every pair', () => {
  fc.assert(
    fc.property(schedules, entries => {
      const expectedEntries = entries.filter(entry =>
        entries.some(
          other =>
            other !== entry &&
            [entry.relation, other.relation].includes('joined') &&
            isOverlapping(entry, other),
        ),
      );
      expect(findOverlappingEventIds(entries, new Date(0))).toEqual(
        new Set(expectedEntries.map(entry => entry.eventId)),
      );
    }),
    { seed: 5, numRuns: 300 },
  );
});
