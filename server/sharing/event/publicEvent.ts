import type { SelectQueryBuilder } from 'kysely';

import { isPublicEvent } from '../../access';
import type { Context } from '../../context';
import type { Tables } from '../../db/tables';
import type { EventRow } from '../../events/tables';
import { createNotFoundError } from '../../http/errors';

export interface PublicEvent extends EventRow {
  hostName: string;
  url: string;
}

function getEventPageUrl(context: Context, eventId: string): string {
  return `${context.config.publicUrl}/e/${eventId}`;
}

function selectPublicEvent(
  context: Context,
  eventId: string,
): SelectQueryBuilder<Tables, 'events' | 'users', {}> {
  return context.preparedDb
    .selectFrom('events')
    .innerJoin('users', 'users.id', 'events.hostId')
    .where('events.id', '=', eventId)
    .where(isPublicEvent('users', context.clock.now()));
}

export async function findEventPageUrl(
  context: Context,
  eventId: string,
): Promise<string | null> {
  const event = await selectPublicEvent(context, eventId)
    .select('events.id')
    .executeTakeFirst();
  return event ? getEventPageUrl(context, eventId) : null;
}

export async function getPublicEvent(
  context: Context,
  eventId: string,
): Promise<PublicEvent> {
  const event = await selectPublicEvent(context, eventId)
    .selectAll('events')
    .select('users.displayName as hostName')
    .executeTakeFirstOrThrow(createNotFoundError);
  return { ...event, url: getEventPageUrl(context, eventId) };
}
