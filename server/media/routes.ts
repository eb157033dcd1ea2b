import * as v from 'valibot';

import { createQueryNumberSchema } from '@contract/common';
import { createForbiddenError } from '../http/errors';
import { defineRoute } from '../http/route';
import { sendMediaFile } from './sendMediaFile';
import { isValidMediaUrl } from './signedUrls';

export const mediaRoutes = [
  defineRoute({
    method: 'GET',
    url: '/media/*',
    summary: 'Serve a photo or video by its signed link, with byte ranges',
    access: 'public',
    params: v.object({ '*': v.string() }),
    query: v.object({
      expires: v.optional(createQueryNumberSchema(v.number()), 0),
      signature: v.optional(v.string(), ''),
    }),
    async handle({ context, params: { '*': key }, query, reply }) {
      if (!isValidMediaUrl(context, key, query)) {
        throw createForbiddenError();
      }
      return sendMediaFile(context, reply, key, 'private, max-age=3600');
    },
  }),
];
