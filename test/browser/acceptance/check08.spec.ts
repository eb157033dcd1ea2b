import { createClip } from '../../server/support/clips';
import { createUser } from '../../server/support/users';
import { expect, expectAccessible, test } from '../support';
import {
  expectVideoToPlay,
  pickFromLibrary,
  readVideoState,
  saveHighlight,
} from '../support/highlights';

test('acceptance check 8: a 90-second video shows progress, then a thumbnail that plays', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createUser(server, { age: 16 }), '/profile');
  await page.getByRole('button', { name: 'Add highlight' }).click();
  await pickFromLibrary(
    page,
    await createClip({ durationSec: 90, frameRate: 2 }),
  );
  await expect(
    page.getByRole('progressbar', { name: 'Upload progress' }),
  ).toHaveText('100%');
  await expectAccessible(page);
  await saveHighlight(page, 'Two-run triple');

  const polaroid = page.getByRole('button', {
    name: 'Play Two-run triple, 1:30',
  });
  await expect(polaroid.locator('img')).toHaveJSProperty('naturalWidth', 128);
  await polaroid.click();
  await expectVideoToPlay(page);
  expect((await readVideoState(page)).duration).toBeCloseTo(90, 0);
  await expectAccessible(page);
});
