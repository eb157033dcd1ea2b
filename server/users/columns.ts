import { sql } from 'kysely';

import { USER_SUMMARY_COLUMNS } from './summary';

export const PERSON_COLUMNS = [
  ...USER_SUMMARY_COLUMNS,
  'users.sports',
  'users.classLevel',
  'users.homePlace',
  'users.positions',
  'users.openToSub',
] as const;

/** Shared by the own user and another's profile. The query must left-join `followCounts`. */
export const PROFILE_COLUMNS = [
  ...PERSON_COLUMNS,
  'users.bio',
  'users.bats',
  'users.throws',
  'users.level',
  'users.pitchStyle',
  'users.graduationYear',
  'users.school',
  'users.heightInches',
  'users.weightPounds',
  'users.gpa',
  'users.contactEmail',
  'users.contactPhone',
  'users.contactVisible',
  sql<number>`coalesce(follow_counts.follower_count, 0)`.as('followerCount'),
  sql<number>`coalesce(follow_counts.following_count, 0)`.as('followingCount'),
] as const;
