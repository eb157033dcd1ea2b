import { accountRoutes } from '@/routes/account';
import { chatRoutes } from '@/routes/chat';
import { eventRoutes } from '@/routes/events';
import { highlightRoutes } from '@/routes/highlights';
import { hostingRoutes } from '@/routes/hosting';
import { notificationRoutes } from '@/routes/notifications';
import { peopleRoutes } from '@/routes/people';
import { safetyRoutes } from '@/routes/safety';
import { sharingRoutes } from '@/routes/sharing';
import type { RouteGroup } from '@/type/navigation';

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
