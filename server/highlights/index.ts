import type { Domain } from '../domain';
import { encodeHighlightJob } from './encodeJob';
import { highlightRoutes } from './routes';
import { sweepUploadsJob } from './uploads';

export const highlightsDomain: Domain = {
  routes: highlightRoutes,
  jobs: [encodeHighlightJob, sweepUploadsJob],
};
