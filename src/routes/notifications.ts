import type { RouteGroup } from '@/type/navigation';

export const notificationRoutes: RouteGroup = {};
