import {
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import {
  fetchNotifications,
  fetchUnreadCount,
  markNotificationsRead,
} from '@/api/notifications';
import { useDevice } from '@/hooks/useDevice';
import { useGuardedMutation } from '@/hooks/useGuardedMutation';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { getQueryClient } from '@/stores/queryCaches';
import { selectActiveProfileId, useSessionStore } from '@/stores/session';
import type { MarkReadRequest, Notification } from '@contract/notifications';

export const NOTIFICATIONS_KEY = ['notifications'];
const PERMISSION_KEY = ['permissions', 'notifications'];

export function useNotifications(): PagedQuery<Notification> {
  return usePagedQuery({
    queryKey: [...NOTIFICATIONS_KEY, 'list'],
    fetchPage: fetchNotifications,
    staleTime: 0,
  });
}

export function useUnreadNotificationCount(): number {
  const { data } = useQuery({
    queryKey: [...NOTIFICATIONS_KEY, 'unreadCount'],
    queryFn: fetchUnreadCount,
  });
  return data?.count ?? 0;
}

export function useMarkNotificationsRead(): UseMutationResult<
  unknown,
  Error,
  MarkReadRequest
> {
  return useGuardedMutation({
    mutationFn: markNotificationsRead,
    // Opening a notification may have switched the profile in the meantime.
    onSuccess: () =>
      getQueryClient(
        selectActiveProfileId(useSessionStore.getState()),
      ).invalidateQueries({
        queryKey: NOTIFICATIONS_KEY,
      }),
  });
}

/** Checks again when the app returns from the system settings. */
export function useNotificationPermission(): {
  isMissing: boolean;
  requestPermission: () => Promise<void>;
} {
  const { permissions } = useDevice();
  const queryClient = useQueryClient();
  const { data: status = 'granted' } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => permissions.check('notifications'),
    networkMode: 'always',
    staleTime: 0,
    meta: { isTransient: true },
  });
  return {
    isMissing: status !== 'granted',
    async requestPermission() {
      // Android reports `blocked` only in answer to a request.
      const result = await permissions.request('notifications');
      queryClient.setQueryData(PERMISSION_KEY, result);
      if (result === 'blocked') {
        await permissions.openSettings();
      }
    },
  };
}
