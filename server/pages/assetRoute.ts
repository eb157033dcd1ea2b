import { readFile } from 'node:fs/promises';
import { extname } from 'node:path';
import * as v from 'valibot';

import { defineRoute } from '../http/route';
import { ASSET_NAMES, getAssetPath } from './assetFiles';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css; charset=utf-8',
  '.svg': 'image/svg+xml',
  '.ttf': 'font/ttf',
};

export const assetRoute = defineRoute({
  method: 'GET',
  url: '/assets/:name',
  summary: 'Serve a stylesheet, font or image of the public pages',
  access: 'public',
  params: v.object({ name: v.picklist(ASSET_NAMES) }),
  async handle({ params, reply }) {
    const content = await readFile(getAssetPath(params.name));
    reply.headers({
      'cache-control': 'public, max-age=3600',
      'content-type': CONTENT_TYPES[extname(params.name)],
    });
    return content;
  },
});
