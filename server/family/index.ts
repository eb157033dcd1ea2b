import type { Domain } from '../domain';

export const familyDomain: Domain = { routes: [], jobs: [] };
