import { sql } from 'kysely';

import type { Transaction } from '../db/database';
import { lockEvents } from './locks';

/** Makes `childId` the host of the events that a parent posted for them. */
export async function transferEventsToChild(
  transaction: Transaction,
  childId: string,
): Promise<void> {
  const events = await lockEvents(
    transaction,
    sql`select id from events where child_id = ${childId}`,
  );
  const eventIds = events.map(event => event.id);
  await transaction
    .updateTable('events')
    .set({ hostId: childId, childId: null })
    .where(sql<boolean>`id = any(${eventIds})`)
    .execute();
  await transaction
    .updateTable('eventListings')
    .set({ hostId: childId })
    .where(sql<boolean>`event_id = any(${eventIds})`)
    .execute();
}
