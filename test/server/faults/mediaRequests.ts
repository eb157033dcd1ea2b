import sharp from 'sharp';

import { createApiClient, requireSuccess } from '../support/apiClient';
import type { TestUser } from '../support/users';
import { resolveLink, type ServerProcess } from './setUpDeployment';

export async function putAvatar(user: TestUser) {
  const photo = await sharp({
    create: { width: 8, height: 8, channels: 3, background: 'green' },
  })
    .jpeg()
    .toBuffer();
  return user.put('/me/avatar', photo, { 'content-type': 'image/jpeg' });
}

export function putUpload(server: ServerProcess, { uploadUrl }, file: Buffer) {
  return createApiClient(resolveLink(server, uploadUrl)).put('', file);
}

export function saveUpload(user: TestUser, { uploadId }) {
  return user.post('/highlights', { uploadId, title: 'Walk-off double' });
}

/** Sends `clip` as the bytes of `upload`, and returns its highlight. */
export async function finishUpload(
  server: ServerProcess,
  user: TestUser,
  upload,
  clip: Buffer,
) {
  await requireSuccess(putUpload(server, upload, clip));
  return requireSuccess(saveUpload(user, upload));
}
