import fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseCoordinates } from '@contract/coordinates';

test.each([
  '33.0198, -96.6989',
  ' (33.0198,-96.6989) ',
  '33.0198 −96.6989',
  '33,0198, -96,6989',
  '33.0198° N, 96.6989° W',
  '96.6989W 33.0198N',
  '33.0198° N, 96.6989° O',
  'Latitude: 33.0198, Longitude: -96.6989',
  `33°01'11.3"N 96°41'56.0"W`,
  '33°01′11.3″N, 96°41′56.0″W',
  'N 33° 01.188 W 096° 41.934',
  'https://www.google.com/maps/@33.0198,-96.6989,15z',
  'https://www.google.com/maps/place/Park/@33.5,-96.1,17z/data=!3m1!3d10.5!4d20.5!8m2!3d33.0198!4d-96.6989!16s',
  'https://www.google.com/maps/search/?api=1&query=33.0198%2C-96.6989',
  'https://www.google.com/maps/search/33.0198,+-96.6989?entry=tts',
  'https://www.google.com/maps/dir/32.1,-97.2/33.0198,-96.6989/@32.5,-97.0,9z',
  'Dropped pin https://maps.google.com/?q=33.0198,-96.6989',
  'https://maps.apple.com/?q=Field%203&ll=33.0198,-96.6989&t=m%E2%8',
  'https://maps.apple.com/place?coordinate=33.0198,-96.6989&name=Park',
  'https://www.openstreetmap.org/?mlat=33.0198&mlon=-96.6989#map=9/32.0/-95.0',
  'https://www.openstreetmap.org/#map=17/33.0198/-96.6989',
  'https://www.bing.com/maps?cp=33.0198%7E-96.6989&lvl=16',
  'https://www.waze.com/live-map/directions?to=ll.33.0198%2C-96.6989',
  'geo:33.0198,-96.6989?z=15',
  'geo:0,0?q=33.0198,-96.6989(Field)',
])('reads the point in %s', text => {
  expect(parseCoordinates(text).point).toEqual({
    lat: expect.closeTo(33.0198, 3),
    lng: expect.closeTo(-96.6989, 3),
  });
});

test.each([
  ['https://maps.app.goo.gl/AbC123', 'shortLink'],
  ['https://www.google.com/maps/place/Heritage+Yards', 'linkWithoutPoint'],
  ['https://maps.google.com/?q=12+34th+Street', 'linkWithoutPoint'],
  ['https://maps.google.com/?q=12+34+Street', 'linkWithoutPoint'],
  [
    'https://www.google.com/maps/dir/Dallas/Plano/@32.9,-96.7,11z',
    'linkWithoutPoint',
  ],
  ['geo:0,0?q=Heritage+Yards', 'linkWithoutPoint'],
  ['-96.6989, 33.0198', 'outOfRange'],
  [`33°75'11"N 96°41'56"W`, 'outOfRange'],
  ['33.0198N 96.6989N', 'unreadable'],
  ['33.0198', 'unreadable'],
  ['02134 1001', 'unreadable'],
  ['Plano, TX', 'unreadable'],
])('reports %s as %s', (text, problem) => {
  expect(parseCoordinates(text)).toEqual({ problem });
});

test('reads back any point written in decimal degrees', () => {
  const createAngle = (limit: number) =>
    fc
      .integer({ min: -limit * 1e6, max: limit * 1e6 })
      .map(value => value / 1e6);
  fc.assert(
    fc.property(createAngle(90), createAngle(180), (lat, lng) => {
      const text = `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
      expect(parseCoordinates(text).point).toEqual({ lat, lng });
    }),
    { seed: 9 },
  );
});
