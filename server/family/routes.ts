import * as v from 'valibot';

import { createPageSchema, idParamsSchema, idSchema } from '@contract/common';
import {
  childTokenSchema,
  familyInvitationSchema,
  familySchema,
  familyUnreadSchema,
  newChildSchema,
  newFamilyInvitationSchema,
} from '@contract/family';
import { ownUserSchema } from '@contract/users';
import { getIdempotencyKey } from '../http/idempotencyKey';
import { defineRoute, type Route } from '../http/route';
import {
  acceptInvitation,
  approveInvitation,
  closeInvitation,
} from './answerInvitation';
import { addChild, createChildToken } from './children';
import { getFamily } from './getFamily';
import { unlinkFamilyMember } from './guardianships';
import { listInvitations } from './readInvitations';
import { inviteGuardian, offerHandover } from './sendInvitation';
import { countUnreadByChild } from './unreadCounts';

export const familyRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/family',
    summary: 'Get the account’s children, guardians and open invitations',
    access: 'user',
    response: familySchema,
    handle: ({ context, actor }) => getFamily(context, actor),
  }),
  defineRoute({
    method: 'GET',
    url: '/family/unread',
    summary: 'Count each child’s unread notifications and conversations',
    access: 'user',
    response: familyUnreadSchema,
    handle: ({ context, actor }) => countUnreadByChild(context, actor),
  }),
  defineRoute({
    method: 'POST',
    url: '/family/children',
    summary: 'Add a profile that the account runs',
    access: 'user',
    body: newChildSchema,
    response: ownUserSchema,
    status: 201,
    handle: ({ context, actor, body, request }) =>
      addChild(context, actor, body, getIdempotencyKey(request)),
  }),
  defineRoute({
    method: 'POST',
    url: '/family/children/:id/token',
    summary: 'Get a token that acts as the child',
    access: 'user',
    params: idParamsSchema,
    response: childTokenSchema,
    handle: async ({ context, actor, params }) => ({
      token: await createChildToken(context, actor, params.id),
    }),
  }),
  defineRoute({
    method: 'POST',
    url: '/family/children/:id/handover',
    summary: 'Offer a teen their profile, by mail',
    access: 'user',
    params: idParamsSchema,
    body: newFamilyInvitationSchema,
    response: familyInvitationSchema,
    status: 201,
    handle: ({ context, actor, params, body }) =>
      offerHandover(context, actor, params.id, body.email),
  }),
  defineRoute({
    method: 'GET',
    url: '/family/invitations',
    summary: 'List open guardian invitations and handovers',
    access: 'account',
    response: createPageSchema(familyInvitationSchema),
    handle: async ({ context, actor }) => ({
      items: await listInvitations(context, actor),
      nextCursor: null,
    }),
  }),
  defineRoute({
    method: 'POST',
    url: '/family/invitations',
    summary: 'Invite a guardian, by mail',
    access: 'user',
    body: newFamilyInvitationSchema,
    response: familyInvitationSchema,
    status: 201,
    handle: ({ context, actor, body }) =>
      inviteGuardian(context, actor, body.email),
  }),
  defineRoute({
    method: 'POST',
    url: '/family/invitations/:id/accept',
    summary: 'Accept an invitation sent to the account’s address',
    access: 'account',
    params: idParamsSchema,
    response: ownUserSchema,
    handle: ({ context, actor, params }) =>
      acceptInvitation(context, actor, params.id),
  }),
  defineRoute({
    method: 'POST',
    url: '/family/invitations/:id/approve',
    summary: 'Approve a further guardian',
    access: 'user',
    params: idParamsSchema,
    handle: ({ context, actor, params }) =>
      approveInvitation(context, actor, params.id),
  }),
  defineRoute({
    method: 'DELETE',
    url: '/family/invitations/:id',
    summary: 'Cancel, decline or reject an invitation',
    access: 'account',
    params: idParamsSchema,
    handle: ({ context, actor, params }) =>
      closeInvitation(context, actor, params.id),
  }),
  defineRoute({
    method: 'DELETE',
    url: '/family/links/:userId',
    summary: 'End the link with a guardian or a teen',
    access: 'user',
    params: v.object({ userId: idSchema }),
    handle: ({ context, actor, params }) =>
      unlinkFamilyMember(context, actor, params.userId),
  }),
];
