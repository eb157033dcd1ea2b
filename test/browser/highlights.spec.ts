import sharp from 'sharp';

import { MAX_MEDIA_URL_LIFETIME_MS } from '../../server/media/signedUrls';
import { createClip } from '../server/support/clips';
import {
  createHighlight,
  insertHighlightRows,
  listUserMediaKeys,
} from '../server/support/media';
import { createUser } from '../server/support/users';
import { expect, test } from './support';
import { getDialogButton } from './support/controls';
import {
  expectVideoToPlay,
  pickFromLibrary,
  readVideoState,
  saveHighlight,
} from './support/highlights';

function getPlayerPath(ownerId: string, highlightId: string) {
  return `/people/${ownerId}/highlights/${highlightId}`;
}

test('a broken upload creates nothing until Retry succeeds', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  const page = await openApp(user, '/highlights/new');
  await page.route('**/uploads/*', route => route.abort('connectionreset'), {
    times: 1,
  });
  await pickFromLibrary(page, await createClip());
  await expect(page.getByText('Upload stopped')).toBeVisible();
  expect((await user.get('/highlights')).body.items).toEqual([]);

  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Uploaded')).toBeVisible();
  await saveHighlight(page, 'Backhand stop');
  await expect(page.getByText('Highlight added')).toBeVisible();
  expect((await user.get('/highlights')).body.items).toHaveLength(1);
});

test('removing the picked video deletes its upload', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  const page = await openApp(user, '/highlights/new');
  await pickFromLibrary(page, await createClip());
  await expect(page.getByText('Uploaded')).toBeVisible();
  await page.getByRole('button', { name: 'Remove video' }).click();
  await getDialogButton(page, 'Remove').click();
  await expect.poll(() => listUserMediaKeys(server, user.id)).toEqual([]);
});

test('a swing can be studied by scrubbing and slowing down', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  const { id } = await createHighlight(user, {
    clip: await createClip({ durationSec: 100, frameRate: 1 }),
  });
  const page = await openApp(user, getPlayerPath(user.id, id));
  await expectVideoToPlay(page);
  await page.getByRole('button', { name: 'Pause' }).click();
  await page.getByRole('slider', { name: 'Video position' }).click();
  await page.getByRole('button', { name: 'Change speed' }).click();
  await expect
    .poll(() => readVideoState(page))
    .toMatchObject({ currentTime: expect.closeTo(50, -1), playbackRate: 0.5 });
});

test('the player steps to the next and previous highlight', async ({
  server,
  openApp,
}) => {
  const owner = await createUser(server);
  const [firstId] = await insertHighlightRows(server, owner.id, 2);
  const page = await openApp(
    await createUser(server),
    getPlayerPath(owner.id, firstId),
  );
  await page.getByRole('button', { name: 'Next highlight' }).click();
  await expect(page.getByRole('heading')).toHaveText('Highlight 2');
  await page.getByRole('button', { name: 'Previous highlight' }).click();
  await expect(page.getByRole('heading')).toHaveText('Highlight 1');
});

test('the player renews a link that has expired', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  await createHighlight(user);
  const { id } = await createHighlight(user);
  await server.waitForJobs();
  const page = await openApp(user, getPlayerPath(user.id, id));
  await expectVideoToPlay(page);
  server.clock.advanceTime(MAX_MEDIA_URL_LIFETIME_MS);
  const refusal = page.waitForResponse(response => response.status() === 403);
  await page.getByRole('button', { name: 'Next highlight' }).click();
  await refusal;
  await expectVideoToPlay(page);
});

test('an original that the device cannot play shows as processing until it is encoded', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  const clip = await createClip({
    hasAudio: true,
    outputOptions: '-c:v mpeg4',
  });
  const highlight = await createHighlight(user, { clip });
  const page = await openApp(user, 'about:blank');
  // Replays the state at creation, because the encode of so short a clip finishes first.
  await page.route('**/api/highlights?*', route =>
    route.fulfill({ json: { items: [highlight], nextCursor: null } }),
  );
  await page.goto(getPlayerPath(user.id, highlight.id));
  await expect(page.getByText('Processing…')).toBeVisible();
  await page.unrouteAll();
  await expectVideoToPlay(page);
});

test('the owner renames a highlight', async ({ server, openApp }) => {
  const user = await createUser(server);
  await insertHighlightRows(server, user.id, 1);
  const page = await openApp(user, '/profile');
  await page.getByRole('button', { name: 'Edit highlights' }).click();
  await page.getByRole('button', { name: 'Edit Highlight 1' }).click();
  await saveHighlight(page, 'Turning two');
  await expect(
    page.getByRole('button', { name: 'Edit Turning two' }),
  ).toBeVisible();
});

test('the owner deletes a highlight after confirming', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  await insertHighlightRows(server, user.id, 1);
  const page = await openApp(user, '/profile');
  for (const name of [
    'Edit highlights',
    'Edit Highlight 1',
    'Delete highlight',
    'Delete',
  ]) {
    await page.getByRole('button', { name, exact: true }).click();
  }
  await expect(
    page.getByRole('button', { name: 'Upload a video' }),
  ).toBeVisible();
});

test('a picked photo becomes the profile photo', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  const photo = await sharp({
    create: { width: 40, height: 40, channels: 3, background: 'green' },
  })
    .jpeg()
    .toBuffer();
  const page = await openApp(user, '/profile/edit');
  await page.getByRole('button', { name: 'Add photo' }).click();
  await pickFromLibrary(page, photo, 'image/jpeg');
  await expect(
    page.getByRole('button', { name: 'Change photo' }),
  ).toBeVisible();
  expect((await user.get('/me')).body.avatarUrl).toContain('/avatars/');
});
