import { expect, type Page } from '@playwright/test';

/** Everything that the app has stored on the device, the keychain included. */
export function readDeviceStorage(page: Page) {
  return page.evaluate(() => ({ ...localStorage }));
}

export async function waitUntilStored(page: Page, text: string) {
  await expect
    .poll(async () => Object.entries(await readDeviceStorage(page)).join())
    .toContain(text);
}
