import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { join, relative } from 'node:path';

import { requireSuccess, type ApiClient } from './apiClient';
import { createClip } from './clips';
import type { TestServer } from './testServer';

/** Returns the key of every file in the store, partial uploads included. */
export function listMediaKeys({ mediaDirectory }: { mediaDirectory: string }) {
  if (!existsSync(mediaDirectory)) {
    return [];
  }
  return readdirSync(mediaDirectory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => relative(mediaDirectory, join(entry.parentPath, entry.name)));
}

export function listUserMediaKeys(server: TestServer, userId: string) {
  return listMediaKeys(server).filter(key => key.includes(userId));
}

export async function downloadFile(url: string) {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(
      `Expected a 2xx status from ${url}, got ${response.status}`,
    );
  }
  return Buffer.from(await response.arrayBuffer());
}

export function startUpload(user: ApiClient, sizeBytes: number) {
  return requireSuccess(
    user.post('/highlights/upload-init', {
      sizeBytes,
      contentType: 'video/mp4',
    }),
  );
}

/** Returns the id of the finished upload. */
export async function uploadFile(user: ApiClient, file: Buffer) {
  const { uploadId, uploadUrl } = await startUpload(user, file.length);
  const response = await fetch(uploadUrl, {
    method: 'PUT',
    body: new Uint8Array(file),
  });
  if (!response.ok) {
    throw new Error(`Upload failed with status ${response.status}`);
  }
  return uploadId as string;
}

/** Uploads `file` and returns the response of POST /highlights. */
export async function postHighlight(
  user: ApiClient,
  file: Buffer,
  title = 'Walk-off double',
) {
  return user.post('/highlights', {
    uploadId: await uploadFile(user, file),
    title,
  });
}

export async function createHighlight(
  user: ApiClient,
  { clip, title }: { clip?: Buffer; title?: string } = {},
) {
  return requireSuccess(
    postHighlight(user, clip ?? (await createClip()), title),
  );
}

/** Inserts highlights that have no files, and returns their ids, newest first. */
export async function insertHighlightRows(
  server: TestServer,
  ownerId: string,
  rowCount: number,
) {
  const nowMs = server.clock.now().getTime();
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    id: randomUUID(),
    ownerId,
    mediaAssetId: randomUUID(),
    title: `Highlight ${index + 1}`,
    videoKey: 'absent/720p.mp4',
    thumbKey: 'absent/thumbnail.jpg',
    durationSec: 10,
    processing: false,
    createdAt: new Date(nowMs - index),
  }));
  await server.db.insertInto('highlights').values(rows).execute();
  return rows.map(row => row.id);
}
