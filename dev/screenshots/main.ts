import { writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';

import { LAUNCH_OPTIONS } from '../../test/launchOptions';
import { captureMainScreens } from './capture';
import { composeScreens } from './compose';
import { runWithDemoServer } from './demoServer';

const OUTPUT_PATH = 'docs/images/screens.png';

runWithDemoServer(async appUrl => {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  try {
    const screens = await captureMainScreens(browser, appUrl);
    await writeFile(OUTPUT_PATH, await composeScreens(browser, screens));
    console.log(`Wrote ${OUTPUT_PATH}`);
  } finally {
    await browser.close();
  }
});
