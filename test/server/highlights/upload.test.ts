import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test, vi } from 'vitest';

import { LIMITS } from '@contract/limits';
import { HOUR_MS } from '@contract/time';
import { sweepUploadsJob } from '../../../server/highlights/uploads';
import { createClip } from '../support/clips';
import {
  insertHighlightRows,
  listUserMediaKeys,
  startUpload,
  uploadFile,
} from '../support/media';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser } from '../support/users';

const server = setUpTestServer();
const clip = await createClip();

function putBytes(url: string, bytes: Buffer) {
  return fetch(url, { method: 'PUT', body: new Uint8Array(bytes) });
}

async function sendUploadTo60Percent(userId: string, uploadUrl: string) {
  const put = request(uploadUrl, {
    method: 'PUT',
    headers: { 'content-length': clip.length },
  });
  put.on('error', () => {});
  put.write(clip.subarray(0, Math.floor(clip.length * 0.6)));
  await vi.waitUntil(
    () => listUserMediaKeys(server, userId).length > 0,
    10_000,
  );
  return put;
}

async function dropUploadAt60Percent(userId: string, uploadUrl: string) {
  (await sendUploadTo60Percent(userId, uploadUrl)).destroy();
}

test('upload-init refuses one byte over 200 MB and names the limit', async () => {
  const user = await createUser(server);
  const response = await user.post('/highlights/upload-init', {
    sizeBytes: LIMITS.videoBytes + 1,
    contentType: 'video/mp4',
  });
  expect(response.status).toBe(413);
  expect(response.body.message).toContain('200 MB');
});

test('a body larger than its declared size is refused and not stored', async () => {
  const user = await createUser(server);
  const { uploadUrl } = await startUpload(user, 1000);
  expect((await putBytes(uploadUrl, Buffer.alloc(3_000_000))).status).toBe(413);
  expect(listUserMediaKeys(server, user.id)).toEqual([]);
});

test('a body smaller than its declared size is refused', async () => {
  const { uploadUrl } = await startUpload(
    await createUser(server),
    clip.length + 1,
  );
  expect((await putBytes(uploadUrl, clip)).status).toBe(400);
});

test('an upload URL without its signature is refused', async () => {
  const { uploadUrl } = await startUpload(
    await createUser(server),
    clip.length,
  );
  expect((await putBytes(uploadUrl.split('?')[0], clip)).status).toBe(403);
});

test('a dropped connection leaves no file and no highlight', async () => {
  const user = await createUser(server);
  const { uploadId, uploadUrl } = await startUpload(user, clip.length);
  await dropUploadAt60Percent(user.id, uploadUrl);
  await expect
    .poll(() => listUserMediaKeys(server, user.id), { timeout: 10_000 })
    .toEqual([]);
  const response = await user.post('/highlights', {
    uploadId,
    title: 'Double',
  });
  expect(response.body.code).toBe('upload_incomplete');
});

test('a dropped upload can be retried at the same URL', async () => {
  const user = await createUser(server);
  const { uploadId, uploadUrl } = await startUpload(user, clip.length);
  await dropUploadAt60Percent(user.id, uploadUrl);
  await putBytes(uploadUrl, clip);
  expect(
    (await user.post('/highlights', { uploadId, title: 'Double' })).status,
  ).toBe(201);
});

test('repeated requests for one upload create one highlight', async () => {
  const user = await createUser(server);
  const body = { uploadId: await uploadFile(user, clip), title: 'Double' };
  const responses = await Promise.all([
    user.post('/highlights', body),
    user.post('/highlights', body),
  ]);
  responses.push(await user.post('/highlights', body));
  await server.waitForJobs();
  const { items } = (await user.get('/highlights')).body;
  expect(responses.map(response => response.body.id)).toEqual(
    Array(3).fill(items[0].id),
  );
  expect((await fetch(items[0].videoUrl)).status).toBe(200);
});

test('another user cannot create a highlight from an upload', async () => {
  const uploadId = await uploadFile(await createUser(server), clip);
  const stranger = await createUser(server);
  expect(
    (await stranger.post('/highlights', { uploadId, title: 'Mine' })).status,
  ).toBe(404);
});

test('concurrent uploads cannot exceed 20 highlights', async () => {
  const user = await createUser(server);
  await insertHighlightRows(server, user.id, LIMITS.highlightsPerUser - 1);
  const uploadIds = await Promise.all(
    [1, 2, 3].map(() => uploadFile(user, clip)),
  );
  const responses = await Promise.all(
    uploadIds.map(uploadId =>
      user.post('/highlights', { uploadId, title: 'Last' }),
    ),
  );
  expect(responses.map(response => response.status).sort()).toEqual([
    201, 409, 409,
  ]);
  expect((await user.get('/highlights?limit=100')).body.items).toHaveLength(20);
});

test('upload-init is refused at 20 highlights', async () => {
  const user = await createUser(server);
  await insertHighlightRows(server, user.id, LIMITS.highlightsPerUser);
  await expect(startUpload(user, clip.length)).rejects.toThrow('20 highlights');
});

test('an upload discarded during its transfer is refused and leaves no file', async () => {
  const user = await createUser(server);
  const { uploadId, uploadUrl } = await startUpload(user, clip.length);
  const put = await sendUploadTo60Percent(user.id, uploadUrl);
  await user.delete(`/uploads/${uploadId}`);
  await server.waitForJobs();
  put.end(clip.subarray(Math.floor(clip.length * 0.6)));
  const [response] = await once(put, 'response');
  await server.waitForJobs();
  expect(response.resume().statusCode).toBe(404);
  expect(listUserMediaKeys(server, user.id)).toEqual([]);
});

test('a discarded upload leaves no file', async () => {
  const user = await createUser(server);
  await user.delete(`/uploads/${await uploadFile(user, clip)}`);
  await server.waitForJobs();
  expect(listUserMediaKeys(server, user.id)).toEqual([]);
});

test('the sweep deletes only abandoned uploads', async () => {
  const user = await createUser(server);
  await uploadFile(user, clip);
  server.clock.advanceTime(5 * HOUR_MS);
  const recentUploadId = await uploadFile(user, clip);
  await sweepUploadsJob.run(server.context, undefined);
  await server.waitForJobs();
  expect(listUserMediaKeys(server, user.id)).toEqual([
    expect.stringContaining(recentUploadId),
  ]);
});

test('a server without ffmpeg says so', async () => {
  const user = await createUser(server);
  const uploadId = await uploadFile(user, clip);
  vi.spyOn(server.context.config, 'ffprobePath', 'get').mockReturnValue(
    'absent-ffprobe',
  );
  const response = await user.post('/highlights', {
    uploadId,
    title: 'Double',
  });
  expect(response.body.code).toBe('ffmpeg_unavailable');
});
