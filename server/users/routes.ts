import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
} from '@contract/common';
import {
  FOLLOW_LISTS,
  followRequestSchema,
  followSchema,
  peopleQuerySchema,
  personSchema,
  profileSchema,
} from '@contract/people';
import {
  onboardingSchema,
  ownUserSchema,
  userPatchSchema,
} from '@contract/users';
import { defineRoute, type Route } from '../http/route';
import { completeOnboarding } from './createProfile';
import { listFollows } from './followLists';
import { followUser, unfollowUser } from './follows';
import { getOwnUser } from './ownUser';
import { getProfile } from './profile';
import { searchPeople } from './searchPeople';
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
  defineRoute({
    method: 'GET',
    url: '/users',
    summary: 'Search people, nearest town first',
    access: 'user',
    query: peopleQuerySchema,
    response: createPageSchema(personSchema),
    handle: ({ context, actor, query }) => searchPeople(context, actor, query),
  }),
  defineRoute({
    method: 'GET',
    url: '/users/:id',
    summary: 'Get a profile',
    access: 'user',
    params: idParamsSchema,
    response: profileSchema,
    handle: ({ context, actor, params }) =>
      getProfile(context, actor, params.id),
  }),
  ...FOLLOW_LISTS.map(listName =>
    defineRoute({
      method: 'GET',
      url: `/users/:id/${listName}`,
      summary: `Get the ${listName} list of a profile`,
      access: 'user',
      params: idParamsSchema,
      query: pageQuerySchema,
      response: createPageSchema(personSchema),
      handle: ({ context, actor, params, query }) =>
        listFollows(context, actor, params.id, listName, query),
    }),
  ),
  defineRoute({
    method: 'POST',
    url: '/follows',
    summary: 'Follow a profile',
    access: 'user',
    body: followRequestSchema,
    response: followSchema,
    status: 201,
    handle: ({ context, actor, body }) =>
      followUser(context, actor, body.followeeId),
  }),
  defineRoute({
    method: 'DELETE',
    url: '/follows/:followeeId',
    summary: 'Stop following a profile',
    access: 'user',
    params: followRequestSchema,
    handle: ({ context, actor, params }) =>
      unfollowUser(context, actor, params.followeeId),
  }),
];
