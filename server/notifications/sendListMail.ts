import { addDuration, DAY_MS } from '@contract/time';
import type { Context } from '../context';
import { acquireAdvisoryLock } from '../db/locks';
import { getTranslator } from '../i18n';
import {
  buildUnsubscribeUrl,
  getMailList,
  SUBSCRIPTION_COLUMNS,
} from './subscriptions';
import type { MailKind } from './tables';

/** Counted by kind, so that a day of messages cannot exhaust the limit for cancellations. */
export const DAILY_MAIL_LIMIT = 10;

interface ListMail {
  readerId: string;
  kind: MailKind;
  /** A reader gets one mail for each value. */
  mailKey: string;
  subject: string;
  text: string;
}

/** Returns false if `mail` was already sent or is over the daily limit. A retry keeps its reservation. */
function reserveMail(
  context: Context,
  { readerId: userId, kind, mailKey }: ListMail,
): Promise<boolean> {
  const now = context.clock.now();
  return context.db.transaction().execute(async transaction => {
    await acquireAdvisoryLock(transaction, `mail:${userId}`);
    const reservations = await transaction
      .selectFrom('notificationMails')
      .select(['mailKey', 'isSent', 'createdAt'])
      .where('userId', '=', userId)
      .where('kind', '=', kind)
      .execute();
    const existing = reservations.find(row => row.mailKey === mailKey);
    if (existing) {
      return !existing.isSent;
    }
    const dayAgo = addDuration(now, -DAY_MS);
    if (
      reservations.filter(row => row.createdAt > dayAgo).length >=
      DAILY_MAIL_LIMIT
    ) {
      return false;
    }
    await transaction
      .insertInto('notificationMails')
      .values({ userId, kind, mailKey, createdAt: now })
      .execute();
    return true;
  });
}

/** Sends `mail` if its reader subscribes to its kind. Rejects if the mail server refuses, so that the job retries. */
export async function sendListMail(
  context: Context,
  mail: ListMail,
): Promise<void> {
  const list = getMailList(mail.kind);
  const account = await context.db
    .selectFrom('users')
    .innerJoin('accounts', 'accounts.id', 'users.accountId')
    .select(['accounts.email', 'accounts.language'])
    .where('users.id', '=', mail.readerId)
    .where('users.suspendedAt', 'is', null)
    .where(SUBSCRIPTION_COLUMNS[list], '=', true)
    .executeTakeFirst();
  if (!account || !(await reserveMail(context, mail))) {
    return;
  }
  const url = `${buildUnsubscribeUrl(context.config, mail.readerId, list)}?lang=${account.language}`;
  const footer = getTranslator(account.language)('notifications.mail.footer');
  await context.mailSender.send({
    to: account.email,
    subject: mail.subject.replace(/[\s\p{Cc}]+/gu, ' '),
    text: `${mail.text}\n\n${footer}\n${url}`,
    headers: {
      'List-Unsubscribe': `<${url}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  });
  await context.db
    .updateTable('notificationMails')
    .set({ isSent: true })
    .where('userId', '=', mail.readerId)
    .where('mailKey', '=', mail.mailKey)
    .execute();
}
