import type { FastifyReply, FastifyRequest } from 'fastify';
import type { GenericSchema } from 'valibot';

import type { Language } from '@contract/enums';
import type { Actor, Session } from '../auth/actor';
import type { Context } from '../context';

interface CallerByAccess {
  public: null;
  /** Any valid token, including one that has not finished onboarding. */
  account: Session;
  user: Actor;
  moderator: Actor;
}

type RouteAccess = keyof CallerByAccess;

export interface RouteInput<Access extends RouteAccess, Params, Query, Body> {
  context: Context;
  actor: CallerByAccess[Access];
  language: Language;
  params: Params;
  query: Query;
  body: Body;
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface Route<
  Access extends RouteAccess = RouteAccess,
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  summary: string;
  access: Access;
  /** Path parameters that fail this schema give a 404. */
  params?: GenericSchema<unknown, Params>;
  query?: GenericSchema<unknown, Query>;
  body?: GenericSchema<unknown, Body>;
  /**
   * Takes a file of any content type as `request.body`: a Buffer of at most
   * `maxBytes`, or the unread stream, whose length the handler must limit.
   */
  fileBody?: { parseAs: 'buffer'; maxBytes: number } | { parseAs: 'stream' };
  /** Types the handler's result and documents it in /openapi.json. */
  response?: GenericSchema<unknown, Result>;
  /** Success status. Defaults to 200, or 204 if the handler returns nothing. */
  status?: number;
  handle(
    input: RouteInput<Access, Params, Query, Body>,
  ): Promise<NoInfer<Result>>;
}

/** Infers the handler's argument and result types from the route's schemas. */
export function defineRoute<
  Access extends RouteAccess,
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = unknown,
>(route: Route<Access, Params, Query, Body, Result>): Route {
  return route;
}
