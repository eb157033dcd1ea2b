import { sql, type RawBuilder } from 'kysely';

import type { UserIdOperand } from '../access';

/** Condition on `notifications` for the rows of one user. A test of `user_id` alone could not use the primary key. */
export function isSentTo(userId: UserIdOperand): RawBuilder<boolean> {
  return sql<boolean>`(notifications.user_id = ${userId} and notifications.inbox_cell = (
    select addressee.inbox_cell from users as addressee where addressee.id = ${userId}))`;
}

/** Like `isSentTo`, for the few profiles of one account. */
export function isSentToAny(
  userIds: string[] | RawBuilder<string[]>,
): RawBuilder<boolean> {
  return sql<boolean>`(notifications.user_id = any(${userIds}) and notifications.inbox_cell = any(array(
    select addressee.inbox_cell from users as addressee where addressee.id = any(${userIds}))))`;
}
