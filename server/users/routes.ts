import {
  onboardingSchema,
  ownUserSchema,
  userPatchSchema,
} from '@contract/users';
import { defineRoute, type Route } from '../http/route';
import { completeOnboarding } from './createProfile';
import { getOwnUser } from './ownUser';
import { updateOwnUser } from './updateOwnUser';

export const userRoutes: Route[] = [
  defineRoute({
    method: 'POST',
    url: '/users',
    summary: 'Create the profile of the signed-in account',
    access: 'account',
    body: onboardingSchema,
    response: ownUserSchema,
    status: 201,
    handle: ({ context, actor, body }) =>
      completeOnboarding(context, actor, body),
  }),
  defineRoute({
    method: 'GET',
    url: '/me',
    summary: 'Get the own profile and settings',
    access: 'user',
    response: ownUserSchema,
    handle: ({ context, actor }) => getOwnUser(context, actor, actor.userId),
  }),
  defineRoute({
    method: 'PATCH',
    url: '/me',
    summary: 'Change the own profile or settings',
    access: 'user',
    body: userPatchSchema,
    response: ownUserSchema,
    handle: ({ context, actor, body }) => updateOwnUser(context, actor, body),
  }),
];
