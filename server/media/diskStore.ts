import { randomUUID } from 'node:crypto';
import { createWriteStream, type Stats } from 'node:fs';
import {
  access,
  constants,
  copyFile,
  mkdir,
  open,
  readdir,
  rename,
  rm,
  stat,
} from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { HOUR_MS } from '@contract/time';
import { FILE_CHUNK_BYTES, type ByteRange, type MediaStore } from './store';

/** No segment starts with a dot, so a key cannot leave the root directory. */
const KEY_PATTERN = /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/;

/** Holds each file until it is complete. No key can name this directory. */
const PARTIAL_DIRECTORY_NAME = '.partial';

/** Far above the upload stall timeout, so only a killed process leaves a partial file unchanged this long. */
const STALE_FILE_AGE_MS = HOUR_MS;

async function findFileStats(path: string): Promise<Stats | undefined> {
  try {
    return await stat(path);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
      return undefined;
    }
    throw error;
  }
}

async function deleteStaleFiles(directory: string): Promise<void> {
  for (const name of await readdir(directory)) {
    const stats = await findFileStats(join(directory, name));
    if (stats && stats.mtimeMs < Date.now() - STALE_FILE_AGE_MS) {
      await rm(join(directory, name), { force: true });
    }
  }
}

/** Stores each key as a file under `rootDirectory`, which the first write creates. */
export class DiskMediaStore implements MediaStore {
  constructor(readonly rootDirectory: string) {}

  async writeFile(key: string, source: Readable): Promise<void> {
    // `source` can fail before the pipeline attaches, which then rejects with that error.
    source.once('error', () => {});
    await this.writeAtomically(key, partialPath =>
      pipeline(
        source,
        createWriteStream(partialPath, {
          flush: true,
          highWaterMark: FILE_CHUNK_BYTES,
        }),
      ),
    );
  }

  async readFile(key: string, range?: ByteRange): Promise<Readable> {
    const file = await open(this.getPath(key));
    return file.createReadStream({ ...range, highWaterMark: FILE_CHUNK_BYTES });
  }

  async getLocalPath(key: string): Promise<string> {
    const path = resolve(this.getPath(key));
    await access(path, constants.R_OK);
    return path;
  }

  async getFileSize(key: string): Promise<number | null> {
    return (await findFileStats(this.getPath(key)))?.size ?? null;
  }

  async copyFile(sourceKey: string, targetKey: string): Promise<void> {
    await this.writeAtomically(targetKey, partialPath =>
      copyFile(this.getPath(sourceKey), partialPath),
    );
  }

  async deleteFile(key: string): Promise<void> {
    await rm(this.getPath(key), { force: true });
  }

  async deleteDirectory(directoryKey: string): Promise<void> {
    await rm(this.getPath(directoryKey), { recursive: true, force: true });
  }

  private getPath(key: string): string {
    if (!KEY_PATTERN.test(key)) {
      throw new Error(`Invalid media key: ${JSON.stringify(key)}`);
    }
    return join(this.rootDirectory, key);
  }

  private async writeAtomically(
    key: string,
    writePartialFile: (partialPath: string) => Promise<void>,
  ): Promise<void> {
    const path = this.getPath(key);
    const partialDirectory = join(this.rootDirectory, PARTIAL_DIRECTORY_NAME);
    const partialName = `${key.replaceAll('/', '_')}.${randomUUID()}`;
    const partialPath = join(partialDirectory, partialName);
    await mkdir(partialDirectory, { recursive: true });
    await deleteStaleFiles(partialDirectory);
    try {
      await writePartialFile(partialPath);
      await mkdir(dirname(path), { recursive: true });
      await rename(partialPath, path);
    } finally {
      await rm(partialPath, { force: true });
    }
  }
}
