import { PassThrough, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readUploadBody } from '../../../server/highlights/uploadBody';

test('a body is accepted only at its declared size, however it is chunked', async () => {
  const chunkLists = fc.array(fc.uint8Array({ minLength: 1 }));
  await fc.assert(
    fc.asyncProperty(
      chunkLists,
      fc.integer({ min: -1, max: 1 }),
      async (chunks, sizeError) => {
        const bytes = Buffer.concat(chunks);
        const body = readUploadBody(
          Readable.from(chunks),
          bytes.length + sizeError,
          60_000,
        );
        const received = await buffer(body).catch(() => null);
        expect(received).toEqual(sizeError === 0 ? bytes : null);
      },
    ),
    { seed: 9 },
  );
});

test('a stalled body is destroyed', async () => {
  const body = new PassThrough();
  body.write('partial');
  await expect(buffer(readUploadBody(body, 100, 20))).rejects.toMatchObject({
    code: 'upload_incomplete',
  });
  expect(body.destroyed).toBe(true);
});
