import type { Route } from './http/route';
import type { Job } from './jobs/job';

/** What a domain directory contributes to the server. */
export interface Domain {
  routes: Route[];
  jobs: Job[];
}
