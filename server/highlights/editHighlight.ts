import type { Highlight, HighlightFields } from '@contract/highlights';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { createForbiddenError } from '../http/errors';
import { enqueueMediaDirectoryDeletion } from '../media/deletion';
import { getHighlightDirectoryKey } from '../media/keys';
import { flagPublicText } from '../safety/wordFilter';
import { getHighlight } from './listHighlights';

async function getOwnHighlight(
  context: Context,
  actor: Actor,
  highlightId: string,
): Promise<Highlight> {
  const highlight = await getHighlight(context, actor, highlightId);
  if (highlight.ownerId !== actor.userId) {
    throw createForbiddenError();
  }
  return highlight;
}

export async function updateHighlight(
  context: Context,
  actor: Actor,
  highlightId: string,
  { title }: HighlightFields,
): Promise<Highlight> {
  const highlight = await getOwnHighlight(context, actor, highlightId);
  await context.db.transaction().execute(async transaction => {
    await transaction
      .updateTable('highlights')
      .set({ title })
      .where('id', '=', highlightId)
      .execute();
    await flagPublicText(transaction, context, {
      targetKind: 'highlight',
      targetId: highlightId,
      authorId: actor.userId,
      texts: [title],
    });
  });
  return { ...highlight, title };
}

/** Deletes the row, and its files after the commit. Checks no access. */
export async function removeHighlight(
  transaction: Transaction,
  highlightId: string,
): Promise<void> {
  const highlight = await transaction
    .deleteFrom('highlights')
    .where('id', '=', highlightId)
    .returning(['ownerId', 'mediaAssetId'])
    .executeTakeFirst();
  if (highlight) {
    await enqueueMediaDirectoryDeletion(transaction, [
      getHighlightDirectoryKey(highlight.ownerId, highlight.mediaAssetId),
    ]);
  }
}

export async function deleteHighlight(
  context: Context,
  actor: Actor,
  highlightId: string,
): Promise<void> {
  await getOwnHighlight(context, actor, highlightId);
  await context.db
    .transaction()
    .execute(transaction => removeHighlight(transaction, highlightId));
}
