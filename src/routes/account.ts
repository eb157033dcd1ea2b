import type { RouteGroup } from '@/type/navigation';

export const accountRoutes: RouteGroup = {};
