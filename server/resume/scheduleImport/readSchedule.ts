import * as v from 'valibot';

import { gameInputSchema } from '@contract/resume';
import type { GameDraft } from '@contract/scheduleImport';
import { ApiError } from '../../http/errors';
import { toGameColumns, type GameColumns } from '../gameRows';
import { readCsvSchedule } from './csvSchedule';
import type { Parsed, Problem, ReadSettings, ScheduleEntry } from './entry';
import { readIcsSchedule } from './icsSchedule';
import { buildImportKey } from './importKey';

/** These promise a draft that can be saved as it is, so any other problem takes precedence. */
const COMPLETE_DRAFT_CODES: Problem['code'][] = [
  'missing_time',
  'ambiguous_time',
];
const REPLACEMENT_CHARACTER = '\ufffd';

export interface CheckedEntry extends Omit<ScheduleEntry, 'identity'> {
  importKey: string;
  /** Undefined if the start could not be read, in which case there is a problem. */
  columns?: GameColumns;
}

function findFieldProblem(draft: GameDraft): Problem | undefined {
  if (!draft.opponent) {
    return { code: 'missing_opponent' };
  }
  const undecodedText = [draft.opponent, draft.placeName].find(text =>
    text.includes(REPLACEMENT_CHARACTER),
  );
  if (undecodedText) {
    return { code: 'unreadable_text', value: undecodedText };
  }
  const [issue] = v.safeParse(gameInputSchema, draft).issues ?? [];
  if (!issue) {
    return undefined;
  }
  return v.getDotPath(issue) === 'startAt'
    ? { code: 'unreadable_date', value: draft.startAt }
    : { code: 'too_long' };
}

function resolveColumns(
  draft: GameDraft,
  homeTimeZone: string,
): Parsed<{ columns?: GameColumns }> {
  try {
    return { columns: toGameColumns(draft, homeTimeZone) };
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    const code =
      error.code === 'nonexistent_time' ? error.code : 'unreadable_date';
    return { problem: { code, value: draft.startAt } };
  }
}

function checkEntry(entry: ScheduleEntry, homeTimeZone: string): CheckedEntry {
  const { row, text, draft } = entry;
  const { columns, problem: startProblem } = resolveColumns(
    draft,
    homeTimeZone,
  );
  const problems = [
    entry.problem,
    findFieldProblem(draft),
    startProblem,
  ].filter(problem => problem !== undefined);
  return {
    row,
    text,
    draft,
    columns,
    importKey: buildImportKey(entry),
    problem:
      problems.find(({ code }) => !COMPLETE_DRAFT_CODES.includes(code)) ??
      problems[0],
  };
}

/** Reads a CSV or ICS file. Refuses one that holds no schedule with a 400, and one with too many games with a 413. */
export function readSchedule(
  file: Buffer,
  settings: ReadSettings,
): CheckedEntry[] {
  const text = new TextDecoder().decode(file);
  const entries = /^\s*BEGIN:VCALENDAR/i.test(text)
    ? readIcsSchedule(text, settings)
    : readCsvSchedule(file, settings);
  if (entries.length === 0) {
    throw new ApiError(400, 'resume.errors.no_games');
  }
  return entries.map(entry => checkEntry(entry, settings.homeTimeZone));
}
