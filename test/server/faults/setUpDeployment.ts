import { afterAll, beforeAll } from 'vitest';

import { createApiClient } from '../support/apiClient';
import { createDeployment, type Deployment } from '../support/deployment';
import type { TestUser } from '../support/users';
import {
  connectDatabaseControl,
  type DatabaseControl,
} from './databaseControl';

export type ServerProcess = Awaited<ReturnType<Deployment['startServer']>>;

/** One deployment for the calling suite. Its fields are set before the first test. */
export function setUpDeployment() {
  const deployment = {} as Deployment & { database: DatabaseControl };
  beforeAll(async () => {
    Object.assign(deployment, await createDeployment());
    deployment.database = await connectDatabaseControl(deployment.databaseUrl);
  });
  afterAll(async () => {
    await deployment.database.close();
    await deployment.destroy();
  });
  return deployment;
}

/** Sends the further requests of `users` to `server`. */
export function redirectUsers(server: ServerProcess, users: TestUser[]) {
  for (const user of users) {
    Object.assign(user, createApiClient(server.url, user.token));
  }
}

/** A deployment's PUBLIC_URL has no port, because each of its servers picks one. */
export function resolveLink(server: ServerProcess, publicLink: string) {
  const { pathname, search } = new URL(publicLink);
  return server.url + pathname + search;
}
