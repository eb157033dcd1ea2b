import sharp from 'sharp';

import { MEASUREMENT_KINDS, MEASUREMENT_SCALES } from '@contract/resume';
import { requireSuccess } from '../server/support/apiClient';
import { linkGuardian } from '../server/support/family';
import { createHighlight, insertHighlightRows } from '../server/support/media';
import {
  addUpcomingGame,
  createResumeLink,
  fetchText,
} from '../server/support/sharing';
import { createUser } from '../server/support/users';
import { expect, expectAccessible, test } from './support';
import { expectVideoToPlay } from './support/highlights';

function createLongText(length: number) {
  return 'Wide Wagon Wheel '.repeat(length).slice(0, length);
}

async function createLargestResume(server) {
  const player = await createUser(server, {
    age: 20,
    displayName: createLongText(60),
  });
  const name = createLongText(100);
  const notes = createLongText(1000);
  const requests = [
    player.patch('/me', {
      bio: notes,
      school: createLongText(80),
      gpa: 4,
      graduationYear: 2029,
      bats: 'left',
      throws: 'right',
      heightInches: 70,
      weightPounds: 160,
      positions: ['shortstop', 'second_base', 'center_field'],
      contactEmail: `${'w'.repeat(64)}@example.com`,
      contactPhone: '972-555-0142',
    }),
    ...MEASUREMENT_KINDS.flatMap((kind, index) => [
      player.post('/measurements', {
        kind,
        value: MEASUREMENT_SCALES[kind].max,
        measuredOn: '2025-06-01',
        measuredBy: name,
      }),
      player.post('/experience', {
        kind: 'playing',
        organization: name,
        roleOrPosition: name,
        startYear: 2015 + index,
        notes,
      }),
      player.post('/training', {
        kind: 'camp',
        name,
        year: 2015 + index,
        notes,
      }),
    ]),
  ];
  await Promise.all(requests.map(requireSuccess));
  for (let index = 0; index < 6; index++) {
    await addUpcomingGame(server, player, {
      opponent: name.slice(index * 5),
      placeName: createLongText(200),
    });
  }
  await insertHighlightRows(server, player.id, 20);
  return createResumeLink(player, {
    showSchool: true,
    showSchedule: true,
    showContact: true,
  });
}

test('a shared link plays a highlight with no account and no JavaScript', async ({
  server,
  openApp,
}) => {
  const player = await createUser(server, {
    age: 17,
    displayName: 'Maya Torres',
  });
  await createHighlight(player);
  const app = await openApp(player, '/share-resume');
  await app.getByRole('button', { name: 'Create link' }).click();
  await app.getByRole('button', { name: 'Share', exact: true }).click();
  await expectAccessible(app);
  const url = await app.evaluate(() => navigator.clipboard.readText());

  const page = await openApp(null, url, { javaScriptEnabled: false });
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(
    'Maya Torres',
  );
  await page.getByLabel('Walk-off double').press('Space');
  await expectVideoToPlay(page);
});

test('a link that is turned off stops working', async ({ server, openApp }) => {
  const player = await createUser(server, { age: 17 });
  const page = await openApp(null, (await createResumeLink(player)).url);
  const app = await openApp(player, '/share-resume');
  await app.getByRole('button', { name: 'Turn off link' }).click();
  await app.getByRole('button', { name: 'Turn off', exact: true }).click();
  await expect(app.getByRole('button', { name: 'Create link' })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('heading')).toHaveText('This link isn’t active');
  await expectAccessible(page);
});

test('a guardian adds hours and places to the link of a teen', async ({
  server,
  openApp,
}) => {
  const teen = await createUser(server, { age: 16 });
  const guardian = await createUser(server, { role: 'parent' });
  await linkGuardian(teen, guardian);
  await addUpcomingGame(server, teen);
  const { url } = await createResumeLink(teen, { showSchedule: true });
  const app = await openApp(guardian, `/share-resume?minorId=${teen.id}`);
  await app.getByRole('switch', { name: 'Game times and places' }).click();
  await expect.poll(() => fetchText(url)).toContain('Heritage Yards');
});

test('markup and formulas on a resume stay text', async ({
  server,
  openApp,
}) => {
  const player = await createUser(server, {
    age: 20,
    displayName: '<b>Sam</b>',
  });
  await requireSuccess(
    player.post('/training', { kind: 'camp', name: '=1+1', year: 2025 }),
  );
  const page = await openApp(null, (await createResumeLink(player)).url);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(
    '<b>Sam</b>',
  );
  await expect(page.getByRole('heading', { level: 3 })).toHaveText('=1+1');
});

test('the largest resume prints on one sheet', async ({ server, openApp }) => {
  const page = await openApp(null, (await createLargestResume(server)).url);
  await expectAccessible(page);
  for (const format of ['Letter', 'A4']) {
    const pdf = (
      await page.pdf({ format, path: test.info().outputPath(`${format}.pdf`) })
    ).toString('latin1');
    expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(1);
  }
});

test('the player card is shared as an image', async ({ server, openApp }) => {
  const app = await openApp(
    await createUser(server, { age: 17 }),
    '/share-resume',
  );
  await app.getByRole('tab', { name: 'Player card' }).click();
  const [download] = await Promise.all([
    app.waitForEvent('download'),
    app.getByRole('button', { name: 'Share card' }).click(),
  ]);
  const { entropy } = await sharp(await download.path()).stats();
  expect(download.suggestedFilename()).toBe('player-card.png');
  expect(entropy, 'entropy of an image that is not blank').toBeGreaterThan(1);
  await expectAccessible(app);
});
