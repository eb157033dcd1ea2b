import * as v from 'valibot';

import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
} from '@contract/common';
import {
  highlightFieldsSchema,
  highlightQuerySchema,
  highlightSchema,
  newHighlightSchema,
  uploadRequestSchema,
  uploadTargetSchema,
} from '@contract/highlights';
import { defineRoute, type Route } from '../http/route';
import { createHighlight } from './createHighlight';
import { deleteHighlight, updateHighlight } from './editHighlight';
import {
  getHighlight,
  listFollowingHighlights,
  listHighlights,
} from './listHighlights';
import { discardUpload, receiveUpload, startUpload } from './uploads';

export const highlightRoutes: Route[] = [
  defineRoute({
    method: 'POST',
    url: '/highlights/upload-init',
    summary: 'Get a signed URL to which to upload a video',
    access: 'user',
    body: uploadRequestSchema,
    response: uploadTargetSchema,
    status: 201,
    handle: ({ context, actor, body }) => startUpload(context, actor, body),
  }),
  defineRoute({
    method: 'PUT',
    url: '/uploads/:id',
    summary: 'Upload the bytes of a video',
    access: 'public',
    params: idParamsSchema,
    query: v.object({ signature: v.optional(v.string(), '') }),
    fileBody: { parseAs: 'stream' },
    async handle({ context, params, query, request }) {
      try {
        await receiveUpload(context, params.id, query.signature, request.raw);
      } finally {
        // Many clients read a refusal only after they have sent the whole body.
        request.raw.resume();
      }
    },
  }),
  defineRoute({
    method: 'DELETE',
    url: '/uploads/:id',
    summary: 'Discard an upload that has no highlight yet',
    access: 'user',
    params: idParamsSchema,
    handle: ({ context, actor, params }) =>
      discardUpload(context, actor, params.id),
  }),
  defineRoute({
    method: 'POST',
    url: '/highlights',
    summary: 'Create a highlight from a finished upload',
    access: 'user',
    body: newHighlightSchema,
    response: highlightSchema,
    status: 201,
    handle: ({ context, actor, body }) => createHighlight(context, actor, body),
  }),
  defineRoute({
    method: 'GET',
    url: '/highlights',
    summary: 'List the highlights of a profile, newest first',
    access: 'user',
    query: highlightQuerySchema,
    response: createPageSchema(highlightSchema),
    handle: ({ context, actor, query }) =>
      listHighlights(context, actor, query),
  }),
  defineRoute({
    method: 'GET',
    url: '/highlights/following',
    summary: 'List the highlights of followed profiles, newest first',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(highlightSchema),
    handle: ({ context, actor, query }) =>
      listFollowingHighlights(context, actor, query),
  }),
  defineRoute({
    method: 'GET',
    url: '/highlights/:id',
    summary: 'Get a highlight with fresh links',
    access: 'user',
    params: idParamsSchema,
    response: highlightSchema,
    handle: ({ context, actor, params }) =>
      getHighlight(context, actor, params.id),
  }),
  defineRoute({
    method: 'PATCH',
    url: '/highlights/:id',
    summary: 'Change the title of a highlight',
    access: 'user',
    params: idParamsSchema,
    body: highlightFieldsSchema,
    response: highlightSchema,
    handle: ({ context, actor, params, body }) =>
      updateHighlight(context, actor, params.id, body),
  }),
  defineRoute({
    method: 'DELETE',
    url: '/highlights/:id',
    summary: 'Delete a highlight and its files',
    access: 'user',
    params: idParamsSchema,
    handle: ({ context, actor, params }) =>
      deleteHighlight(context, actor, params.id),
  }),
];
