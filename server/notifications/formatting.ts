import { LRUCache } from 'lru-cache';

import { formatZonedTime } from '@contract/dates';
import type { Language } from '@contract/enums';
import { NO_BREAK_SPACE } from '@contract/formatting';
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

/** Formats `instant` as venue time, with plain spaces so that mail can be searched: "Sat, Apr 10 · 9:00 AM CDT". */
export function formatVenueTime(
  instant: string,
  timeZone: string,
  language: Language,
): string {
  const localTime = describeLocalTime(new Date(instant), timeZone);
  return formatZonedTime(localTime, 'date', language).replace(
    NO_BREAK_SPACE,
    ' ',
  );
}
