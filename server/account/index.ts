import type { Domain } from '../domain';
import { accountRoutes } from './routes';

export const accountDomain: Domain = { routes: accountRoutes, jobs: [] };
