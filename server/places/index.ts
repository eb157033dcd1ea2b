import type { Domain } from '../domain';
import { placeRoutes } from './routes';

export const placesDomain: Domain = { routes: placeRoutes, jobs: [] };
