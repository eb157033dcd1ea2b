import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { flagPublicText } from '../safety/wordFilter';

/** Runs the word filter on `texts`, which are about to show on the profile of `userId`. */
export async function flagProfileText(
  transaction: Transaction,
  context: Context,
  userId: string,
  texts: (string | null | undefined)[],
): Promise<void> {
  await flagPublicText(transaction, context, {
    targetKind: 'profile',
    targetId: userId,
    authorId: userId,
    texts,
  });
}
