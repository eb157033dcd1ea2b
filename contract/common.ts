import * as v from 'valibot';

import { MAX_AGE, MIN_AGE } from './age';
import { CLASS_LEVELS, PERSONAL_COLORS, POSITIONS, ROLES } from './enums';
import { DEFAULT_RADIUS_KM, MAX_RADIUS_KM, MIN_RADIUS_KM } from './geo';
import { LIMITS } from './limits';
import { normalizeClassLevel, normalizePosition } from './spellings';

const DEFAULT_PAGE_SIZE = 20;
const MAX_CURSOR_LENGTH = 1024;
const MAX_EMAIL_LENGTH = 254;
const LONE_SURROGATE = /[\uD800-\uDFFF]/u;

/** PostgreSQL rejects NUL in text, and lone surrogates in JSON. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !LONE_SURROGATE.test(text);
}

/** Trimmed user text whose length, in code points, is within the bounds. */
export function createTextSchema(
  minLength: number,
  maxLength: number,
): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.minCodePoints(minLength),
    v.maxCodePoints(maxLength),
    v.check(isStorableText, 'validation.common.unreadableText'),
  );
}

export function createIntegerSchema(
  min: number,
  max: number,
): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

/** Rounds a value near 0 to 0, because PostgreSQL raises an underflow error when it squares one such as 1e-200. */
function createCoordinateSchema(maxDegrees: number): v.GenericSchema<number> {
  return v.pipe(
    v.number(),
    v.minValue(-maxDegrees),
    v.maxValue(maxDegrees),
    v.transform(degrees => (Math.abs(degrees) < Number.EPSILON ? 0 : degrees)),
  );
}

/** Applies `numberSchema` to a query parameter, which arrives as a string. */
export function createQueryNumberSchema(
  numberSchema: v.GenericSchema<number>,
): v.GenericSchema<string | number, number> {
  return v.pipe(
    v.union([v.number(), v.pipe(v.string(), v.trim(), v.nonEmpty())]),
    v.transform(value => Number(value)),
    numberSchema,
  );
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Page<Item>> {
  return v.object({
    items: v.array(itemSchema),
    nextCursor: v.nullable(v.string()),
  });
}

export const idSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());
export const idParamsSchema = v.object({ id: idSchema });
export const latitudeSchema = createCoordinateSchema(90);
export const longitudeSchema = createCoordinateSchema(180);
export const radiusKmSchema = createIntegerSchema(MIN_RADIUS_KM, MAX_RADIUS_KM);
export const ageSchema = createIntegerSchema(MIN_AGE, MAX_AGE);

export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.nonEmpty(),
  v.maxLength(MAX_EMAIL_LENGTH),
  v.rfcEmail('validation.common.email'),
  v.regex(/@[^@.]+\./, 'validation.common.email'),
);

export const classLevelSchema = v.pipe(
  v.string(),
  v.transform(normalizeClassLevel),
  v.picklist(CLASS_LEVELS),
);
export const positionSchema = v.pipe(
  v.string(),
  v.transform(normalizePosition),
  v.picklist(POSITIONS),
);

export const pageQuerySchema = v.object({
  cursor: v.optional(v.pipe(v.string(), v.maxLength(MAX_CURSOR_LENGTH))),
  limit: v.optional(
    createQueryNumberSchema(createIntegerSchema(1, LIMITS.pageSize)),
    DEFAULT_PAGE_SIZE,
  ),
});
export type PageQuery = v.InferOutput<typeof pageQuerySchema>;

/** The fields of a profile that other records embed. */
export const userSummarySchema = v.object({
  id: idSchema,
  displayName: v.string(),
  role: v.picklist(ROLES),
  color: v.picklist(PERSONAL_COLORS),
  avatarUrl: v.nullable(v.string()),
});
export type UserSummary = v.InferOutput<typeof userSummarySchema>;

export const errorResponseSchema = v.object({
  code: v.string(),
  message: v.string(),
  fields: v.optional(v.record(v.string(), v.string())),
});
export type ErrorResponse = v.InferOutput<typeof errorResponseSchema>;

/** The circle of a search, as query parameters. */
export const areaQuerySchema = v.object({
  lat: v.optional(createQueryNumberSchema(latitudeSchema)),
  lng: v.optional(createQueryNumberSchema(longitudeSchema)),
  radiusKm: v.optional(
    createQueryNumberSchema(
      v.pipe(v.number(), v.minValue(MIN_RADIUS_KM), v.maxValue(MAX_RADIUS_KM)),
    ),
    DEFAULT_RADIUS_KM,
  ),
});
