import type { Selectable } from 'kysely';

import type { Game, GameInput } from '@contract/resume';
import { HOUR_MS } from '@contract/time';
import {
  describeLocalTime,
  findTimeZone,
  getEndOfDay,
  resolveInstant,
} from '../places/timeZones';
import type { SectionView } from './section';
import type { GamesTable } from './tables';

/** Assumed, since a scheduled game has only a start. */
export const GAME_DURATION_MS = 2 * HOUR_MS;

export type GameRow = Selectable<GamesTable>;
export type GameColumns = Omit<GameRow, 'id' | 'ownerId' | 'importKey'>;

interface GameStart {
  date: string;
  startAt: string | null;
  startLocal: string | null;
  timeZone: string;
  zoneLabel: string;
}

const HIDDEN_DETAILS = {
  startAt: null,
  startLocal: null,
  timeZone: null,
  zoneLabel: null,
  placeName: null,
  homeAway: null,
  lat: null,
  lng: null,
};

/** `defaultTimeZone` applies unless `input` has a point. Refuses an invalid start with a 400. */
export function toGameColumns(
  input: GameInput,
  defaultTimeZone: string,
): GameColumns {
  const { opponent, placeName, homeAway, lat = null, lng = null } = input;
  const point = lat !== null && lng !== null ? { lat, lng } : null;
  const timeZone = point ? findTimeZone(point) : defaultTimeZone;
  const hasTime = input.startAt.includes('T');
  const startAt = resolveInstant(
    hasTime ? input.startAt : `${input.startAt}T12:00`,
    timeZone,
    'startAt',
  );
  return {
    opponent,
    placeName,
    homeAway,
    lat: point?.lat ?? null,
    lng: point?.lng ?? null,
    timeZone,
    hasTime,
    startAt,
    dayEndAt: getEndOfDay(startAt, timeZone),
  };
}

export function describeGameStart({
  startAt,
  hasTime,
  timeZone,
}: Pick<GameColumns, 'startAt' | 'hasTime' | 'timeZone'>): GameStart {
  const { local, zoneLabel } = describeLocalTime(startAt, timeZone);
  return {
    date: local.split('T')[0],
    startAt: hasTime ? startAt.toISOString() : null,
    startLocal: hasTime ? local : null,
    timeZone,
    zoneLabel,
  };
}

export function toGame(
  row: GameRow,
  { now, canViewPrivateDetails }: Omit<SectionView, 'ownerId'>,
): Game {
  const { id, ownerId, opponent, placeName, homeAway, lat, lng } = row;
  const { date, ...start } = describeGameStart(row);
  const details = canViewPrivateDetails
    ? { ...start, placeName, homeAway, lat, lng }
    : HIDDEN_DETAILS;
  return {
    id,
    ownerId,
    opponent,
    date,
    isPast: row.dayEndAt < now,
    ...details,
  };
}
