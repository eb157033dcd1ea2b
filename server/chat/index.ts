import type { Domain } from '../domain';

export const chatDomain: Domain = { routes: [], jobs: [] };
