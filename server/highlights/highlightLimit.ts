import { LIMITS } from '@contract/limits';
import type { Transaction } from '../db/database';
import { acquireAdvisoryLock } from '../db/locks';
import { RejectedUploadError } from './errors';

/** Throws a 409 at the limit. The lock keeps the count valid until `transaction` ends. */
export async function enforceHighlightLimit(
  transaction: Transaction,
  ownerId: string,
): Promise<void> {
  await acquireAdvisoryLock(transaction, `highlights:${ownerId}`);
  const { highlightCount } = await transaction
    .selectFrom('highlights')
    .select(eb => eb.fn.countAll().as('highlightCount'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  if (Number(highlightCount) >= LIMITS.highlightsPerUser) {
    throw new RejectedUploadError(
      409,
      'highlights.errors.too_many_highlights',
      {
        values: { limit: LIMITS.highlightsPerUser },
      },
    );
  }
}
