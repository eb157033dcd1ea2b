import { sql, type RawBuilder } from 'kysely';

import { expandAbbreviation } from './searchKeys';

const TYPO_KEY_LENGTHS = { min: 4, max: 30 };
const LAST_CODE_POINT = '\u{10FFFF}';
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

type KeyTable = 'regions' | 'towns' | 'townAliases';

/**
 * Query for the strings that are one deletion, transposition, substitution or insertion
 * away from `key`. It skips the edits after a head that starts no key of `tables`.
 */
function selectTypoVariants(
  key: string,
  tables: KeyTable[],
): RawBuilder<unknown> {
  const headTests = tables.map(
    table =>
      sql`starts_with((select min(search_key) from ${sql.table(table)} where search_key >= head), head)`,
  );
  return sql`
    select variant
    from (
        select left(${key}, length) as head, substr(${key}, length + 1) as tail
        from generate_series(0, char_length(${key})) as length offset 0) as split,
      lateral (
        select head || substr(tail, 2)
        union all
        select head || reverse(left(tail, 2)) || substr(tail, 3)
        union all
        select head || letter || rest
        from unnest(array[substr(tail, 2), tail]) as rest, string_to_table(${ALPHABET}, null) as letter
      ) as edit (variant)
    where (${sql.join(headTests, sql` or `)}) and variant <> ${key}`;
}

/** Subquery of the ranges of `search_key` in `tables` that `words` may mean. */
export function selectKeyRanges(
  words: string[],
  tables: KeyTable[],
): RawBuilder<unknown> {
  const key = words.map(expandAbbreviation).join('');
  // The last word may be unfinished: "st" also starts "Stockton".
  const unfinishedKey =
    words.slice(0, -1).map(expandAbbreviation).join('') + words.at(-1);
  const prefixRanges = sql`
    select prefix collate "C" as low, (prefix || ${LAST_CODE_POINT}) collate "C" as high, false as is_typo
    from unnest(${[...new Set([key, unfinishedKey])]}::text[]) as prefix`;
  if (key.length < TYPO_KEY_LENGTHS.min || key.length > TYPO_KEY_LENGTHS.max) {
    return sql`(${prefixRanges})`;
  }
  const keyQueries = tables.map(
    table => sql`select search_key from ${sql.table(table)}`,
  );
  return sql`(${prefixRanges}
    union
    select search_key, search_key, true
    from (select array(${selectTypoVariants(key, tables)}) as variants offset 0) as typos,
      lateral (
        select * from (${sql.join(keyQueries, sql` union all `)}) as keys
        where search_key = any(variants) offset 0) as matches)`;
}
