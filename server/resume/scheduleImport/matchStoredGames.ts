import { groupBy } from '@contract/groupBy';
import type { ImportItem, MissingGame } from '@contract/scheduleImport';
import { describeGameStart, type GameColumns, type GameRow } from '../gameRows';
import { getEntryHash, isSameEntry } from './importKey';
import type { CheckedEntry } from './readSchedule';
import { getDayKey, isSameSeason } from './reschedules';

export type ReadableEntry = CheckedEntry & { columns: GameColumns };

/** Mirrors the unique index `games_identity`. */
function getIdentity({ startAt, hasTime, opponent }: GameColumns): string {
  return `${startAt.getTime()} ${hasTime} ${opponent.toLowerCase()}`;
}

export function toMissingGame(game: GameRow): MissingGame {
  const { date, startLocal } = describeGameStart(game);
  return { id: game.id, startLocal: startLocal ?? date };
}

export function toImportItem(
  { row, importKey }: CheckedEntry,
  columns: GameColumns,
  status: ImportItem['status'],
  movedFrom: GameRow[] = [],
): ImportItem {
  const { opponent, placeName, homeAway, lat, lng } = columns;
  const { date, startAt, startLocal, timeZone, zoneLabel } =
    describeGameStart(columns);
  return {
    row,
    importKey,
    status,
    replacesId: status === 'changed' ? movedFrom[0].id : null,
    movedFrom: movedFrom.map(toMissingGame),
    opponent,
    startAt: startAt ?? date,
    startLocal: startLocal ?? date,
    timeZone,
    zoneLabel,
    placeName,
    homeAway,
    lat,
    lng,
  };
}

/** True if `game` came from the same calendar event or row, or is the same day's game before its time was known. */
function isEarlierVersion(
  game: GameRow,
  { importKey, columns }: ReadableEntry,
): boolean {
  return (
    game.importKey === importKey ||
    (isSameEntry(importKey, game.importKey) && isSameSeason(game, columns)) ||
    (!game.hasTime && getDayKey(game) === getDayKey(columns))
  );
}

export function compareWithStoredGame(
  entry: ReadableEntry,
  game: GameRow | undefined,
): ImportItem {
  if (!game) {
    return toImportItem(entry, entry.columns, 'new');
  }
  // The user may have corrected the opponent or the side, so only the start and the place are taken over.
  const columns = {
    ...entry.columns,
    opponent: game.opponent,
    homeAway: game.homeAway,
    placeName: entry.columns.placeName || game.placeName,
  };
  // With an equal key the file has not changed, so any difference is the user's own edit.
  const isUnchanged =
    game.importKey === entry.importKey ||
    (getIdentity(columns) === getIdentity(game) &&
      columns.placeName === game.placeName);
  return isUnchanged
    ? toImportItem(entry, game, 'saved')
    : toImportItem(entry, columns, 'changed', [game]);
}

/** Pairs each entry with at most one stored game, and each stored game with at most one entry. */
export function matchStoredGames(
  entries: ReadableEntry[],
  storedGames: GameRow[],
): { items: ImportItem[]; unmatchedGames: Set<GameRow> } {
  const gamesByIdentity = new Map(
    storedGames.map(game => [getIdentity(game), game]),
  );
  const identities = entries.map(entry => getIdentity(entry.columns));
  const gamesByEntry = groupBy(
    storedGames,
    game => game.importKey && getEntryHash(game.importKey),
  );
  const gamesByDay = groupBy(storedGames, game => game.dayEndAt.getTime());
  const unmatchedGames = new Set(storedGames);
  for (const game of identities.flatMap(
    identity => gamesByIdentity.get(identity) ?? [],
  )) {
    unmatchedGames.delete(game);
  }
  const seenIdentities = new Set<string>();

  const items = entries.map((entry, index) => {
    if (seenIdentities.has(identities[index])) {
      return toImportItem(entry, entry.columns, 'repeated');
    }
    seenIdentities.add(identities[index]);
    const game =
      gamesByIdentity.get(identities[index]) ??
      [
        ...(gamesByEntry.get(getEntryHash(entry.importKey)) ?? []),
        ...(gamesByDay.get(entry.columns.dayEndAt.getTime()) ?? []),
      ].find(
        candidate =>
          unmatchedGames.has(candidate) && isEarlierVersion(candidate, entry),
      );
    if (game) {
      unmatchedGames.delete(game);
    }
    return compareWithStoredGame(entry, game);
  });
  return { items, unmatchedGames };
}
