import type { TFunction } from 'i18next';
import { sql } from 'kysely';

import { groupBy } from '@contract/groupBy';
import { addDuration, DAY_MS } from '@contract/time';
import { canViewEvent, selectFamilyIds } from '../../access';
import type { Context } from '../../context';
import {
  buildCalendarEntry,
  CALENDAR_COLUMNS,
  formatCalendarFile,
  type CalendarEntry,
} from '../../events/calendarFile';
import { selectFamilyEvents } from '../../events/scheduleEntries';
import { createNotFoundError } from '../../http/errors';
import { getTranslator } from '../../i18n';
import { describeGameStart, GAME_DURATION_MS } from '../../resume/gameRows';

const HISTORY_MS = 90 * DAY_MS;

interface FeedScope {
  /** The account holder's profile. */
  userId: string;
  now: Date;
  t: TFunction;
}

/** "Cancelled: Anika, Rohan: Summer camp" */
function joinTitleParts(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(': ');
}

async function listEventEntries(
  context: Context,
  { userId, now, t }: FeedScope,
): Promise<CalendarEntry[]> {
  const links = await context.preparedDb
    .selectFrom(selectFamilyEvents(userId))
    .innerJoin('users as host', 'host.id', 'events.hostId')
    .select(CALENDAR_COLUMNS.map(column => `events.${column}` as const))
    .select([
      'relation',
      sql<string | null>`case when user_id <> ${userId}
        then (select display_name from users where users.id = user_id) end`.as(
        'childName',
      ),
    ])
    .where('events.endAt', '>', addDuration(now, -HISTORY_MS))
    .where(canViewEvent({ userId }, 'host'))
    .orderBy('events.startAt')
    .orderBy('childName')
    .execute();
  return [...groupBy(links, link => link.id).values()].map(eventLinks => {
    const [event] = eventLinks;
    const entry = buildCalendarEntry(event);
    const isTentative =
      !event.cancelledAt &&
      eventLinks.every(
        ({ relation }) => relation === 'pending' || relation === 'waitlisted',
      );
    return {
      ...entry,
      status: isTentative ? 'TENTATIVE' : entry.status,
      // The title repeats the status, which some calendar apps do not show.
      summary: joinTitleParts(
        event.cancelledAt && t('sharing.event.cancelled'),
        isTentative && t('sharing.feed.unconfirmed'),
        eventLinks.flatMap(link => link.childName ?? []).join(', '),
        event.title,
      ),
    };
  });
}

async function listGameEntries(
  context: Context,
  { userId, now, t }: FeedScope,
): Promise<CalendarEntry[]> {
  const games = await context.preparedDb
    .selectFrom('games')
    .innerJoin('users', 'users.id', 'games.ownerId')
    .select([
      'games.id',
      'ownerId',
      'opponent',
      'startAt',
      'hasTime',
      'timeZone',
      'placeName',
      'homeAway',
      'users.displayName',
    ])
    .where('ownerId', '=', sql<string>`any(${selectFamilyIds(userId)})`)
    .where('dayEndAt', '>', addDuration(now, -HISTORY_MS))
    .orderBy('startAt')
    .execute();
  return games.map(game => ({
    id: game.id,
    start: game.hasTime ? game.startAt : new Date(describeGameStart(game).date),
    end: game.hasTime ? addDuration(game.startAt, GAME_DURATION_MS) : null,
    location: game.placeName,
    summary: joinTitleParts(
      game.ownerId !== userId && game.displayName,
      t(
        game.homeAway === 'away'
          ? 'sharing.feed.awayGame'
          : 'sharing.feed.game',
        { opponent: game.opponent },
      ),
    ),
  }));
}

/** Reads the family at each request, so a teen's entries leave the feed when the link to the guardian ends. */
export async function renderCalendarFeed(
  context: Context,
  token: string,
): Promise<string> {
  const { userId, language } = await context.db
    .selectFrom('calendarFeeds')
    .innerJoin('accounts', 'accounts.id', 'calendarFeeds.accountId')
    .innerJoin('users', 'users.accountId', 'accounts.id')
    .select(['users.id as userId', 'accounts.language'])
    .where('token', '=', token)
    .where('suspendedAt', 'is', null)
    .executeTakeFirstOrThrow(createNotFoundError);
  const scope = {
    userId,
    now: context.clock.now(),
    t: getTranslator(language),
  };
  const entries = await Promise.all([
    listEventEntries(context, scope),
    listGameEntries(context, scope),
  ]);
  return formatCalendarFile(
    entries.flat(),
    scope.now,
    scope.t('pages.appName'),
  );
}
