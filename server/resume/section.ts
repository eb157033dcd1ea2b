import type { GenericSchema } from 'valibot';

import type { ResumeSectionName } from '@contract/resume';
import type { Database, Transaction } from '../db/database';
import type { SectionTables } from './tables';

/** Whose rows are read, and how much of them the reader may see. */
export interface SectionView {
  ownerId: string;
  canViewPrivateDetails: boolean;
  now: Date;
}

interface RowRange {
  limit: number;
  offset: number;
}

/** A transaction that holds the lock on the owner's resume. */
export interface SectionWrite {
  transaction: Transaction;
  ownerId: string;
  homeTimeZone: string;
  now: Date;
}

/** The schemas and queries of one resume section. Its callers check access. */
export interface Section<Input, Item> {
  name: ResumeSectionName;
  table: keyof SectionTables;
  inputSchema: GenericSchema<unknown, Input>;
  patchSchema: GenericSchema<unknown, Partial<Input>>;
  itemSchema: GenericSchema<unknown, Item>;
  getPublicTexts(input: Partial<Input>): (string | undefined)[];
  listItems(db: Database, view: SectionView, range: RowRange): Promise<Item[]>;
  insertItem(write: SectionWrite, input: Input): Promise<Item>;
  /** `id` is a row of the owner, and `patch` is not empty. */
  updateItem(
    write: SectionWrite,
    id: string,
    patch: Partial<Input>,
  ): Promise<Item>;
}
