import * as v from 'valibot';

import { createQueryNumberSchema } from '@contract/common';
import { LIMITS } from '@contract/limits';
import { createForbiddenError } from '../http/errors';
import { defineRoute, type Route } from '../http/route';
import { deleteAvatar, setAvatar } from './avatars';
import { sendMediaFile } from './sendMediaFile';
import { isValidMediaUrl } from './signedUrls';

export const mediaRoutes: Route[] = [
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
  defineRoute({
    method: 'PUT',
    url: '/me/avatar',
    summary: 'Set the profile photo from a JPEG, PNG, WebP, GIF or HEIC file',
    access: 'user',
    fileBody: { parseAs: 'buffer', maxBytes: LIMITS.photoBytes },
    body: v.instance(Buffer, 'validation.highlights.emptyFile'),
    response: v.object({ avatarUrl: v.string() }),
    handle: ({ context, actor, body }) => setAvatar(context, actor, body),
  }),
  defineRoute({
    method: 'DELETE',
    url: '/me/avatar',
    summary: 'Delete the profile photo',
    access: 'user',
    handle: ({ context, actor }) => deleteAvatar(context, actor),
  }),
];
