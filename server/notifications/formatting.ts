import { LRUCache } from 'lru-cache';

import { LANGUAGES, type Language } from '@contract/enums';
import { joinDetails } from '@contract/formatting';
import { describeLocalTime } from '../places/timeZones';

const textCache = new LRUCache<string, string>({ max: 1000 });

/** For text that is the same for thousands of recipients. `keyParts` must hold every input of `buildText`. */
export function getCachedText(
  keyParts: string[],
  buildText: () => string,
): string {
  const key = keyParts.join();
  const text = textCache.get(key) ?? buildText();
  textCache.set(key, text);
  return text;
}

/** Returns a UTC format for each language. Building one costs far more than using it. */
export function createFormats(
  options: Intl.DateTimeFormatOptions,
): Record<string, Intl.DateTimeFormat> {
  return Object.fromEntries(
    LANGUAGES.map(language => [
      language,
      new Intl.DateTimeFormat(`${language}-US`, {
        ...options,
        timeZone: 'UTC',
      }),
    ]),
  );
}

const DAY_FORMATS = createFormats({
  weekday: 'short',
  month: 'short',
  day: 'numeric',
});
const TIME_FORMATS = createFormats({ hour: 'numeric', minute: '2-digit' });

/** Formats `instant` as venue time: "Sat, Apr 10 · 9:00 AM CDT". */
export function formatVenueTime(
  instant: string,
  timeZone: string,
  language: Language,
): string {
  const { local, zoneLabel } = describeLocalTime(new Date(instant), timeZone);
  const wallClock = new Date(`${local}Z`);
  const time = TIME_FORMATS[language].format(wallClock).replace(/\s/g, ' ');
  return joinDetails([
    DAY_FORMATS[language].format(wallClock),
    `${time} ${zoneLabel}`,
  ]);
}
