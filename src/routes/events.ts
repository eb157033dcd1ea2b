import EventDetail from '@/pages/EventDetail';
import EventForm from '@/pages/EventForm';
import type { RouteGroup } from '@/type/navigation';

export const eventRoutes: RouteGroup = {
  EventDetail: { component: EventDetail, path: 'events/:eventId' },
  EventForm: { component: EventForm, path: 'event-form', isForm: true },
};
