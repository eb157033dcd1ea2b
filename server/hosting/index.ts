import type { Domain } from '../domain';

export const hostingDomain: Domain = { routes: [], jobs: [] };
