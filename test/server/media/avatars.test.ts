import sharp from 'sharp';
import { expect, test } from 'vitest';

import { requireSuccess, type ApiClient } from '../support/apiClient';
import { measureColorError, SKY_RGB } from '../support/clips';
import { createRotatedHeic } from '../support/heic';
import { downloadFile, listUserMediaKeys } from '../support/media';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser } from '../support/users';

const server = setUpTestServer();

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'blue' } });
}

/** Stored as blue above red; its EXIF orientation turns the blue to the right. */
const rotatedPhoto = await createImage(80, 40)
  .extend({ bottom: 40, background: 'red' })
  .withMetadata({ orientation: 6 })
  .withExifMerge({
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '33/1 1/1 11/1' },
  })
  .jpeg()
  .toBuffer();

function putAvatar(user: ApiClient, file: Buffer) {
  return user.put('/me/avatar', file, { 'content-type': 'image/jpeg' });
}

async function processPhoto(file: Buffer) {
  const user = await createUser(server);
  await requireSuccess(putAvatar(user, file));
  return downloadFile((await user.get('/me')).body.avatarUrl);
}

test('a photo is rotated by its EXIF orientation', async () => {
  const avatar = await processPhoto(rotatedPhoto);
  expect(
    await measureColorError(avatar, { x: 0.9, y: 0.9 }, [0, 0, 255]),
  ).toBeLessThan(20);
});

test('a HEIC photo is decoded upright', async () => {
  const avatar = await processPhoto(await createRotatedHeic());
  expect(
    await measureColorError(avatar, { x: 0.9, y: 0.9 }, SKY_RGB),
  ).toBeLessThan(20);
});

test('a photo is stored without EXIF data', async () => {
  expect((await sharp(rotatedPhoto).metadata()).exif).toBeDefined();
  expect(
    (await sharp(await processPhoto(rotatedPhoto)).metadata()).exif,
  ).toBeUndefined();
});

test('a new photo deletes the previous file', async () => {
  const user = await createUser(server);
  await putAvatar(user, rotatedPhoto);
  const { avatarUrl } = await requireSuccess(putAvatar(user, rotatedPhoto));
  await server.waitForJobs();
  expect(
    listUserMediaKeys(server, user.id).map(key => `/media/${key}`),
  ).toEqual([new URL(avatarUrl).pathname]);
});

test('deleting the photo leaves no file', async () => {
  const user = await createUser(server);
  await requireSuccess(putAvatar(user, rotatedPhoto));
  await user.delete('/me/avatar');
  await server.waitForJobs();
  expect((await user.get('/me')).body.avatarUrl).toBeNull();
  expect(listUserMediaKeys(server, user.id)).toEqual([]);
});

test.each([
  ['an empty file', async () => Buffer.alloc(0), 'isn’t a photo'],
  ['a text file', async () => Buffer.from('lineup'), 'isn’t a photo'],
  [
    'an SVG file',
    async () =>
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
    'isn’t a photo',
  ],
  [
    'a truncated photo',
    async () => rotatedPhoto.subarray(0, -40),
    'isn’t a photo',
  ],
  [
    'a 51-megapixel photo',
    () => createImage(8500, 6000).jpeg({ optimiseCoding: false }).toBuffer(),
    '50 megapixels',
  ],
])('%s is refused with its cause', async (_name, createFile, cause) => {
  const response = await putAvatar(
    await createUser(server),
    await createFile(),
  );
  expect(response.body.message).toContain(cause);
});
