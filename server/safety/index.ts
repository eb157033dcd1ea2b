import type { Domain } from '../domain';

export const safetyDomain: Domain = { routes: [], jobs: [] };
