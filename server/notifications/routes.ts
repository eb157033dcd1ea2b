import { createPageSchema, pageQuerySchema } from '@contract/common';
import {
  markReadSchema,
  notificationSchema,
  unreadCountSchema,
} from '@contract/notifications';
import { defineRoute } from '../http/route';
import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
} from './inbox';

export const notificationRoutes = [
  defineRoute({
    method: 'GET',
    url: '/notifications',
    summary:
      'List the notifications of the caller and of the children they run, newest first',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
    handle: ({ context, actor, query }) =>
      listNotifications(context, actor, query),
  }),
  defineRoute({
    method: 'GET',
    url: '/notifications/unread-count',
    summary: 'Count unread notifications, up to 100',
    access: 'user',
    response: unreadCountSchema,
    handle: ({ context, actor }) => countUnreadNotifications(context, actor),
  }),
  defineRoute({
    method: 'POST',
    url: '/notifications/read',
    summary: 'Mark notifications read',
    access: 'user',
    body: markReadSchema,
    response: unreadCountSchema,
    handle: ({ context, actor, body }) =>
      markNotificationsRead(context, actor, body),
  }),
];
