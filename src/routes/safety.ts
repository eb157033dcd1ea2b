import BlockedPeople from '@/pages/BlockedPeople';
import Circle from '@/pages/Circle';
import Reports from '@/pages/Reports';
import type { RouteGroup } from '@/type/navigation';

export const safetyRoutes: RouteGroup = {
  BlockedPeople: { component: BlockedPeople, path: 'settings/blocked' },
  Circle: { component: Circle, path: 'settings/circle' },
  Reports: { component: Reports, path: 'settings/reports' },
};
