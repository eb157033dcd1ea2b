import * as v from 'valibot';

import { calendarFeedSchema } from '@contract/sharing';
import { defineRoute, type Route } from '../../http/route';
import { tokenSchema } from '../tokenSchema';
import { renderCalendarFeed } from './feedContent';
import {
  createCalendarFeed,
  getCalendarFeed,
  revokeCalendarFeed,
} from './feeds';

export const calendarFeedRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/me/calendar-feed',
    summary: 'Get the URL of the calendar feed, if there is one',
    access: 'user',
    response: calendarFeedSchema,
    handle: ({ context, actor }) => getCalendarFeed(context, actor),
  }),
  defineRoute({
    method: 'POST',
    url: '/me/calendar-feed',
    summary: 'Create the private calendar feed of the family',
    access: 'user',
    response: calendarFeedSchema,
    status: 201,
    handle: ({ context, actor }) => createCalendarFeed(context, actor),
  }),
  defineRoute({
    method: 'DELETE',
    url: '/me/calendar-feed',
    summary: 'Revoke the calendar feed',
    access: 'user',
    handle: ({ context, actor }) => revokeCalendarFeed(context, actor),
  }),
  defineRoute({
    method: 'GET',
    url: '/calendar/:token/full-nine.ics',
    summary: 'Get the events and games of a family as an iCalendar feed',
    access: 'public',
    params: v.object({ token: tokenSchema }),
    async handle({ context, params, reply }) {
      const feed = await renderCalendarFeed(context, params.token);
      reply.headers({
        'cache-control': 'no-store',
        'content-type': 'text/calendar; charset=utf-8',
        'x-robots-tag': 'noindex',
      });
      return feed;
    },
  }),
];
