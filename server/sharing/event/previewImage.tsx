import { LRUCache } from 'lru-cache';
import { renderToStaticMarkup } from 'react-dom/server';
import sharp, { type OverlayOptions } from 'sharp';

import { getAssetPath } from '../../pages/assetFiles';
import type { EventSummary } from './eventSummary';

export const PREVIEW_SIZE = { width: 1200, height: 630 };

const TEXT_LEFT = 108;
const TEXT_WIDTH = 700;
const DPI_AT_NOMINAL_SIZE = 72;

/** In pixels, on the ticket that event_preview.svg draws. */
const TEXT_BOXES = [
  {
    field: 'kind',
    top: 128,
    height: 40,
    fontSize: 36,
    weight: 'Medium',
    color: '#2f6b1c',
  },
  {
    field: 'title',
    top: 188,
    height: 178,
    fontSize: 80,
    weight: 'Bold',
    color: '#1c2419',
  },
  {
    field: 'start',
    top: 390,
    height: 50,
    fontSize: 42,
    weight: 'Medium',
    color: '#1c2419',
  },
  {
    field: 'place',
    top: 452,
    height: 64,
    fontSize: 36,
    weight: 'Regular',
    color: '#5f665c',
  },
] as const;
type TextBox = (typeof TEXT_BOXES)[number];

/** Pango has the escapes of HTML. libvips rejects text with no glyph, so a transparent period follows it. */
function buildPangoMarkup(text: string, color: string): string {
  const line = text.replace(/[\s\p{Cc}]+/gu, ' ');
  const markup = renderToStaticMarkup(<span color={color}>{line}</span>);
  return `<span line_height="0.8">${markup}<span alpha="1">.</span></span>`;
}

/** Shrinks text that overflows `box`, and centers it vertically. */
async function renderText(text: string, box: TextBox): Promise<OverlayOptions> {
  const options = {
    text: buildPangoMarkup(text, box.color),
    font: `Kanit ${box.weight} ${box.fontSize}`,
    fontfile: getAssetPath(`Kanit-${box.weight}.ttf`),
    width: TEXT_WIDTH,
    wrap: 'word-char',
    rgba: true,
  } as const;
  const nominalImage = sharp({
    text: { ...options, dpi: DPI_AT_NOMINAL_SIZE },
  });
  const isOverflowing = (await nominalImage.metadata()).height > box.height;
  const image = isOverflowing
    ? sharp({ text: { ...options, height: box.height } })
    : nominalImage;
  const { data, info } = await image
    .png()
    .toBuffer({ resolveWithObject: true });
  return {
    input: data,
    left: TEXT_LEFT,
    top: box.top + Math.round((box.height - info.height) / 2),
  };
}

async function renderPreviewImage(summary: EventSummary): Promise<Buffer> {
  const overlays = await Promise.all(
    TEXT_BOXES.map(box => renderText(summary[box.field], box)),
  );
  return sharp(getAssetPath('event_preview.svg'))
    .composite(overlays)
    .png()
    .toBuffer();
}

/** Every phone in a group chat asks for the same image at once. */
const imageCache = new LRUCache<string, Buffer, EventSummary>({
  max: 200,
  fetchMethod: (_key, _staleImage, { context: summary }) =>
    renderPreviewImage(summary),
});

export function getPreviewImage(summary: EventSummary): Promise<Buffer> {
  return imageCache.forceFetch(JSON.stringify(summary), { context: summary });
}
