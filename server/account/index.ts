import type { Domain } from '../domain';

export const accountDomain: Domain = { routes: [], jobs: [] };
