import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';

import { hasProfile, type Session } from '../auth/actor';
import { findSession } from '../auth/sessions';
import type { Context } from '../context';
import { ApiError, createForbiddenError, createNotFoundError } from './errors';
import { getRequestLanguage } from './language';
import { parseInput } from './parseInput';
import type { Route } from './route';
import { countWrite } from './writeLimit';

declare module 'fastify' {
  interface FastifyRequest {
    session: Session | null;
  }
}

async function authorizeRequest(
  context: Context,
  route: Route,
  request: FastifyRequest,
): Promise<Session | null> {
  if (route.access === 'public') {
    return null;
  }
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const session =
    token && (await findSession(context, token, getRequestLanguage(request)));
  if (!session) {
    throw new ApiError(401, 'auth.errors.unauthorized');
  }
  if (route.access !== 'account' && !hasProfile(session)) {
    throw new ApiError(403, 'auth.errors.onboarding_required');
  }
  if (route.access === 'moderator' && !session.isModerator) {
    throw createForbiddenError();
  }
  if (route.method !== 'GET') {
    await countWrite(session.accountId);
  }
  return session;
}

function parsePathParams(route: Route, request: FastifyRequest): unknown {
  const result = v.safeParse(route.params ?? v.unknown(), request.params);
  if (!result.success) {
    throw createNotFoundError();
  }
  return result.output;
}

async function handleRequest(
  context: Context,
  route: Route,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<unknown> {
  reply.status(route.status ?? 200);
  const result = await route.handle({
    context,
    actor: request.session,
    language: getRequestLanguage(request),
    params: parsePathParams(route, request),
    query: route.query && parseInput(route.query, request.query),
    body: route.body && parseInput(route.body, request.body ?? {}),
    request,
    reply,
  });
  if (result === undefined && !reply.sent) {
    return reply.status(route.status ?? 204).send();
  }
  return result;
}

function acceptFileBody(
  scope: FastifyInstance,
  fileBody: NonNullable<Route['fileBody']>,
): void {
  scope.removeAllContentTypeParsers();
  if (fileBody.parseAs === 'buffer') {
    scope.addContentTypeParser(
      '*',
      { parseAs: 'buffer' },
      (_request, buffer, done) => done(null, buffer),
    );
  } else {
    scope.addContentTypeParser('*', (_request, stream, done) =>
      done(null, stream),
    );
  }
}

export function registerRoute(
  app: FastifyInstance,
  context: Context,
  route: Route,
): void {
  // Each route gets its own scope, because body parsers are set per scope.
  app.register(async scope => {
    scope.decorateRequest('session', null);
    if (route.fileBody) {
      acceptFileBody(scope, route.fileBody);
    }
    scope.route({
      method: route.method,
      url: route.url,
      bodyLimit:
        route.fileBody?.parseAs === 'buffer'
          ? route.fileBody.maxBytes
          : undefined,
      // Runs before the body is read, so that a refused caller cannot make the server buffer a file.
      async onRequest(request) {
        request.session = await authorizeRequest(context, route, request);
      },
      handler: (request, reply) =>
        handleRequest(context, route, request, reply),
    });
  });
}
