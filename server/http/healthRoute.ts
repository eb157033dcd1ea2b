import * as v from 'valibot';

import { pingDatabase } from '../db/health';
import { defineRoute } from './route';

export const healthRoute = defineRoute({
  method: 'GET',
  url: '/health',
  summary: 'Report whether the server can serve',
  access: 'public',
  response: v.object({ status: v.string() }),
  async handle({ context }) {
    await pingDatabase(context.db);
    return { status: 'ok' };
  },
});
