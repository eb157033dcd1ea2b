/** Renders every app icon and launch image of ios/ and android/ from the logo. */
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

const LOGO_PATH = 'src/assets/svg/logo.svg';
const IOS_ASSETS = 'ios/FullNine/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const BACKGROUND_COLOR = '#d5e2ab';
const LAUNCH_LOGO_POINTS = 128;
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** The logo, centered on a transparent square and spanning `logoRatio` of its side. */
async function renderLogo(sidePixels: number, logoRatio = 1): Promise<Sharp> {
  const margin = Math.round((sidePixels * (1 - logoRatio)) / 2);
  const png = await sharp(await readFile(LOGO_PATH), { density: 720 })
    .resize(sidePixels - 2 * margin)
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: 'transparent',
    })
    .toBuffer();
  return sharp(png);
}

async function renderOpaqueIcon(sidePixels: number): Promise<Sharp> {
  const logo = await renderLogo(sidePixels, 0.72);
  return logo.flatten({ background: BACKGROUND_COLOR });
}

/** The logo's dark strokes in white. Android tints such icons by their alpha channel. */
async function renderSilhouette(
  sidePixels: number,
  logoRatio = 1,
): Promise<Sharp> {
  const logo = await renderLogo(1024, logoRatio);
  const mask = await logo
    .flatten({ background: 'white' })
    .threshold(64)
    .toBuffer();
  const alpha = await sharp(mask)
    .negate()
    .resize(sidePixels)
    .toColourspace('b-w')
    .toBuffer();
  return sharp({
    create: {
      width: sidePixels,
      height: sidePixels,
      channels: 3,
      background: 'white',
    },
  }).joinChannel(alpha);
}

async function writeImage(filePath: string, image: Sharp): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(filePath);
}

async function writeAssetSet(
  name: string,
  images: Record<string, string>[],
): Promise<void> {
  const contents = { images, info: { author: 'xcode', version: 1 } };
  await writeFile(
    `${IOS_ASSETS}/${name}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

async function writeIosImages(): Promise<void> {
  // Xcode derives every smaller size from the 1024-pixel icon.
  await writeImage(
    `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
    await renderOpaqueIcon(1024),
  );
  await writeAssetSet('AppIcon.appiconset', [
    {
      filename: 'icon.png',
      idiom: 'universal',
      platform: 'ios',
      size: '1024x1024',
    },
  ]);

  const launchImages = [];
  for (const scale of [2, 3]) {
    const filename = `logo@${scale}x.png`;
    await writeImage(
      `${IOS_ASSETS}/LaunchLogo.imageset/${filename}`,
      await renderLogo(LAUNCH_LOGO_POINTS * scale),
    );
    launchImages.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  await writeAssetSet('LaunchLogo.imageset', launchImages);
}

async function writeAndroidImages(): Promise<void> {
  // Keeps the logo's corners inside the 66 dp safe circle of a 108 dp adaptive icon.
  const adaptiveRatio = 0.48;
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const imagesByPath = {
      [`mipmap-${density}/ic_launcher`]: await renderOpaqueIcon(48 * scale),
      [`mipmap-${density}/ic_launcher_foreground`]: await renderLogo(
        108 * scale,
        adaptiveRatio,
      ),
      [`mipmap-${density}/ic_launcher_monochrome`]: await renderSilhouette(
        108 * scale,
        adaptiveRatio,
      ),
      [`drawable-${density}/ic_notification`]: await renderSilhouette(
        24 * scale,
      ),
      [`drawable-${density}/launch_logo`]: await renderLogo(
        LAUNCH_LOGO_POINTS * scale,
      ),
    };
    for (const [resourcePath, image] of Object.entries(imagesByPath)) {
      await writeImage(`${ANDROID_RESOURCES}/${resourcePath}.png`, image);
    }
  }
}

writeIosImages().then(writeAndroidImages);
