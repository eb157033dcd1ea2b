import type { RouteGroup } from '@/type/navigation';

export const chatRoutes: RouteGroup = {};
