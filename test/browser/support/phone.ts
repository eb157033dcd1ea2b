import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

import { createSessionEntry } from '../../../dev/browser/storedSession';

const PHONE_OPTIONS: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/Chicago',
  reducedMotion: 'reduce',
  permissions: ['clipboard-read', 'clipboard-write'],
};
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** Returns a blank page in a new context, signed in as `user`, or signed out if `user` is null. */
export async function createPhonePage(
  browser: Browser,
  siteUrl: string,
  user: { token: string; id?: string } | null,
  options: BrowserContextOptions = {},
): Promise<Page> {
  const sessionEntry = user && createSessionEntry(user.token, user.id ?? null);
  const origins = sessionEntry
    ? [{ origin: siteUrl, localStorage: [sessionEntry] }]
    : [];
  const context = await browser.newContext({
    ...PHONE_OPTIONS,
    baseURL: siteUrl,
    storageState: { cookies: [], origins },
    ...options,
  });
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SAFE_AREA_INSETS,
  });
  return page;
}
