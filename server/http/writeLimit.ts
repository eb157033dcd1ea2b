import { RateLimiterMemory } from 'rate-limiter-flexible';

import { LIMITS } from '@contract/limits';
import { ApiError } from './errors';

export const writeLimiter = new RateLimiterMemory({
  points: LIMITS.writesPerMinute,
  duration: 60,
});

/** Counts one HTTP or socket write for `accountId` in this process. Throws a 429 past the limit. */
export async function countWrite(accountId: string): Promise<void> {
  try {
    await writeLimiter.consume(accountId);
  } catch {
    throw new ApiError(429, 'http.errors.too_many_writes', {
      values: { limit: LIMITS.writesPerMinute },
    });
  }
}
