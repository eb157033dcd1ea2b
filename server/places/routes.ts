import { createPageSchema, idParamsSchema } from '@contract/common';
import {
  newVenueSchema,
  placeQuerySchema,
  placeSchema,
  pointQuerySchema,
} from '@contract/places';
import { defineRoute } from '../http/route';
import { findNearestTown } from './nearestTown';
import { searchPlaces } from './searchPlaces';
import { deleteVenue, saveVenue } from './venues';

export const placeRoutes = [
  defineRoute({
    method: 'GET',
    url: '/places',
    summary: 'Find the towns, ZIP codes and fields that best match a text',
    access: 'account',
    query: placeQuerySchema,
    response: createPageSchema(placeSchema),
    handle: async ({ context, actor, query }) => ({
      items: await searchPlaces(context, actor, query),
      nextCursor: null,
    }),
  }),
  defineRoute({
    method: 'GET',
    url: '/places/nearest',
    summary: 'Get the name and center of the town at a point',
    access: 'account',
    query: pointQuerySchema,
    response: placeSchema,
    async handle({ context, query }) {
      const { name, lat, lng } = await findNearestTown(context.db, query);
      return { name, lat, lng };
    },
  }),
  defineRoute({
    method: 'POST',
    url: '/places/fields',
    summary: 'Save a ball field',
    access: 'user',
    body: newVenueSchema,
    response: placeSchema,
    status: 201,
    handle: ({ context, actor, body }) => saveVenue(context, actor, body),
  }),
  defineRoute({
    method: 'DELETE',
    url: '/places/fields/:id',
    summary: 'Delete one of the caller’s ball fields',
    access: 'user',
    params: idParamsSchema,
    handle: ({ context, actor, params }) =>
      deleteVenue(context, actor, params.id),
  }),
];
