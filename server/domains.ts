import { accountDomain } from './account';
import { authDomain } from './auth';
import { chatDomain } from './chat';
import { eventsDomain } from './events';
import { familyDomain } from './family';
import { highlightsDomain } from './highlights';
import { hostingDomain } from './hosting';
import { mediaDomain } from './media';
import { notificationsDomain } from './notifications';
import { pagesDomain } from './pages';
import { placesDomain } from './places';
import { resumeDomain } from './resume';
import { safetyDomain } from './safety';
import { sharingDomain } from './sharing';
import { usersDomain } from './users';
import { healthRoute } from './http/healthRoute';
import { createOpenApiRoute } from './http/openApi';
import type { Route } from './http/route';
import type { Job } from './jobs/job';

const DOMAINS = [
  accountDomain,
  authDomain,
  chatDomain,
  eventsDomain,
  familyDomain,
  highlightsDomain,
  hostingDomain,
  mediaDomain,
  notificationsDomain,
  pagesDomain,
  placesDomain,
  resumeDomain,
  safetyDomain,
  sharingDomain,
  usersDomain,
];

const DOCUMENTED_ROUTES = [
  healthRoute,
  ...DOMAINS.flatMap(domain => domain.routes),
];

export const ROUTES: Route[] = [
  ...DOCUMENTED_ROUTES,
  createOpenApiRoute(DOCUMENTED_ROUTES),
];

export const JOBS: Job[] = DOMAINS.flatMap(domain => domain.jobs);
