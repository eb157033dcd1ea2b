import * as v from 'valibot';

import { idParamsSchema, idSchema } from '@contract/common';
import { LANGUAGES } from '@contract/enums';
import {
  buildCalendarEntry,
  formatCalendarFile,
} from '../../events/calendarFile';
import { createNotFoundError } from '../../http/errors';
import { defineRoute, type Route } from '../../http/route';
import { definePageRoute } from '../../pages/pageRoute';
import { tokenSchema } from '../tokenSchema';
import EventPage from './EventPage';
import { summarizeEvent } from './eventSummary';
import { getPreviewImage } from './previewImage';
import { getPublicEvent } from './publicEvent';

export const eventLinkRoutes: Route[] = [
  definePageRoute({
    method: 'GET',
    url: '/e/:id',
    summary: 'Show the public page of an event',
    params: v.object({ id: tokenSchema }),
    async render({ context, params }) {
      // Checked here, so that a truncated link gets an error page instead of JSON.
      if (!v.is(idSchema, params.id)) {
        throw createNotFoundError();
      }
      const event = await getPublicEvent(context, params.id);
      return (
        <EventPage
          event={event}
          now={context.clock.now()}
          config={context.config}
        />
      );
    },
  }),
  defineRoute({
    method: 'GET',
    url: '/e/:id/preview.png',
    summary: 'Get the link preview image of a public event',
    access: 'public',
    params: idParamsSchema,
    query: v.object({ lang: v.optional(v.picklist(LANGUAGES), 'en') }),
    async handle({ context, params, query, reply }) {
      const event = await getPublicEvent(context, params.id);
      const image = await getPreviewImage(summarizeEvent(event, query.lang));
      reply
        .type('image/png')
        .header('cross-origin-resource-policy', 'cross-origin');
      return image;
    },
  }),
  defineRoute({
    method: 'GET',
    url: '/e/:id/calendar.ics',
    summary: 'Get a public event as an iCalendar file',
    access: 'public',
    params: idParamsSchema,
    async handle({ context, params, reply }) {
      const event = await getPublicEvent(context, params.id);
      const entry = { ...buildCalendarEntry(event), url: event.url };
      reply.type('text/calendar; charset=utf-8');
      return formatCalendarFile([entry], context.clock.now());
    },
  }),
];
