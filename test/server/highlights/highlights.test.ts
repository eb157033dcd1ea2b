import { basename } from 'node:path';
import { expect, test, vi } from 'vitest';

import { MAX_MEDIA_URL_LIFETIME_MS } from '../../../server/media/signedUrls';
import { requireSuccess } from '../support/apiClient';
import {
  createHighlight,
  insertHighlightRows,
  listUserMediaKeys,
} from '../support/media';
import { setUpTestServer } from '../support/setUpTestServer';
import { createChild, createUser } from '../support/users';

const server = setUpTestServer();

async function createOwner(highlightCount = 1) {
  const owner = await createUser(server);
  const highlightIds = await insertHighlightRows(
    server,
    owner.id,
    highlightCount,
  );
  return { owner, highlightIds, path: `/highlights/${highlightIds[0]}` };
}

test('the owner can change the title', async () => {
  const { owner, path } = await createOwner();
  await owner.patch(path, { title: ' Turning two ' });
  expect((await owner.get(path)).body.title).toBe('Turning two');
});

test.each(['PATCH', 'DELETE'])(
  '%s by another user is refused',
  async method => {
    const { owner, path } = await createOwner();
    const stranger = await createUser(server);
    expect(
      (await stranger.sendRequest(method, path, { title: 'Mine' })).status,
    ).toBe(403);
    expect((await owner.get(path)).body.title).toBe('Highlight 1');
  },
);

test('a stranger cannot read the highlights of a child', async () => {
  const child = await createChild(
    server,
    await createUser(server, { role: 'parent' }),
  );
  const [highlightId] = await insertHighlightRows(server, child.id, 1);
  const stranger = await createUser(server);
  expect((await stranger.get(`/highlights?ownerId=${child.id}`)).status).toBe(
    404,
  );
  expect((await stranger.get(`/highlights/${highlightId}`)).status).toBe(404);
});

test('the following list pages through followed profiles only, newest first', async () => {
  const { owner, highlightIds } = await createOwner(3);
  await createOwner();
  const follower = await createUser(server);
  await requireSuccess(follower.post('/follows', { followeeId: owner.id }));
  const firstPage = (await follower.get('/highlights/following?limit=2')).body;
  const secondPage = (
    await follower.get(`/highlights/following?cursor=${firstPage.nextCursor}`)
  ).body;
  expect(
    [...firstPage.items, ...secondPage.items].map(item => item.id),
  ).toEqual(highlightIds);
});

test('a deleted highlight leaves no file', async () => {
  const owner = await createUser(server);
  const highlight = await createHighlight(owner);
  await server.waitForJobs();
  await owner.delete(`/highlights/${highlight.id}`);
  await server.waitForJobs();
  expect(listUserMediaKeys(server, owner.id)).toEqual([]);
});

test('a highlight deleted during its encode leaves no file', async () => {
  const owner = await createUser(server);
  const { mediaStore } = server.context;
  const writeFile = mediaStore.writeFile.bind(mediaStore);
  vi.spyOn(mediaStore, 'writeFile').mockImplementation(async (key, ...args) => {
    if (key.endsWith('720p.mp4')) {
      await server.db
        .deleteFrom('highlights')
        .where('ownerId', '=', owner.id)
        .execute();
    }
    await writeFile(key, ...args);
  });
  await createHighlight(owner);
  await server.waitForJobs();
  expect(listUserMediaKeys(server, owner.id)).toEqual([]);
});

test('the original is deleted once its links have expired', async () => {
  const owner = await createUser(server);
  await createHighlight(owner);
  await server.advanceTime(MAX_MEDIA_URL_LIFETIME_MS);
  const fileNames = listUserMediaKeys(server, owner.id).map(key =>
    basename(key),
  );
  expect(fileNames.sort()).toEqual(['720p.mp4', 'thumbnail.jpg']);
});
