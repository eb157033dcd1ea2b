export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const ISO_DATE = /^[12]\d{3}-\d\d-\d\d$/;
const ISO_TIME =
  /^T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-][01]\d:?[0-5]\d)?$/;
const UTC_OFFSET = /T.*[Z+-]/;

/** A negative `durationMs` gives an earlier instant. */
export function addDuration(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}

/** Whether `text` is a date such as "2027-07-10". `Date` rolls 30 February over into March, so the day is read back. */
export function isIsoDate(text: string): boolean {
  return (
    ISO_DATE.test(text) && new Date(text).getUTCDate() === Number(text.slice(8))
  );
}

/** Whether `text` is a time such as "2027-07-10T09:00", with optional seconds and UTC offset. */
export function isIsoDateTime(text: string): boolean {
  return isIsoDate(text.slice(0, 10)) && ISO_TIME.test(text.slice(10));
}

/** Whether the ISO 8601 time `text` is an instant rather than wall-clock time. */
export function hasUtcOffset(text: string): boolean {
  return UTC_OFFSET.test(text);
}
