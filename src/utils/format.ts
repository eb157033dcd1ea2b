import { t } from 'i18next';

import { getBirthYear } from '@contract/age';
import { formatRange, joinDetails } from '@contract/formatting';
import { KM_PER_MILE } from '@contract/geo';

/** "25 km · 16 mi" */
export function formatRadius(radiusKm: number): string {
  return `${radiusKm} km · ${Math.round(radiusKm / KM_PER_MILE)} mi`;
}

/** "born 2011–2013" */
function formatBirthYears(ageMin: number, ageMax: number): string {
  const now = new Date();
  return t('common.born', {
    years: formatRange(getBirthYear(ageMax, now), getBirthYear(ageMin, now)),
  });
}

/** "Ages 14–16", or "Age 14". */
export function formatAgeRange(ageMin: number, ageMax: number): string {
  return t('common.ages', {
    count: ageMax - ageMin + 1,
    range: formatRange(ageMin, ageMax),
  });
}

/** "Ages 14–16 · born 2011–2013", or "Age 14 · born 2013". */
export function formatAges(ageMin: number, ageMax: number = ageMin): string {
  return joinDetails([
    formatAgeRange(ageMin, ageMax),
    formatBirthYears(ageMin, ageMax),
  ]);
}

/** The first letter or digit of the first two words that have one. */
export function getInitials(displayName: string): string {
  const initials = displayName
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
  return (
    initials.length > 0
      ? initials.slice(0, 2)
      : Array.from(displayName).slice(0, 1)
  )
    .join('')
    .toUpperCase();
}

/** "A, B and C". Hermes has no Intl.ListFormat. */
export function joinList(items: readonly string[]): string {
  if (items.length < 2) {
    return items.join('');
  }
  return t('app.list', {
    firstItems: items.slice(0, -1).join(', '),
    lastItem: items[items.length - 1],
  });
}
