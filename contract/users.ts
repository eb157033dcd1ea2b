import * as v from 'valibot';

import {
  ageSchema,
  classLevelSchema,
  createIntegerSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  positionSchema,
  radiusKmSchema,
  userSummarySchema,
} from './common';
import {
  COMPETITION_LEVELS,
  DISTANCE_UNITS,
  EVENT_TYPES,
  LANGUAGES,
  NOTIFICATION_TOPICS,
  PERSONAL_COLORS,
  PITCH_STYLES,
  ROLES,
  SPORTS,
  type EventType,
  type Role,
} from './enums';
import { DEFAULT_RADIUS_KM } from './geo';
import { LIMITS } from './limits';

const MAX_PUSH_TOKEN_LENGTH = 512;
const MAX_PHONE_LENGTH = 30;
const MAX_SCHOOL_LENGTH = 80;
/** 7 to 15 digits with any usual punctuation, and an optional extension. */
const PHONE_PATTERN =
  /^[(+]*(?:[\s().\u2010-\u2015/-]*\d){7,15}(?:,?\s*(?:x|ext\.?)\s*\d{1,6})?$/i;

export const MIN_HEIGHT_INCHES = 36;
export const MAX_HEIGHT_INCHES = 90;

export const BATTING_SIDES = ['right', 'left', 'switch'] as const;
export type BattingSide = (typeof BATTING_SIDES)[number];

export const THROWING_SIDES = ['right', 'left'] as const;
export type ThrowingSide = (typeof THROWING_SIDES)[number];

export const DEFAULT_ALERT_TYPES: Record<Role, EventType[]> = {
  player: ['tryout', 'sub_needed', 'camp', 'class', 'roster_opening'],
  coach: ['sub_available', 'scrimmage'],
  team: ['sub_available', 'scrimmage'],
  instructor: ['camp'],
  parent: [],
};

/** An array whose duplicates are dropped. */
function createSetSchema<Input, Item>(
  itemSchema: v.GenericSchema<Input, Item>,
  minLength: number = 0,
): v.GenericSchema<Input[], Item[]> {
  return v.pipe(
    v.array(itemSchema),
    v.minLength(minLength),
    v.transform(items => [...new Set(items)]),
  );
}

export const displayNameSchema = createTextSchema(1, LIMITS.displayNameLength);
export const sportsSchema = createSetSchema(v.picklist(SPORTS), 1);
/** The server also checks the resulting age, which depends on its clock. */
export const birthYearSchema = createIntegerSchema(1900, 2200);

const phoneSchema = v.pipe(
  v.string(),
  // A number copied from a phone's contacts is wrapped in directional marks.
  v.transform(text => text.replace(/[\u200e\u200f\u202a-\u202e]/g, '')),
  createTextSchema(1, MAX_PHONE_LENGTH),
  v.regex(PHONE_PATTERN, 'validation.users.phone'),
);

/** What everyone who may open a profile sees of it, and its owner edits. */
export const profileFactsSchema = v.object({
  sports: sportsSchema,
  classLevel: v.nullable(classLevelSchema),
  bio: createTextSchema(0, LIMITS.notesLength),
  positions: createSetSchema(positionSchema),
  bats: v.nullable(v.picklist(BATTING_SIDES)),
  throws: v.nullable(v.picklist(THROWING_SIDES)),
  level: v.nullable(v.picklist(COMPETITION_LEVELS)),
  pitchStyle: v.nullable(v.picklist(PITCH_STYLES)),
  openToSub: v.boolean(),
});

export const recruitingFactsSchema = v.object({
  graduationYear: v.nullable(createIntegerSchema(1950, 2100)),
  school: v.nullable(createTextSchema(1, MAX_SCHOOL_LENGTH)),
  heightInches: v.nullable(
    createIntegerSchema(MIN_HEIGHT_INCHES, MAX_HEIGHT_INCHES),
  ),
  weightPounds: v.nullable(createIntegerSchema(30, 400)),
  gpa: v.nullable(v.pipe(v.number(), v.minValue(0), v.maxValue(6))),
});

export const contactDetailsSchema = v.object({
  contactEmail: v.nullable(emailSchema),
  contactPhone: v.nullable(phoneSchema),
});

/** Every field that PATCH /me accepts. */
const editableUserSchema = v.object({
  displayName: displayNameSchema,
  role: v.picklist(ROLES),
  color: v.picklist(PERSONAL_COLORS),
  birthYear: v.nullable(birthYearSchema),
  ...profileFactsSchema.entries,
  ...recruitingFactsSchema.entries,
  ...contactDetailsSchema.entries,
  contactVisible: v.boolean(),
  homeLat: latitudeSchema,
  homeLng: longitudeSchema,
  distanceUnit: v.picklist(DISTANCE_UNITS),
  alertRadiusKm: radiusKmSchema,
  alertTypes: createSetSchema(v.picklist(EVENT_TYPES)),
  alertAgeMin: v.nullable(ageSchema),
  alertAgeMax: v.nullable(ageSchema),
  alertClass: v.nullable(classLevelSchema),
  mutedTopics: createSetSchema(v.picklist(NOTIFICATION_TOPICS)),
  mailUrgent: v.boolean(),
  mailNearby: v.boolean(),
  /** Belongs to the account. */
  language: v.picklist(LANGUAGES),
  /** Belongs to the device's session. */
  pushToken: v.nullable(createTextSchema(1, MAX_PUSH_TOKEN_LENGTH)),
});

export const userPatchSchema = v.pipe(
  v.partial(editableUserSchema),
  v.forward(
    v.check(
      patch => (patch.homeLat === undefined) === (patch.homeLng === undefined),
      'validation.users.incompletePoint',
    ),
    ['homeLat'],
  ),
);
export type UserPatch = v.InferOutput<typeof userPatchSchema>;

export const onboardingSchema = v.pipe(
  v.object({
    displayName: displayNameSchema,
    role: v.picklist(ROLES),
    sports: sportsSchema,
    birthYear: v.nullish(birthYearSchema),
    classLevel: v.nullish(classLevelSchema),
    homeLat: latitudeSchema,
    homeLng: longitudeSchema,
    alertRadiusKm: v.optional(radiusKmSchema, DEFAULT_RADIUS_KM),
    color: v.optional(v.picklist(PERSONAL_COLORS)),
  }),
  v.forward(
    v.partialCheck(
      [['role'], ['birthYear']],
      ({ role, birthYear }) => role !== 'player' || Boolean(birthYear),
      'validation.users.birthYearRequired',
    ),
    ['birthYear'],
  ),
);
export type OnboardingRequest = v.InferOutput<typeof onboardingSchema>;

export const ownUserSchema = v.object({
  ...userSummarySchema.entries,
  ...editableUserSchema.entries,
  /** Id of the account that the token belongs to. */
  authSubject: idSchema,
  /** The sign-in address: the parent's, for a profile that a parent runs. */
  email: v.string(),
  /** The parent profile that runs this one. */
  managerId: v.nullable(idSchema),
  isModerator: v.boolean(),
  isMinor: v.boolean(),
  homePlace: v.string(),
  homeTimeZone: v.string(),
  followerCount: v.number(),
  followingCount: v.number(),
  createdAt: v.string(),
});
export type OwnUser = v.InferOutput<typeof ownUserSchema>;

export const signInResponseSchema = v.object({
  token: v.string(),
  /** Null until onboarding. */
  user: v.nullable(ownUserSchema),
});
export type SignInResponse = v.InferOutput<typeof signInResponseSchema>;
