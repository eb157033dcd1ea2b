import type { Domain } from '../domain';

export const placesDomain: Domain = { routes: [], jobs: [] };
