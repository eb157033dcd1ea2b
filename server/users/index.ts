import type { Domain } from '../domain';

export const usersDomain: Domain = { routes: [], jobs: [] };
