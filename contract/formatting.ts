import type { DistanceUnit } from './enums';
import { KM_PER_MILE } from './geo';

export const NO_BREAK_SPACE = '\u00a0';

const INCHES_PER_FOOT = 12;
const MIN_WHOLE_DISTANCE = 10;

/** Joins the non-empty `details` with a middle dot. */
export function joinDetails(
  details: readonly (string | false | null | undefined)[],
): string {
  return details.filter(Boolean).join(' · ');
}

/** "14–16", or "14" when the bounds are equal. */
export function formatRange(min: number, max: number): string {
  return min === max ? String(min) : `${min}–${max}`;
}

/** "4.2 mi", "4 mi" for 4.0, and "11 mi" from 10 up. */
export function formatDistance(distanceKm: number, unit: DistanceUnit): string {
  const distance = unit === 'mi' ? distanceKm / KM_PER_MILE : distanceKm;
  const fractionDigits = distance < MIN_WHOLE_DISTANCE ? 1 : 0;
  return `${Number(distance.toFixed(fractionDigits))} ${unit}`;
}

/** "5′ 7″" */
export function formatHeight(heightInches: number): string {
  return `${Math.floor(heightInches / INCHES_PER_FOOT)}′${NO_BREAK_SPACE}${heightInches % INCHES_PER_FOOT}″`;
}

/** "3.85", "3.8" or "4.0". */
export function formatGpa(gpa: number): string {
  return gpa.toFixed(2).replace(/0$/, '');
}

/** "1:48" */
export function formatClipTime(timeSec: number): string {
  const wholeSeconds = Math.round(timeSec);
  const seconds = String(wholeSeconds % 60).padStart(2, '0');
  return `${Math.floor(wholeSeconds / 60)}:${seconds}`;
}

export function buildMailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

/** A comma makes the dialer pause before the extension. */
export function buildPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/[^\d+x]/gi, '').replace(/x/i, ',')}`;
}
