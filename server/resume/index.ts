import type { Domain } from '../domain';

export const resumeDomain: Domain = { routes: [], jobs: [] };
