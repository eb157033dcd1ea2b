import { join } from 'node:path';

import type { Context } from '../context';
import { defineJob, enqueueJob } from '../jobs/job';
import {
  deleteMediaFilesJob,
  enqueueMediaDirectoryDeletion,
} from '../media/deletion';
import { encodeVideo, probeVideo } from '../media/ffmpeg';
import { getHighlightDirectoryKey } from '../media/keys';
import { copyToStore, runInTempDirectory } from '../media/localFiles';
import { MAX_MEDIA_URL_LIFETIME_MS } from '../media/signedUrls';

/** Returns the key of the encode. */
function encodeStoredVideo(
  { config, mediaStore }: Context,
  originalKey: string,
  directoryKey: string,
): Promise<string> {
  return runInTempDirectory(async directory => {
    const originalPath = await mediaStore.getLocalPath(originalKey, directory);
    const original = await probeVideo(config, originalPath);
    if (!original) {
      throw new Error(`No video stream in ${originalKey}`);
    }
    const outputPath = join(directory, '720p.mp4');
    await encodeVideo(config, original, outputPath);
    return copyToStore(mediaStore, outputPath, directoryKey);
  });
}

export const encodeHighlightJob = defineJob<{ highlightId: string }>({
  name: 'encode_highlight',
  queue: 'media',
  async run(context, { highlightId }) {
    const highlight = await context.db
      .selectFrom('highlights')
      .select(['ownerId', 'mediaAssetId', 'videoKey as originalKey'])
      .where('id', '=', highlightId)
      .where('processing', '=', true)
      .executeTakeFirst();
    if (!highlight) {
      return;
    }
    const { ownerId, mediaAssetId, originalKey } = highlight;
    const directoryKey = getHighlightDirectoryKey(ownerId, mediaAssetId);
    const videoKey = await encodeStoredVideo(
      context,
      originalKey,
      directoryKey,
    );
    await context.db.transaction().execute(async transaction => {
      const { numUpdatedRows } = await transaction
        .updateTable('highlights')
        .set({ videoKey, processing: false })
        .where('id', '=', highlightId)
        .executeTakeFirst();
      if (numUpdatedRows === 0n) {
        // The highlight was deleted during the encode.
        await enqueueMediaDirectoryDeletion(transaction, [directoryKey]);
      } else {
        // Links to the original stay valid until they expire.
        await enqueueJob(
          transaction,
          deleteMediaFilesJob,
          { keys: [originalKey] },
          { delayMs: MAX_MEDIA_URL_LIFETIME_MS, ownerId },
        );
      }
    });
  },
});
