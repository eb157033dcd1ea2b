import { expect, type Page } from '@playwright/test';

export async function pickFromLibrary(
  page: Page,
  buffer: Buffer,
  mimeType = 'video/mp4',
) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Library' }).click(),
  ]);
  await fileChooser.setFiles({ name: 'picked', mimeType, buffer });
}

export async function saveHighlight(page: Page, title: string) {
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('button', { name: 'Save' }).click();
}

export function readVideoState(page: Page) {
  return page.locator('video').evaluate((video: HTMLVideoElement) => ({
    currentTime: video.currentTime,
    duration: video.duration,
    playbackRate: video.playbackRate,
    src: video.currentSrc,
  }));
}

export async function expectVideoToPlay(page: Page) {
  await expect
    .poll(async () => (await readVideoState(page)).currentTime)
    .toBeGreaterThan(0.1);
}
