import {
  test as base,
  expect,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import type { TestServer } from '../../server/support/testServer';
import { createPhonePool, type PhonePool } from './phonePool';
import { startSite, type Site } from './site';

/** Opens `path` on a phone with empty storage, signed in as `user`, or signed out if `user` is null. */
type OpenApp = (
  user: { token: string; id?: string } | null,
  path?: string,
  options?: BrowserContextOptions,
) => Promise<Page>;

export const test = base.extend<
  { server: TestServer; openApp: OpenApp },
  { site: Site; phonePool: PhonePool }
>({
  site: [
    async ({}, provide) => {
      const site = await startSite();
      await provide(site);
      await site.stop();
    },
    { scope: 'worker' },
  ],

  phonePool: [
    ({ browser, site }, provide) => provide(createPhonePool(browser, site.url)),
    { scope: 'worker' },
  ],

  server: [
    async ({ site }, provide) => {
      await site.resetState();
      await provide(site.server);
    },
    { auto: true },
  ],

  openApp: async ({ phonePool }, provide) => {
    const pages: Page[] = [];
    const pageErrors: string[] = [];
    const recordError = (error: Error) =>
      pageErrors.push(error.stack ?? error.message);
    await provide(async (user, path = '/', options) => {
      const page = await phonePool.acquirePage(user, options);
      pages.push(page);
      page.on('pageerror', recordError);
      await page.goto(path);
      return page;
    });
    // The pool is a stack, so the next test gets the most used page first.
    for (const page of pages.reverse()) {
      await phonePool.releasePage(page);
      page.off('pageerror', recordError);
    }
    expect(pageErrors).toEqual([]);
  },
});
