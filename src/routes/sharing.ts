import type { RouteGroup } from '@/type/navigation';

export const sharingRoutes: RouteGroup = {};
