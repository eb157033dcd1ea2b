import { existsSync, readdirSync } from 'node:fs';
import { join, relative } from 'node:path';

/** Returns the key of every file in the store, partial uploads included. */
export function listMediaKeys({ mediaDirectory }: { mediaDirectory: string }) {
  if (!existsSync(mediaDirectory)) {
    return [];
  }
  return readdirSync(mediaDirectory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => relative(mediaDirectory, join(entry.parentPath, entry.name)));
}
