import {
  conversationQuerySchema,
  conversationSchema,
  messageQuerySchema,
  messageSchema,
  newConversationSchema,
  unreadSummarySchema,
} from '@contract/chat';
import { createPageSchema, idParamsSchema } from '@contract/common';
import { defineRoute, type Route } from '../http/route';
import {
  getConversation,
  getUnreadSummary,
  listConversations,
} from './listConversations';
import { listMessages } from './listMessages';
import { answerMessageRequest } from './messageRequests';
import { openConversation } from './openConversation';

export const chatRoutes: Route[] = [
  defineRoute({
    method: 'POST',
    url: '/conversations',
    summary: 'Open the conversation with a user, or with a child’s parent',
    access: 'user',
    body: newConversationSchema,
    response: conversationSchema,
    handle: ({ context, actor, body }) =>
      openConversation(context, actor, body.withUserId),
  }),
  defineRoute({
    method: 'GET',
    url: '/conversations',
    summary: 'List conversations, most recently active first',
    access: 'user',
    query: conversationQuerySchema,
    response: createPageSchema(conversationSchema),
    handle: ({ context, actor, query }) =>
      listConversations(context, actor, query),
  }),
  defineRoute({
    method: 'GET',
    url: '/conversations/unread',
    summary: 'Count the conversations that have an unread message or request',
    access: 'user',
    response: unreadSummarySchema,
    handle: ({ context, actor }) => getUnreadSummary(context, actor),
  }),
  defineRoute({
    method: 'GET',
    url: '/conversations/:id',
    summary: 'Get a conversation',
    access: 'user',
    params: idParamsSchema,
    response: conversationSchema,
    handle: ({ context, actor, params }) =>
      getConversation(context, actor, params.id),
  }),
  defineRoute({
    method: 'GET',
    url: '/conversations/:id/messages',
    summary:
      'List messages newest first, or those after a message oldest first',
    access: 'user',
    params: idParamsSchema,
    query: messageQuerySchema,
    response: createPageSchema(messageSchema),
    handle: ({ context, actor, params, query }) =>
      listMessages(context, actor, params.id, query),
  }),
  defineRoute({
    method: 'POST',
    url: '/conversations/:id/accept',
    summary: 'Accept a message request, as the minor or a guardian',
    access: 'user',
    params: idParamsSchema,
    response: conversationSchema,
    handle: ({ context, actor, params }) =>
      answerMessageRequest(context, actor, params.id, 'accept'),
  }),
  defineRoute({
    method: 'POST',
    url: '/conversations/:id/decline',
    summary: 'Decline a message request without telling its sender',
    access: 'user',
    params: idParamsSchema,
    response: conversationSchema,
    handle: ({ context, actor, params }) =>
      answerMessageRequest(context, actor, params.id, 'decline'),
  }),
];
