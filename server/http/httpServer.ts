import { randomUUID } from 'node:crypto';
import formBody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';

import { LIMITS } from '@contract/limits';
import type { Context } from '../context';
import { registerSocketServer } from '../realtime/socketServer';
import { sendErrorResponse } from './errorResponse';
import { createNotFoundError } from './errors';
import { registerRoute } from './registerRoute';
import type { Route } from './route';

const MAX_PATH_PARAM_LENGTH = 512;

/** Many HTTP clients send the JSON content type on a POST that has no body. */
function acceptEmptyJsonBody(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) =>
      text === '' ? done(null, undefined) : parseJson(request, text, done),
  );
}

export async function createHttpServer(
  context: Context,
  routes: Route[],
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: context.logger as FastifyBaseLogger,
    genReqId: () => randomUUID(),
    bodyLimit: LIMITS.jsonBodyBytes,
    trustProxy: context.config.trustedProxies,
    routerOptions: { maxParamLength: MAX_PATH_PARAM_LENGTH },
    frameworkErrors: sendErrorResponse,
  });
  await app.register(helmet);
  await app.register(formBody);
  acceptEmptyJsonBody(app);
  app.setErrorHandler(sendErrorResponse);
  app.setNotFoundHandler(() => {
    throw createNotFoundError();
  });
  await registerSocketServer(app, context);
  for (const route of routes) {
    registerRoute(app, context, route);
  }
  return app;
}
