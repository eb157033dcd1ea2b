import { randomInt } from 'node:crypto';

import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_MINUTES,
  type CodeVerification,
} from '@contract/auth';
import type { Language } from '@contract/enums';
import { addDuration, DAY_MS, MINUTE_MS } from '@contract/time';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { acquireAdvisoryLock } from '../db/locks';
import { ApiError } from '../http/errors';
import { getTranslator } from '../i18n';
import { hashEmail, signValue } from './secrets';

const MAX_CODE_ATTEMPTS = 5;

const CODE_RATE_LIMITS = [
  {
    column: 'emailHash',
    limit: 20,
    windowMs: DAY_MS,
    messageKey: 'auth.errors.too_many_codes_today',
  },
  {
    column: 'emailHash',
    limit: 5,
    windowMs: 15 * MINUTE_MS,
    messageKey: 'auth.errors.too_many_codes',
  },
  // Lets 300 people on one network ask three times each.
  {
    column: 'ipHash',
    limit: 900,
    windowMs: 10 * MINUTE_MS,
    messageKey: 'auth.errors.too_many_codes_from_network',
  },
] as const;

interface CodeRecipient {
  email: string;
  ipAddress: string;
  language: Language;
}

interface NewCode {
  emailHash: string;
  ipHash: string;
  codeHash: string;
  createdAt: Date;
}

function hashCode(context: Context, { email, code }: CodeVerification): string {
  return signValue(context.config, 'sign-in-code', `${email}:${code}`);
}

async function enforceRateLimits(
  transaction: Transaction,
  newCode: NewCode,
): Promise<void> {
  for (const { column, limit, windowMs, messageKey } of CODE_RATE_LIMITS) {
    const { codeCount } = await transaction
      .selectFrom('signInCodes')
      .select(eb => eb.fn.countAll().as('codeCount'))
      .where(column, '=', newCode[column])
      .where('createdAt', '>', addDuration(newCode.createdAt, -windowMs))
      .executeTakeFirstOrThrow();
    if (Number(codeCount) >= limit) {
      throw new ApiError(429, messageKey, { values: { limit } });
    }
  }
}

function storeCode(
  context: Context,
  newCode: NewCode,
): Promise<{ id: string }> {
  return context.db.transaction().execute(async transaction => {
    await acquireAdvisoryLock(transaction, `sign-in:${newCode.emailHash}`);
    await enforceRateLimits(transaction, newCode);
    return transaction
      .insertInto('signInCodes')
      .values(newCode)
      .returning('id')
      .executeTakeFirstOrThrow();
  });
}

/** Sends the mail directly, not by a job, so that the plain code is never stored. */
export async function sendSignInCode(
  context: Context,
  { email, ipAddress, language }: CodeRecipient,
): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
  const { id } = await storeCode(context, {
    emailHash: hashEmail(context.config, email),
    ipHash: signValue(context.config, 'ip-address', ipAddress),
    codeHash: hashCode(context, { email, code }),
    createdAt: context.clock.now(),
  });
  const t = getTranslator(language);
  try {
    await context.mailSender.send({
      to: email,
      subject: t('auth.codeMail.subject'),
      text: t('auth.codeMail.text', { code, minutes: SIGN_IN_CODE_MINUTES }),
    });
  } catch (error) {
    context.logger.error({ err: error }, 'sign-in code mail failed');
    // An undelivered code must not count toward the limits or supersede a delivered one.
    await context.db
      .deleteFrom('signInCodes')
      .where('id', '=', id)
      .where('attemptCount', '=', 0)
      .execute();
    throw new ApiError(503, 'auth.errors.mail_unavailable');
  }
}

/** Counts one attempt against the newest code for `email`. Throws a 400 unless `code` matches it. */
export async function consumeSignInCode(
  context: Context,
  verification: CodeVerification,
): Promise<void> {
  const newestCodeId = context.db
    .selectFrom('signInCodes')
    .select('id')
    .where('emailHash', '=', hashEmail(context.config, verification.email))
    .orderBy('id', 'desc')
    .limit(1);
  const attempt = await context.db
    .updateTable('signInCodes')
    .set(eb => ({
      attemptCount: eb('attemptCount', '+', 1),
      isUsed: eb(
        'codeHash',
        '=',
        hashCode(context, verification),
      ).$castTo<boolean>(),
    }))
    .where('id', '=', newestCodeId)
    .where('isUsed', '=', false)
    .where('attemptCount', '<', MAX_CODE_ATTEMPTS)
    .where(
      'createdAt',
      '>',
      addDuration(context.clock.now(), -SIGN_IN_CODE_MINUTES * MINUTE_MS),
    )
    .returning('isUsed')
    .executeTakeFirst();
  if (!attempt) {
    throw new ApiError(400, 'auth.errors.code_expired', { field: 'code' });
  }
  if (!attempt.isUsed) {
    throw new ApiError(400, 'auth.errors.wrong_code', { field: 'code' });
  }
}
