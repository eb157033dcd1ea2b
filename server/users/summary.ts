import { sql, type RawBuilder } from 'kysely';

import type { UserSummary } from '@contract/common';
import type { Context } from '../context';
import { signMediaUrl } from '../media/signedUrls';

export type UserSummaryRow = Omit<UserSummary, 'avatarUrl'> & {
  avatarKey: string | null;
};

/** Selects a `UserSummaryRow` in a query that has the `users` table. */
export const USER_SUMMARY_COLUMNS = [
  'users.id',
  'users.displayName',
  'users.role',
  'users.color',
  'users.avatarKey',
] as const;

/**
 * Subquery for the `UserSummaryRow` of the user in `userIdColumn`, as in
 * `.select(selectUserSummary('events.hostId').as('host'))`. Null if that column is.
 */
export function selectUserSummary(
  userIdColumn: string,
): RawBuilder<UserSummaryRow> {
  return sql<UserSummaryRow>`(
    select json_build_object(
      'id', summary.id, 'displayName', summary.display_name, 'role', summary.role,
      'color', summary.color, 'avatarKey', summary.avatar_key)
    from users as summary where summary.id = ${sql.ref(userIdColumn)})`;
}

export function toUserSummary(
  context: Context,
  { id, displayName, role, color, avatarKey }: UserSummaryRow,
): UserSummary {
  const avatarUrl = avatarKey && signMediaUrl(context, avatarKey);
  return { id, displayName, role, color, avatarUrl };
}
