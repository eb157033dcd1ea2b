import type { CalendarFeed } from '@contract/sharing';
import type { Session } from '../../auth/actor';
import { generateToken } from '../../auth/secrets';
import type { Context } from '../../context';

/** A feed belongs to the account, whichever of its profiles the session acts as. */
export async function getCalendarFeed(
  context: Context,
  { accountId }: Session,
): Promise<CalendarFeed> {
  const feed = await context.db
    .selectFrom('calendarFeeds')
    .select('token')
    .where('accountId', '=', accountId)
    .executeTakeFirst();
  return {
    url: feed
      ? `${context.config.publicUrl}/calendar/${feed.token}/full-nine.ics`
      : null,
  };
}

/** Keeps the URL of an existing feed. */
export async function createCalendarFeed(
  context: Context,
  session: Session,
): Promise<CalendarFeed> {
  await context.db
    .insertInto('calendarFeeds')
    .values({
      accountId: session.accountId,
      token: generateToken(),
      createdAt: context.clock.now(),
    })
    .onConflict(conflict => conflict.column('accountId').doNothing())
    .execute();
  return getCalendarFeed(context, session);
}

export async function revokeCalendarFeed(
  context: Context,
  { accountId }: Session,
): Promise<void> {
  await context.db
    .deleteFrom('calendarFeeds')
    .where('accountId', '=', accountId)
    .execute();
}
