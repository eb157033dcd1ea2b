import HighlightPlayer from '@/pages/HighlightPlayer';
import HighlightUpload from '@/pages/HighlightUpload';
import type { RouteGroup } from '@/type/navigation';

export const highlightRoutes: RouteGroup = {
  HighlightUpload: {
    component: HighlightUpload,
    path: 'highlights/new',
    isForm: true,
  },
  HighlightPlayer: {
    component: HighlightPlayer,
    path: 'people/:ownerId/highlights/:highlightId',
    // The full-screen back swipe of iOS would take drags from the scrubber.
    options: { fullScreenGestureEnabled: false },
  },
};
