import type { RouteGroup } from '@/type/navigation';

export const hostingRoutes: RouteGroup = {};
