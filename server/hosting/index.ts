import type { Domain } from '../domain';
import { hostingRoutes } from './routes';

export const hostingDomain: Domain = { routes: hostingRoutes, jobs: [] };
