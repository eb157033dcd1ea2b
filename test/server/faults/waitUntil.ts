import { vi } from 'vitest';

/** Covers the 30 seconds after which a killed server's jobs are unlocked, on a slow machine. */
export const RECOVERY_TIMEOUT_MS = 150_000;

/** Resolves with the first truthy result of `getResult`. */
export function waitUntil<Result>(getResult: () => Result | Promise<Result>) {
  return vi.waitUntil(getResult, {
    timeout: RECOVERY_TIMEOUT_MS,
    interval: 100,
  });
}
