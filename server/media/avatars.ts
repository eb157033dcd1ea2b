import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

import { HOUR_MS } from '@contract/time';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import { ApiError, createNotFoundError } from '../http/errors';
import { defineJob, enqueueJob } from '../jobs/job';
import { runMediaTask } from './concurrency';
import { enqueueMediaDeletion } from './deletion';
import { getAvatarKey } from './keys';
import { convertToAvatar } from './photos';
import { signMediaUrl } from './signedUrls';
import { storeFile } from './storeFile';

const UNUSED_AVATAR_LIFETIME_MS = HOUR_MS;

/** Deletes the file of a photo change that was interrupted before its commit. */
export const deleteUnusedAvatarJob = defineJob<{ userId: string; key: string }>(
  {
    name: 'delete_unused_avatar',
    queue: 'default',
    async run({ db, mediaStore }, { userId, key }) {
      const user = await db
        .selectFrom('users')
        .select('avatarKey')
        .where('id', '=', userId)
        .executeTakeFirst();
      if (user?.avatarKey !== key) {
        await mediaStore.deleteFile(key);
      }
    },
  },
);

function replaceAvatarKey(
  context: Context,
  userId: string,
  avatarKey: string | null,
): Promise<void> {
  return context.db.transaction().execute(async transaction => {
    const previous = await transaction
      .selectFrom('users')
      .select('avatarKey')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createNotFoundError);
    await transaction
      .updateTable('users')
      .set({ avatarKey })
      .where('id', '=', userId)
      .execute();
    if (previous.avatarKey) {
      await enqueueMediaDeletion(transaction, [previous.avatarKey]);
    }
  });
}

export async function setAvatar(
  context: Context,
  { userId }: Actor,
  file: Buffer,
): Promise<{ avatarUrl: string }> {
  const avatar = await runMediaTask(() => convertToAvatar(file));
  const key = getAvatarKey(userId, randomUUID());
  await enqueueJob(
    context.db,
    deleteUnusedAvatarJob,
    { userId, key },
    { delayMs: UNUSED_AVATAR_LIFETIME_MS, ownerId: userId },
  );
  await storeFile(
    context.mediaStore,
    key,
    Readable.from(avatar),
    avatar.length,
  );
  try {
    await replaceAvatarKey(context, userId, key);
  } catch (error) {
    // A refusal means that the profile was deleted. After any other error, the commit may have succeeded.
    if (error instanceof ApiError) {
      await context.mediaStore.deleteFile(key);
    }
    throw error;
  }
  return { avatarUrl: signMediaUrl(context, key) };
}

export function deleteAvatar(context: Context, actor: Actor): Promise<void> {
  return replaceAvatarKey(context, actor.userId, null);
}
