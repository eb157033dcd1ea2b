import { extname } from 'node:path';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';

import type { Context } from '../context';
import { createNotFoundError } from '../http/errors';

const UNSATISFIABLE_RANGE = -1;
const CONTENT_TYPES: Record<string, string> = {
  '.jpg': 'image/jpeg',
  '.mov': 'video/quicktime',
  '.mp4': 'video/mp4',
  '.webm': 'video/webm',
};

/** Streams `key`, or the one byte range that the request names. The caller has checked access. */
export async function sendMediaFile(
  { mediaStore }: Context,
  reply: FastifyReply,
  key: string,
  cacheControl: string,
): Promise<FastifyReply> {
  const sizeBytes = await mediaStore.getFileSize(key);
  if (sizeBytes === null) {
    throw createNotFoundError();
  }
  const ranges = parseRange(sizeBytes, reply.request.headers.range ?? '', {
    combine: true,
  });
  if (ranges === UNSATISFIABLE_RANGE) {
    return reply
      .status(416)
      .header('content-range', `bytes */${sizeBytes}`)
      .send();
  }
  const range =
    Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1
      ? ranges[0]
      : undefined;
  const stream = await mediaStore.readFile(key, range);
  if (range) {
    reply
      .status(206)
      .header(
        'content-range',
        `bytes ${range.start}-${range.end}/${sizeBytes}`,
      );
  }
  return reply
    .headers({
      'accept-ranges': 'bytes',
      'cache-control': cacheControl,
      'content-length': range ? range.end - range.start + 1 : sizeBytes,
      'content-type': CONTENT_TYPES[extname(key)] ?? 'application/octet-stream',
      'cross-origin-resource-policy': 'cross-origin',
      'x-robots-tag': 'noindex',
    })
    .send(stream);
}
