import { groupBy } from '@contract/groupBy';
import { DAY_MS } from '@contract/time';
import type { GameColumns, GameRow } from '../gameRows';

/** Beyond this, an entry is taken to be a game of another season. */
const MAX_POSTPONEMENT_MS = 90 * DAY_MS;
/** On each side of the new start. */
const MAX_CANDIDATE_COUNT = 2;

export interface Reschedule {
  /** The stored games of which the entry may be the newer version. */
  games: GameRow[];
  isCertain: boolean;
}

export function isSameSeason(first: GameColumns, second: GameColumns): boolean {
  return (
    Math.abs(first.startAt.getTime() - second.startAt.getTime()) <=
    MAX_POSTPONEMENT_MS
  );
}

function getOpponentKey({ opponent }: GameColumns): string {
  return opponent.toLowerCase();
}

export function getDayKey(game: GameColumns): string {
  return `${game.dayEndAt.getTime()} ${getOpponentKey(game)}`;
}

function getSideKey(game: GameColumns): string {
  return `${game.homeAway} ${getOpponentKey(game)}`;
}

/** Returns the pairs of a new and a missing game that share a key with no other game. */
function findUniquePairs(
  newGames: Iterable<GameColumns>,
  missingGames: Iterable<GameRow>,
  getKey: (game: GameColumns) => string,
): [GameColumns, GameRow][] {
  const missingByKey = groupBy(missingGames, getKey);
  return [...groupBy(newGames, getKey)].flatMap(([key, group]) => {
    const missing = missingByKey.get(key) ?? [];
    return group.length === 1 && missing.length === 1
      ? [[group[0], missing[0]]]
      : [];
  });
}

/** `games` are sorted by start. */
function listNearestGames(newGame: GameColumns, games: GameRow[]): GameRow[] {
  const startMs = newGame.startAt.getTime();
  const laterIndex = games.findIndex(game => game.startAt.getTime() > startMs);
  const index = laterIndex === -1 ? games.length : laterIndex;
  return games
    .slice(
      Math.max(0, index - MAX_CANDIDATE_COUNT),
      index + MAX_CANDIDATE_COUNT,
    )
    .filter(game => isSameSeason(game, newGame));
}

/**
 * A CSV row has no id, so a moved game looks like one of `newGames`, which are
 * not stored, plus one of `missingGames`, which the file lacks. A pair is certain
 * only in a file that lists other stored games, and never for a typed-in game.
 */
export function findReschedules(
  newGames: GameColumns[],
  missingGames: GameRow[],
  listsStoredGames: boolean,
): Map<GameColumns, Reschedule> {
  const reschedules = new Map<GameColumns, Reschedule>();
  const unpairedNew = new Set(newGames);
  const unpairedMissing = new Set(missingGames);
  for (const getKey of listsStoredGames ? [getDayKey, getSideKey] : []) {
    const pairs = findUniquePairs(unpairedNew, unpairedMissing, getKey);
    for (const [newGame, game] of pairs) {
      if (game.importKey !== null && isSameSeason(game, newGame)) {
        reschedules.set(newGame, { games: [game], isCertain: true });
        unpairedNew.delete(newGame);
        unpairedMissing.delete(game);
      }
    }
  }
  const missingByOpponent = groupBy(
    [...unpairedMissing].sort(
      (first, second) => first.startAt.getTime() - second.startAt.getTime(),
    ),
    getOpponentKey,
  );
  for (const newGame of unpairedNew) {
    const games = listNearestGames(
      newGame,
      missingByOpponent.get(getOpponentKey(newGame)) ?? [],
    );
    if (games.length > 0) {
      reschedules.set(newGame, { games, isCertain: false });
    }
  }
  return reschedules;
}
