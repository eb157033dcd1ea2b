import { randomUUID } from 'node:crypto';
import formBody from '@fastify/formbody';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
} from 'fastify';
import helmet from 'helmet';

import { LIMITS } from '@contract/limits';
import type { Context } from '../context';
import { registerSocketServer } from '../realtime/socketServer';
import { sendErrorResponse } from './errorResponse';
import { createNotFoundError } from './errors';
import { registerRoute } from './registerRoute';
import { registerRequestLog } from './requestLog';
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

function addDefaultHeaders(app: FastifyInstance): void {
  // @fastify/helmet would rebuild this middleware for each request.
  const setSecurityHeaders = helmet();
  app.addHook('onRequest', (request, reply, done) => {
    // Without no-store, a phone's HTTP cache keeps responses on disk after sign-out.
    reply.headers({ 'x-request-id': request.id, 'cache-control': 'no-store' });
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
}

export async function createHttpServer(
  context: Context,
  routes: Route[],
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: context.logger as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: LIMITS.jsonBodyBytes,
    trustProxy: context.config.trustedProxies,
    routerOptions: { maxParamLength: MAX_PATH_PARAM_LENGTH },
    frameworkErrors: sendErrorResponse,
  });
  registerRequestLog(app);
  addDefaultHeaders(app);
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
