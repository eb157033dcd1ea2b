import { useRef } from 'react';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';

import { EVENTS_KEY } from '@/hooks/events';
import { FAMILY_KEY, useAccountQueryClient } from '@/hooks/family';
import { NOTIFICATIONS_KEY } from '@/hooks/notifications';
import { OWN_USER_KEY, RESUME_KEY } from '@/hooks/users';
import type { NotificationKind } from '@contract/notifications';

/** A burst of notifications causes one refetch in each interval. */
const REFRESH_INTERVAL_MS = 300;

function listAffectedKeys(kind: NotificationKind | undefined): QueryKey[] {
  switch (kind) {
    // Conversations have their own socket frames.
    case 'message_request':
    case undefined:
      return [];
    case 'followed':
      return [OWN_USER_KEY, RESUME_KEY];
    case 'family_request':
    case 'guardian_linked':
    case 'guardian_unlinked':
      return [FAMILY_KEY, EVENTS_KEY];
    default:
      return [EVENTS_KEY];
  }
}

/** Returns a function that refreshes the notifications, and the queries that one of `kind` makes stale. */
export function useNotificationRefresh(): (kind?: NotificationKind) => void {
  const queryClients = new Set([useQueryClient(), useAccountQueryClient()]);
  const staleKeys = useRef(new Set<QueryKey>()).current;

  const invalidateStaleKeys = () => {
    for (const queryKey of staleKeys) {
      queryClients.forEach(client => client.invalidateQueries({ queryKey }));
    }
    staleKeys.clear();
  };

  return kind => {
    if (staleKeys.size === 0) {
      setTimeout(invalidateStaleKeys, REFRESH_INTERVAL_MS);
    }
    [NOTIFICATIONS_KEY, ...listAffectedKeys(kind)].forEach(key =>
      staleKeys.add(key),
    );
  };
}
