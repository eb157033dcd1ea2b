import type { Domain } from '../domain';
import { calendarFeedRoutes } from './calendar/routes';
import { eventLinkRoutes } from './event/routes';
import { resumeLinkRoutes } from './resume/routes';

export const sharingDomain: Domain = {
  routes: [...resumeLinkRoutes, ...eventLinkRoutes, ...calendarFeedRoutes],
  jobs: [],
};
