import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import sharp, { type Sharp } from 'sharp';

import { LIMITS } from '@contract/limits';
import { MINUTE_MS } from '@contract/time';
import { ApiError } from '../http/errors';

/** Large enough for the portrait of a player card. */
const AVATAR_SIZE = 720;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
// Relative to the working directory, because the server also runs as a bundle.
const HEIC_WORKER_PATH = './server/media/decodeHeicWorker.js';

/** sharp has no HEVC decoder, and heic-decode blocks its thread for seconds. */
async function decodeHeic(file: Buffer): Promise<Sharp> {
  const worker = new Worker(HEIC_WORKER_PATH, { workerData: file });
  try {
    const [{ data, width, height }] = await once(worker, 'message', {
      signal: AbortSignal.timeout(MINUTE_MS),
    });
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    await worker.terminate();
  }
}

async function openOrientedPhoto(file: Buffer): Promise<Sharp> {
  const { format, compression, width, height } = await sharp(file, {
    limitInputPixels: false,
  }).metadata();
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw new ApiError(400, 'media.errors.unreadable_photo');
  }
  if (width * height > LIMITS.photoPixels) {
    throw new ApiError(413, 'media.errors.too_many_pixels', {
      values: { limit: LIMITS.photoPixels / 1_000_000 },
    });
  }
  return compression === 'hevc'
    ? decodeHeic(file)
    : sharp(file, { autoOrient: true, failOn: 'truncated' });
}

/** Returns an upright, square JPEG without metadata. Throws a 400 if `file` is not a readable photo. */
export async function convertToAvatar(file: Buffer): Promise<Buffer> {
  try {
    const photo = await openOrientedPhoto(file);
    return await photo
      .resize(AVATAR_SIZE, AVATAR_SIZE)
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError(400, 'media.errors.unreadable_photo');
  }
}
