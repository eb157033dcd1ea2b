import type { RouteGroup } from '@/type/navigation';

export const eventRoutes: RouteGroup = {};
