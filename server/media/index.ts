import type { Domain } from '../domain';

export const mediaDomain: Domain = { routes: [], jobs: [] };
