import type { Language } from '@contract/enums';
import type { Context } from '../context';
import { ApiError } from '../http/errors';
import type { Session } from './actor';
import { hashEmail } from './secrets';
import { createSession, findSession } from './sessions';

interface SignInResult {
  token: string;
  session: Session;
}

async function assertNotSuspended(
  context: Context,
  email: string,
): Promise<void> {
  const suspension = await context.db
    .selectFrom('suspendedAddresses')
    .select('emailHash')
    .where('emailHash', '=', hashEmail(context.config, email))
    .executeTakeFirst();
  if (suspension) {
    throw new ApiError(403, 'auth.errors.suspended', {
      values: { contactEmail: context.config.contactEmail },
    });
  }
}

/** Starts a session for `email`, whose ownership the caller has verified. Creates the account on first use. */
export async function signInAccount(
  context: Context,
  email: string,
  language: Language,
): Promise<SignInResult> {
  await assertNotSuspended(context, email);
  const token = await context.db.transaction().execute(async transaction => {
    const account = await transaction
      .insertInto('accounts')
      .values({ email, language, createdAt: context.clock.now() })
      .onConflict(conflict =>
        conflict.column('email').doUpdateSet({ language }),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    const user = await transaction
      .selectFrom('users')
      .select('id')
      .where('accountId', '=', account.id)
      .executeTakeFirst();
    return createSession(transaction, context, {
      accountId: account.id,
      userId: user?.id ?? null,
    });
  });
  const session = await findSession(context, token, language);
  if (!session) {
    throw new ApiError(401, 'auth.errors.unauthorized');
  }
  return { token, session };
}
