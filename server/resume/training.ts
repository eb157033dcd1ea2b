import {
  trainingInputSchema,
  trainingPatchSchema,
  trainingSchema,
  type Training,
  type TrainingInput,
} from '@contract/resume';
import type { Section } from './section';

export const trainingSection: Section<TrainingInput, Training> = {
  name: 'training',
  table: 'trainings',
  inputSchema: trainingInputSchema,
  patchSchema: trainingPatchSchema,
  itemSchema: trainingSchema,
  getPublicTexts: input => [input.name, input.notes],

  listItems: (db, { ownerId }, { limit, offset }) =>
    db
      .selectFrom('trainings')
      .selectAll()
      .where('ownerId', '=', ownerId)
      .orderBy('year', 'desc')
      .orderBy('name')
      .orderBy('id')
      .limit(limit)
      .offset(offset)
      .execute(),

  insertItem: ({ transaction, ownerId }, input) =>
    transaction
      .insertInto('trainings')
      .values({ ...input, ownerId })
      .returningAll()
      .executeTakeFirstOrThrow(),

  updateItem: ({ transaction }, id, patch) =>
    transaction
      .updateTable('trainings')
      .set(patch)
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(),
};
