import { createPageSchema, idParamsSchema } from '@contract/common';
import {
  attendanceRequestSchema,
  calendarQuerySchema,
  eventInputSchema,
  eventPatchSchema,
  eventSearchSchema,
  scheduleQuerySchema,
  scopeRequestSchema,
} from '@contract/eventRequests';
import {
  calendarMonthSchema,
  eventDetailSchema,
  eventSchema,
  scheduledEventSchema,
} from '@contract/events';
import { getIdempotencyKey } from '../http/idempotencyKey';
import { defineRoute, type Route } from '../http/route';
import { buildCalendarEntry, formatCalendarFile } from './calendarFile';
import { getCalendarMonth } from './calendarMonth';
import { cancelEvent } from './cancelEvent';
import { createEvent } from './createEvent';
import { getEventDetail } from './eventDetail';
import { joinEvent, joinWaitlist } from './joinEvent';
import { declineInvitation, leaveEvent } from './leaveEvent';
import { requireVisibleEvent } from './permissions';
import { listScheduledEvents } from './schedule';
import { searchEvents } from './search';
import { updateEvent } from './updateEvent';

function defineAttendanceRoute(
  url: string,
  summary: string,
  changeAttendance: typeof leaveEvent,
): Route {
  return defineRoute({
    method: 'POST',
    url,
    summary,
    access: 'user',
    params: idParamsSchema,
    body: attendanceRequestSchema,
    response: eventDetailSchema,
    async handle({ context, actor, params, body }) {
      await changeAttendance(context, actor, params.id, body);
      return getEventDetail(context, actor, params.id);
    },
  });
}

export const eventRoutes = [
  defineRoute({
    method: 'GET',
    url: '/events',
    summary: 'Search the events that have not ended, by start time',
    access: 'user',
    query: eventSearchSchema,
    response: createPageSchema(eventSchema),
    handle: ({ context, actor, query }) => searchEvents(context, actor, query),
  }),
  defineRoute({
    method: 'POST',
    url: '/events',
    summary:
      'Publish an event or a weekly series, once for each Idempotency-Key header',
    access: 'user',
    body: eventInputSchema,
    response: eventDetailSchema,
    status: 201,
    async handle({ context, actor, body, request }) {
      const idempotencyKey = getIdempotencyKey(request);
      const eventId = await createEvent(context, actor, body, idempotencyKey);
      return getEventDetail(context, actor, eventId);
    },
  }),
  defineRoute({
    method: 'GET',
    url: '/events/:id',
    summary: 'Get an event',
    access: 'user',
    params: idParamsSchema,
    response: eventDetailSchema,
    handle: ({ context, actor, params }) =>
      getEventDetail(context, actor, params.id),
  }),
  defineRoute({
    method: 'PATCH',
    url: '/events/:id',
    summary: 'Edit an event, or mark it filled',
    access: 'user',
    params: idParamsSchema,
    body: eventPatchSchema,
    response: eventDetailSchema,
    async handle({ context, actor, params, body }) {
      await updateEvent(context, actor, params.id, body);
      return getEventDetail(context, actor, params.id);
    },
  }),
  defineRoute({
    method: 'POST',
    url: '/events/:id/cancel',
    summary: 'Cancel an event',
    access: 'user',
    params: idParamsSchema,
    body: scopeRequestSchema,
    response: eventDetailSchema,
    async handle({ context, actor, params, body }) {
      await cancelEvent(context, actor, params.id, body.scope);
      return getEventDetail(context, actor, params.id);
    },
  }),
  defineAttendanceRoute(
    '/events/:id/join',
    'Join an event, or ask its host to approve a join',
    joinEvent,
  ),
  defineAttendanceRoute(
    '/events/:id/waitlist',
    'Join the waitlist, or the event itself if a seat is free',
    joinWaitlist,
  ),
  defineAttendanceRoute(
    '/events/:id/leave',
    'Leave an event or its waitlist, or withdraw a request',
    leaveEvent,
  ),
  defineAttendanceRoute(
    '/events/:id/decline',
    'Decline an invitation',
    declineInvitation,
  ),
  defineRoute({
    method: 'GET',
    url: '/events/:id/calendar.ics',
    summary: 'Get an event as an iCalendar file',
    access: 'user',
    params: idParamsSchema,
    async handle({ context, actor, params, reply }) {
      const event = await requireVisibleEvent(context.db, actor, params.id);
      reply.type('text/calendar; charset=utf-8');
      return formatCalendarFile(
        [buildCalendarEntry(event)],
        context.clock.now(),
      );
    },
  }),
  defineRoute({
    method: 'GET',
    url: '/me/events',
    summary: 'List the family’s events, upcoming and then past',
    access: 'user',
    query: scheduleQuerySchema,
    response: createPageSchema(scheduledEventSchema),
    handle: ({ context, actor, query }) =>
      listScheduledEvents(context, actor, query),
  }),
  defineRoute({
    method: 'GET',
    url: '/me/events/calendar',
    summary: 'Get the days of a month on which the family has events',
    access: 'user',
    query: calendarQuerySchema,
    response: calendarMonthSchema,
    handle: ({ context, actor, query }) =>
      getCalendarMonth(context, actor, query.month),
  }),
];
