import type { EventScope } from '@contract/eventRequests';
import { isActiveAttendance } from '@contract/eventRules';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import { endAttendances, listAttendances } from './attendances';
import { getDatesInScope, lockEvent, lockUsers } from './locks';
import { notifyHost } from './notify';
import { requireMutableEvent } from './permissions';
import { promoteWaitlist } from './seats';

/** Releases a seat, a request or a waitlist position. Repeating it changes nothing. */
export async function leaveEvent(
  context: Context,
  actor: Actor,
  eventId: string,
  scope: EventScope,
): Promise<void> {
  await context.db.transaction().execute(async transaction => {
    await lockUsers(transaction, [actor.userId]);
    const locked = await lockEvent(transaction, actor, eventId);
    const now = context.clock.now();
    requireMutableEvent(locked.event, now);
    const dates = getDatesInScope(locked, scope, now);
    const attendances = await listAttendances(transaction, dates, actor.userId);
    const active = attendances.filter(({ status }) =>
      isActiveAttendance(status),
    );
    const seated = attendances.filter(({ status }) => status === 'joined');
    await endAttendances(transaction, active, 'left');
    await notifyHost(transaction, context, 'left', dates, seated);
    await promoteWaitlist(transaction, context, dates);
  });
}
