import { rename, rm, writeFile } from 'node:fs/promises';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { requireSuccess } from '../support/apiClient';
import { createClip, inspectClip } from '../support/clips';
import { downloadFile, startUpload } from '../support/media';
import { createUser, type TestUser } from '../support/users';
import { createFfmpegWrapper } from './ffmpegWrapper';
import {
  finishUpload,
  putAvatar,
  putUpload,
  saveUpload,
} from './mediaRequests';
import {
  resolveLink,
  setUpDeployment,
  type ServerProcess,
} from './setUpDeployment';
import { waitUntil } from './waitUntil';

const STORAGE_REFUSAL = { status: 503, body: { code: 'storage_unavailable' } };

const deployment = setUpDeployment();
let server: ServerProcess, user: TestUser, clip: Buffer, ffmpeg;

beforeAll(async () => {
  ffmpeg = await createFfmpegWrapper();
  server = await deployment.startServer(ffmpeg.settings);
  [user, clip] = await Promise.all([createUser(server), createClip()]);
});

afterAll(async () => {
  await deployment.database.waitForJobs();
  await ffmpeg.destroy();
});

/** Puts a file in place of the media directory, because permissions do not stop root. */
async function runWithBrokenStore<Result>(action: () => Promise<Result>) {
  const { mediaDirectory } = server;
  await deployment.database.waitForJobs();
  await rename(mediaDirectory, `${mediaDirectory}-moved`);
  await writeFile(mediaDirectory, '');
  try {
    return await action();
  } finally {
    await rm(mediaDirectory);
    await rename(`${mediaDirectory}-moved`, mediaDirectory);
  }
}

describe('when the media store cannot write', () => {
  test('an upload larger than the socket buffers is refused with the cause', async () => {
    const file = Buffer.alloc(16 * 1024 ** 2);
    const upload = await startUpload(user, file.length);
    expect(
      await runWithBrokenStore(() => putUpload(server, upload, file)),
    ).toMatchObject(STORAGE_REFUSAL);
  });

  test('a refused upload can be repeated afterwards', async () => {
    const upload = await startUpload(user, clip.length);
    await runWithBrokenStore(() => putUpload(server, upload, clip));
    expect(await finishUpload(server, user, upload, clip)).toMatchObject({
      durationSec: 1,
    });
  });

  test('a new photo is refused with the cause, and the old one stays', async () => {
    const { avatarUrl } = await requireSuccess(putAvatar(user));
    const photo = await downloadFile(resolveLink(server, avatarUrl));
    const refusal = await runWithBrokenStore(() => putAvatar(user));
    const profile = await requireSuccess(user.get('/me'));
    expect(refusal).toMatchObject(STORAGE_REFUSAL);
    expect(await downloadFile(resolveLink(server, profile.avatarUrl))).toEqual(
      photo,
    );
  });
});

describe('when ffmpeg cannot finish its output', () => {
  test('saving a highlight is refused with the cause, and works afterwards without a new upload', async () => {
    const upload = await startUpload(user, clip.length);
    await requireSuccess(putUpload(server, upload, clip));
    await deployment.database.waitForJobs();
    await ffmpeg.startFault('failWrites');
    const refusal = await saveUpload(user, upload);
    await ffmpeg.endFault('failWrites');
    expect(refusal).toMatchObject(STORAGE_REFUSAL);
    expect((await saveUpload(user, upload)).status).toBe(201);
  });

  test('a truncated encode is repeated instead of replacing the video', async () => {
    const upload = await startUpload(user, clip.length);
    await deployment.database.waitForJobs();
    await ffmpeg.startFault('pauseEncodes');
    const { id } = await finishUpload(server, user, upload, clip);
    const getHighlight = () => requireSuccess(user.get(`/highlights/${id}`));
    await ffmpeg.startFault('failWrites');
    await ffmpeg.endFault('pauseEncodes');
    await waitUntil(
      async () =>
        (await deployment.database.hasFailedJob(id)) ||
        !(await getHighlight()).processing,
    );
    await ffmpeg.endFault('failWrites');
    await deployment.database.waitForJobs();

    const { processing, videoUrl } = await getHighlight();
    const video = await downloadFile(resolveLink(server, videoUrl));
    expect(processing).toBe(false);
    expect(Number((await inspectClip(video)).format.duration)).toBeCloseTo(1);
  });
});
