import type { Server } from '../../server/app';
import { signInAccount } from '../../server/auth/signIn';
import { DEMO_ACCOUNTS, getDemoEmail } from './roster';

/** Lets the side panel sign in to a demo account without using up its mailed codes. */
export function registerDemoSignInRoute({ app, context }: Server): void {
  app.post<{ Params: { accountKey: string } }>(
    '/dev/sign-in/:accountKey',
    async ({ params }, reply) => {
      if (!Object.hasOwn(DEMO_ACCOUNTS, params.accountKey)) {
        return reply.callNotFound();
      }
      const { token, session } = await signInAccount(
        context,
        getDemoEmail(params.accountKey),
        'en',
      );
      return { token, userId: session.userId };
    },
  );
}
