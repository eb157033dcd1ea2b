import AnnouncementForm from '@/pages/AnnouncementForm';
import Attendees from '@/pages/Attendees';
import Candidates from '@/pages/Candidates';
import type { RouteGroup } from '@/type/navigation';

export const hostingRoutes: RouteGroup = {
  Attendees: { component: Attendees, path: 'events/:eventId/attendees' },
  Candidates: { component: Candidates, path: 'events/:eventId/candidates' },
  AnnouncementForm: {
    component: AnnouncementForm,
    path: 'events/:eventId/announcement',
    isForm: true,
  },
};
