import { isDeepStrictEqual } from 'node:util';
import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

import { createSessionEntry } from '../../../dev/browser/storedSession';
import { createPhonePage } from './phone';

/** Has the app's origin, so a page that opens it keeps its renderer process and can reach the app's storage. */
const BLANK_PATH = '/blank.html';

/** Returns what a fake clock, a socket route, an exposed function or an emulation changes in each new document. */
function readEnvironment(page: Page) {
  return page.evaluate(() => ({
    globalNames: Object.getOwnPropertyNames(window).sort().join(),
    builtIns: [Date, setTimeout, WebSocket].join(),
    isOnline: navigator.onLine,
    viewport: [innerWidth, innerHeight],
    isDark: matchMedia('(prefers-color-scheme: dark)').matches,
    hasReducedMotion: matchMedia('(prefers-reduced-motion)').matches,
  }));
}

/** Headless Chromium otherwise paints its tab strip and toolbar. A fullscreen window cannot be resized. */
async function enterFullscreen(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  const { windowId } = await devTools.send('Browser.getWindowForTarget');
  await devTools.send('Browser.setWindowBounds', {
    windowId,
    bounds: { windowState: 'fullscreen' },
  });
  await devTools.detach();
}

/**
 * Reuses pages between tests, since a new context needs a new renderer process,
 * which compiles the app again. Each page has a context of its own.
 */
export function createPhonePool(browser: Browser, siteUrl: string) {
  const initialEnvironments = new WeakMap<Page, object>();
  const idlePages: Page[] = [];

  async function createReusablePage() {
    const page = await createPhonePage(browser, siteUrl, null);
    await enterFullscreen(page);
    await page.goto(BLANK_PATH);
    initialEnvironments.set(page, await readEnvironment(page));
    return page;
  }

  /** Returns a blank page whose storage holds only the session of `user`. With `options`, its context is new. */
  async function acquirePage(
    user: { token: string; id?: string } | null,
    options?: BrowserContextOptions,
  ) {
    if (options) {
      return createPhonePage(browser, siteUrl, user, options);
    }
    const page = idlePages.pop() ?? (await createReusablePage());
    await page.evaluate(
      entry => {
        localStorage.clear();
        if (entry) {
          localStorage.setItem(entry.name, entry.value);
        }
      },
      user && createSessionEntry(user.token, user.id ?? null),
    );
    return page;
  }

  /** Unloads the app. Returns false if the test made a change that outlasts the document. */
  async function resetPage(page: Page) {
    await page.goto(BLANK_PATH);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.mouse.move(-1, -1);
    return isDeepStrictEqual(
      await readEnvironment(page),
      initialEnvironments.get(page),
    );
  }

  async function releasePage(page: Page) {
    const isReusable =
      initialEnvironments.has(page) && page.context().pages().length === 1;
    if (isReusable && (await resetPage(page))) {
      idlePages.push(page);
    } else {
      await page.context().close();
    }
  }

  return { acquirePage, releasePage };
}

export type PhonePool = ReturnType<typeof createPhonePool>;
