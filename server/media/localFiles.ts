import { createReadStream } from 'node:fs';
import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import { HOUR_MS } from '@contract/time';
import { FILE_CHUNK_BYTES, type MediaStore } from './store';
import { storeFile } from './storeFile';

const TEMP_ROOT = join(tmpdir(), `full-nine-media-${process.getuid?.()}`);

/** Longer than any ffmpeg time limit, so only a killed process leaves a directory this old. */
const STALE_DIRECTORY_AGE_MS = HOUR_MS;

/** Each directory's name starts with its creation time. */
async function deleteStaleDirectories(): Promise<void> {
  for (const name of await readdir(TEMP_ROOT)) {
    if (Number.parseInt(name, 10) < Date.now() - STALE_DIRECTORY_AGE_MS) {
      await rm(join(TEMP_ROOT, name), { recursive: true, force: true });
    }
  }
}

/** ffmpeg needs seekable local files, whichever store holds them. */
export async function runInTempDirectory<Result>(
  callback: (directory: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(TEMP_ROOT, { recursive: true, mode: 0o700 });
  await deleteStaleDirectories();
  const directory = await mkdtemp(join(TEMP_ROOT, `${Date.now()}-`));
  try {
    return await callback(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

/** Returns the key of the stored copy. */
export async function copyToStore(
  mediaStore: MediaStore,
  path: string,
  directoryKey: string,
): Promise<string> {
  const key = `${directoryKey}/${basename(path)}`;
  const { size } = await stat(path);
  const source = createReadStream(path, { highWaterMark: FILE_CHUNK_BYTES });
  await storeFile(mediaStore, key, source, size);
  return key;
}
