import type { UserSummary } from '@contract/common';
import type { Context } from '../context';
import { toUserSummary, type UserSummaryRow } from '../users/summary';

/** The host's lists name a person's id `userId`. */
export function toListedUser(
  context: Context,
  row: UserSummaryRow,
): Omit<UserSummary, 'id'> & { userId: string } {
  const { id, ...summary } = toUserSummary(context, row);
  return { userId: id, ...summary };
}
