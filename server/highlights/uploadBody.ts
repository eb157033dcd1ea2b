import type { Readable } from 'node:stream';

import { ApiError } from '../http/errors';

/**
 * Yields the chunks of `body`, and throws unless they total `sizeBytes`.
 * Destroys `body` after `stallTimeoutMs` without a chunk. Excess bytes leave it
 * open, so that the refusal can reach the client.
 */
export async function* readUploadBody(
  body: Readable,
  sizeBytes: number,
  stallTimeoutMs: number,
): AsyncGenerator<Buffer> {
  const stallTimer = setTimeout(() => body.destroy(), stallTimeoutMs);
  let receivedBytes = 0;
  try {
    for await (const chunk of body.iterator({ destroyOnReturn: false })) {
      stallTimer.refresh();
      receivedBytes += chunk.length;
      if (receivedBytes > sizeBytes) {
        break;
      }
      yield chunk;
    }
  } catch {
    throw new ApiError(400, 'highlights.errors.upload_incomplete');
  } finally {
    clearTimeout(stallTimer);
  }
  if (receivedBytes > sizeBytes) {
    throw new ApiError(413, 'highlights.errors.upload_exceeds_declared_size');
  }
  if (receivedBytes < sizeBytes) {
    throw new ApiError(400, 'highlights.errors.upload_incomplete');
  }
}
