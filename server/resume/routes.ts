import { createPageSchema, idParamsSchema } from '@contract/common';
import {
  resumeSchema,
  sectionQuerySchema,
  trainingSchema,
} from '@contract/resume';
import { defineRoute, type Route } from '../http/route';
import { experienceSection } from './experience';
import { gamesSection } from './games';
import { getResume } from './getResume';
import { measurementsSection } from './measurements';
import { listSectionItems } from './readSection';
import type { Section } from './section';
import { trainingSection } from './training';
import {
  acceptTrainingSuggestion,
  dismissTrainingSuggestion,
} from './trainingSuggestions';
import {
  createSectionItem,
  deleteSectionItem,
  updateSectionItem,
} from './writeSection';

function createSectionRoutes<Input, Item>(
  section: Section<Input, Item>,
): Route[] {
  const url = `/${section.name}`;
  return [
    defineRoute({
      method: 'GET',
      url,
      summary: `List the ${section.name} of a profile`,
      access: 'user',
      query: sectionQuerySchema,
      response: createPageSchema(section.itemSchema),
      handle: ({ context, actor, query }) =>
        listSectionItems(context, actor, section, query),
    }),
    defineRoute({
      method: 'POST',
      url,
      summary: `Add an entry to the own ${section.name}`,
      access: 'user',
      body: section.inputSchema,
      response: section.itemSchema,
      status: 201,
      handle: ({ context, actor, body }) =>
        createSectionItem(context, actor, section, body),
    }),
    defineRoute({
      method: 'PATCH',
      url: `${url}/:id`,
      summary: `Change an entry of the own ${section.name}`,
      access: 'user',
      params: idParamsSchema,
      body: section.patchSchema,
      response: section.itemSchema,
      handle: ({ context, actor, params, body }) =>
        updateSectionItem(context, actor, section, params.id, body),
    }),
    defineRoute({
      method: 'DELETE',
      url: `${url}/:id`,
      summary: `Delete an entry of the own ${section.name}`,
      access: 'user',
      params: idParamsSchema,
      handle: ({ context, actor, params }) =>
        deleteSectionItem(context, actor, section.table, params.id),
    }),
  ];
}

export const resumeRoutes: Route[] = [
  ...createSectionRoutes(experienceSection),
  ...createSectionRoutes(gamesSection),
  ...createSectionRoutes(trainingSection),
  ...createSectionRoutes(measurementsSection),
  defineRoute({
    method: 'GET',
    url: '/users/:id/resume',
    summary: 'Get a profile with the first entries of each resume section',
    access: 'user',
    params: idParamsSchema,
    response: resumeSchema,
    handle: ({ context, actor, params }) =>
      getResume(context, actor, params.id),
  }),
  defineRoute({
    method: 'POST',
    url: '/training/suggestions/:id/accept',
    summary: 'Add an attended camp or class to the own resume',
    access: 'user',
    params: idParamsSchema,
    response: trainingSchema,
    status: 201,
    handle: ({ context, actor, params }) =>
      acceptTrainingSuggestion(context, actor, params.id),
  }),
  defineRoute({
    method: 'DELETE',
    url: '/training/suggestions/:id',
    summary: 'Stop suggesting an attended camp or class',
    access: 'user',
    params: idParamsSchema,
    handle: ({ context, actor, params }) =>
      dismissTrainingSuggestion(context, actor, params.id),
  }),
];
