import type { Server } from '../../server/app';
import { hasProfile, type Actor } from '../../server/auth/actor';
import { findSession } from '../../server/auth/sessions';
import type { Context } from '../../server/context';
import type { DEMO_ACCOUNTS, DEMO_CHILDREN } from './roster';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Resolves to the response body, and rejects on a refusal. */
type SendRequest = <Body = { id: string }>(
  url: string,
  payload?: object,
) => Promise<Body>;

type DemoClient = Record<Lowercase<Method>, SendRequest>;

export interface DemoUser extends DemoClient {
  id: string;
  token: string;
  actor: Actor;
}

export type DemoUserKey =
  keyof typeof DEMO_ACCOUNTS | keyof typeof DEMO_CHILDREN;

export interface Demo {
  context: Context;
  users: Record<DemoUserKey, DemoUser>;
}

/** Calls the API's routes in process with `token`. */
export function createDemoClient({ app }: Server, token: string): DemoClient {
  function bindMethod(method: Method): SendRequest {
    return async <Body>(url: string, payload?: object) => {
      const { statusCode, body } = await app.inject({
        method,
        url,
        payload,
        headers: { authorization: `Bearer ${token}` },
      });
      if (statusCode >= 300) {
        throw new Error(
          `Demo request ${method} ${url} failed with status ${statusCode}: ${body}`,
        );
      }
      return (body ? JSON.parse(body) : undefined) as Body;
    };
  }
  return {
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
  };
}

export async function getDemoUser(
  server: Server,
  token: string,
): Promise<DemoUser> {
  const actor = await findSession(server.context, token, 'en');
  if (!actor || !hasProfile(actor)) {
    throw new Error('Demo token does not resolve to a profile');
  }
  return { ...createDemoClient(server, token), id: actor.userId, token, actor };
}
