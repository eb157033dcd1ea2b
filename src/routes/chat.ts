import TeenConversations from '@/pages/TeenConversations';
import Thread from '@/pages/Thread';
import type { RouteGroup } from '@/type/navigation';

export const chatRoutes: RouteGroup = {
  Thread: { component: Thread, path: 'conversations/:conversationId' },
  TeenConversations: {
    component: TeenConversations,
    path: 'family/:minorId/conversations',
  },
};
