import { expect, test } from '../support';
import {
  signInWithCode,
  fillPlayerProfile,
  finishOnboarding,
} from '../support/signUp';

test('acceptance check 1: a new player reaches an empty Discover and an empty resume', async ({
  server,
  openApp,
}) => {
  const page = await openApp(null);

  await signInWithCode(page, server);
  await fillPlayerProfile(page, 'Maya Torres', 2010);
  await finishOnboarding(page);

  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
  await expect(
    page.getByText('No events match — widen the distance or filters.'),
  ).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(
    page.getByRole('heading', { name: 'Maya Torres' }),
  ).toBeVisible();
  for (const name of [
    'Upload a video',
    'Add your first team',
    'Add your next game',
    /^Add .*(camp|instructor)$/,
  ]) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
});
