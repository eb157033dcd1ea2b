import type { Domain } from '../domain';
import { alertNearbyUsersJob } from './alerts';
import { sweepListingsJob } from './listings';
import { sendRemindersJob } from './reminders';
import { eventRoutes } from './routes';

export const eventsDomain: Domain = {
  routes: eventRoutes,
  jobs: [alertNearbyUsersJob, sendRemindersJob, sweepListingsJob],
};
