import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';

import type { Point } from '@contract/geo';
import {
  canListUser,
  isChildUser,
  isUnrelatedChild,
  type Viewer,
} from '../access';

/** The nearest users, whose share of matches estimates the selectivity of a search. */
export const SAMPLE_SIZE = 2000;
/** Reading more users in order of distance is slower than sorting every match. */
const MAX_ESTIMATED_SCAN = 24_000;
/** Lower, because an index holds every match of a class. */
const MAX_ESTIMATED_CLASS_SCAN = 12_000;
/** Leaves room for an estimate that is too low. */
export const MAX_SCANNED_USERS = 36_000;

interface PageSearch {
  viewer: Viewer;
  now: Date;
  center: Point;
  /** Condition on a table named `users`. */
  isMatch: Expression<SqlBool>;
  /** A condition that `isMatch` implies, and that an index on `search_point` can apply. */
  isInScan: Expression<SqlBool>;
  hasClassFilter: boolean;
  afterKey: [degreeDistance: number, id: string] | undefined;
  rowCount: number;
}

/**
 * Subquery of the nearest `rowCount` matches that the viewer may list, and any ties. If matches
 * are common, it reads users in order of distance. If they are rare, or that
 * leaves the page short, it sorts every match. PostgreSQL skips the unused branch.
 */
export function selectSearchPage({
  viewer,
  now,
  center,
  isMatch,
  isInScan,
  hasClassFilter,
  afterKey,
  rowCount,
}: PageSearch): RawBuilder<{ id: string; degreeDistance: number }> {
  const users = sql`(
    select *, search_point <-> point(${center.lng}, ${center.lat}) as degree_distance
    from users) as users`;
  const isAfterCursor = afterKey
    ? sql`(degree_distance, id) > (${sql.join(afterKey)})`
    : sql`true`;
  const maxEstimatedScan = hasClassFilter
    ? MAX_ESTIMATED_CLASS_SCAN
    : MAX_ESTIMATED_SCAN;
  const minSampleMatches = Math.ceil(
    (rowCount * SAMPLE_SIZE) / maxEstimatedScan,
  );
  const isCommon = sql`exists (
    select from (select * from ${users} where ${isInScan} order by degree_distance limit ${SAMPLE_SIZE}) as users
    where ${isMatch} and not ${isChildUser('users', now)}
    offset ${minSampleMatches - 1})`;
  const nearestUsers = sql`(
    select * from ${users} where ${isInScan} and ${isAfterCursor}
    order by degree_distance fetch first ${MAX_SCANNED_USERS} rows with ties)`;
  // The inner OFFSET keeps the planner from reading every user through the point
  // index. The outer one makes it check access after the sort, until the page is full.
  const sortedMatches = sql`(
    select * from (select * from ${users} where ${isMatch} and ${isAfterCursor} offset 0) as users
    where not ${isUnrelatedChild(viewer, 'users', now)}
    order by degree_distance, id offset 0)`;
  // Stops reading at a full page whatever the planner estimates: WITH TIES needs no
  // sort by id, and IS TRUE keeps the access test from becoming a join.
  const selectPage = (
    candidates: RawBuilder<unknown>,
    condition: RawBuilder<unknown>,
  ) => sql`(
    select id, degree_distance from ${candidates} as users
    where ${condition} and ${canListUser(viewer, 'users', now)} is true
    order by degree_distance fetch first ${rowCount} rows with ties)`;
  return sql`(
    with nearby_page as ${selectPage(nearestUsers, sql`${isCommon} and ${isMatch}`)}
    select * from nearby_page
    union
    ${selectPage(sortedMatches, sql`(select count(*) from nearby_page) < ${rowCount}`)})`;
}
