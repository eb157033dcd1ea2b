import type { Domain } from '../domain';

export const pagesDomain: Domain = { routes: [], jobs: [] };
