import { expect, test } from './support';
import { readDeviceStorage } from './support/storage';

test('a reused page keeps no storage of its last test', async ({
  phonePool,
}) => {
  const page = await phonePool.acquirePage({ token: 'earlier' });
  await phonePool.releasePage(page);

  const nextPage = await phonePool.acquirePage(null);

  expect(nextPage).toBe(page);
  expect(await readDeviceStorage(nextPage)).toEqual({});
  await phonePool.releasePage(nextPage);
});

const LASTING_CHANGES = {
  'a fake clock': page => page.clock.install(),
  'a socket route': page => page.routeWebSocket('**/ws', () => {}),
};

for (const [name, applyChange] of Object.entries(LASTING_CHANGES)) {
  test(`a page with ${name} is not reused`, async ({ phonePool }) => {
    const page = await phonePool.acquirePage(null);
    await applyChange(page);

    await phonePool.releasePage(page);

    expect(page.isClosed()).toBe(true);
  });
}
