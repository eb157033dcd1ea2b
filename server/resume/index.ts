import type { Domain } from '../domain';
import { resumeRoutes } from './routes';

export const resumeDomain: Domain = { routes: resumeRoutes, jobs: [] };
