import type { Domain } from '../domain';
import { authRoutes } from './routes';
import { sweepCredentialsJob } from './sweep';

export const authDomain: Domain = {
  routes: authRoutes,
  jobs: [sweepCredentialsJob],
};
