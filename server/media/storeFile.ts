import type { Readable } from 'node:stream';

import { ApiError } from '../http/errors';
import type { MediaStore } from './store';

export function createStorageError(cause: unknown): ApiError {
  return new ApiError(503, 'media.errors.storage_unavailable', { cause });
}

/** Writes to `mediaStore`. A refusal that `source` raises passes through, and any other failure becomes a 503. */
export async function storeFile(
  mediaStore: MediaStore,
  key: string,
  source: Readable,
  sizeBytes: number,
): Promise<void> {
  try {
    await mediaStore.writeFile(key, source, sizeBytes);
  } catch (error) {
    source.destroy();
    throw error instanceof ApiError ? error : createStorageError(error);
  }
}
