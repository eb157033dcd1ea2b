import i18next from 'i18next';

import en from '@/locales/en';
import es from '@/locales/es';
import {
  formatTime,
  formatVenueTime,
  formatVenueTimeRange,
} from '@/utils/dates';
import { formatAges, formatRadius, getInitials } from '@/utils/format';
import { formatDistance } from '@contract/formatting';

beforeEach(async () => {
  await i18next.init({
    lng: 'en',
    resources: { en: { translation: en }, es: { translation: es } },
  });
  jest.useFakeTimers({ now: new Date('2027-04-09T15:00Z') });
});

afterEach(() => jest.useRealTimers());

test.each([
  ['en', 'Sat, Jul 10 · 9:00\u00a0AM EDT'],
  ['es', 'sáb 10 jul · 9:00\u00a0a.m. EDT'],
])('a venue time in %s reads %s', async (language, expected) => {
  await i18next.changeLanguage(language);
  expect(formatVenueTime('2027-07-10T09:00', 'EDT')).toBe(expected);
});

test('a venue time is unchanged in an hour that US clocks skip', () => {
  expect(formatTime('2027-03-14T02:30')).toBe('2:30\u00a0AM');
});

test('a range that ends next year names both days and that year', () => {
  expect(
    formatVenueTimeRange({
      startLocal: '2027-12-31T09:00',
      endLocal: '2028-01-02T15:00',
      zoneLabel: 'CST',
    }),
  ).toBe('Fri, Dec 31 · 9:00\u00a0AM CST – Sun, Jan 2, 2028 · 3:00\u00a0PM');
});

test('ages come with their birth years', () => {
  expect(formatAges(14, 16)).toBe('Ages 14–16 · born 2011–2013');
});

test('a radius shows both units', () => {
  expect(formatRadius(25)).toBe('25 km · 16 mi');
});

test.each([
  [6.76, 'mi', '4.2 mi'],
  [17.7, 'mi', '11 mi'],
  [9.96, 'km', '10 km'],
])('%d km in %s reads %s', (distanceKm, unit, expected) => {
  expect(formatDistance(distanceKm, unit)).toBe(expected);
});

test.each([
  ['ángel peña', 'ÁP'],
  ['⚾ Frisco Heat 16U', 'FH'],
  ['🥎', '🥎'],
])('the initials of %s are %s', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});
