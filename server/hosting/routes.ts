import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
} from '@contract/common';
import { scopeRequestSchema } from '@contract/eventRequests';
import {
  announcementInputSchema,
  announcementSchema,
  attendeeParamsSchema,
  attendeeQuerySchema,
  attendeeSchema,
  candidateSchema,
  checkInSchema,
  invitableEventQuerySchema,
  invitableEventSchema,
  invitationRequestSchema,
  invitationSchema,
} from '@contract/hosting';
import { defineRoute } from '../http/route';
import { acceptResponse } from './acceptResponse';
import { createAnnouncement, listAnnouncements } from './announcements';
import { listAttendees } from './attendees';
import { listCandidates } from './candidates';
import { listInvitableEvents, listInvitations } from './invitations';
import { inviteUser } from './invite';
import {
  approveAttendee,
  removeAttendee,
  setCheckedIn,
} from './manageAttendee';
import { exportRoster } from './roster';

export const hostingRoutes = [
  defineRoute({
    method: 'GET',
    url: '/events/:id/attendees',
    summary: 'List an event’s attendees, requests or waitlist',
    access: 'user',
    params: idParamsSchema,
    query: attendeeQuerySchema,
    response: createPageSchema(attendeeSchema),
    handle: ({ context, actor, params, query }) =>
      listAttendees(context, actor, params.id, query),
  }),
  defineRoute({
    method: 'GET',
    url: '/events/:id/attendees.csv',
    summary: 'Export an event’s roster',
    access: 'user',
    params: idParamsSchema,
    async handle({ context, actor, params, language, reply }) {
      const roster = await exportRoster(context, actor, params.id, language);
      reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="roster.csv"');
      return roster;
    },
  }),
  defineRoute({
    method: 'POST',
    url: '/events/:id/attendees/:userId/approve',
    summary: 'Approve a request to join',
    access: 'user',
    params: attendeeParamsSchema,
    body: scopeRequestSchema,
    async handle({ context, actor, params: { id: eventId, userId }, body }) {
      await approveAttendee(context, actor, { eventId, userId }, body.scope);
    },
  }),
  defineRoute({
    method: 'POST',
    url: '/events/:id/attendees/:userId/accept',
    summary: 'Accept a response to an availability post, which fills it',
    access: 'user',
    params: attendeeParamsSchema,
    body: scopeRequestSchema,
    async handle({ context, actor, params: { id: eventId, userId }, body }) {
      await acceptResponse(context, actor, { eventId, userId }, body.scope);
    },
  }),
  defineRoute({
    method: 'DELETE',
    url: '/events/:id/attendees/:userId',
    summary: 'Remove an attendee, or decline a request',
    access: 'user',
    params: attendeeParamsSchema,
    query: scopeRequestSchema,
    async handle({ context, actor, params: { id: eventId, userId }, query }) {
      await removeAttendee(context, actor, { eventId, userId }, query.scope);
    },
  }),
  defineRoute({
    method: 'PATCH',
    url: '/events/:id/attendees/:userId',
    summary: 'Check an attendee in, or undo it',
    access: 'user',
    params: attendeeParamsSchema,
    body: checkInSchema,
    async handle({ context, actor, params: { id: eventId, userId }, body }) {
      await setCheckedIn(context, actor, { eventId, userId }, body.isCheckedIn);
    },
  }),
  defineRoute({
    method: 'GET',
    url: '/events/:id/candidates',
    summary: 'Rank the players who could fill a sub request or roster opening',
    access: 'user',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(candidateSchema),
    handle: ({ context, actor, params, query }) =>
      listCandidates(context, actor, params.id, query),
  }),
  defineRoute({
    method: 'POST',
    url: '/events/:id/invitations',
    summary: 'Invite someone to an event',
    access: 'user',
    params: idParamsSchema,
    body: invitationRequestSchema,
    response: invitationRequestSchema,
    status: 201,
    async handle({ context, actor, params, body }) {
      await inviteUser(context, actor, params.id, body.inviteeId);
      return body;
    },
  }),
  defineRoute({
    method: 'GET',
    url: '/events/:id/invitations',
    summary: 'List who was invited to an event, and who joined',
    access: 'user',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(invitationSchema),
    handle: ({ context, actor, params, query }) =>
      listInvitations(context, actor, params.id, query),
  }),
  defineRoute({
    method: 'GET',
    url: '/me/invitable-events',
    summary: 'List the own open events to which someone can be invited',
    access: 'user',
    query: invitableEventQuerySchema,
    response: createPageSchema(invitableEventSchema),
    handle: ({ context, actor, query }) =>
      listInvitableEvents(context, actor, query),
  }),
  defineRoute({
    method: 'POST',
    url: '/events/:id/announcements',
    summary: 'Send an announcement to the attendees of a date or a series',
    access: 'user',
    params: idParamsSchema,
    body: announcementInputSchema,
    response: announcementSchema,
    status: 201,
    handle: ({ context, actor, params, body }) =>
      createAnnouncement(context, actor, params.id, body),
  }),
  defineRoute({
    method: 'GET',
    url: '/events/:id/announcements',
    summary: 'List an event’s announcements, newest first',
    access: 'user',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(announcementSchema),
    handle: ({ context, actor, params, query }) =>
      listAnnouncements(context, actor, params.id, query),
  }),
];
