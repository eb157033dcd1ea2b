import type { RouteGroup } from '@/type/navigation';

export const highlightRoutes: RouteGroup = {};
