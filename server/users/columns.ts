import { sql } from 'kysely';

import { USER_SUMMARY_COLUMNS } from './summary';

/** Shared by the own user and another's profile. The query must left-join `followCounts`. */
export const PROFILE_COLUMNS = [
  ...USER_SUMMARY_COLUMNS,
  'users.sports',
  'users.classLevel',
  'users.homePlace',
  'users.bio',
  'users.positions',
  'users.bats',
  'users.throws',
  'users.level',
  'users.pitchStyle',
  'users.openToSub',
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
