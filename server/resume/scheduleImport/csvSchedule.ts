import { normalizeSearchText } from '@contract/searchText';
import { parseStarts } from './csvStart';
import { readCsvRows, type CsvRow } from './csvTable';
import type { Problem, ReadSettings, ScheduleEntry } from './entry';
import {
  isCancelled,
  isNonGame,
  isPlaceholder,
  parseHomeAway,
  parseOpponentCell,
  parseTitle,
  type Matchup,
} from './matchup';

/** In a file with Home and Away team columns, the user's team is the only one that plays every game. */
function findOwnTeam(rows: CsvRow[]): string | undefined {
  const pairings = rows
    .filter(({ cells }) => cells.homeTeam)
    .map(({ cells }) =>
      [cells.homeTeam, cells.awayTeam].map(normalizeSearchText),
    )
    .filter(teams => teams.every(Boolean));
  const candidates = (pairings[0] ?? []).filter(team =>
    pairings.every(teams => teams.includes(team)),
  );
  return candidates.length === 1 ? candidates[0] : undefined;
}

function parseMatchup({ cells }: CsvRow, ownTeam: string | undefined): Matchup {
  if (cells.opponent) {
    const { homeAway, placeName } = parseTitle(cells.title);
    return { homeAway, placeName, ...parseOpponentCell(cells.opponent) };
  }
  if (!cells.homeTeam || !cells.awayTeam) {
    return parseTitle(cells.title);
  }
  if (!ownTeam) {
    return { opponent: '', problem: { code: 'ambiguous_opponent' } };
  }
  return normalizeSearchText(cells.homeTeam) === ownTeam
    ? { opponent: cells.awayTeam, homeAway: 'home' }
    : { opponent: cells.homeTeam, homeAway: 'away' };
}

function findRowProblem({ cells, hasExtraCells }: CsvRow): Problem | undefined {
  if (hasExtraCells) {
    return { code: 'extra_cells' };
  }
  if (
    [cells.status, cells.time, cells.title, cells.opponent].some(isCancelled)
  ) {
    return { code: 'cancelled' };
  }
  if (isNonGame(cells.type)) {
    return { code: 'not_a_game' };
  }
  if (!isPlaceholder(cells.homeAway) && !parseHomeAway(cells.homeAway)) {
    return { code: 'unreadable_home_away', value: cells.homeAway };
  }
  return undefined;
}

export function readCsvSchedule(
  file: Buffer,
  settings: ReadSettings,
): ScheduleEntry[] {
  const rows = readCsvRows(file);
  const starts = parseStarts(rows, settings);
  const ownTeam = findOwnTeam(rows);

  return rows.map((row, index) => {
    const { cells } = row;
    const start = starts[index];
    const matchup = parseMatchup(row, ownTeam);
    // School schedules write "Home" or "Away" in the Location column.
    const sideText =
      cells.homeAway || (/^(home|away)$/i.test(cells.place) ? cells.place : '');
    const text = row.values.join(', ');
    return {
      row: row.line,
      text,
      identity: text,
      draft: {
        opponent: matchup.opponent,
        startAt: start.startAt,
        placeName: cells.place || (matchup.placeName ?? ''),
        homeAway: parseHomeAway(sideText) ?? matchup.homeAway ?? 'neutral',
        lat: null,
        lng: null,
      },
      problem: findRowProblem(row) ?? matchup.problem ?? start.problem,
    };
  });
}
