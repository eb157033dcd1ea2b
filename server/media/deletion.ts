import type { Database } from '../db/database';
import { defineJob, enqueueJob } from '../jobs/job';
import { getUserDirectoryKey } from './keys';

export const deleteMediaFilesJob = defineJob<{ keys: string[] }>({
  name: 'delete_media_files',
  queue: 'default',
  async run({ mediaStore }, { keys }) {
    await Promise.all(keys.map(key => mediaStore.deleteFile(key)));
  },
});

export const deleteMediaDirectoriesJob = defineJob<{
  directoryKeys: string[];
}>({
  name: 'delete_media_directories',
  queue: 'default',
  async run({ mediaStore }, { directoryKeys }) {
    await Promise.all(
      directoryKeys.map(key => mediaStore.deleteDirectory(key)),
    );
  },
});

/** With a transaction as `db`, each function here deletes only after the commit. */
export async function enqueueMediaDeletion(
  db: Database,
  keys: string[],
): Promise<void> {
  await enqueueJob(db, deleteMediaFilesJob, { keys });
}

export async function enqueueMediaDirectoryDeletion(
  db: Database,
  directoryKeys: string[],
): Promise<void> {
  await enqueueJob(db, deleteMediaDirectoriesJob, { directoryKeys });
}

/** Deletes the photos, highlights and unfinished uploads of each of `userIds`. */
export async function enqueueUserMediaDeletion(
  db: Database,
  userIds: string[],
): Promise<void> {
  await enqueueMediaDirectoryDeletion(db, userIds.map(getUserDirectoryKey));
}
