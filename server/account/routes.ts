import * as v from 'valibot';

import { defineRoute, type Route } from '../http/route';
import { deleteActor } from './deleteAccount';
import { exportAccount } from './exportAccount';

export const accountRoutes: Route[] = [
  defineRoute({
    method: 'DELETE',
    url: '/me',
    summary: 'Delete the account, or the child that the token acts as',
    access: 'account',
    handle: ({ context, actor }) => deleteActor(context, actor),
  }),
  defineRoute({
    method: 'GET',
    url: '/me/export',
    summary: 'Export all data of the account and the children that it runs',
    access: 'user',
    response: v.record(v.string(), v.unknown()),
    handle: ({ context, actor }) => exportAccount(context, actor),
  }),
];
