import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import type { TestServer } from '../../server/support/testServer';
import { createPhonePage } from './phone';
import { startSite, type Site } from './site';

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
      const page = await createPhonePage(browser, site.url, user, options);
      contexts.push(page.context());
      page.on('pageerror', error =>
        pageErrors.push(error.stack ?? error.message),
      );
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
