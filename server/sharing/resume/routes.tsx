import { toString as renderQrCode } from 'qrcode';
import * as v from 'valibot';

import { idSchema } from '@contract/common';
import {
  resumeLinkPatchSchema,
  resumeLinkQuerySchema,
  resumeLinkSchema,
  resumeLinkStateSchema,
} from '@contract/sharing';
import { defineRoute, type Route } from '../../http/route';
import { sendMediaFile } from '../../media/sendMediaFile';
import { definePageRoute } from '../../pages/pageRoute';
import { tokenSchema } from '../tokenSchema';
import {
  countResumeView,
  getPublicHighlightKey,
  getPublicPhotoKey,
  getPublicResume,
} from './publicResume';
import {
  createResumeLink,
  findResumeLink,
  revokeResumeLink,
  updateResumeLink,
} from './resumeLinks';
import ResumePage from './ResumePage';
import { isBrowserUserAgent } from './userAgent';

async function buildQrCodeUrl(text: string): Promise<string> {
  const svg = await renderQrCode(text, { type: 'svg', margin: 2 });
  return `data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`;
}

export const resumeLinkRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/me/share-link',
    summary: 'Get the resume link, if there is one',
    access: 'user',
    query: resumeLinkQuerySchema,
    response: resumeLinkStateSchema,
    async handle({ context, actor, query }) {
      return { link: await findResumeLink(context, actor, query.ownerId) };
    },
  }),
  defineRoute({
    method: 'POST',
    url: '/me/share-link',
    summary: 'Create the public link to the resume',
    access: 'user',
    body: resumeLinkPatchSchema,
    response: resumeLinkSchema,
    status: 201,
    handle: ({ context, actor, body }) =>
      createResumeLink(context, actor, body),
  }),
  defineRoute({
    method: 'PATCH',
    url: '/me/share-link',
    summary: 'Choose what the resume link shows',
    access: 'user',
    query: resumeLinkQuerySchema,
    body: resumeLinkPatchSchema,
    response: resumeLinkSchema,
    handle: ({ context, actor, query, body }) =>
      updateResumeLink(context, actor, body, query.ownerId),
  }),
  defineRoute({
    method: 'DELETE',
    url: '/me/share-link',
    summary: 'Revoke the resume link',
    access: 'user',
    query: resumeLinkQuerySchema,
    handle: ({ context, actor, query }) =>
      revokeResumeLink(context, actor, query.ownerId),
  }),
  definePageRoute({
    method: 'GET',
    url: '/r/:token',
    summary: 'Show a shared resume',
    params: v.object({ token: tokenSchema }),
    query: v.object({ preview: v.optional(v.string()) }),
    async render({ context, params, query, request }) {
      const resume = await getPublicResume(context, params.token);
      if (
        !query.preview &&
        request.method === 'GET' &&
        isBrowserUserAgent(request.headers['user-agent'])
      ) {
        await countResumeView(context, params.token);
      }
      return (
        <ResumePage
          resume={resume}
          qrCodeUrl={await buildQrCodeUrl(resume.url)}
        />
      );
    },
  }),
  defineRoute({
    method: 'GET',
    url: '/r/:token/photo',
    summary: 'Serve the photo of a shared resume',
    access: 'public',
    params: v.object({ token: tokenSchema }),
    async handle({ context, params, reply }) {
      const key = await getPublicPhotoKey(context, params.token);
      return sendMediaFile(context, reply, key, 'no-store');
    },
  }),
  defineRoute({
    method: 'GET',
    url: '/r/:token/highlights/:id/:fileName',
    summary: 'Serve a video or thumbnail of a shared resume',
    access: 'public',
    params: v.object({
      token: tokenSchema,
      id: idSchema,
      fileName: v.pipe(v.string(), v.regex(/^\w{1,32}\.\w{1,8}$/)),
    }),
    async handle({ context, params, reply }) {
      const key = await getPublicHighlightKey(context, params);
      return sendMediaFile(context, reply, key, 'no-store');
    },
  }),
];
