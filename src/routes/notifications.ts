import Notifications from '@/pages/Notifications';
import type { RouteGroup } from '@/type/navigation';

export const notificationRoutes: RouteGroup = {
  Notifications: { component: Notifications, path: 'notifications' },
};
