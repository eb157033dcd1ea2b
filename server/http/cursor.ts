import * as v from 'valibot';

import { idSchema, type Page } from '@contract/common';
import { ApiError } from './errors';

const MAX_TIMESTAMP_MS = Date.UTC(9999, 0);

type SortKey = (string | number)[];

/** For a `Date` that a sort key holds as `getTime()`. */
const cursorTimeSchema = v.pipe(
  v.number(),
  v.minValue(0),
  v.maxValue(MAX_TIMESTAMP_MS),
  v.transform(timestamp => new Date(timestamp)),
);

export const timeSortKeySchema = v.tuple([cursorTimeSchema, idSchema]);

export const numberSortKeySchema = v.tuple([
  v.pipe(v.number(), v.finite()),
  idSchema,
]);

/** Returns the sort key in `cursor`, or undefined on the first page. Refuses a forged cursor with a 400. */
export function decodeCursor<Key>(
  cursor: string | undefined,
  sortKeySchema: v.GenericSchema<unknown, Key>,
): Key | undefined {
  if (!cursor) {
    return undefined;
  }
  const json = Buffer.from(cursor, 'base64url').toString();
  const result = v.safeParse(
    v.pipe(v.string(), v.parseJson(), sortKeySchema),
    json,
  );
  if (!result.success) {
    throw new ApiError(400, 'http.errors.invalid_cursor', { field: 'cursor' });
  }
  return result.output;
}

/** `rows` is the result of a query for `limit + 1` rows; the extra row signals a next page. */
export function buildPage<Row, Item>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => SortKey,
  toItem: (row: Row) => Item,
): Page<Item> {
  const nextCursor =
    rows.length > limit
      ? Buffer.from(JSON.stringify(getSortKey(rows[limit - 1]))).toString(
          'base64url',
        )
      : null;
  return { items: rows.slice(0, limit).map(toItem), nextCursor };
}
