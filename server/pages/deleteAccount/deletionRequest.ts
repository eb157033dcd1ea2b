import * as v from 'valibot';

import type { CodeVerification } from '@contract/auth';
import { MINUTE_MS } from '@contract/time';
import { deleteAccount } from '../../account/deleteAccount';
import { consumeSignInCode } from '../../auth/codes';
import { isValidSignature, signValue } from '../../auth/secrets';
import type { Context } from '../../context';
import { ApiError } from '../../http/errors';

const SIGNATURE_PURPOSE = 'delete-account';
const CONFIRMATION_LIFETIME_MS = 15 * MINUTE_MS;

export const confirmationSchema = v.object({ confirmationToken: v.string() });

export interface DeletionRequest {
  /** Proves to the last step that the mailed code was right. */
  confirmationToken: string;
  childNames: string[];
}

/** Returns null if the address has no account, which only its verified owner learns. */
export async function verifyDeletionRequest(
  context: Context,
  verification: CodeVerification,
): Promise<DeletionRequest | null> {
  await consumeSignInCode(context, verification);
  const account = await context.db
    .selectFrom('accounts')
    .select('id')
    .where('email', '=', verification.email)
    .executeTakeFirst();
  if (!account) {
    return null;
  }
  const children = await context.db
    .selectFrom('users as child')
    .innerJoin('users as parent', 'parent.id', 'child.managerId')
    .select('child.displayName')
    .where('parent.accountId', '=', account.id)
    .orderBy('child.createdAt')
    .execute();
  const payload = `${account.id}.${context.clock.now().getTime() + CONFIRMATION_LIFETIME_MS}`;
  return {
    confirmationToken: `${payload}.${signValue(context.config, SIGNATURE_PURPOSE, payload)}`,
    childNames: children.map(child => child.displayName),
  };
}

export async function confirmDeletionRequest(
  context: Context,
  confirmationToken: string,
): Promise<void> {
  const [accountId, expiresAtMs, signature = ''] = confirmationToken.split('.');
  const isValid =
    Number(expiresAtMs) > context.clock.now().getTime() &&
    isValidSignature(
      context.config,
      SIGNATURE_PURPOSE,
      `${accountId}.${expiresAtMs}`,
      signature,
    );
  if (!isValid) {
    throw new ApiError(400, 'pages.errors.confirmation_expired');
  }
  await deleteAccount(context, accountId);
}
