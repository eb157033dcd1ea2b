import { HOUR_MS } from '@contract/time';
import { isValidSignature, signValue } from '../auth/secrets';
import type { Context } from '../context';

const SIGNATURE_PURPOSE = 'media';

/** A key's URL is constant within a window, so clients can cache it, and is valid through the next one. */
const URL_WINDOW_MS = HOUR_MS;
export const MAX_MEDIA_URL_LIFETIME_MS = 2 * URL_WINDOW_MS;

/** Returns an absolute URL that serves `key` without a token for one to two hours. */
export function signMediaUrl(context: Context, key: string): string {
  const nowMs = context.clock.now().getTime();
  const expires = nowMs - (nowMs % URL_WINDOW_MS) + MAX_MEDIA_URL_LIFETIME_MS;
  const signature = signValue(
    context.config,
    SIGNATURE_PURPOSE,
    `${expires}:${key}`,
  );
  return `${context.config.publicUrl}/media/${key}?expires=${expires}&signature=${signature}`;
}

export function isValidMediaUrl(
  context: Context,
  key: string,
  { expires, signature }: { expires: number; signature: string },
): boolean {
  return (
    expires > context.clock.now().getTime() &&
    isValidSignature(
      context.config,
      SIGNATURE_PURPOSE,
      `${expires}:${key}`,
      signature,
    )
  );
}
