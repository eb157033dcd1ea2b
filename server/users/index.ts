import type { Domain } from '../domain';
import { userRoutes } from './routes';

export const usersDomain: Domain = { routes: userRoutes, jobs: [] };
