import * as v from 'valibot';

import {
  ageSchema,
  areaQuerySchema,
  classLevelSchema,
  createIntegerSchema,
  createQueryNumberSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
  positionSchema,
} from './common';
import {
  COMPETITION_LEVELS,
  COMPETITION_LEVELS_BY_SPORT,
  EVENT_TYPES,
  PITCH_STYLES,
  SPORTS,
} from './enums';
import { MAX_MANAGED_CHILDREN } from './family';
import { hasUtcOffset, isIsoDate, isIsoDateTime } from './time';

export const EVENT_LIMITS = {
  titleMinLength: 3,
  titleLength: 80,
  descriptionLength: 2000,
  placeNameLength: 200,
  addressLength: 200,
  positionLength: 60,
  feeNoteLength: 200,
  capacity: 10_000,
  seriesDates: 52,
} as const;

/** `series` covers the addressed date and every later one. */
const EVENT_SCOPES = ['date', 'series'] as const;
export type EventScope = (typeof EVENT_SCOPES)[number];

/** A wall-clock time and an instant cannot be compared without the venue's zone, so the server checks that pair. */
function isInOrder(startAt: string, endAt: string): boolean {
  if (hasUtcOffset(startAt) !== hasUtcOffset(endAt)) {
    return true;
  }
  return hasUtcOffset(startAt)
    ? Date.parse(startAt) < Date.parse(endAt)
    : startAt < endAt;
}

/** Empty text becomes null. */
function createNullableTextSchema(
  maxLength: number,
): v.GenericSchema<string | null> {
  return v.pipe(
    v.nullable(createTextSchema(0, maxLength)),
    v.transform(text => text || null),
  );
}

const dateTimeSchema = v.pipe(
  v.string(),
  v.nonEmpty(),
  v.check(isIsoDateTime, 'validation.events.dateTime'),
);

const scopeSchema = v.optional(v.picklist(EVENT_SCOPES), 'date');

const eventFieldsSchema = v.object({
  type: v.picklist(EVENT_TYPES),
  sport: v.picklist(SPORTS),
  title: createTextSchema(
    EVENT_LIMITS.titleMinLength,
    EVENT_LIMITS.titleLength,
  ),
  description: v.nullish(createTextSchema(0, EVENT_LIMITS.descriptionLength)),
  startAt: dateTimeSchema,
  endAt: dateTimeSchema,
  placeName: createTextSchema(1, EVENT_LIMITS.placeNameLength),
  address: v.optional(createNullableTextSchema(EVENT_LIMITS.addressLength)),
  lat: latitudeSchema,
  lng: longitudeSchema,
  /** Required, except that an availability post takes its ages from the player. */
  ageMin: v.optional(ageSchema),
  ageMax: v.optional(ageSchema),
  classLevel: v.nullish(classLevelSchema),
  level: v.nullish(v.picklist(COMPETITION_LEVELS)),
  pitchStyle: v.nullish(v.picklist(PITCH_STYLES)),
  capacity: v.nullish(createIntegerSchema(1, EVENT_LIMITS.capacity)),
  position: v.optional(createNullableTextSchema(EVENT_LIMITS.positionLength)),
  feeNote: v.optional(createNullableTextSchema(EVENT_LIMITS.feeNoteLength)),
  requiresApproval: v.optional(v.boolean()),
});

/** The event form, the body of POST /events, and the result of applying a patch. */
export const eventInputSchema = v.pipe(
  v.object({
    ...eventFieldsSchema.entries,
    /** Number of weekly dates, the first included. */
    repeatWeeks: v.nullish(createIntegerSchema(1, EVENT_LIMITS.seriesDates)),
    /** The child whom a parent's availability post offers. */
    childId: v.nullish(idSchema),
  }),
  v.forward(
    v.partialCheck(
      [['startAt'], ['endAt']],
      ({ startAt, endAt }) => isInOrder(startAt, endAt),
      'validation.events.endBeforeStart',
    ),
    ['endAt'],
  ),
  v.forward(
    v.partialCheck(
      [['type'], ['ageMin']],
      ({ type, ageMin }) => type === 'sub_available' || ageMin !== undefined,
      'validation.common.required',
    ),
    ['ageMin'],
  ),
  v.forward(
    v.partialCheck(
      [['type'], ['ageMax']],
      ({ type, ageMax }) => type === 'sub_available' || ageMax !== undefined,
      'validation.common.required',
    ),
    ['ageMax'],
  ),
  v.forward(
    v.partialCheck(
      [['ageMin'], ['ageMax']],
      ({ ageMin, ageMax }) => !ageMin || !ageMax || ageMin <= ageMax,
      'validation.events.ageOrder',
    ),
    ['ageMax'],
  ),
  v.forward(
    v.partialCheck(
      [['sport'], ['level']],
      ({ sport, level }) =>
        !level || COMPETITION_LEVELS_BY_SPORT[sport].includes(level),
      'validation.events.levelForSport',
    ),
    ['level'],
  ),
  v.forward(
    v.partialCheck(
      [['sport'], ['pitchStyle']],
      ({ sport, pitchStyle }) => !pitchStyle || sport === 'softball',
      'validation.events.pitchStyleForSport',
    ),
    ['pitchStyle'],
  ),
);
export type EventInput = v.InferOutput<typeof eventInputSchema>;

export const eventPatchSchema = v.object({
  ...v.partial(eventFieldsSchema).entries,
  isFilled: v.optional(v.boolean()),
  scope: scopeSchema,
});
export type EventPatch = v.InferOutput<typeof eventPatchSchema>;

export const scopeRequestSchema = v.object({ scope: scopeSchema });

export const attendanceRequestSchema = v.object({
  scope: scopeSchema,
  /** The caller, which is the default, and profiles that the caller runs. */
  attendeeIds: v.optional(
    v.pipe(
      v.array(idSchema),
      v.minLength(1),
      v.maxLength(MAX_MANAGED_CHILDREN + 1),
    ),
  ),
});
export type AttendanceRequest = v.InferOutput<typeof attendanceRequestSchema>;

export const eventSearchSchema = v.pipe(
  v.object({
    ...pageQuerySchema.entries,
    /** The search point defaults to the viewer's home. */
    ...areaQuerySchema.entries,
    sport: v.optional(v.picklist(SPORTS)),
    type: v.optional(v.picklist(EVENT_TYPES)),
    class: v.optional(classLevelSchema),
    age: v.optional(createQueryNumberSchema(ageSchema)),
    ageMin: v.optional(createQueryNumberSchema(ageSchema)),
    ageMax: v.optional(createQueryNumberSchema(ageSchema)),
    level: v.optional(v.picklist(COMPETITION_LEVELS)),
    pitchStyle: v.optional(v.picklist(PITCH_STYLES)),
    position: v.optional(positionSchema),
    /** Lists the events of followed hosts at any distance. */
    following: v.optional(
      v.pipe(
        v.picklist(['true', 'false']),
        v.transform(text => text === 'true'),
        v.boolean(),
      ),
    ),
  }),
  v.forward(
    v.check(
      ({ lat, lng }) => (lat === undefined) === (lng === undefined),
      'validation.events.incompletePoint',
    ),
    ['lng'],
  ),
  v.forward(
    v.check(
      ({ ageMin, ageMax }) => !ageMin || !ageMax || ageMin <= ageMax,
      'validation.events.ageOrder',
    ),
    ['ageMax'],
  ),
);
export type EventSearch = v.InferOutput<typeof eventSearchSchema>;
export type EventFilters = Partial<Omit<EventSearch, 'cursor' | 'limit'>>;

export const SCHEDULE_ROLES = ['hosting', 'attending'] as const;
export type ScheduleRole = (typeof SCHEDULE_ROLES)[number];

export const scheduleQuerySchema = v.object({
  ...pageQuerySchema.entries,
  as: v.optional(v.picklist(SCHEDULE_ROLES), 'attending'),
  /** Keeps the events that run on this date at their venue. */
  date: v.optional(v.pipe(v.string(), v.isoDate(), v.check(isIsoDate))),
});
export type ScheduleQuery = v.InferOutput<typeof scheduleQuerySchema>;

export const calendarQuerySchema = v.object({
  month: v.pipe(v.string(), v.regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/)),
});
