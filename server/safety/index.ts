import type { Domain } from '../domain';
import { mailModeratorJob } from './fileReport';

export const safetyDomain: Domain = { routes: [], jobs: [mailModeratorJob] };
