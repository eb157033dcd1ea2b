import fc from 'fast-check';
import { expect, test } from 'vitest';

import { normalizeSearchText } from '@contract/searchText';

test.each([
  ['José Peña', 'jose pena'],
  ['O’Brien', 'obrien'],
  ['  Winston-Salem, N.C. ', 'winston salem n c'],
  ['Łódź', 'lodz'],
  ['İzmir', 'izmir'],
  ['Kāneʻohe', 'kaneohe'],
])('normalizes %s', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test('leaves no character that LIKE treats specially', () => {
  fc.assert(
    fc.property(fc.string(), text => {
      expect(normalizeSearchText(text)).not.toMatch(/[%_\\]/);
    }),
    { seed: 9 },
  );
});
