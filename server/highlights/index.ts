import type { Domain } from '../domain';

export const highlightsDomain: Domain = { routes: [], jobs: [] };
