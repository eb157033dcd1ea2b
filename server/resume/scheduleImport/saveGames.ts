import type { GameBatchResult, ImportedGame } from '@contract/scheduleImport';
import type { Actor } from '../../auth/actor';
import type { Context } from '../../context';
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
      const savedRows = await transaction
        .insertInto('games')
        .values(
          games.map(game => ({
            ...toGameColumns(game, homeTimeZone),
            ownerId,
            importKey: game.importKey,
          })),
        )
        .onConflict(conflict => conflict.doNothing())
        .returning('id')
        .execute();
      await flagProfileText(
        transaction,
        context,
        ownerId,
        games.flatMap(gamesSection.getPublicTexts),
      );
      return { savedCount: savedRows.length };
    },
  );
}
