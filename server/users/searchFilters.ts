import { sql, type RawBuilder } from 'kysely';

import { KM_PER_DEGREE, toRadians, type Point } from '@contract/geo';
import { buildDistanceKm } from '../db/distance';

/** Covers rounding at the edge of the circle. */
const BOX_PADDING_DEGREES = 0.001;
/** The trigram index finds one or two letters only at the start of a word. */
const SHORT_WORD = /^[\p{Script=Latin}\d]{1,2}$/u;
/** The predicate of a partial index on the few names with symbols or non-Latin letters, which may give no trigram. */
const HAS_OTHER_CHARACTER = sql`~ '[^a-z0-9 ]'`;

function matchWord(word: string): RawBuilder<boolean> {
  const foldedWord = SHORT_WORD.test(word.replace(/[.'’]/g, ''))
    ? sql`fold_name(${word})`
    : sql`btrim(fold_name(${word}))`;
  const escapedWord = sql`regexp_replace(${foldedWord}, '[%_\\\\]', '\\\\\\&', 'g')`;
  return sql<boolean>`(users.search_name like '%' || ${escapedWord} || '%'
    and (not ${foldedWord} ${HAS_OTHER_CHARACTER} or users.search_name ${HAS_OTHER_CHARACTER}))`;
}

/** One condition for each word of `text`, so that the words match in any order. */
export function matchName(text: string): RawBuilder<boolean>[] {
  return text
    .normalize()
    .split(/[\s,]+/)
    .filter(Boolean)
    .map(matchWord);
}

/** Returns the corners of a box that contains the circle. It spans all longitudes at a pole or the 180th meridian. */
function getBoundingBox(
  { lat, lng }: Point,
  radiusKm: number,
): [min: Point, max: Point] {
  const latMargin = radiusKm / KM_PER_DEGREE + BOX_PADDING_DEGREES;
  const highestLat = Math.min(90, Math.abs(lat) + latMargin);
  const lngMargin = latMargin / Math.cos(toRadians(highestLat));
  const halfWidth = Math.abs(lng) + lngMargin > 180 ? 361 : lngMargin;
  return [
    { lat: lat - latMargin, lng: lng - halfWidth },
    { lat: lat + latMargin, lng: lng + halfWidth },
  ];
}

/** Ends a nearest-first scan of the point index at the edge of the area. */
export function matchPointBox(
  center: Point,
  radiusKm: number,
): RawBuilder<boolean> {
  const [min, max] = getBoundingBox(center, radiusKm);
  return sql<boolean>`users.search_point <@ box(point(${min.lng}, ${min.lat}), point(${max.lng}, ${max.lat}))`;
}

/** Measures to the center of the user's town, so that repeated searches cannot locate a home. */
export function matchArea(
  center: Point,
  radiusKm: number,
): RawBuilder<boolean> {
  const townCenter = {
    lat: sql.ref<number>('users.townLat'),
    lng: sql.ref<number>('users.townLng'),
  };
  const [min, max] = getBoundingBox(center, radiusKm);
  // The planner can estimate the row count of these ranges.
  return sql<boolean>`(users.town_lat between ${min.lat} and ${max.lat}
    and users.town_lng between ${min.lng} and ${max.lng}
    and ${buildDistanceKm(center, townCenter)} <= ${radiusKm})`;
}
