import * as v from 'valibot';

import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  userSummarySchema,
} from '@contract/common';
import {
  blockSchema,
  circleMemberSchema,
  circleOwnerSchema,
  circleQuerySchema,
  moderationRequestSchema,
  newReportSchema,
  reportQuerySchema,
  reportSchema,
} from '@contract/safety';
import { defineRoute, type Route } from '../http/route';
import { blockUser, listBlockedUsers, unblockUser } from './blocks';
import { listCircle, removeCircleMember } from './circle';
import { createReport } from './createReport';
import { listReports } from './listReports';
import { moderateReport } from './moderateReport';

export const safetyRoutes: Route[] = [
  defineRoute({
    method: 'POST',
    url: '/blocks',
    summary: 'Block a user',
    access: 'user',
    body: blockSchema,
    handle: ({ context, actor, body }) =>
      blockUser(context, actor, body.blockedId),
  }),
  defineRoute({
    method: 'GET',
    url: '/blocks',
    summary: 'List the users whom this account has blocked',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(userSummarySchema),
    handle: ({ context, actor, query }) =>
      listBlockedUsers(context, actor, query),
  }),
  defineRoute({
    method: 'DELETE',
    url: '/blocks/:blockedId',
    summary: 'Unblock a user',
    access: 'user',
    params: blockSchema,
    handle: ({ context, actor, params }) =>
      unblockUser(context, actor, params.blockedId),
  }),
  defineRoute({
    method: 'GET',
    url: '/circle',
    summary: 'List a minor’s circle, as the minor or a guardian',
    access: 'user',
    query: circleQuerySchema,
    response: createPageSchema(circleMemberSchema),
    handle: ({ context, actor, query }) => listCircle(context, actor, query),
  }),
  defineRoute({
    method: 'DELETE',
    url: '/circle/:memberId',
    summary: 'Remove a member from a minor’s circle',
    access: 'user',
    params: v.object({ memberId: idSchema }),
    query: circleOwnerSchema,
    handle: ({ context, actor, params, query }) =>
      removeCircleMember(context, actor, params.memberId, query.minorId),
  }),
  defineRoute({
    method: 'POST',
    url: '/reports',
    summary: 'Report a profile, event, highlight or message',
    access: 'user',
    body: newReportSchema,
    response: v.object({ id: idSchema }),
    status: 201,
    handle: ({ context, actor, body }) => createReport(context, actor, body),
  }),
  defineRoute({
    method: 'GET',
    url: '/reports',
    summary: 'List open or resolved reports',
    access: 'moderator',
    query: reportQuerySchema,
    response: createPageSchema(reportSchema),
    handle: ({ context, actor, query }) => listReports(context, actor, query),
  }),
  defineRoute({
    method: 'POST',
    url: '/reports/:id/actions',
    summary: 'Act on a report',
    access: 'moderator',
    params: idParamsSchema,
    body: moderationRequestSchema,
    handle: ({ context, actor, params, body }) =>
      moderateReport(context, actor, params.id, body),
  }),
];
