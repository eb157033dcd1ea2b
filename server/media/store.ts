import type { Readable } from 'node:stream';

/** With the default of 64 KB, thread pool round trips dominate the time to copy a video. */
export const FILE_CHUNK_BYTES = 512 * 1024;

/** Both offsets are inclusive, as in an HTTP Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

/**
 * File storage that every server shares. A key is a relative path with `/`
 * separators, and its extension determines the content type that is served.
 */
export interface MediaStore {
  /**
   * Atomic: if `source` fails, rejects with its error and stores nothing.
   * `source` yields exactly `sizeBytes`. Replaces an existing file.
   */
  writeFile(key: string, source: Readable, sizeBytes: number): Promise<void>;
  /** Rejects if `key` is absent. */
  readFile(key: string, range?: ByteRange): Promise<Readable>;
  /**
   * Returns the path of a local file to read `key` from. A remote store
   * downloads it into `tempDirectory`. Rejects if `key` is absent.
   */
  getLocalPath(key: string, tempDirectory: string): Promise<string>;
  /** Returns the size in bytes, or null if `key` is absent. */
  getFileSize(key: string): Promise<number | null>;
  /** Rejects if `sourceKey` is absent. */
  copyFile(sourceKey: string, targetKey: string): Promise<void>;
  /** Succeeds if `key` is absent. */
  deleteFile(key: string): Promise<void>;
  /** Deletes every file whose key starts with `directoryKey` and a slash. */
  deleteDirectory(directoryKey: string): Promise<void>;
}
