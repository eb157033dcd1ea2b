import { LIMITS } from '@contract/limits';
import type {
  GameDraft,
  ImportOptions,
  ImportProblemCode,
} from '@contract/scheduleImport';
import { ApiError } from '../../http/errors';

/** Above the limit of every field, so that a cut text is still reported as too long. */
const MAX_TEXT_LENGTH = 500;

export interface ReadSettings extends ImportOptions {
  homeTimeZone: string;
  now: Date;
}

export interface Problem {
  code: ImportProblemCode;
  /** The text that the message quotes. */
  value?: string;
}

/** What could be read of a value, and the reason why it cannot be used as it is. */
export type Parsed<Fields> = Fields & { problem?: Problem };

/** One row of a CSV file, or one occurrence of a calendar event. */
export type ScheduleEntry = Parsed<{
  row: number;
  text: string;
  /** Equal for the same entry in a later export of the schedule. */
  identity: string;
  draft: GameDraft;
}>;

/** Collapses whitespace, and drops the invisible characters that come with pasted text. */
export function cleanText(text: string): string {
  return text
    .normalize()
    .replace(/[\u200b\u200e\u200f]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, MAX_TEXT_LENGTH);
}

export function assertEntryCount(entryCount: number): void {
  const limit = LIMITS.scheduleFileGames;
  if (entryCount > limit) {
    throw new ApiError(413, 'resume.errors.too_many_games', {
      values: { limit },
    });
  }
}
