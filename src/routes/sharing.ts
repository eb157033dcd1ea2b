import CalendarFeed from '@/pages/CalendarFeed';
import ShareResume from '@/pages/ShareResume';
import type { RouteGroup } from '@/type/navigation';

export const sharingRoutes: RouteGroup = {
  ShareResume: { component: ShareResume, path: 'share-resume' },
  CalendarFeed: { component: CalendarFeed, path: 'calendar-feed' },
};
