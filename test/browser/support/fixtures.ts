import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { createSessionEntry } from '../../../dev/browser/storedSession';
import type { TestServer } from '../../server/support/testServer';
import { startSite, type Site } from './site';

const PHONE_OPTIONS: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/Chicago',
  reducedMotion: 'reduce',
  permissions: ['clipboard-read', 'clipboard-write'],
};
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** Opens `path` on a new phone that is signed in as `user`, or signed out if `user` is null. */
type OpenApp = (
  user: { token: string; id?: string } | null,
  path?: string,
  options?: BrowserContextOptions,
) => Promise<Page>;

export const test = base.extend<
  { server: TestServer; openApp: OpenApp },
  { site: Site }
>({
  site: [
    async ({}, provide) => {
      const site = await startSite();
      await provide(site);
      await site.stop();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ site }, provide) => {
      await site.resetState();
      await provide(site.server);
    },
    { auto: true },
  ],

  openApp: async ({ browser, site }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];
    await provide(async (user, path = '/', options = {}) => {
      const localStorage = user
        ? [createSessionEntry(user.token, user.id ?? null)]
        : [];
      const context = await browser.newContext({
        ...PHONE_OPTIONS,
        baseURL: site.url,
        storageState: {
          cookies: [],
          origins: [{ origin: site.url, localStorage }],
        },
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error =>
        pageErrors.push(error.stack ?? error.message),
      );
      const devTools = await context.newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', {
        insets: SAFE_AREA_INSETS,
      });
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
