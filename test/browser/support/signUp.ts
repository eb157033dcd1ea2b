import { expect, type Page } from '@playwright/test';

import type { TestServer } from '../../server/support/testServer';
import { generateEmail, readSignInCode } from '../../server/support/users';

export async function requestCode(
  page: Page,
  email: string,
  buttonName = 'Create account',
) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: buttonName }).click();
  await expect(
    page.getByRole('heading', { name: 'Check your email' }),
  ).toBeVisible();
}

/** Goes from Welcome through the mailed code. */
export async function signInWithCode(
  page: Page,
  server: TestServer,
  email = generateEmail(),
) {
  await requestCode(page, email);
  await page
    .getByRole('textbox', { name: 'Code' })
    .fill(readSignInCode(server, email));
}

export async function chooseHome(page: Page, townName: string) {
  await page.getByRole('button', { name: /^Home/ }).click();
  await page.getByRole('searchbox').fill(townName);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: townName })
    .first()
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function fillPlayerProfile(
  page: Page,
  displayName: string,
  birthYear: number,
) {
  await page.getByRole('radio', { name: 'Player' }).click();
  await page.getByLabel('Player’s name').fill(displayName);
  await page.getByLabel('Birth year').fill(String(birthYear));
  await page.getByRole('radio', { name: 'Both' }).click();
  await chooseHome(page, 'Plano, TX');
}

/** Submits the profile form and turns notifications on. */
export async function finishOnboarding(page: Page) {
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await page.getByRole('button', { name: 'Play ball!' }).click();
}
