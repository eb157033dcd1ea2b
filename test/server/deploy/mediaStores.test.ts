import { randomBytes, randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import { S3MediaStore } from '../../../deploy/s3Store';
import { DiskMediaStore } from '../../../server/media/diskStore';
import { runInTempDirectory } from '../../../server/media/localFiles';
import type { MediaStore } from '../../../server/media/store';

const diskDirectory = join(tmpdir(), `full-nine-store-${randomUUID()}`);
const storesByName: Record<string, MediaStore> = {
  disk: new DiskMediaStore(diskDirectory),
};
if (process.env.TEST_S3_ENDPOINT) {
  storesByName.S3 = new S3MediaStore({
    endpoint: process.env.TEST_S3_ENDPOINT,
    bucket: process.env.TEST_S3_BUCKET!,
    accessKey: process.env.TEST_S3_ACCESS_KEY!,
    secretKey: process.env.TEST_S3_SECRET_KEY!,
    region: 'us-east-1',
  });
}

afterAll(() => rm(diskDirectory, { recursive: true, force: true }));

async function* failAfterChunk(chunk: string) {
  yield Buffer.from(chunk);
  await sleep(50);
  throw new Error('source failed');
}

describe.each(Object.entries(storesByName))('%s store', (_name, store) => {
  const root = randomUUID();
  const key = `${root}/clips/video.mp4`;

  function writeText(fileKey: string, content: string) {
    return store.writeFile(
      fileKey,
      Readable.from(Buffer.from(content)),
      content.length,
    );
  }

  afterEach(() => store.deleteDirectory(root));

  test('returns the bytes that were written', async () => {
    const chunks = Array.from({ length: 100 }, () => randomBytes(65_536));
    const content = Buffer.concat(chunks);
    await store.writeFile(key, Readable.from(chunks), content.length);

    expect(content.equals(await buffer(await store.readFile(key)))).toBe(true);
    expect(await store.getFileSize(key)).toBe(content.length);
  });

  test.each([
    [0, 0, '0'],
    [0, 1, '01'],
    [7, 9, '789'],
  ])('reads bytes %i to %i inclusive', async (start, end, expected) => {
    await writeText(key, '0123456789');
    expect(await text(await store.readFile(key, { start, end }))).toBe(
      expected,
    );
  });

  test('replaces an existing file', async () => {
    await writeText(key, 'first version');
    await writeText(key, 'second');
    expect(await text(await store.readFile(key))).toBe('second');
  });

  test.each([
    ['halfway', 10],
    ['after its last byte', 5],
  ])(
    'keeps the previous file when the source fails %s',
    async (_when, sizeBytes) => {
      await writeText(key, 'previous');
      const source = Readable.from(failAfterChunk('12345'));

      await expect(store.writeFile(key, source, sizeBytes)).rejects.toThrow(
        'source failed',
      );
      expect(await text(await store.readFile(key))).toBe('previous');
    },
  );

  test('stores nothing when the source fails before it is read', async () => {
    const source = new Readable();
    const write = store.writeFile(key, source, 5);
    source.destroy(new Error('source failed'));

    await expect(write).rejects.toThrow('source failed');
    expect(await store.getFileSize(key)).toBeNull();
  });

  test('rejects a read of an absent key', async () => {
    await expect(store.readFile(key)).rejects.toThrow();
  });

  test('keeps a copy after its source is deleted', async () => {
    await writeText(key, 'evidence');
    await store.copyFile(key, `${root}/reports/video.mp4`);
    await store.deleteFile(key);

    expect(await store.getFileSize(key)).toBeNull();
    expect(await text(await store.readFile(`${root}/reports/video.mp4`))).toBe(
      'evidence',
    );
  });

  test('provides a local file with the content of a key', async () => {
    await writeText(key, 'video');
    const content = await runInTempDirectory(async directory =>
      readFile(await store.getLocalPath(key, directory), 'utf8'),
    );

    expect(content).toBe('video');
  });

  test('rejects the local path of an absent key', async () => {
    await expect(
      runInTempDirectory(directory => store.getLocalPath(key, directory)),
    ).rejects.toThrow();
  });

  test('rejects a copy of an absent key', async () => {
    await expect(store.copyFile(key, `${root}/copy.mp4`)).rejects.toThrow();
  });

  test('accepts the deletion of an absent key', async () => {
    await expect(store.deleteFile(key)).resolves.toBeUndefined();
  });

  test('deletes a directory, but not a sibling with the same prefix', async () => {
    const keys = ['a/1.jpg', 'a/b/2.jpg', 'ab/3.jpg'].map(
      path => `${root}/${path}`,
    );
    await Promise.all(keys.map(fileKey => writeText(fileKey, 'x')));
    await store.deleteDirectory(`${root}/a`);

    expect(
      await Promise.all(keys.map(fileKey => store.getFileSize(fileKey))),
    ).toEqual([null, null, 1]);
  });
});
