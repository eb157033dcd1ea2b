import {
  experienceInputSchema,
  experiencePatchSchema,
  experienceSchema,
  type Experience,
  type ExperienceInput,
} from '@contract/resume';
import { parseInput } from '../http/parseInput';
import type { Section } from './section';

export const experienceSection: Section<ExperienceInput, Experience> = {
  name: 'experience',
  table: 'experiences',
  inputSchema: experienceInputSchema,
  patchSchema: experiencePatchSchema,
  itemSchema: experienceSchema,
  getPublicTexts: input => [
    input.organization,
    input.roleOrPosition,
    input.notes,
  ],

  listItems: (db, { ownerId }, { limit, offset }) =>
    db
      .selectFrom('experiences')
      .selectAll()
      .where('ownerId', '=', ownerId)
      .orderBy('endYear', order => order.desc().nullsFirst())
      .orderBy('startYear', 'desc')
      .orderBy('id')
      .limit(limit)
      .offset(offset)
      .execute(),

  insertItem: ({ transaction, ownerId }, input) =>
    transaction
      .insertInto('experiences')
      .values({ ...input, ownerId })
      .returningAll()
      .executeTakeFirstOrThrow(),

  async updateItem({ transaction }, id, patch) {
    const experience = await transaction
      .updateTable('experiences')
      .set(patch)
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    // The order of the years can be checked only on the whole row.
    parseInput(experienceInputSchema, experience);
    return experience;
  },
};
