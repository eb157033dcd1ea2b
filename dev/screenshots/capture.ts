import type { Browser, Page } from '@playwright/test';
import moment from 'moment-timezone';

export const PHONE_SIZE = { width: 390, height: 844 };
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
/** Vite compiles the app during the first page load. */
const TIMEOUT_MS = 180_000;
const AFTERNOON_HOUR = 17;

/** Demo messages are dated from now, so the phone gets a zone where the demo's day has reached `AFTERNOON_HOUR`. */
function getAfternoonTimeZone(): string {
  const now = moment.tz('America/Chicago');
  const offsetHours = now.utcOffset() / 60 + AFTERNOON_HOUR - now.hour();
  // The sign of an Etc zone is the opposite of its offset's.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

async function openAsDemoPlayer(
  browser: Browser,
  appUrl: string,
): Promise<Page> {
  const page = await browser.newPage({
    viewport: PHONE_SIZE,
    deviceScaleFactor: 2,
    locale: 'en-US',
    timezoneId: getAfternoonTimeZone(),
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(TIMEOUT_MS);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SAFE_AREA_INSETS,
  });
  await page.goto(appUrl);
  await page.getByText('Demo', { exact: true }).click();
  await page.getByRole('button', { name: 'Maya Torres' }).click();
  return page;
}

/** Waits for `text` and for every section and image to load, then returns a PNG. */
async function captureScreen(page: Page, text: string): Promise<Buffer> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await page
    .getByRole('progressbar', { name: 'Loading' })
    .first()
    .waitFor({ state: 'hidden' });
  await page.waitForFunction(
    '[...document.images].every(image => image.complete)',
  );
  return page.screenshot({
    animations: 'disabled',
    style: '#workbench { display: none }',
  });
}

export async function captureMainScreens(
  browser: Browser,
  appUrl: string,
): Promise<Buffer[]> {
  const page = await openAsDemoPlayer(browser, appUrl);
  const discover = await captureScreen(page, 'Lady Hawks tryout');

  await page.getByRole('button', { name: 'Lady Hawks tryout' }).click();
  const eventDetail = await captureScreen(page, 'The host invited you.');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('tab', { name: 'My Events' }).click();
  const myEvents = await captureScreen(page, 'Next up');

  await page.getByRole('tab', { name: 'Profile' }).click();
  const profile = await captureScreen(page, 'Walk-off double');

  await page.getByRole('tab', { name: 'Messages' }).click();
  await page.getByRole('button', { name: 'Dana Whitfield' }).click();
  const thread = await captureScreen(page, 'Can you make the tryout?');

  return [discover, eventDetail, myEvents, profile, thread];
}
