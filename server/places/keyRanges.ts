import { sql, type RawBuilder } from 'kysely';

import { expandAbbreviation } from './searchKeys';

const TYPO_KEY_LENGTHS = { min: 4, max: 30 };
const LAST_CODE_POINT = '\u{10FFFF}';
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

type KeyTable = 'regions' | 'towns' | 'townAliases';

/** Whether the indexed expression `column` starts with `prefix` in any row of `tables`. */
function hasPrefix(
  tables: KeyTable[],
  column: RawBuilder<unknown>,
  prefix: RawBuilder<unknown>,
): RawBuilder<boolean> {
  const tests = tables.map(
    table =>
      sql`starts_with((select min(${column}) from ${sql.table(table)} where ${column} >= ${prefix}), ${prefix})`,
  );
  return sql`(${sql.join(tests, sql` or `)})`;
}

/**
 * Query for the strings that are one deletion, transposition, substitution or insertion away from
 * `key`. It tries an edit only if the letters before it start a key of `tables`, and those after it end one.
 */
function selectTypoVariants(
  key: RawBuilder<unknown>,
  tables: KeyTable[],
): RawBuilder<unknown> {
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
    where variant <> ${key} and ${hasPrefix(tables, sql`search_key`, sql`head`)}
      and ${hasPrefix(tables, sql`reverse(search_key)`, sql`reverse(substr(tail, 3))`)}`;
}

/** Subquery of the ranges of `search_key` in `tables` that each of `phrases`, a list of words, may mean. */
export function selectKeyRanges(
  phrases: string[][],
  tables: KeyTable[],
): RawBuilder<unknown> {
  const keys = phrases.map(words => words.map(expandAbbreviation).join(''));
  // The last word may be unfinished: "st" also starts "Stockton".
  const unfinishedKeys = phrases.map(
    words => words.slice(0, -1).map(expandAbbreviation).join('') + words.at(-1),
  );
  return sql`(
    select ordinality::integer - 1 as phrase_index, key_range.*
    from unnest(${keys}::text[], ${unfinishedKeys}::text[]) with ordinality as phrase (key, unfinished_key),
      lateral (
        select prefix collate "C" as low, (prefix || ${LAST_CODE_POINT}) collate "C" as high, false as is_typo
        from unnest(array[key, unfinished_key]) as prefix
        union
        select variant, variant, true from (${selectTypoVariants(sql`key`, tables)}) as variants
        where char_length(key) between ${TYPO_KEY_LENGTHS.min} and ${TYPO_KEY_LENGTHS.max}
      ) as key_range)`;
}
