import * as v from 'valibot';

import { createIntegerSchema, type Page } from '@contract/common';
import { LIMITS } from '@contract/limits';
import type { SectionQuery } from '@contract/resume';
import { requireProfileAccess } from '../access';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { buildPage, decodeCursor } from '../http/cursor';
import type { Section } from './section';
import type { SectionTables } from './tables';

/** Sections are small, and a sort key in the cursor would reveal the hidden hour of a game. */
const offsetCursorSchema = v.tuple([
  createIntegerSchema(0, LIMITS.resumeSectionRows),
]);

export async function countSectionRows(
  db: Database,
  table: keyof SectionTables,
  ownerId: string,
): Promise<number> {
  const { rowCount } = await db
    .selectFrom(table)
    .select(eb => eb.fn.countAll().as('rowCount'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  return Number(rowCount);
}

export async function listSectionItems<Input, Item>(
  context: Context,
  actor: Actor,
  section: Section<Input, Item>,
  { ownerId = actor.userId, cursor, limit }: SectionQuery,
): Promise<Page<Item>> {
  const { canViewPrivateDetails } = await requireProfileAccess(
    context,
    actor,
    ownerId,
  );
  const [offset] = decodeCursor(cursor, offsetCursorSchema) ?? [0];
  const items = await section.listItems(
    context.preparedDb,
    { ownerId, canViewPrivateDetails, now: context.clock.now() },
    { limit: limit + 1, offset },
  );
  return buildPage(
    items,
    limit,
    () => [offset + limit],
    item => item,
  );
}
