import type { GameBatchResult, ImportedGame } from '@contract/scheduleImport';
import type { Actor } from '../../auth/actor';
import type { Context } from '../../context';
import { insertRows } from '../../db/insertRows';
import { flagProfileText } from '../../users/flagProfileText';
import { toGameColumns } from '../gameRows';
import { gamesSection } from '../games';
import { writeSection } from '../writeSection';

/** Saves all of `games` or none. A game that is already stored is skipped, so a retry adds nothing. */
export function saveGames(
  context: Context,
  actor: Actor,
  games: ImportedGame[],
): Promise<GameBatchResult> {
  return writeSection(
    context,
    actor,
    'games',
    async ({ transaction, ownerId, homeTimeZone }) => {
      const replacedIds = games.flatMap(game => game.replacesId ?? []);
      if (replacedIds.length > 0) {
        await transaction
          .deleteFrom('games')
          .where('ownerId', '=', ownerId)
          .where('id', 'in', replacedIds)
          .execute();
      }
      const rows = games.map(game => ({
        ownerId,
        importKey: game.importKey,
        ...toGameColumns(game, homeTimeZone),
      }));
      const { numInsertedOrUpdatedRows } = await insertRows(
        transaction,
        'games',
        rows,
      )
        .onConflict(conflict => conflict.doNothing())
        .executeTakeFirstOrThrow();
      await flagProfileText(
        transaction,
        context,
        ownerId,
        games.flatMap(gamesSection.getPublicTexts),
      );
      return { savedCount: Number(numInsertedOrUpdatedRows) };
    },
  );
}
