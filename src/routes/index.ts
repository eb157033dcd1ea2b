import type { RouteGroup } from '@/type/navigation';
import { accountRoutes } from './account';
import { chatRoutes } from './chat';
import { eventRoutes } from './events';
import { highlightRoutes } from './highlights';
import { hostingRoutes } from './hosting';
import { notificationRoutes } from './notifications';
import { peopleRoutes } from './people';
import { safetyRoutes } from './safety';
import { sharingRoutes } from './sharing';

export const stackRoutes: RouteGroup = {
  ...accountRoutes,
  ...chatRoutes,
  ...eventRoutes,
  ...highlightRoutes,
  ...hostingRoutes,
  ...notificationRoutes,
  ...peopleRoutes,
  ...safetyRoutes,
  ...sharingRoutes,
};
