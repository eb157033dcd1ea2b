import * as v from 'valibot';

import {
  createIntegerSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
} from './common';
import type { Role } from './enums';
import { LIMITS } from './limits';
import { profileSchema } from './people';

const RESUME_NAME_LENGTH = 100;
const GAME_PLACE_LENGTH = 200;

export const RESUME_SECTIONS = [
  'experience',
  'games',
  'training',
  'measurements',
] as const;
export type ResumeSectionName = (typeof RESUME_SECTIONS)[number];

export const SECTION_ORDER_BY_ROLE: Record<
  Role,
  (ResumeSectionName | 'highlights')[]
> = {
  player: ['highlights', 'experience', 'games', 'training', 'measurements'],
  coach: ['experience', 'games', 'highlights', 'training', 'measurements'],
  team: ['games', 'highlights', 'experience', 'training', 'measurements'],
  instructor: ['experience', 'highlights', 'training', 'games', 'measurements'],
  parent: ['games', 'highlights', 'experience', 'training', 'measurements'],
};

export const EXPERIENCE_KINDS = ['playing', 'coaching', 'instructing'] as const;
export type ExperienceKind = (typeof EXPERIENCE_KINDS)[number];

export const HOME_AWAY_VALUES = ['home', 'away', 'neutral'] as const;
export type HomeAway = (typeof HOME_AWAY_VALUES)[number];

export const TRAINING_KINDS = ['instructor', 'camp'] as const;
export type TrainingKind = (typeof TRAINING_KINDS)[number];

export const MEASUREMENT_KINDS = [
  'pitch_velocity',
  'exit_velocity',
  'throwing_velocity',
  'pop_time',
  'sixty_yard_dash',
  'home_to_first',
] as const;
export type MeasurementKind = (typeof MEASUREMENT_KINDS)[number];

/** The bounds run from a beginner to just past the professional records. */
export const MEASUREMENT_SCALES: Record<
  MeasurementKind,
  { unit: 'mph' | 'sec'; min: number; max: number }
> = {
  pitch_velocity: { unit: 'mph', min: 15, max: 107 },
  exit_velocity: { unit: 'mph', min: 15, max: 125 },
  throwing_velocity: { unit: 'mph', min: 15, max: 110 },
  pop_time: { unit: 'sec', min: 1.4, max: 5 },
  sixty_yard_dash: { unit: 'sec', min: 5.8, max: 20 },
  home_to_first: { unit: 'sec', min: 2.3, max: 10 },
};

const nameSchema = createTextSchema(1, RESUME_NAME_LENGTH);
const notesSchema = createTextSchema(0, LIMITS.notesLength);
const yearSchema = createIntegerSchema(1930, 2100);
const placeNameSchema = createTextSchema(0, GAME_PLACE_LENGTH);
export const homeAwaySchema = v.picklist(HOME_AWAY_VALUES);

const experienceFieldsSchema = v.object({
  kind: v.picklist(EXPERIENCE_KINDS),
  organization: nameSchema,
  roleOrPosition: createTextSchema(0, RESUME_NAME_LENGTH),
  startYear: yearSchema,
  /** Null while it continues. */
  endYear: v.nullable(yearSchema),
  notes: notesSchema,
});
export const experienceInputSchema = v.pipe(
  v.object({
    ...experienceFieldsSchema.entries,
    roleOrPosition: v.nullish(
      experienceFieldsSchema.entries.roleOrPosition,
      '',
    ),
    endYear: v.nullish(yearSchema, null),
    notes: v.nullish(notesSchema, ''),
  }),
  v.forward(
    v.partialCheck(
      [['startYear'], ['endYear']],
      ({ startYear, endYear }) => endYear === null || startYear <= endYear,
      'validation.resume.endBeforeStart',
    ),
    ['endYear'],
  ),
);
export const experiencePatchSchema = v.partial(
  v.object({
    ...experienceFieldsSchema.entries,
    roleOrPosition: v.nullable(
      experienceFieldsSchema.entries.roleOrPosition,
      '',
    ),
    notes: v.nullable(notesSchema, ''),
  }),
);
export const experienceSchema = v.object({
  id: idSchema,
  ownerId: idSchema,
  ...experienceFieldsSchema.entries,
});
export type ExperienceInput = v.InferOutput<typeof experienceInputSchema>;
export type Experience = v.InferOutput<typeof experienceSchema>;

const trainingFieldsSchema = v.object({
  kind: v.picklist(TRAINING_KINDS),
  name: nameSchema,
  year: yearSchema,
  notes: notesSchema,
});
export const trainingInputSchema = v.object({
  ...trainingFieldsSchema.entries,
  notes: v.nullish(notesSchema, ''),
});
export const trainingPatchSchema = v.partial(
  v.object({
    ...trainingFieldsSchema.entries,
    notes: v.nullable(notesSchema, ''),
  }),
);
export const trainingSchema = v.object({
  id: idSchema,
  ownerId: idSchema,
  ...trainingFieldsSchema.entries,
});
/** A camp or class that the owner attended. `id` is that of the event, or of its series. */
const trainingSuggestionSchema = v.object({
  id: idSchema,
  ...trainingFieldsSchema.entries,
});
export type TrainingInput = v.InferOutput<typeof trainingInputSchema>;
export type Training = v.InferOutput<typeof trainingSchema>;
export type TrainingSuggestion = v.InferOutput<typeof trainingSuggestionSchema>;

const measurementFieldsSchema = v.object({
  kind: v.picklist(MEASUREMENT_KINDS),
  /** In the unit of `MEASUREMENT_SCALES`. */
  value: v.number(),
  measuredOn: v.pipe(
    v.string(),
    v.nonEmpty(),
    v.isoDate('validation.resume.date'),
  ),
  measuredBy: nameSchema,
});
export const measurementInputSchema = v.pipe(
  measurementFieldsSchema,
  v.forward(
    v.partialCheck(
      [['kind'], ['value']],
      ({ kind, value }) =>
        value >= MEASUREMENT_SCALES[kind].min &&
        value <= MEASUREMENT_SCALES[kind].max,
      'validation.resume.implausibleValue',
    ),
    ['value'],
  ),
);
export const measurementPatchSchema = v.partial(measurementFieldsSchema);
export const measurementSchema = v.object({
  id: idSchema,
  ownerId: idSchema,
  ...measurementFieldsSchema.entries,
});
export type MeasurementInput = v.InferOutput<typeof measurementInputSchema>;
export type Measurement = v.InferOutput<typeof measurementSchema>;

const gameFieldsSchema = v.object({
  opponent: nameSchema,
  /** ISO 8601. A date alone means that the time is to be announced. */
  startAt: v.pipe(
    v.string(),
    v.nonEmpty(),
    v.regex(
      /^(19|20)\d\d-\d\d-\d\d(T[\d:.Z+-]{5,24})?$/,
      'validation.resume.date',
    ),
  ),
  placeName: placeNameSchema,
  homeAway: homeAwaySchema,
  /** Without a point, the game is in its owner's home time zone. */
  lat: v.nullish(latitudeSchema),
  lng: v.nullish(longitudeSchema),
});
export const gameInputSchema = v.object({
  ...gameFieldsSchema.entries,
  placeName: v.nullish(placeNameSchema, ''),
  homeAway: v.nullish(homeAwaySchema, 'neutral'),
});
export const gamePatchSchema = v.partial(gameFieldsSchema);
/** Outside a minor's circle, every nullable field is null. */
export const gameSchema = v.object({
  id: idSchema,
  ownerId: idSchema,
  opponent: v.string(),
  /** Local day, such as "2027-04-10". */
  date: v.string(),
  /** True once that day has ended. */
  isPast: v.boolean(),
  /** Also null while the time is to be announced. */
  startAt: v.nullable(v.string()),
  startLocal: v.nullable(v.string()),
  timeZone: v.nullable(v.string()),
  zoneLabel: v.nullable(v.string()),
  placeName: v.nullable(v.string()),
  homeAway: v.nullable(homeAwaySchema),
  lat: v.nullable(v.number()),
  lng: v.nullable(v.number()),
});
export type GameInput = v.InferOutput<typeof gameInputSchema>;
export type Game = v.InferOutput<typeof gameSchema>;

export interface ResumeItems {
  experience: Experience;
  games: Game;
  training: Training;
  measurements: Measurement;
}

export interface ResumeInputs {
  experience: ExperienceInput;
  games: GameInput;
  training: TrainingInput;
  measurements: MeasurementInput;
}

export const sectionQuerySchema = v.object({
  ...pageQuerySchema.entries,
  /** Defaults to the caller. */
  ownerId: v.optional(idSchema),
});
export type SectionQuery = v.InferOutput<typeof sectionQuerySchema>;

export interface SectionPreview<Item> {
  items: Item[];
  totalCount: number;
}

export type SectionPreviews = {
  [Name in ResumeSectionName]: SectionPreview<ResumeItems[Name]>;
};

function createPreviewSchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, SectionPreview<Item>> {
  return v.object({ items: v.array(itemSchema), totalCount: v.number() });
}

/** All that a profile page shows apart from highlights. */
export const resumeSchema = v.object({
  profile: profileSchema,
  experience: createPreviewSchema(experienceSchema),
  /** The items are the next games; `totalCount` includes past ones. */
  games: createPreviewSchema(gameSchema),
  training: createPreviewSchema(trainingSchema),
  /** The items are the latest of each kind. */
  measurements: createPreviewSchema(measurementSchema),
  /** Empty for anyone but the owner. */
  trainingSuggestions: v.array(trainingSuggestionSchema),
});
export type Resume = v.InferOutput<typeof resumeSchema>;
