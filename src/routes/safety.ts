import type { RouteGroup } from '@/type/navigation';

export const safetyRoutes: RouteGroup = {};
