import * as v from 'valibot';

import {
  createIntegerSchema,
  createQueryNumberSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
} from './common';
import { LIMITS } from './limits';

export const PLACE_LIMITS = {
  queryLength: 200,
  venueNameLength: 80,
  addressLength: 200,
  venuesPerUser: 200,
} as const;
const DEFAULT_RESULT_COUNT = 10;

/** A town, a ZIP code, or a ball field that a host added (a venue). */
export const placeSchema = v.object({
  /** Such as "Plano, TX" or "Heritage Yards, Plano, TX". */
  name: v.string(),
  lat: v.number(),
  lng: v.number(),
  zipCode: v.optional(v.string()),
  address: v.nullish(v.string()),
  venue: v.optional(
    v.object({ id: idSchema, isOwn: v.boolean(), isPublic: v.boolean() }),
  ),
});
export type Place = v.InferOutput<typeof placeSchema>;

export const pointQuerySchema = v.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lng: createQueryNumberSchema(longitudeSchema),
});

/** Results near `lat` and `lng` rank higher. They default to the caller's home. */
export const placeQuerySchema = v.object({
  ...v.partial(pointQuerySchema).entries,
  q: v.optional(createTextSchema(0, PLACE_LIMITS.queryLength), ''),
  scope: v.optional(v.picklist(['all', 'towns']), 'all'),
  limit: v.optional(
    createQueryNumberSchema(createIntegerSchema(1, LIMITS.pageSize)),
    DEFAULT_RESULT_COUNT,
  ),
});
export type PlaceQuery = v.InferOutput<typeof placeQuerySchema>;

export const newVenueSchema = v.object({
  name: createTextSchema(2, PLACE_LIMITS.venueNameLength),
  address: v.nullish(createTextSchema(0, PLACE_LIMITS.addressLength)),
  lat: latitudeSchema,
  lng: longitudeSchema,
  isPublic: v.optional(v.boolean(), false),
});
export type NewVenue = v.InferOutput<typeof newVenueSchema>;
