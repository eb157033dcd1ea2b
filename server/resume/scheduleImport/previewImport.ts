import type { Language } from '@contract/enums';
import {
  isSkipped,
  type ImportOptions,
  type ImportPreview,
  type ImportProblem,
} from '@contract/scheduleImport';
import type { Actor } from '../../auth/actor';
import type { Context } from '../../context';
import { createNotFoundError } from '../../http/errors';
import { getTranslator } from '../../i18n';
import { describeGameStart, type GameRow } from '../gameRows';
import type { Problem } from './entry';
import {
  compareWithStoredGame,
  matchStoredGames,
  toImportItem,
  toMissingGame,
  type ReadableEntry,
} from './matchStoredGames';
import { readSchedule, type CheckedEntry } from './readSchedule';
import { findReschedules } from './reschedules';

type ProblemEntry = CheckedEntry & { problem: Problem };

function toImportProblem(
  { row, importKey, text, draft, columns, problem }: ProblemEntry,
  movedFrom: GameRow[],
  language: Language,
): ImportProblem {
  const { code, value } = problem;
  const start = columns && describeGameStart(columns);
  return {
    row,
    importKey,
    code,
    text,
    message: getTranslator(language)(`resume.importProblems.${code}`, {
      value,
    }),
    draft: { ...draft, startAt: start?.startLocal ?? start?.date ?? '' },
    movedFrom: movedFrom.map(toMissingGame),
  };
}

function isReadable(entry: CheckedEntry): entry is ReadableEntry {
  return entry.columns !== undefined && !entry.problem;
}

function hasProblem(entry: CheckedEntry): entry is ProblemEntry {
  return entry.problem !== undefined;
}

function compareSchedules(
  entries: CheckedEntry[],
  storedGames: GameRow[],
  now: Date,
  language: Language,
): ImportPreview {
  const readableEntries = entries.filter(isReadable);
  const match = matchStoredGames(readableEntries, storedGames);
  const items = match.items.filter(item => item.status !== 'new');
  const newEntries = readableEntries.filter(
    (_entry, index) => match.items[index].status === 'new',
  );

  // An entry that the user corrected in an earlier import is not asked about again.
  const gamesByKey = new Map(storedGames.map(game => [game.importKey, game]));
  const problemEntries: ProblemEntry[] = [];
  for (const entry of entries.filter(hasProblem)) {
    const correctedGame = gamesByKey.get(entry.importKey);
    if (correctedGame && entry.problem.code !== 'cancelled') {
      items.push(toImportItem(entry, correctedGame, 'saved'));
      match.unmatchedGames.delete(correctedGame);
    } else {
      problemEntries.push(entry);
    }
  }

  // An export of upcoming games lacks the played ones, which have not moved.
  const coveredFromMs = Math.min(
    now.getTime(),
    ...entries.flatMap(entry => entry.columns?.startAt.getTime() ?? []),
  );
  const reschedules = findReschedules(
    [
      ...newEntries,
      ...problemEntries.filter(entry => !isSkipped(entry.problem)),
    ].flatMap(entry => entry.columns ?? []),
    [...match.unmatchedGames].filter(
      game => game.dayEndAt.getTime() > coveredFromMs,
    ),
    match.unmatchedGames.size < storedGames.length,
  );
  for (const entry of newEntries) {
    const { games = [], isCertain } = reschedules.get(entry.columns) ?? {};
    items.push(
      games.length === 0 || isCertain
        ? compareWithStoredGame(entry, games[0])
        : toImportItem(entry, entry.columns, 'ambiguous', games),
    );
  }
  return {
    items: items.sort((first, second) => first.row - second.row),
    problems: problemEntries.map(entry => {
      const reschedule = entry.columns && reschedules.get(entry.columns);
      return toImportProblem(entry, reschedule?.games ?? [], language);
    }),
  };
}

/** Reads `file` and compares it with the actor's schedule. Every entry becomes an item or a problem. */
export async function previewImport(
  context: Context,
  actor: Actor,
  file: Buffer,
  options: ImportOptions,
): Promise<ImportPreview> {
  const { homeTimeZone } = await context.db
    .selectFrom('users')
    .select('homeTimeZone')
    .where('id', '=', actor.userId)
    .executeTakeFirstOrThrow(createNotFoundError);
  const now = context.clock.now();
  const entries = readSchedule(file, {
    ...options,
    homeTimeZone,
    now,
  });
  const storedGames = await context.db
    .selectFrom('games')
    .selectAll()
    .where('ownerId', '=', actor.userId)
    .execute();

  return compareSchedules(entries, storedGames, now, actor.language);
}
