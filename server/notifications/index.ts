import type { Domain } from '../domain';
import { deliverNotificationsJob, splitNearbyAlertsJob } from './delivery';
import { pushBurstSummaryJob } from './joinBursts';
import { mailNotificationsJob } from './notificationMail';
import { notificationRoutes } from './routes';
import { sweepNotificationsJob } from './sweep';
import { unsubscribeRoutes } from './unsubscribeRoutes';

export const notificationsDomain: Domain = {
  routes: [...notificationRoutes, ...unsubscribeRoutes],
  jobs: [
    deliverNotificationsJob,
    splitNearbyAlertsJob,
    pushBurstSummaryJob,
    mailNotificationsJob,
    sweepNotificationsJob,
  ],
};
