import * as v from 'valibot';

import {
  areaQuerySchema,
  classLevelSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
  positionSchema,
  userSummarySchema,
} from './common';
import { COMPETITION_LEVELS, PITCH_STYLES, ROLES, SPORTS } from './enums';
import { LIMITS } from './limits';
import {
  BATTING_SIDES,
  contactDetailsSchema,
  profileFactsSchema,
  recruitingFactsSchema,
  THROWING_SIDES,
} from './users';

/** An item of a people search or of a follower list. */
export const personSchema = v.object({
  ...userSummarySchema.entries,
  ...v.pick(profileFactsSchema, [
    'sports',
    'classLevel',
    'positions',
    'openToSub',
  ]).entries,
  /** The nearest town. */
  homePlace: v.string(),
  isFollowing: v.boolean(),
});
export type Person = v.InferOutput<typeof personSchema>;

/** A field that is hidden from the viewer is null. */
export const profileSchema = v.object({
  ...personSchema.entries,
  ...profileFactsSchema.entries,
  ...recruitingFactsSchema.entries,
  ...contactDetailsSchema.entries,
  contactVisible: v.boolean(),
  followerCount: v.number(),
  followingCount: v.number(),
  isSelf: v.boolean(),
  canFollow: v.boolean(),
  /** False outside a minor's circle. */
  canViewPrivateDetails: v.boolean(),
});
export type Profile = v.InferOutput<typeof profileSchema>;

export const peopleQuerySchema = v.pipe(
  v.object({
    ...pageQuerySchema.entries,
    q: v.optional(createTextSchema(0, LIMITS.displayNameLength)),
    role: v.optional(v.picklist(ROLES)),
    sport: v.optional(v.picklist(SPORTS)),
    class: v.optional(classLevelSchema),
    position: v.optional(positionSchema),
    bats: v.optional(v.picklist(BATTING_SIDES)),
    throws: v.optional(v.picklist(THROWING_SIDES)),
    level: v.optional(v.picklist(COMPETITION_LEVELS)),
    pitchStyle: v.optional(v.picklist(PITCH_STYLES)),
    openToSub: v.optional(
      v.pipe(
        v.picklist(['true', 'false']),
        v.transform(text => text === 'true'),
        v.boolean(),
      ),
    ),
    ...areaQuerySchema.entries,
  }),
  v.forward(
    v.check(
      ({ lat, lng }) => (lat === undefined) === (lng === undefined),
      'validation.users.incompletePoint',
    ),
    ['lat'],
  ),
);
export type PeopleQuery = v.InferOutput<typeof peopleQuerySchema>;
export type PeopleFilters = Partial<Omit<PeopleQuery, 'cursor' | 'limit'>>;

export const followRequestSchema = v.object({ followeeId: idSchema });

export const followSchema = v.object({
  followerId: idSchema,
  followeeId: idSchema,
  createdAt: v.string(),
});
export type Follow = v.InferOutput<typeof followSchema>;

export const FOLLOW_LISTS = ['followers', 'following'] as const;
export type FollowListName = (typeof FOLLOW_LISTS)[number];
