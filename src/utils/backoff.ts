const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff. The jitter spreads out the clients that one server restart disconnected. */
export function getBackoffDelay(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return (delayMs * (1 + Math.random())) / 2;
}
