import { writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';

import { findChromiumPath } from '../../test/findChromiumPath';
import { captureMainScreens } from './capture';
import { composeScreens } from './compose';
import { runWithDemoServer } from './demoServer';

const OUTPUT_PATH = 'docs/images/screens.png';

runWithDemoServer(async appUrl => {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const screens = await captureMainScreens(browser, appUrl);
    await writeFile(OUTPUT_PATH, await composeScreens(browser, screens));
    console.log(`Wrote ${OUTPUT_PATH}`);
  } finally {
    await browser.close();
  }
});
