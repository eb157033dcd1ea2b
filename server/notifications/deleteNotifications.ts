import type { Transaction } from '../db/database';
import { isSentToAny } from './inboxKey';
import { KINDS_KEPT_WITHOUT_ACTOR } from './records';

/** Deletes what `userIds` received and caused. Call it just before deleting those profiles. */
export async function deleteUserNotifications(
  transaction: Transaction,
  userIds: string[],
): Promise<void> {
  await transaction
    .deleteFrom('notifications')
    .where(isSentToAny(userIds))
    .execute();
  await transaction
    .deleteFrom('notifications')
    .where(eb => eb('actorId', '=', eb.fn.any(eb.val(userIds))))
    // Naming the alerts, which have no actor, skips their partition.
    .where('kind', 'not in', ['nearby_event', ...KINDS_KEPT_WITHOUT_ACTOR])
    .execute();
}

/** For an event that a moderator removes, whose title must not stay in the lists of everyone nearby. */
export async function deleteNearbyAlerts(
  transaction: Transaction,
  eventIds: string[],
): Promise<void> {
  await transaction
    .deleteFrom('notifications')
    .where('kind', '=', 'nearby_event')
    .where(eb => eb('targetId', '=', eb.fn.any(eb.val(eventIds))))
    .execute();
}
