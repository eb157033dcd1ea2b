import type { Browser } from '@playwright/test';
import sharp from 'sharp';

import { PHONE_SIZE } from './capture';

const OUTPUT_WIDTH = 1800;
const STYLESHEET = `
  body { display: flex; gap: 28px; width: max-content; margin: 0; padding: 44px; background: #e6eae0; }
  div { position: relative; border: 7px solid #1c2419; border-radius: 52px; overflow: hidden; }
  div::before, div::after { content: ''; position: absolute; left: 50%; translate: -50%; border-radius: 14px; background: #1c2419; }
  div::before { top: 11px; width: 104px; height: 28px; }
  div::after { bottom: 8px; width: 134px; height: 5px; }
  img { display: block; width: ${PHONE_SIZE.width}px; }
`;

/** Returns a PNG of `screens` side by side, each in a phone frame. */
export async function composeScreens(
  browser: Browser,
  screens: Buffer[],
): Promise<Buffer> {
  const page = await browser.newPage({ deviceScaleFactor: 2 });
  const frames = screens.map(
    screen =>
      `<div><img src="data:image/png;base64,${screen.toString('base64')}"></div>`,
  );
  await page.setContent(
    `<!doctype html><style>${STYLESHEET}</style>${frames.join('')}`,
  );
  return sharp(await page.locator('body').screenshot())
    .resize(OUTPUT_WIDTH)
    .png({ palette: true })
    .toBuffer();
}
