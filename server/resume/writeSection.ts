import { LIMITS } from '@contract/limits';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import { acquireAdvisoryLock } from '../db/locks';
import { ApiError, createNotFoundError } from '../http/errors';
import { flagProfileText } from '../users/flagProfileText';
import { countSectionRows } from './readSection';
import type { Section, SectionWrite } from './section';
import type { SectionTables } from './tables';

/** Runs `applyChange` on the actor's own resume, and rolls it back if `table` ends up over the row limit. */
export function writeSection<Result>(
  context: Context,
  { userId: ownerId }: Actor,
  table: keyof SectionTables,
  applyChange: (write: SectionWrite) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction().execute(async transaction => {
    await acquireAdvisoryLock(transaction, `resume:${ownerId}`);
    const { homeTimeZone } = await transaction
      .selectFrom('users')
      .select('homeTimeZone')
      .where('id', '=', ownerId)
      .forKeyShare()
      .executeTakeFirstOrThrow(createNotFoundError);
    const result = await applyChange({
      transaction,
      ownerId,
      homeTimeZone,
      now: context.clock.now(),
    });
    const limit = LIMITS.resumeSectionRows;
    if ((await countSectionRows(transaction, table, ownerId)) > limit) {
      throw new ApiError(409, 'resume.errors.section_full', {
        values: { limit },
      });
    }
    return result;
  });
}

export function createSectionItem<Input, Item>(
  context: Context,
  actor: Actor,
  section: Section<Input, Item>,
  input: Input,
): Promise<Item> {
  return writeSection(context, actor, section.table, async write => {
    await flagProfileText(
      write.transaction,
      context,
      write.ownerId,
      section.getPublicTexts(input),
    );
    return section.insertItem(write, input);
  });
}

export function updateSectionItem<Input, Item>(
  context: Context,
  actor: Actor,
  section: Section<Input, Item>,
  id: string,
  patch: Partial<Input>,
): Promise<Item> {
  return writeSection(context, actor, section.table, async write => {
    await write.transaction
      .selectFrom(section.table)
      .select('id')
      .where('id', '=', id)
      .where('ownerId', '=', write.ownerId)
      .forUpdate()
      .executeTakeFirstOrThrow(createNotFoundError);
    if (Object.keys(patch).length === 0) {
      throw new ApiError(400, 'resume.errors.empty_patch');
    }
    await flagProfileText(
      write.transaction,
      context,
      write.ownerId,
      section.getPublicTexts(patch),
    );
    return section.updateItem(write, id, patch);
  });
}

export async function deleteSectionItem(
  context: Context,
  actor: Actor,
  table: keyof SectionTables,
  id: string,
): Promise<void> {
  await context.db
    .deleteFrom(table)
    .where('id', '=', id)
    .where('ownerId', '=', actor.userId)
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
}
