import type { Domain } from '../domain';

export const eventsDomain: Domain = { routes: [], jobs: [] };
