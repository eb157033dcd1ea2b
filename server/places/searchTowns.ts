import { sql, type RawBuilder } from 'kysely';

import type { Point } from '@contract/geo';
import type { Place } from '@contract/places';
import type { Database } from '../db/database';
import { buildRowDistanceKm } from './degreeGrid';
import { selectKeyRanges } from './keyRanges';
import { splitWords } from './searchKeys';

/** One point of score is worth a tenfold population. */
const SCORES = {
  exactName: 2,
  alias: 1.2,
  typo: -3,
  regionPrefix: 1,
  exactRegion: 3,
};
/** A corrected spelling is offered only if it scores this close to the best result. */
const MAX_TYPO_SCORE_GAP = 1.5;
const MAX_REGION_WORDS = 6;
/** A prefix this short matches thousands of towns, so small distant ones are skipped. */
const SHORT_PREFIX = { maxLength: 3, minPopulation: 50_000, maxDegrees: 3 };

interface TownMatch extends Place {
  score: number;
  isTypo: boolean;
}

interface RegionMatch {
  phraseIndex: number;
  code: string;
  score: number;
}

async function findRegions(
  db: Database,
  phrases: string[][],
): Promise<RegionMatch[]> {
  const { rows } = await sql<RegionMatch>`
    select phrase_index, code, max(case
      when is_typo then 0
      when search_key = low then ${sql.lit(SCORES.exactRegion)}
      else ${sql.lit(SCORES.regionPrefix)} end) as score
    from ${selectKeyRanges(phrases, ['regions'])} as ranges,
      lateral (select * from regions where search_key between low and high offset 0) as region
    group by phrase_index, code`.execute(db);
  return rows;
}

/** The US, Canada and the largest cities get a bonus, and distance from `origin` costs points. */
function buildProximityScore(origin: Point | undefined): RawBuilder<number> {
  const countryScore = sql`case
    when starts_with(region_code, 'US') then 1.5
    when starts_with(region_code, 'CA') or population >= 1000000 then 1
    else 0 end::float8`;
  return origin
    ? sql`${countryScore} - 1.5 * log(${buildRowDistanceKm('town', origin)} + 30)`
    : sql`${countryScore}`;
}

function isRankingCandidate(
  words: string[],
  origin: Point | undefined,
): RawBuilder<boolean> {
  if (words.join('').length > SHORT_PREFIX.maxLength) {
    return sql`true`;
  }
  const isNear = origin
    ? sql`greatest(abs(lat - ${origin.lat}), abs(lng - ${origin.lng})) < ${sql.lit(SHORT_PREFIX.maxDegrees)}`
    : sql`starts_with(region_code, 'US')`;
  return sql`(population >= ${sql.lit(SHORT_PREFIX.minPopulation)} or ${isNear} or search_key = low)`;
}

/** `offset 0` keeps each lateral subquery an index scan of one range. */
async function findTowns(
  db: Database,
  words: string[],
  regions: RegionMatch[] | undefined,
  origin: Point | undefined,
  limit: number,
): Promise<TownMatch[]> {
  const scoresByCode = JSON.stringify(
    Object.fromEntries((regions ?? []).map(({ code, score }) => [code, score])),
  );
  const regionScore = regions
    ? sql`greatest(
        (${scoresByCode}::jsonb -> region_code)::float8,
        (${scoresByCode}::jsonb -> left(region_code, 2))::float8)`
    : sql`0`;
  const { rows } = await sql<TownMatch>`
    select name, lat, lng, is_typo,
      match_score + ${regionScore} + log(population + 300) + ${buildProximityScore(origin)} as score
    from ${selectKeyRanges([words], ['towns', 'townAliases'])} as ranges,
      lateral (
        select towns.*, case
          when is_typo then ${sql.lit(SCORES.typo)}
          when search_key = low then ${sql.lit(SCORES.exactName)}
          else 0 end::float8 as match_score
        from towns
        where search_key between low and high and ${regions ? sql`true` : isRankingCandidate(words, origin)}
        union all
        select towns.*, case when is_typo then ${sql.lit(SCORES.typo)} else ${sql.lit(SCORES.alias)} end
        from town_aliases join towns on towns.id = town_id
        where town_aliases.search_key = low
        offset 0) as town
    where ${regionScore} is not null
    order by score desc, town.id limit ${limit}`.execute(db);
  return rows;
}

/** Reads `text` as a town's name, and as a name followed by a state, province or country. */
export async function searchTowns(
  db: Database,
  text: string,
  origin: Point | undefined,
  limit: number,
): Promise<Place[]> {
  const words = splitWords(text);
  if (words.length === 0) {
    return [];
  }
  const matches = await findTowns(db, words, undefined, origin, limit);
  const suffixes = words
    .map((_, index) => words.slice(index))
    .slice(1)
    .slice(-MAX_REGION_WORDS);
  const regionMatches =
    suffixes.length > 0 ? await findRegions(db, suffixes) : [];
  for (const [index, suffix] of suffixes.entries()) {
    const regions = regionMatches.filter(match => match.phraseIndex === index);
    if (regions.length > 0) {
      const townWords = words.slice(0, -suffix.length);
      matches.push(...(await findTowns(db, townWords, regions, origin, limit)));
    }
  }
  return matches
    .sort((first, second) => second.score - first.score)
    .filter(
      match =>
        !match.isTypo || matches[0].score - match.score <= MAX_TYPO_SCORE_GAP,
    )
    .filter(
      (match, index, kept) =>
        kept.findIndex(({ name }) => name === match.name) === index,
    )
    .map(({ name, lat, lng }) => ({ name, lat, lng }));
}
