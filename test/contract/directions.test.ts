import { expect, test } from 'vitest';

import { getDestination } from '@/utils/directions';

const VENUE = { placeName: 'Russo Barn, Plano, TX', lat: 33.03, lng: -96.68 };

test.each([
  [null, '33.03,-96.68'],
  ['1200 Jupiter Rd', '1200 Jupiter Rd, Plano, TX'],
  ['1200 Jupiter Rd, Suite 4', '1200 Jupiter Rd, Suite 4, Plano, TX'],
  ['1200 Jupiter Rd, Allen, TX', '1200 Jupiter Rd, Allen, TX'],
  ['1200 Jupiter Rd 75002', '1200 Jupiter Rd 75002'],
])('routes to the address %s as %s', (address, expected) => {
  expect(getDestination({ ...VENUE, address })).toBe(expected);
});
