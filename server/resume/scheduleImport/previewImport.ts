import type { Language } from '@contract/enums';
import type {
  ImportOptions,
  ImportPreview,
  ImportProblem,
} from '@contract/scheduleImport';
import type { Actor } from '../../auth/actor';
import type { Context } from '../../context';
import { createNotFoundError } from '../../http/errors';
import { getTranslator } from '../../i18n';
import { describeGameStart } from '../gameRows';
import type { Problem } from './entry';
import { matchStoredGames, toImportItem } from './matchStoredGames';
import { readSchedule, type CheckedEntry } from './readSchedule';

function toImportProblem(
  { row, importKey, text, draft, columns }: CheckedEntry,
  { code, value }: Problem,
  language: Language,
): ImportProblem {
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
  const entries = readSchedule(file, {
    ...options,
    homeTimeZone,
    now: context.clock.now(),
  });
  const storedGames = await context.db
    .selectFrom('games')
    .selectAll()
    .where('ownerId', '=', actor.userId)
    .execute();

  const readableEntries = entries.flatMap(entry =>
    entry.columns && !entry.problem
      ? [{ ...entry, columns: entry.columns }]
      : [],
  );
  const items = matchStoredGames(readableEntries, storedGames);
  const problems: ImportProblem[] = [];
  for (const entry of entries) {
    if (!entry.problem) {
      continue;
    }
    // An entry that the user corrected in an earlier import is not asked about again.
    const correctedGame = storedGames.find(
      game => game.importKey === entry.importKey,
    );
    if (correctedGame && entry.problem.code !== 'cancelled') {
      items.push(toImportItem(entry, correctedGame, 'saved'));
    } else {
      problems.push(toImportProblem(entry, entry.problem, actor.language));
    }
  }
  return {
    items: items.sort((first, second) => first.row - second.row),
    problems,
  };
}
