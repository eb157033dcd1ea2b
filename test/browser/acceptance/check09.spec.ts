import { createClip } from '../../server/support/clips';
import { listUserMediaKeys } from '../../server/support/media';
import { createUser } from '../../server/support/users';
import { expect, test } from '../support';
import { pickFromLibrary, saveHighlight } from '../support/highlights';

const CLIP_FORMATS = {
  'the app': { container: 'mp4' },
  // This file states no duration, so only the server can measure it.
  'the server': {
    container: 'webm',
    outputOptions: '-c:v libvpx -deadline realtime -live 1',
  },
};

for (const [validator, format] of Object.entries(CLIP_FORMATS)) {
  test(`acceptance check 9: ${validator} rejects a 3-minute video`, async ({
    server,
    openApp,
  }) => {
    const user = await createUser(server, { age: 16 });
    const clip = await createClip({
      ...format,
      durationSec: 180,
      frameRate: 1,
    });
    const page = await openApp(user, '/profile');
    await page.getByRole('button', { name: 'Add highlight' }).click();
    await pickFromLibrary(page, clip, `video/${format.container}`);
    await saveHighlight(page, 'Whole inning');

    await expect(page.getByRole('alert')).toContainText('up to 2 minutes');
    await server.waitForJobs();
    expect((await user.get('/highlights')).body.items).toEqual([]);
    expect(listUserMediaKeys(server, user.id)).toEqual([]);
  });
}
