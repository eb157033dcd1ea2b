import { sql } from 'kysely';
import moment from 'moment-timezone';

import type { Training, TrainingSuggestion } from '@contract/resume';
import { isAvailableTo } from '../access';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { createNotFoundError } from '../http/errors';
import type { SectionWrite } from './section';
import { trainingSection } from './training';
import { writeSection } from './writeSection';

/** Lists the ended camps and classes that `ownerId` attended, latest first. A series counts once. */
export async function listTrainingSuggestions(
  db: Database,
  ownerId: string,
  now: Date,
): Promise<TrainingSuggestion[]> {
  const suggestionId = sql<string>`coalesce(events.series_id, events.id)`;
  const attendedEvents = db
    .selectFrom('attendances')
    .innerJoin('events', 'events.id', 'attendances.eventId')
    .innerJoin('users as host', 'host.id', 'events.hostId')
    .distinctOn(suggestionId)
    .select([
      suggestionId.as('id'),
      'events.type',
      'events.title',
      'events.startAt',
      'events.timeZone',
      'host.displayName as hostName',
    ])
    .where('attendances.userId', '=', ownerId)
    .where('attendances.status', '=', 'joined')
    .where('events.type', 'in', ['camp', 'class'])
    .where('events.endAt', '<', now)
    .where('events.cancelledAt', 'is', null)
    .where(isAvailableTo({ userId: ownerId }, 'host'))
    .where(
      suggestionId,
      'not in',
      db
        .selectFrom('closedTrainingSuggestions')
        .select('suggestionId')
        .where('ownerId', '=', ownerId),
    )
    .orderBy(suggestionId)
    .orderBy('events.startAt', 'desc');
  const events = await db
    .selectFrom(attendedEvents.as('attended'))
    .selectAll()
    .orderBy('startAt', 'desc')
    .execute();
  return events.map(({ id, type, title, hostName, startAt, timeZone }) => {
    const year = moment.tz(startAt, timeZone).year();
    return type === 'camp'
      ? { id, year, kind: 'camp', name: title, notes: hostName }
      : { id, year, kind: 'instructor', name: hostName, notes: title };
  });
}

async function closeSuggestion(
  { transaction, ownerId, now }: SectionWrite,
  suggestionId: string,
): Promise<TrainingSuggestion> {
  const suggestions = await listTrainingSuggestions(transaction, ownerId, now);
  const suggestion = suggestions.find(({ id }) => id === suggestionId);
  if (!suggestion) {
    throw createNotFoundError();
  }
  await transaction
    .insertInto('closedTrainingSuggestions')
    .values({ ownerId, suggestionId })
    .execute();
  return suggestion;
}

export function acceptTrainingSuggestion(
  context: Context,
  actor: Actor,
  suggestionId: string,
): Promise<Training> {
  return writeSection(context, actor, 'trainings', async write => {
    const { kind, name, year, notes } = await closeSuggestion(
      write,
      suggestionId,
    );
    return trainingSection.insertItem(write, { kind, name, year, notes });
  });
}

export async function dismissTrainingSuggestion(
  context: Context,
  actor: Actor,
  suggestionId: string,
): Promise<void> {
  await writeSection(context, actor, 'trainings', write =>
    closeSuggestion(write, suggestionId),
  );
}
