import type { Domain } from '../domain';
import { chatRoutes } from './routes';
import {
  mailUnreadMessageJob,
  pushUnreadMessagesJob,
  queueUnreadMailJob,
} from './unreadAlerts';

export const chatDomain: Domain = {
  routes: chatRoutes,
  jobs: [pushUnreadMessagesJob, queueUnreadMailJob, mailUnreadMessageJob],
};
