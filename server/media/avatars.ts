import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import { createNotFoundError } from '../http/errors';
import { runMediaTask } from './concurrency';
import { enqueueMediaDeletion } from './deletion';
import { getAvatarKey } from './keys';
import { convertToAvatar } from './photos';
import { signMediaUrl } from './signedUrls';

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
  actor: Actor,
  file: Buffer,
): Promise<{ avatarUrl: string }> {
  const avatar = await runMediaTask(() => convertToAvatar(file));
  const key = getAvatarKey(actor.userId, randomUUID());
  await context.mediaStore.writeFile(key, Readable.from(avatar), avatar.length);
  try {
    await replaceAvatarKey(context, actor.userId, key);
  } catch (error) {
    await context.mediaStore.deleteFile(key);
    throw error;
  }
  return { avatarUrl: signMediaUrl(context, key) };
}

export function deleteAvatar(context: Context, actor: Actor): Promise<void> {
  return replaceAvatarKey(context, actor.userId, null);
}
