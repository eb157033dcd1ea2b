import type { Domain } from '../domain';
import { resumeRoutes } from './routes';
import { scheduleImportRoutes } from './scheduleImport/routes';

export const resumeDomain: Domain = {
  routes: [...resumeRoutes, ...scheduleImportRoutes],
  jobs: [],
};
