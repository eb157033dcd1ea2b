import { hashText } from '../../hashText';
import type { ScheduleEntry } from './entry';

const HASH_LENGTH = 12;

function getShortHash(text: string): string {
  return hashText(text).slice(0, HASH_LENGTH);
}

/** The first half identifies the entry, and the second half changes with its start or place. */
export function buildImportKey({ identity, draft }: ScheduleEntry): string {
  return (
    getShortHash(identity) + getShortHash(`${draft.startAt} ${draft.placeName}`)
  );
}

export function getEntryHash(importKey: string): string {
  return importKey.slice(0, HASH_LENGTH);
}

export function isSameEntry(
  importKey: string,
  otherKey: string | null,
): boolean {
  return (
    otherKey !== null && getEntryHash(importKey) === getEntryHash(otherKey)
  );
}
