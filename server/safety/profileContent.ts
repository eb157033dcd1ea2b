import { sql, type RawBuilder } from 'kysely';

import type { Transaction } from '../db/database';
import { enqueueMediaDeletion } from '../media/deletion';
import type { ContentSnapshot } from './tables';

const NEUTRAL_DISPLAY_NAME = 'Full Nine member';
const MAX_LINES_PER_SECTION = 30;

const RESUME_TEXT_COLUMNS = {
  experiences: ['organization', 'roleOrPosition', 'notes'],
  trainings: ['name', 'notes'],
  games: ['opponent', 'placeName'],
  measurements: ['measuredBy'],
};

function selectColumnArray(columns: string[]): RawBuilder<string[]> {
  return sql<
    string[]
  >`array[${sql.join(columns.map(column => sql.ref(column)))}]`;
}

/** The free text of the profile in the enclosing query's `users` table, one field a line. */
export function selectProfileText(): RawBuilder<string> {
  const sections = Object.entries(RESUME_TEXT_COLUMNS).map(
    ([table, columns]) => sql`array(
      select distinct unnest(${selectColumnArray(columns)}) from ${sql.table(table)}
      where owner_id = users.id limit ${MAX_LINES_PER_SECTION})`,
  );
  return sql<string>`array_to_string(
    array_remove(array[display_name, bio, school] || ${sql.join(sections, sql` || `)}, ''), chr(10))`;
}

/** True if the whole value of one of `columns` is among the lines of `text`. */
function isQuotedIn(text: string, columns: string[]): RawBuilder<boolean> {
  return sql<boolean>`exists (
    select from unnest(${selectColumnArray(columns)}) as field
    where field <> '' and strpos(${`\n${text}\n`}, chr(10) || field || chr(10)) > 0)`;
}

/** Removes the fields, resume rows, public venues and photo that `snapshot` shows, and keeps the rest of the profile. */
export async function removeProfileContent(
  transaction: Transaction,
  userId: string,
  { text, imageKey }: ContentSnapshot,
): Promise<void> {
  const { avatarKey } = await transaction
    .updateTable('users')
    .set({
      displayName: sql`case when ${isQuotedIn(text, ['displayName'])} then ${NEUTRAL_DISPLAY_NAME} else display_name end`,
      bio: sql`case when ${isQuotedIn(text, ['bio'])} then '' else bio end`,
      school: sql`case when ${isQuotedIn(text, ['school'])} then null else school end`,
    })
    .where('id', '=', userId)
    .returning('avatarKey')
    .executeTakeFirstOrThrow();
  if (imageKey && avatarKey) {
    await transaction
      .updateTable('users')
      .set({ avatarKey: null })
      .where('id', '=', userId)
      .execute();
    await enqueueMediaDeletion(transaction, [avatarKey]);
  }
  for (const [table, columns] of Object.entries(RESUME_TEXT_COLUMNS)) {
    await sql`delete from ${sql.table(table)} where owner_id = ${userId} and ${isQuotedIn(text, columns)}`.execute(
      transaction,
    );
  }
  await transaction
    .deleteFrom('venues')
    .where('ownerId', '=', userId)
    .where('isPublic', '=', true)
    .where(isQuotedIn(text, ['name', 'address']))
    .execute();
}
