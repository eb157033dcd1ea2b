import { LIMITS } from '@contract/limits';
import {
  gameBatchResultSchema,
  gameBatchSchema,
  importOptionsSchema,
  importPreviewSchema,
} from '@contract/scheduleImport';
import { defineRoute, type Route } from '../../http/route';
import { previewImport } from './previewImport';
import { saveGames } from './saveGames';

export const scheduleImportRoutes: Route[] = [
  defineRoute({
    method: 'POST',
    url: '/games/import',
    summary: 'Preview the games of a CSV or ICS file without saving them',
    access: 'user',
    query: importOptionsSchema,
    fileBody: { parseAs: 'buffer', maxBytes: LIMITS.scheduleFileBytes },
    response: importPreviewSchema,
    handle({ context, actor, query, request }) {
      const file = Buffer.isBuffer(request.body)
        ? request.body
        : Buffer.alloc(0);
      return previewImport(context, actor, file, query);
    },
  }),
  defineRoute({
    method: 'POST',
    url: '/games/batch',
    summary: 'Add several games, skipping those already on the schedule',
    access: 'user',
    body: gameBatchSchema,
    response: gameBatchResultSchema,
    handle: ({ context, actor, body }) => saveGames(context, actor, body.games),
  }),
];
