import type { RouteGroup } from '@/type/navigation';

export const peopleRoutes: RouteGroup = {};
