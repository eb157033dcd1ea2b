import * as v from 'valibot';

import {
  createIntegerSchema,
  createQueryNumberSchema,
  idSchema,
} from './common';
import { LIMITS } from './limits';
import { gameInputSchema, homeAwaySchema } from './resume';

export const DATE_ORDERS = ['month_first', 'day_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const IMPORT_PROBLEM_CODES = [
  'not_a_game',
  'cancelled',
  'extra_cells',
  'unreadable_text',
  'too_long',
  'missing_opponent',
  'ambiguous_opponent',
  'unreadable_home_away',
  'missing_date',
  'unreadable_date',
  'ambiguous_date',
  'missing_year',
  'wrong_weekday',
  'missing_time',
  'unreadable_time',
  'ambiguous_time',
  'nonexistent_time',
  'unknown_time_zone',
  'endless_repeat',
  'unsupported_repeat',
] as const;
export type ImportProblemCode = (typeof IMPORT_PROBLEM_CODES)[number];

/** True for an entry that was read correctly and is left out on purpose. */
export function isSkipped({ code }: { code: ImportProblemCode }): boolean {
  return code === 'not_a_game' || code === 'cancelled';
}

/** The user's answers to `ambiguous_date` and `missing_year`. */
export const importOptionsSchema = v.object({
  dateOrder: v.optional(v.picklist(DATE_ORDERS)),
  year: v.optional(createQueryNumberSchema(createIntegerSchema(2000, 2099))),
});
export type ImportOptions = v.InferOutput<typeof importOptionsSchema>;

const importKeySchema = v.pipe(v.string(), v.regex(/^[\w-]{1,32}$/));

/** The fields of POST /games as far as they could be read. An unread text is empty. */
const gameDraftSchema = v.object({
  opponent: v.string(),
  startAt: v.string(),
  placeName: v.string(),
  homeAway: homeAwaySchema,
  lat: v.nullable(v.number()),
  lng: v.nullable(v.number()),
});
export type GameDraft = v.InferOutput<typeof gameDraftSchema>;

/** A stored game against the same opponent that the file does not list. */
const missingGameSchema = v.object({ id: idSchema, startLocal: v.string() });
export type MissingGame = v.InferOutput<typeof missingGameSchema>;

const importItemSchema = v.object({
  ...gameDraftSchema.entries,
  /** Line of a CSV file, or position of the event in a calendar. */
  row: v.number(),
  importKey: importKeySchema,
  /** Like `startAt`, a date alone while the time is to be announced. */
  startLocal: v.string(),
  timeZone: v.string(),
  zoneLabel: v.string(),
  /** `saved` is on the schedule already; `repeated` came earlier in the file. */
  status: v.picklist(['new', 'changed', 'ambiguous', 'saved', 'repeated']),
  /** The stored game of which a `changed` item is the newer version. */
  replacesId: v.nullable(idSchema),
  /** The game that a `changed` item moves, or those that an `ambiguous` one may move. */
  movedFrom: v.array(missingGameSchema),
});
export type ImportItem = v.InferOutput<typeof importItemSchema>;

const importProblemSchema = v.object({
  row: v.number(),
  importKey: importKeySchema,
  code: v.picklist(IMPORT_PROBLEM_CODES),
  message: v.string(),
  /** The row's cells or the event's title. */
  text: v.string(),
  /** Its `startAt` is wall-clock time. */
  draft: gameDraftSchema,
  /** The games that the row may move, once it is corrected. */
  movedFrom: v.array(missingGameSchema),
});
export type ImportProblem = v.InferOutput<typeof importProblemSchema>;

export const importPreviewSchema = v.object({
  items: v.array(importItemSchema),
  problems: v.array(importProblemSchema),
});
export type ImportPreview = v.InferOutput<typeof importPreviewSchema>;

const importedGameSchema = v.object({
  ...gameInputSchema.entries,
  importKey: v.nullish(importKeySchema),
  replacesId: v.nullish(idSchema),
});
export type ImportedGame = v.InferOutput<typeof importedGameSchema>;

export const gameBatchSchema = v.object({
  games: v.pipe(
    v.array(importedGameSchema),
    v.minLength(1),
    v.maxLength(LIMITS.scheduleFileGames),
  ),
});

export const gameBatchResultSchema = v.object({
  /** Leaves out the games that were on the schedule already. */
  savedCount: v.number(),
});
export type GameBatchResult = v.InferOutput<typeof gameBatchResultSchema>;
