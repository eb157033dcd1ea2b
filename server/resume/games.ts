import { sql } from 'kysely';
import { DatabaseError } from 'pg';

import {
  gameInputSchema,
  gamePatchSchema,
  gameSchema,
  type Game,
  type GameInput,
} from '@contract/resume';
import { ApiError } from '../http/errors';
import { describeGameStart, toGame, toGameColumns } from './gameRows';
import type { Section } from './section';

/** The columns of the unique index `games_identity`. */
const GAME_IDENTITY = sql`owner_id, start_at, has_time, lower(opponent)`;

function convertDuplicateError(error: unknown): never {
  if (error instanceof DatabaseError && error.constraint === 'games_identity') {
    throw new ApiError(409, 'resume.errors.duplicate_game', {
      field: 'startAt',
    });
  }
  throw error;
}

export const gamesSection: Section<GameInput, Game> = {
  name: 'games',
  table: 'games',
  inputSchema: gameInputSchema,
  patchSchema: gamePatchSchema,
  itemSchema: gameSchema,
  getPublicTexts: input => [input.opponent, input.placeName],

  /** Upcoming games from the next one on, then past games from the latest back. */
  async listItems(db, view, { limit, offset }) {
    const rows = await db
      .selectFrom('games')
      .selectAll()
      .where('ownerId', '=', view.ownerId)
      .orderBy(sql`case when day_end_at >= ${view.now} then day_end_at end`)
      .orderBy('dayEndAt', 'desc')
      .$if(view.canViewPrivateDetails, query =>
        query.orderBy('hasTime', 'desc').orderBy('startAt'),
      )
      .orderBy('id')
      .limit(limit)
      .offset(offset)
      .execute();
    return rows.map(row => toGame(row, view));
  },

  /** Adding the same opponent at the same start again updates that game. */
  async insertItem({ transaction, ownerId, homeTimeZone, now }, input) {
    const columns = toGameColumns(input, homeTimeZone);
    const row = await transaction
      .insertInto('games')
      .values({ ...columns, ownerId })
      .onConflict(conflict =>
        conflict.expression(GAME_IDENTITY).doUpdateSet(columns),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    return toGame(row, { now, canViewPrivateDetails: true });
  },

  /** A patch that moves the game to another time zone keeps its wall-clock time. */
  async updateItem({ transaction, homeTimeZone, now }, id, patch) {
    const current = await transaction
      .selectFrom('games')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    const { startLocal, date } = describeGameStart(current);
    const columns = toGameColumns(
      { ...current, startAt: startLocal ?? date, ...patch },
      current.lat === null ? current.timeZone : homeTimeZone,
    );
    const row = await transaction
      .updateTable('games')
      .set(columns)
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow()
      .catch(convertDuplicateError);
    return toGame(row, { now, canViewPrivateDetails: true });
  },
};
