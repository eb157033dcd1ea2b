import type { Domain } from '../domain';
import { mailModeratorJob } from './fileReport';
import { safetyRoutes } from './routes';
import { sweepReportsJob } from './sweep';

export const safetyDomain: Domain = {
  routes: safetyRoutes,
  jobs: [mailModeratorJob, sweepReportsJob],
};
