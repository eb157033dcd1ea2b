import type { Domain } from '../domain';

export const sharingDomain: Domain = { routes: [], jobs: [] };
