import { onlineManager } from '@tanstack/react-query';

import { fetchNotifications } from '@/api/notifications';
import type { PushGateway } from '@/type/device';
import { toPushContent } from '@contract/notifications';
import { SECOND_MS } from '@contract/time';

export const POLL_INTERVAL_MS = 15 * SECOND_MS;

/** Stand-in for a push vendor. It stores no token and delivers new entries of the Notifications list. */
export function createLocalPushGateway(): PushGateway {
  return {
    register: async () => null,
    onMessage(handler) {
      const subscribedAt = new Date().toISOString();
      const deliveredIds = new Set<string>();
      const controller = new AbortController();

      async function deliverNewNotifications(): Promise<void> {
        const { items } = await fetchNotifications(
          undefined,
          controller.signal,
        );
        const newItems = items.filter(
          ({ id, createdAt, read, silent }) =>
            createdAt > subscribedAt &&
            !read &&
            !silent &&
            !deliveredIds.has(id),
        );
        for (const notification of newItems.reverse()) {
          deliveredIds.add(notification.id);
          handler(toPushContent([notification]));
        }
      }

      const timer = setInterval(() => {
        if (onlineManager.isOnline()) {
          // The next poll delivers what a failed one missed.
          deliverNewNotifications().catch(() => {});
        }
      }, POLL_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        controller.abort();
      };
    },
  };
}
