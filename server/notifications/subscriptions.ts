import { isValidSignature, signValue } from '../auth/secrets';
import type { ServerConfig } from '../config';
import type { Context } from '../context';
import { createNotFoundError } from '../http/errors';
import type { MailKind } from './tables';

const SIGNATURE_PURPOSE = 'unsubscribe';

export const MAIL_LISTS = ['urgent', 'nearby'] as const;
type MailList = (typeof MAIL_LISTS)[number];

/** The column of `users` that subscribes an account holder to each list. */
export const SUBSCRIPTION_COLUMNS = {
  urgent: 'mailUrgent',
  nearby: 'mailNearby',
} as const;

interface UnsubscribeLink {
  userId: string;
  list: MailList;
  signature: string;
}

export function getMailList(kind: MailKind): MailList {
  return kind === 'nearby_event' ? 'nearby' : 'urgent';
}

export function buildUnsubscribeUrl(
  config: ServerConfig,
  userId: string,
  list: MailList,
): string {
  const signature = signValue(config, SIGNATURE_PURPOSE, `${userId}:${list}`);
  return `${config.publicUrl}/unsubscribe/${userId}/${list}/${signature}`;
}

/** Throws a 404 unless this server signed `link`. */
export function verifyUnsubscribeLink(
  config: ServerConfig,
  { userId, list, signature }: UnsubscribeLink,
): void {
  if (
    !isValidSignature(config, SIGNATURE_PURPOSE, `${userId}:${list}`, signature)
  ) {
    throw createNotFoundError();
  }
}

export async function unsubscribeUser(
  context: Context,
  link: UnsubscribeLink,
): Promise<void> {
  verifyUnsubscribeLink(context.config, link);
  await context.db
    .updateTable('users')
    .set(SUBSCRIPTION_COLUMNS[link.list], false)
    .where('id', '=', link.userId)
    .execute();
}
