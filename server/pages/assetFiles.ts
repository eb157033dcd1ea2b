import { resolve } from 'node:path';

// Relative to the working directory, because the server also runs as a bundle.
const PAGE_ASSET_DIRECTORY = 'server/pages/assets';
const FONT_DIRECTORY = 'src/assets/fonts';

export const ASSET_NAMES = [
  'base.css',
  'event.css',
  'resume.css',
  'resume_print.css',
  'event_preview.svg',
  'logo.svg',
  'Kanit-Bold.ttf',
  'Kanit-Medium.ttf',
  'Kanit-Regular.ttf',
  'PatrickHand-Regular.ttf',
] as const;
type AssetName = (typeof ASSET_NAMES)[number];

export function getAssetPath(name: AssetName): string {
  return resolve(
    name.endsWith('.ttf') ? FONT_DIRECTORY : PAGE_ASSET_DIRECTORY,
    name,
  );
}
