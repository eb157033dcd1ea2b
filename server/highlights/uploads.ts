import { Readable } from 'node:stream';
import type { ExpressionOrFactory, SqlBool } from 'kysely';

import {
  isVideoTooLarge,
  UPLOAD_STALL_TIMEOUT_MS,
  type UploadRequest,
  type UploadTarget,
} from '@contract/highlights';
import { LIMITS } from '@contract/limits';
import { addDuration, HOUR_MS } from '@contract/time';
import type { Actor } from '../auth/actor';
import { isValidSignature, signValue } from '../auth/secrets';
import type { Context } from '../context';
import { ApiError, createForbiddenError } from '../http/errors';
import type { Tables } from '../db/tables';
import { defineJob } from '../jobs/job';
import { enqueueMediaDirectoryDeletion } from '../media/deletion';
import {
  getHighlightDirectoryKey,
  getUploadDirectoryKey,
  getUploadKey,
} from '../media/keys';
import { storeFile } from '../media/storeFile';
import { createUploadExpiredError } from './errors';
import { enforceHighlightLimit } from './highlightLimit';
import { readUploadBody } from './uploadBody';

const SIGNATURE_PURPOSE = 'upload';
const UPLOAD_LIFETIME_MS = 4 * HOUR_MS;
const MAX_PENDING_UPLOADS = 2 * LIMITS.highlightsPerUser;

export function findUpload(
  context: Context,
  uploadId: string,
): Promise<{ ownerId: string; sizeBytes: number } | undefined> {
  return context.db
    .selectFrom('uploads')
    .select(['ownerId', 'sizeBytes'])
    .where('id', '=', uploadId)
    .executeTakeFirst();
}

export async function startUpload(
  context: Context,
  { userId: ownerId }: Actor,
  { sizeBytes }: UploadRequest,
): Promise<UploadTarget> {
  if (isVideoTooLarge(sizeBytes)) {
    throw new ApiError(413, 'validation.highlights.video_too_large');
  }
  const { id } = await context.db.transaction().execute(async transaction => {
    await enforceHighlightLimit(transaction, ownerId);
    const pendingUploads = await transaction
      .selectFrom('uploads')
      .select('id')
      .where('ownerId', '=', ownerId)
      .execute();
    if (pendingUploads.length >= MAX_PENDING_UPLOADS) {
      throw new ApiError(429, 'highlights.errors.too_many_uploads', {
        values: { limit: MAX_PENDING_UPLOADS },
      });
    }
    return transaction
      .insertInto('uploads')
      .values({ ownerId, sizeBytes, createdAt: context.clock.now() })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
  const signature = signValue(context.config, SIGNATURE_PURPOSE, id);
  return {
    uploadId: id,
    uploadUrl: `${context.config.publicUrl}/uploads/${id}?signature=${signature}`,
  };
}

/** Streams `body` to the store. A failure stores nothing, and the request can be repeated. */
export async function receiveUpload(
  context: Context,
  uploadId: string,
  signature: string,
  body: Readable,
): Promise<void> {
  if (
    !isValidSignature(context.config, SIGNATURE_PURPOSE, uploadId, signature)
  ) {
    throw createForbiddenError();
  }
  const upload = await findUpload(context, uploadId);
  if (!upload) {
    throw createUploadExpiredError();
  }
  const { ownerId, sizeBytes } = upload;
  const chunks = readUploadBody(body, sizeBytes, UPLOAD_STALL_TIMEOUT_MS);
  await storeFile(
    context.mediaStore,
    getUploadKey(ownerId, uploadId),
    Readable.from(chunks, { objectMode: false }),
    sizeBytes,
  );
  // The upload or its account may have been deleted during the transfer.
  if (!(await findUpload(context, uploadId))) {
    await enqueueMediaDirectoryDeletion(context.db, [
      getUploadDirectoryKey(ownerId, uploadId),
    ]);
    throw createUploadExpiredError();
  }
}

/** Also deletes the files of a highlight whose creation was interrupted. */
function deleteUploads(
  context: Context,
  filter: ExpressionOrFactory<Tables, 'uploads', SqlBool>,
): Promise<void> {
  return context.db.transaction().execute(async transaction => {
    const uploads = await transaction
      .deleteFrom('uploads')
      .where(filter)
      .returning(['id', 'ownerId'])
      .execute();
    await enqueueMediaDirectoryDeletion(
      transaction,
      uploads.flatMap(({ id, ownerId }) => [
        getUploadDirectoryKey(ownerId, id),
        getHighlightDirectoryKey(ownerId, id),
      ]),
    );
  });
}

export function discardUpload(
  context: Context,
  actor: Actor,
  uploadId: string,
): Promise<void> {
  return deleteUploads(context, eb =>
    eb.and({ id: uploadId, ownerId: actor.userId }),
  );
}

export const sweepUploadsJob = defineJob({
  name: 'sweep_uploads',
  queue: 'default',
  schedule: '23 * * * *',
  run(context) {
    const cutoff = addDuration(context.clock.now(), -UPLOAD_LIFETIME_MS);
    return deleteUploads(context, eb => eb('createdAt', '<', cutoff));
  },
});
