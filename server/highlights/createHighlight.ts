import type { Highlight, NewHighlight } from '@contract/highlights';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import { enqueueJob } from '../jobs/job';
import { enqueueMediaDirectoryDeletion } from '../media/deletion';
import { getHighlightDirectoryKey, getUploadDirectoryKey } from '../media/keys';
import { flagPublicText } from '../safety/wordFilter';
import { encodeHighlightJob } from './encodeJob';
import { createUploadExpiredError, RejectedUploadError } from './errors';
import { enforceHighlightLimit } from './highlightLimit';
import { ingestUpload } from './ingestUpload';
import { getHighlight } from './listHighlights';
import { discardUpload, findUpload } from './uploads';

async function saveUpload(
  context: Context,
  ownerId: string,
  { uploadId, title }: NewHighlight,
): Promise<{ id: string }> {
  if ((await findUpload(context, uploadId))?.ownerId !== ownerId) {
    throw createUploadExpiredError();
  }
  const files = await ingestUpload(context, ownerId, uploadId);
  return context.db.transaction().execute(async transaction => {
    await enforceHighlightLimit(transaction, ownerId);
    await transaction
      .deleteFrom('uploads')
      .where('id', '=', uploadId)
      .returning('id')
      .executeTakeFirstOrThrow(createUploadExpiredError);
    const highlight = await transaction
      .insertInto('highlights')
      .values({
        ...files,
        ownerId,
        title,
        mediaAssetId: uploadId,
        processing: true,
        createdAt: context.clock.now(),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await flagPublicText(transaction, context, {
      targetKind: 'highlight',
      targetId: highlight.id,
      authorId: ownerId,
      texts: [title],
    });
    await enqueueJob(transaction, encodeHighlightJob, {
      highlightId: highlight.id,
    });
    await enqueueMediaDirectoryDeletion(transaction, [
      getUploadDirectoryKey(ownerId, uploadId),
    ]);
    return highlight;
  });
}

/**
 * Returns the highlight if another request has saved `uploadId`. Otherwise
 * deletes the files that no retry can use, and rethrows `error`.
 */
async function recoverFromFailedSave(
  context: Context,
  actor: Actor,
  uploadId: string,
  error: unknown,
): Promise<{ id: string }> {
  // In this order, a concurrent save cannot make both reads return no row.
  const upload = await findUpload(context, uploadId);
  const highlight = await context.db
    .selectFrom('highlights')
    .select('id')
    .where('mediaAssetId', '=', uploadId)
    .where('ownerId', '=', actor.userId)
    .executeTakeFirst();
  if (highlight) {
    return highlight;
  }
  if (!upload) {
    await enqueueMediaDirectoryDeletion(context.db, [
      getHighlightDirectoryKey(actor.userId, uploadId),
    ]);
    throw createUploadExpiredError();
  }
  if (error instanceof RejectedUploadError) {
    await discardUpload(context, actor, uploadId);
  }
  throw error;
}

/** Idempotent: repeating the request for one upload returns its one highlight. */
export async function createHighlight(
  context: Context,
  actor: Actor,
  newHighlight: NewHighlight,
): Promise<Highlight> {
  const { uploadId } = newHighlight;
  const { id } = await saveUpload(context, actor.userId, newHighlight).catch(
    error => recoverFromFailedSave(context, actor, uploadId, error),
  );
  return getHighlight(context, actor, id);
}
