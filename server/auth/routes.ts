import * as v from 'valibot';

import {
  codeRequestSchema,
  codeVerificationSchema,
  SIGN_IN_CODE_MINUTES,
  signOutSchema,
} from '@contract/auth';
import { signInResponseSchema } from '@contract/users';
import { defineRoute, type Route } from '../http/route';
import { getOwnUser } from '../users/ownUser';
import { hasProfile } from './actor';
import { consumeSignInCode, sendSignInCode } from './codes';
import { endSession } from './sessions';
import { signInAccount } from './signIn';

/** Sign-up and sign-in behave identically, so that neither reveals whether an account exists. */
function createCodeRoute(url: string): Route {
  return defineRoute({
    method: 'POST',
    url,
    summary: 'Mail a sign-in code',
    access: 'public',
    body: codeRequestSchema,
    response: v.object({ expiresInMinutes: v.number() }),
    status: 202,
    async handle({ context, body, language, request }) {
      await sendSignInCode(context, {
        email: body.email,
        ipAddress: request.ip,
        language,
      });
      return { expiresInMinutes: SIGN_IN_CODE_MINUTES };
    },
  });
}

export const authRoutes: Route[] = [
  createCodeRoute('/auth/signup'),
  createCodeRoute('/auth/login'),
  defineRoute({
    method: 'POST',
    url: '/auth/verify',
    summary: 'Exchange a mailed code for a token',
    access: 'public',
    body: codeVerificationSchema,
    response: signInResponseSchema,
    async handle({ context, body, language }) {
      await consumeSignInCode(context, body);
      const { token, session } = await signInAccount(
        context,
        body.email,
        language,
      );
      const user = hasProfile(session)
        ? await getOwnUser(context, session, session.userId)
        : null;
      return { token, user };
    },
  }),
  defineRoute({
    method: 'POST',
    url: '/auth/logout',
    summary: 'End this token, or every token of the account',
    access: 'account',
    body: signOutSchema,
    handle: ({ context, actor, body }) => endSession(context, actor, body),
  }),
];
